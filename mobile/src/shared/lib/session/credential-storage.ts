import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';

import { getSecureStorage } from './session-store';

const INSTALLATION_MARKER_KEY = 'nookwell.installed';
const CREDENTIALS_KEY = 'credentials';
const FORMAT_VERSION = 1;
/** Keeps the record under the 2 KB that secure storage allows. */
const MAX_UNREVOKED_TOKEN_COUNT = 10;

// Format 1 stores `unrevokedTokens`, the tokens of signed-out sessions, under the key `abandonedTokens`.
const credentialsSchema = z
    .object({
        version: z.literal(FORMAT_VERSION),
        session: z.object({ token: z.string(), userId: z.string().nullable() }).nullable(),
        abandonedTokens: z.array(z.string()),
    })
    .transform(({ session, abandonedTokens }) => ({ session, unrevokedTokens: abandonedTokens }))
    .catch({ session: null, unrevokedTokens: [] });
type Credentials = z.output<typeof credentialsSchema>;

export async function readCredentials(): Promise<Credentials> {
    // The iOS keychain persists after an uninstall, and AsyncStorage does not.
    if ((await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) === null) {
        await getSecureStorage().removeItem(CREDENTIALS_KEY);
        await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
    }
    return credentialsSchema.parse(JSON.parse((await getSecureStorage().getItem(CREDENTIALS_KEY)) ?? 'null'));
}

export async function updateCredentials(getChanges: (credentials: Credentials) => Partial<Credentials>): Promise<void> {
    const credentials = await readCredentials();
    const { session, unrevokedTokens } = { ...credentials, ...getChanges(credentials) };
    const abandonedTokens = unrevokedTokens.slice(-MAX_UNREVOKED_TOKEN_COUNT);
    const record = { version: FORMAT_VERSION, session, abandonedTokens };
    await getSecureStorage().setItem(CREDENTIALS_KEY, JSON.stringify(record));
}
