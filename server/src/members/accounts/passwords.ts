import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

// The library's algorithm is Argon2id unless told otherwise.
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// Keyboards differ in how they encode "ü".
const canonical = (password: string): string => password.normalize('NFKC');

export function hashPassword(password: string): Promise<string> {
  return hash(canonical(password), COST);
}

let decoy: Promise<string> | undefined;

/** Takes as long without a stored hash as with one, so that timing reveals no account. */
export async function passwordMatches(stored: string | null | undefined, password: string) {
  const unmatchable = await (decoy ??= hashPassword(randomUUID()));
  return verify(stored ?? unmatchable, canonical(password));
}
