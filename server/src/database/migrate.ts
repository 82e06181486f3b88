import { promises as fs } from 'node:fs';
import path from 'node:path';
import { Kysely, PostgresDialect } from 'kysely';
import { FileMigrationProvider, Migrator } from 'kysely/migration';
import pg from 'pg';
import { CONNECT_TIMEOUT_MS } from './connection-options.ts';

/**
 * Applies the pending files of ./migrations in one transaction. Kysely holds an advisory lock meanwhile, so replicas
 * may start together. The connection is separate from the API's pool because it needs no statement timeout.
 */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
    const pool = new pg.Pool({ connectionString: databaseUrl, max: 1, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
    const database = new Kysely({ dialect: new PostgresDialect({ pool }) });
    const migrationDirectory = path.join(import.meta.dirname, 'migrations');
    const migrator = new Migrator({
        db: database,
        provider: new FileMigrationProvider({ fs, path, migrationFolder: migrationDirectory }),
    });
    try {
        const { error } = await migrator.migrateToLatest();
        if (error) throw error;
    } finally {
        await database.destroy();
    }
}
