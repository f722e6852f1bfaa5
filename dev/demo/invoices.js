export function buildDemoInvoices() {
  return [];
}
