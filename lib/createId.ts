import { getRandomValues } from 'expo-crypto';

/** Returns a version 4 UUID. Browsers lack `crypto.randomUUID` on plain-HTTP origins, such as a LAN server. */
export function createId(): string {
  const randomBytes = getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (placeholder, index: number) => {
    const nibble = (randomBytes[index] ?? 0) % 16;
    return (placeholder === 'x' ? nibble : 8 + (nibble % 4)).toString(16);
  });
}
