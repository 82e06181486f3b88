import { apiRoutes } from '@nookwell/contract';
import { afterAll, expect, it } from 'vitest';
import { waitForJobs } from '../wait-for-jobs.ts';
import { createCheckIn } from '../wellbeing-requests.ts';
import { createBackup, restoreBackup } from './support/backup.ts';
import { createDeployment } from './support/deployment.ts';
import { createRouteFixture } from './support/route-fixture.ts';
import { createChecksumReader } from './support/table-checksums.ts';

const original = await createDeployment(afterAll);
const restored = await createDeployment(afterAll, { isEmpty: true });

// SMTP is down, so the backup holds an alert that has not been sent.
original.smtpProxy.resetConnections();
const originalReplica = await original.startReplica();
const { owner, employee } = await createRouteFixture(originalReplica, 'Zoë 山田 😀');
await waitForJobs(original.database);
const personalData = await employee.callApi(apiRoutes.downloadMyData);
await originalReplica.stop();

await restoreBackup(await createBackup(original.databaseUrl), restored.databaseUrl);

const readChecksums = async database => (await createChecksumReader(database))();
const restoredChecksums = await readChecksums(restored.database);
const replica = await restored.startReplica();

it('restores every row of every table', async () => {
    expect(restoredChecksums).toEqual(await readChecksums(original.database));
    expect(restoredChecksums.support_requests).toMatch(/^1:/);
});

it('signs a member in, and returns their records', async () => {
    const client = await replica.signInByMail(employee.email);

    expect(await client.callApi(apiRoutes.downloadMyData)).toEqual({ ...personalData, exportedAt: expect.any(String) });
});

it('keeps existing sessions', async () => {
    expect(await replica.connectClient(employee).callApi(apiRoutes.getMe)).toMatchObject({
        user: { id: employee.user.id },
    });
});

it('stores new records', async () => {
    const client = replica.connectClient(owner);

    const checkIn = await createCheckIn(client);

    expect((await client.callApi(apiRoutes.listCheckIns)).items).toEqual([checkIn]);
});

it('sends the alert that was pending at the time of the backup', async () => {
    const mail = await restored.mailServer.waitForMailTo(owner.email);

    expect(mail.text).toContain('Subject: Urgent support request');
});
