import { getRandomValues } from 'expo-crypto';

const KEY_BYTE_COUNT = 16;

/** `randomUUID` is unavailable to a web page served over plain HTTP. */
export function createClientKey(): string {
  const bytes = getRandomValues(new Uint8Array(KEY_BYTE_COUNT));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
