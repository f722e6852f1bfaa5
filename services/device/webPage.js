export function createWebPage() {
  return {};
}
