import { hash, verify } from '@node-rs/argon2';

/** OWASP's minimum cost for argon2id, which is the library's default algorithm. */
const HASH_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** Keyboards can encode one accented letter in several ways, so passwords are normalised. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'), HASH_OPTIONS);
}

/** Takes the same time without a `passwordHash`, so that timing does not reveal which usernames exist. */
export async function verifyPassword(password: string, passwordHash: string | undefined): Promise<boolean> {
  if (passwordHash !== undefined) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}

export function isPasswordExpired({ passwordExpiresAt }: { passwordExpiresAt: string | null }): boolean {
  return passwordExpiresAt !== null && Date.parse(passwordExpiresAt) <= Date.now();
}
