import { argon2id, hash, verify } from 'argon2';

/** The Argon2id parameters of the OWASP Password Storage Cheat Sheet. `memoryCost` is in KiB. */
const HASH_OPTIONS = { type: argon2id, memoryCost: 19_456, timeCost: 2, parallelism: 1 } as const;

// Keyboards encode accented letters differently, so passwords are normalized (NIST SP 800-63B, section 5.1.1.2).
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'), HASH_OPTIONS);
}

/** Computes one hash even without a `passwordHash`, so that the duration does not reveal whether an account exists. */
export async function verifyPassword(password: string, passwordHash: string | null): Promise<boolean> {
  if (passwordHash !== null) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}
