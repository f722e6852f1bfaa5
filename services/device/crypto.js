import { randomUUID } from 'expo-crypto';

export function createCrypto() {
  return { randomUUID };
}
