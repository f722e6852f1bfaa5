export function BarcodeScreen() {
  return null;
}
