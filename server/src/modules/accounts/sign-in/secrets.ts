import { hash, randomBytes, randomInt } from 'node:crypto';

const SESSION_TOKEN_BYTES = 32;

export function hashSecret(secret: string): Buffer {
    return hash('sha256', secret, 'buffer');
}

export function generateSessionToken(): string {
    return randomBytes(SESSION_TOKEN_BYTES).toString('base64url');
}

export function generateCode(alphabet: string, length: number): string {
    return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}
