import { open } from 'node:fs/promises';
import { systemClock } from './clock.ts';
import { connectDatabase } from './database/connection.ts';
import { migrateDatabase } from './database/migrate.ts';
import { createJobQueue } from './jobs/job-queue.ts';
import { createLogger } from './logger.ts';
import { listMembersWithLostAddress } from './modules/accounts/email-change/lost-address.ts';
import { readChangeEntries } from './modules/audit/replay-log/read-change-entries.ts';
import { replayChanges, revokeRestoredInvites } from './modules/privacy/replay.ts';

/** Repeats on a restored database the deletions and removals in a server log. Returns the exit code. */
async function replayLog(): Promise<number> {
    const databaseUrl = process.env.DATABASE_URL;
    const [logPath, ...otherArguments] = process.argv.slice(2);
    if (!databaseUrl || !logPath || otherArguments.length > 0) {
        throw new Error('Usage: DATABASE_URL=<restored database> node server/src/replay-log.ts <one log file>');
    }
    const entries = await readChangeEntries((await open(logPath)).readLines());

    await migrateDatabase(databaseUrl);
    const logger = createLogger(process.stderr);
    const database = connectDatabase(databaseUrl, logger);
    const jobQueue = await createJobQueue(databaseUrl, logger).start();

    const { replayedCount, skippedCount, failures } = await replayChanges({ database, jobQueue }, entries);
    const revokedCount = await revokeRestoredInvites(database, systemClock.now());
    console.log(`Changes in the log: ${entries.length}. Replayed: ${replayedCount}. Already applied: ${skippedCount}.`);
    console.log(`Unused invites of administrators and returning people revoked: ${revokedCount}.`);
    for (const { id, email } of await listMembersWithLostAddress(database)) {
        console.log(`User ${id} changed their address after the backup, and now has the placeholder ${email}.`);
    }
    for (const failure of failures) console.error(`Not replayed: ${failure}`);
    return failures.length > 0 ? 1 : 0;
}

try {
    process.exit(await replayLog());
} catch (error) {
    // A failed connection to a dual-stack host is an AggregateError with an empty message.
    console.error(error instanceof AggregateError ? error.errors.join('; ') : String(error));
    process.exit(1);
}
