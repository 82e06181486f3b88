import { getRandomValues } from 'expo-crypto';
import { v4 as createUuid } from 'uuid';

export function createLocalId(): string {
    // Hermes has no global crypto, so uuid needs its random bytes passed in.
    return createUuid({ random: getRandomValues(new Uint8Array(16)) });
}
