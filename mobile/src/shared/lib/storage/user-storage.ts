import AsyncStorage from '@react-native-async-storage/async-storage';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import pLimit from 'p-limit';
import * as z from 'zod';

import type { SecureStorage } from '@shared/lib/device/types';

/** A change to the shape of a record increments this, and adds the new version to `envelopeSchema`. */
const CURRENT_FORMAT_VERSION = 2;

const envelopeSchema = z.object({ version: z.literal([1, 2]), value: z.unknown() });

/**
 * The schema of format 1, and of each later format that changed the record's shape. The schema of an earlier format
 * migrates its value to the current shape.
 */
type RecordSchemas<Value> = { 1: z.ZodType<Value>; 2?: z.ZodType<Value> };

/** One user's records, encrypted with AES-GCM. Operations run in call order. */
export interface UserStorage {
    /** Resolves to `null` for a missing record. Throws for an unreadable or invalid one, and leaves it stored. */
    read<Value>(name: string, schemas: RecordSchemas<Value>): Promise<Value | null>;
    write(name: string, value: unknown): Promise<void>;
    remove(name: string): Promise<void>;
    listNames(namePrefix: string): Promise<string[]>;
    /** Deletes every record and the encryption key. */
    erase(): Promise<void>;
}

// Shared by all instances, so that a new session's reads follow the previous session's last writes.
const runSerially = pLimit(1);

export function openUserStorage(userId: string, secureStorage: SecureStorage): UserStorage {
    const recordPrefix = `user/${userId}/`;
    const encryptionKeyName = `encryption-key.${userId}`;
    let encryptionKey: AESEncryptionKey | undefined;
    let isErased = false;

    async function loadEncryptionKey(): Promise<AESEncryptionKey> {
        // A failed read throws here: replacing the key would make every stored record unreadable.
        const encodedKey = await secureStorage.getItem(encryptionKeyName);
        if (encodedKey !== null) return AESEncryptionKey.import(encodedKey, 'hex');

        const generatedKey = await AESEncryptionKey.generate();
        await secureStorage.setItem(encryptionKeyName, await generatedKey.encoded('hex'));
        return generatedKey;
    }

    async function getEncryptionKey(): Promise<AESEncryptionKey> {
        return (encryptionKey ??= await loadEncryptionKey());
    }

    async function listKeys(namePrefix: string): Promise<string[]> {
        return (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(recordPrefix + namePrefix));
    }

    return {
        read: (name, schemas) =>
            runSerially(async () => {
                const ciphertext = await AsyncStorage.getItem(recordPrefix + name);
                if (ciphertext === null) return null;
                const bytes = await aesDecryptAsync(AESSealedData.fromCombined(ciphertext), await getEncryptionKey());
                const { version, value } = envelopeSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
                return (schemas[version] ?? schemas[1]).parse(value);
            }),

        write: (name, value) =>
            runSerially(async () => {
                if (isErased) throw new Error(`Cannot write record ${name}: the storage was erased`);
                const bytes = new TextEncoder().encode(JSON.stringify({ version: CURRENT_FORMAT_VERSION, value }));
                const sealedData = await aesEncryptAsync(bytes, await getEncryptionKey());
                await AsyncStorage.setItem(recordPrefix + name, await sealedData.combined('base64'));
            }),

        remove: name => runSerially(() => AsyncStorage.removeItem(recordPrefix + name)),

        listNames: namePrefix =>
            runSerially(async () => (await listKeys(namePrefix)).map(key => key.slice(recordPrefix.length))),

        erase: () =>
            runSerially(async () => {
                isErased = true;
                await AsyncStorage.multiRemove(await listKeys(''));
                await secureStorage.removeItem(encryptionKeyName);
            }),
    };
}
