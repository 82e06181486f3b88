import { readFile } from 'node:fs/promises';
import pg from 'pg';
import { getDatabaseUrl } from '../../../dev/server/databases.ts';
import { FakeClock } from '../../../dev/server/fake-clock.ts';
import { createTestClient } from '../test-client.ts';
import { createTestDatabase, startTestServer } from '../test-server.ts';

export const RELEASED_VERSIONS = ['1.1.0', '1.2.0'];

/** Each release has a directory of files that it wrote. They are never edited or regenerated. */
export function readReleasedFile(version: string, fileName: string) {
    return readFile(new URL(`${version}/${fileName}`, import.meta.url), 'utf8');
}

async function restoreDatabase(version: string) {
    const databaseUrl = getDatabaseUrl(await createTestDatabase('template0'));
    const client = new pg.Client(databaseUrl);
    await client.connect();
    try {
        await client.query(await readReleasedFile(version, 'database.sql'));
    } finally {
        await client.end();
    }
    return databaseUrl;
}

/**
 * Restores the database of release `version`, starts the current server on it at the time of the dump, and waits
 * for the jobs that were pending. Await it at the top level of the file or of a suite.
 */
export async function startUpgradedServer(version: string) {
    const manifest = JSON.parse(await readReleasedFile(version, 'manifest.json'));
    const { url, database, mailer, pushSender, anonymous, waitForJobs } = await startTestServer({
        databaseUrl: await restoreDatabase(version),
        clock: new FakeClock(manifest.time),
    });
    await waitForJobs();

    /** `caller` is a key of the manifest's `sessionTokens`. */
    const createClient = (caller: string) => createTestClient(url, manifest.sessionTokens[caller]);
    return { manifest, database, mailer, pushSender, anonymous, createClient };
}
