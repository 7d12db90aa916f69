import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in whether "č" is one character or two, so both spell the same password.
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize());
}

/** Takes as long for an unknown address as for a wrong password. */
export async function isRightPassword(password: string, stored: string | null | undefined): Promise<boolean> {
  if (stored) return verify(stored, password.normalize());
  await hashPassword(password);
  return false;
}
