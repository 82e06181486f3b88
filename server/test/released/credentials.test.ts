import { apiRoutes } from '@nookwell/contract';
import { describe, expect, it } from 'vitest';
import { RELEASED_VERSIONS, startUpgradedServer } from './start-upgraded-server.ts';

describe.each(RELEASED_VERSIONS)('the database of %s', async version => {
    const { manifest, anonymous, createClient } = await startUpgradedServer(version);
    const endedSessions = ['removedEmployee', 'deletedOrganisationOwner'].filter(
        name => name in manifest.sessionTokens
    );

    it('accepts a released session token', async () => {
        const { user } = await createClient('employee').callApi(apiRoutes.getMe);

        expect(user.email).toBe('employee@example.com');
    });

    it.each(endedSessions)('rejects the released session token of %s', async caller => {
        const response = await createClient(caller).requestRoute(apiRoutes.getMe);

        expect(response).toMatchObject({ status: 401, body: { code: 'user_removed' } });
    });

    it('accepts a released sign-in code', async () => {
        const { user } = await anonymous.callApi(apiRoutes.verifyCode, { body: manifest.signInCode });

        expect(user.email).toBe('employee@example.com');
    });

    it('accepts a released invite code', async () => {
        const { organisation, user } = await createClient('invitedPerson').callApi(apiRoutes.acceptInvite, {
            body: { inviteCode: manifest.inviteCodes.sent, displayName: 'Invited administrator' },
        });

        expect({ name: organisation.name, role: user.role }).toEqual({ name: 'Example Ltd', role: 'admin' });
    });
});
