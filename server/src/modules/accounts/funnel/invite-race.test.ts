import { apiRoutes } from '@nookwell/contract';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { createRollout } from '../../../../test/rollout-fixtures.ts';
import { startTestServer } from '../../../../test/test-server.ts';
import { waitUntil } from '../../../../test/wait-until.ts';
import { redeemInvite } from '../invites/redeem-invite.ts';

const server = await startTestServer();

const blockedQueries = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

it('counts a person once who is invited again while they join', async () => {
    const { owner, createInvite } = await createRollout(server);
    const { email, code } = await createInvite();

    const { response } = await server.database.transaction().execute(async transaction => {
        await redeemInvite(transaction, { email, inviteCode: code, displayName: 'Employee' }, server.clock.now());
        const response = owner.requestRoute(apiRoutes.createInvite, { body: { email, role: 'employee' } });
        await waitUntil(async () => (await blockedQueries.execute(server.database)).rows.length);
        return { response };
    });

    expect((await response).body.code).toBe('already_member');
    expect(await owner.callApi(apiRoutes.getFunnel)).toMatchObject({ invited: 1, joined: 1 });
});
