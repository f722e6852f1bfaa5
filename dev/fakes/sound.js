export function createFakeSound() {
  return {};
}
