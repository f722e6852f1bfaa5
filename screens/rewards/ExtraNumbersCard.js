export function ExtraNumbersCard() {
  return null;
}
