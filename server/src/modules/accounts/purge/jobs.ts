import { subDays } from 'date-fns/subDays';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import type { ServerDependencies } from '../../../dependencies.ts';
import { scheduleJob } from '../../../jobs/job-queue.ts';
import { isUnused } from '../invites/queries.ts';
import { SESSION_IDLE_TIMEOUT_MS } from '../sign-in/sessions.ts';

// For a used or revoked invite. An unused one is kept, because the funnel counts it as a person who has not joined.
const EXPIRED_INVITE_RETENTION_DAYS = 30;

export async function purgeExpiredRecords({ database, clock }: ServerDependencies): Promise<void> {
    const now = clock.now();
    await database.deleteFrom('signInCodes').where('expiresAt', '<=', now.toISOString()).execute();
    await database.deleteFrom('rateLimitEvents').where('expiresAt', '<=', now.toISOString()).execute();
    await database
        .deleteFrom('sessions')
        .where('lastUsedAt', '<', subMilliseconds(now, SESSION_IDLE_TIMEOUT_MS).toISOString())
        .execute();
    await database
        .deleteFrom('invites')
        .where(builder => builder.not(isUnused(builder)))
        .where('expiresAt', '<', subDays(now, EXPIRED_INVITE_RETENTION_DAYS).toISOString())
        .execute();
}

export function startPurgeWorkers(dependencies: ServerDependencies): Promise<void> {
    return scheduleJob(dependencies, 'purge-expired-records', '17 * * * *', () => purgeExpiredRecords(dependencies));
}
