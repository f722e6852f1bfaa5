export function createBrightness() {
  return {};
}
