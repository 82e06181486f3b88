import { apiRoutes } from '@nookwell/contract';
import { expect, it } from 'vitest';
import { startUpgradedServer } from '../../../../test/released/start-upgraded-server.ts';
import { waitForJobs } from '../../../../test/wait-for-jobs.ts';
import { FakeClock } from '../../../../../dev/server/fake-clock.ts';
import { enqueueAutomaticReminders } from './jobs.ts';

const { manifest, database, mailer, createClient } = await startUpgradedServer('1.1.0');

const listRemindedEmails = () =>
    mailer.mails.filter(mail => /^Reminder: (join|please)/.test(mail.subject)).map(mail => mail.to);

it('reminds nobody whom release 1.1.0 had invited or admitted', async () => {
    const clock = new FakeClock(manifest.time);

    for (let day = 0; day <= 15; day++) {
        await enqueueAutomaticReminders({ database, clock });
        await waitForJobs(database);
        clock.advance({ days: 1 });
    }

    // That invite's first mail was still pending, so this release sent it.
    expect(new Set(listRemindedEmails())).toEqual(new Set(['pending@example.com']));
});

it("counts that release's invites and unassessed members as outstanding", async () => {
    const funnel = await createClient('owner').callApi(apiRoutes.getFunnel);

    expect(funnel.not_joined).toBeGreaterThan(1);
    expect(funnel.not_assessed).toBeGreaterThan(0);
});
