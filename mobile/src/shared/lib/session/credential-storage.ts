import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';

import type { SecureStorage } from '@shared/lib/device/types';

const INSTALLATION_MARKER_KEY = 'nookwell.installed';
const CREDENTIALS_KEY = 'credentials';
const FORMAT_VERSION = 1;
/** Keeps the record under the 2 KB that secure storage allows. */
const MAX_ABANDONED_TOKEN_COUNT = 10;

const credentialsSchema = z.object({
    version: z.literal(FORMAT_VERSION),
    session: z.object({ token: z.string(), userId: z.string().nullable() }).nullable(),
    /** Tokens of signed-out sessions that the server has not revoked yet. */
    abandonedTokens: z.array(z.string()),
});
type Credentials = Omit<z.infer<typeof credentialsSchema>, 'version'>;

const EMPTY_CREDENTIALS: Credentials = { session: null, abandonedTokens: [] };

export async function readCredentials(secureStorage: SecureStorage): Promise<Credentials> {
    // The iOS keychain survives an uninstall, and AsyncStorage does not.
    if ((await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) === null) {
        await secureStorage.removeItem(CREDENTIALS_KEY);
        await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
    }
    const json = await secureStorage.getItem(CREDENTIALS_KEY);
    return json === null
        ? EMPTY_CREDENTIALS
        : (credentialsSchema.safeParse(JSON.parse(json)).data ?? EMPTY_CREDENTIALS);
}

export async function updateCredentials(
    secureStorage: SecureStorage,
    getChanges: (credentials: Credentials) => Partial<Credentials>
): Promise<void> {
    const credentials = await readCredentials(secureStorage);
    const { session, abandonedTokens } = { ...credentials, ...getChanges(credentials) };
    const record = {
        version: FORMAT_VERSION,
        session,
        abandonedTokens: abandonedTokens.slice(-MAX_ABANDONED_TOKEN_COUNT),
    };
    await secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(record));
}
