import { hash, verify } from '@node-rs/argon2';

// A Chinese keyboard may type the same password in full-width characters.
const normalize = (password: string): string => password.normalize('NFKC');

/** Argon2id, the library's default, with 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
    return hash(normalize(password), { memoryCost: 19_456, timeCost: 2 });
}

/** Takes as long without a stored hash, so the time reveals no account. */
export async function passwordMatches(
    storedHash: string | undefined,
    password: string,
): Promise<boolean> {
    if (storedHash) return verify(storedHash, normalize(password));
    await hashPassword(password);
    return false;
}
