export function CarrierSection() {
  return null;
}
