export function createFakeBrightness() {
  return {};
}
