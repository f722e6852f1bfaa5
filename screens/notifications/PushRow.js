export function PushRow() {
  return null;
}
