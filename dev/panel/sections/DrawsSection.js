export function DrawsSection() {
  return null;
}
