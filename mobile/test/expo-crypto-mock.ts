// The mock that jest-expo ships returns zeros and has no AES. This one uses Node's implementations.
import { createCipheriv, createDecipheriv, randomBytes, randomFillSync } from 'node:crypto';

const IV_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

export const getRandomValues = (bytes: Uint8Array) => randomFillSync(bytes);

const createKey = (bytes: Buffer) => ({ bytes, encoded: async (encoding: 'hex') => bytes.toString(encoding) });
type Key = ReturnType<typeof createKey>;

export const AESEncryptionKey = {
    generate: async () => createKey(randomBytes(32)),
    import: async (encodedKey: string, encoding: 'hex') => createKey(Buffer.from(encodedKey, encoding)),
};

export const AESSealedData = { fromCombined: (base64: string) => Buffer.from(base64, 'base64') };

export async function aesEncryptAsync(plaintext: Uint8Array, key: Key) {
    const iv = randomBytes(IV_BYTE_COUNT);
    const cipher = createCipheriv('aes-256-gcm', key.bytes, iv);
    const combined = Buffer.concat([iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
    return { combined: async (encoding: 'base64') => combined.toString(encoding) };
}

export async function aesDecryptAsync(combined: Buffer, key: Key) {
    const decipher = createDecipheriv('aes-256-gcm', key.bytes, combined.subarray(0, IV_BYTE_COUNT));
    decipher.setAuthTag(combined.subarray(-TAG_BYTE_COUNT));
    return Buffer.concat([decipher.update(combined.subarray(IV_BYTE_COUNT, -TAG_BYTE_COUNT)), decipher.final()]);
}
