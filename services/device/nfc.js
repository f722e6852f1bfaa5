export function createNfc() {
  return {};
}
