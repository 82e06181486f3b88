import { promises as fs } from 'node:fs';
import path from 'node:path';
import { sql, type RawBuilder } from 'kysely';
import { FileMigrationProvider, Migrator } from 'kysely/migration';
import { pino } from 'pino';
import { onTestFinished } from 'vitest';
import { getDatabaseUrl } from '../../dev/server/databases.ts';
import { connectDatabase } from '../src/database/connection.ts';
import { migrateDatabase } from '../src/database/migrate.ts';
import { createTestDatabase } from './test-server.ts';

const MIGRATION_DIRECTORY = path.resolve(import.meta.dirname, '../src/database/migrations');
const LAST_MIGRATIONS = { '1.1.0': '0008-counters', '1.2.0': '0029-assessment-note' };

/**
 * Creates a database with the schema of `release`, one organisation and its owner, runs `inserts` in it, and applies
 * the later migrations. The connection closes when the test ends.
 */
export async function upgradeDatabase(release: keyof typeof LAST_MIGRATIONS, inserts: RawBuilder<unknown>) {
    const databaseUrl = getDatabaseUrl(await createTestDatabase('template0'));
    const database = connectDatabase(databaseUrl, pino({ enabled: false }));
    onTestFinished(() => database.destroy());
    const provider = new FileMigrationProvider({ fs, path, migrationFolder: MIGRATION_DIRECTORY });
    await new Migrator({ db: database.withoutPlugins(), provider }).migrateTo(LAST_MIGRATIONS[release]);
    await sql`
        insert into organisations (name, timezone, created_at) values ('Example Ltd', 'UTC', now());
        insert into users (org_id, email, display_name, role, created_at)
        select id, 'owner@example.com', 'Owner', 'owner', now() from organisations;
        ${inserts}
    `.execute(database);
    await migrateDatabase(databaseUrl);
    return database;
}
