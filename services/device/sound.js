export function createSound() {
  return {};
}
