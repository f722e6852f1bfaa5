export function InvoiceExtraPrize() {
  return null;
}
