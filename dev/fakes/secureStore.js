export function createFakeSecureStore() {
  return {};
}
