import { apiRoutes } from '@nookwell/contract';

import { ApiError } from '@shared/api/errors';
import { callApi } from '@shared/api/http-client';

import { readCredentials, updateCredentials } from './credential-storage';
import { runTransition } from './session-store';

/** Revokes the tokens of signed-out sessions, which also stops their push alerts. A failure keeps the token stored. */
export async function revokeSignedOutTokens(): Promise<void> {
    const credentials = await runTransition(readCredentials);
    for (const token of credentials.unrevokedTokens) {
        const isRevoked = await callApi(apiRoutes.signOut, {}, { token }).then(
            () => true,
            error => error instanceof ApiError && error.status === 401
        );
        if (!isRevoked) continue;
        await runTransition(() =>
            updateCredentials(({ unrevokedTokens }) => ({
                unrevokedTokens: unrevokedTokens.filter(otherToken => otherToken !== token),
            }))
        );
    }
}
