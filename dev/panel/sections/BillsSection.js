export function BillsSection() {
  return null;
}
