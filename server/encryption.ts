import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';

import { attempt } from 'es-toolkit';

const ALGORITHM = 'aes-256-gcm';
const IV_BYTES = 12;
const AUTH_TAG_BYTES = 16;

/** Each purpose has its own key. Renaming one makes its stored values unreadable. */
type KeyPurpose = 'connection access' | 'authenticator secret';

function deriveKey(secretKey: string, purpose: KeyPurpose): Buffer {
  return Buffer.from(hkdfSync('sha256', secretKey, '', purpose, 32));
}

export function encryptText(secretKey: string, purpose: KeyPurpose, text: string): string {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(ALGORITHM, deriveKey(secretKey, purpose), iv);
  return Buffer.concat([iv, cipher.update(text), cipher.final(), cipher.getAuthTag()]).toString('base64');
}

/** Returns null if `ciphertext` was encrypted with a different `secretKey`. */
export function decryptText(secretKey: string, purpose: KeyPurpose, ciphertext: string): string | null {
  const bytes = Buffer.from(ciphertext, 'base64');
  const [, text] = attempt(() => {
    const decipher = createDecipheriv(ALGORITHM, deriveKey(secretKey, purpose), bytes.subarray(0, IV_BYTES));
    decipher.setAuthTag(bytes.subarray(-AUTH_TAG_BYTES));
    return Buffer.concat([
      decipher.update(bytes.subarray(IV_BYTES, -AUTH_TAG_BYTES)),
      decipher.final(),
    ]).toString();
  });
  return text;
}
