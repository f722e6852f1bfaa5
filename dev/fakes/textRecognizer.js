export function createFakeTextRecognizer() {
  return {};
}
