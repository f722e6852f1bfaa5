export function createFakeWebPage() {
  return {};
}
