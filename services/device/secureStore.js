export function createSecureStore() {
  return {};
}
