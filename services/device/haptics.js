export function createHaptics() {
  return {};
}
