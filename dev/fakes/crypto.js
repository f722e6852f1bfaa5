function createRandomHexDigit() {
  return Math.floor(Math.random() * 16).toString(16);
}

export function createFakeCrypto() {
  return { randomUUID: () => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, createRandomHexDigit) };
}
