import { dropDatabase, hasDatabase, renameDatabase } from './databases.ts';
import { startDevServer } from './dev-server.ts';
import { OffsetClock } from './offset-clock.ts';
import { seedOrganisation } from './seed.ts';
import { TEST_EMAIL_DOMAIN } from './test-logins.ts';

export const DEV_DATABASE_NAME = 'nookwell_dev';

async function createSeededDatabase(databaseName: string): Promise<void> {
    const clock = new OffsetClock();
    const server = await startDevServer({ databaseName, host: '127.0.0.1', port: 0, clock, isPersistent: true });
    try {
        await seedOrganisation(server, clock, TEST_EMAIL_DOMAIN);
    } finally {
        await server.stop();
    }
}

/** Creates and seeds the database of `npm run dev`, unless it exists and `shouldReset` is false. */
export async function prepareDevDatabase(shouldReset: boolean): Promise<void> {
    if (shouldReset) await dropDatabase(DEV_DATABASE_NAME);
    if (await hasDatabase(DEV_DATABASE_NAME)) return;

    console.log(`Creating and seeding database ${DEV_DATABASE_NAME}…`);
    const seedDatabaseName = `${DEV_DATABASE_NAME}_seed`;
    // The temporary name prevents the next run from reusing a partially seeded database.
    await dropDatabase(seedDatabaseName);
    await createSeededDatabase(seedDatabaseName);
    await renameDatabase(seedDatabaseName, DEV_DATABASE_NAME);
}
