import { promises as fs } from 'node:fs';
import path from 'node:path';
import { sql } from 'kysely';
import { FileMigrationProvider, Migrator } from 'kysely/migration';
import { pino } from 'pino';
import { expect, it } from 'vitest';
import { getDatabaseUrl } from '../../../../../dev/server/databases.ts';
import { createTestDatabase } from '../../../../test/test-server.ts';
import { connectDatabase } from '../../../database/connection.ts';
import { migrateDatabase } from '../../../database/migrate.ts';

const MIGRATION_DIRECTORY = path.resolve(import.meta.dirname, '../../../database/migrations');

it('marks the excess requests that release 1.1.0 stored', async () => {
    const databaseUrl = getDatabaseUrl(await createTestDatabase('template0'));
    await using database = connectDatabase(databaseUrl, pino({ enabled: false }));
    const provider = new FileMigrationProvider({ fs, path, migrationFolder: MIGRATION_DIRECTORY });
    await new Migrator({ db: database.withoutPlugins(), provider }).migrateTo('0008-counters');
    // Six normal requests and an urgent one within minutes, then a normal one two hours later.
    await sql`
        insert into organisations (name, timezone, created_at) values ('Example Ltd', 'UTC', now());
        insert into users (org_id, email, display_name, role, created_at)
        select id, 'owner@example.com', 'Owner', 'owner', now() from organisations;
        insert into support_requests (org_id, user_id, local_id, category, urgency, created_at, received_at)
        select org_id, id, minute, 'other', case minute when 7 then 'urgent' else 'normal' end, now(),
            now() + minute * interval '1 minute'
        from users, unnest(array[1, 2, 3, 4, 5, 6, 7, 120]) as minute
    `.execute(database);

    await migrateDatabase(databaseUrl);

    const excessRequests = database.selectFrom('supportRequests').select('localId').where('isExcess', '=', true);
    expect(await excessRequests.execute()).toEqual([{ localId: '6' }]);
});
