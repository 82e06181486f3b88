import { apiRoutes } from '@nookwell/contract';
import { expect, it } from 'vitest';
import { createTestEmail, startTestServer } from '../../../../test/test-server.ts';
import { purgeExpiredRecords } from './jobs.ts';

const server = await startTestServer();

it.each([
    ['signInCodes', { minutes: 10 }],
    ['rateLimitEvents', { hours: 24 }],
    ['invites', { days: 37 }],
    ['sessions', { days: 90 }],
])('keeps %s for %j', async (table, retention) => {
    const { owner } = await server.createOrganisation();
    const { id } = await owner.callApi(apiRoutes.createInvite, {
        body: { email: createTestEmail(), role: 'employee' },
    });
    await owner.callApi(apiRoutes.revokeInvite, { params: { id } });
    await server.anonymous.callApi(apiRoutes.requestCode, { body: { email: createTestEmail() } });

    async function countRowsAfter(duration) {
        server.clock.advance(duration);
        await purgeExpiredRecords(server.dependencies);
        return (await server.database.selectFrom(table).selectAll().execute()).length;
    }

    expect(await countRowsAfter({ ...retention, seconds: -1 })).toBeGreaterThan(0);
    expect(await countRowsAfter({ seconds: 2 })).toBe(0);
});

it('is scheduled hourly', async () => {
    expect(await server.dependencies.jobQueue.getSchedules('purge-expired-records')).toMatchObject([
        { cron: '17 * * * *' },
    ]);
});
