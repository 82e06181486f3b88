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

it('lists a person who meets the rule when release 1.1.0 is upgraded', async () => {
    const databaseUrl = getDatabaseUrl(await createTestDatabase('template0'));
    await using database = connectDatabase(databaseUrl, pino({ enabled: false }));
    const provider = new FileMigrationProvider({ fs, path, migrationFolder: MIGRATION_DIRECTORY });
    await new Migrator({ db: database.withoutPlugins(), provider }).migrateTo('0008-counters');
    // Low check-ins 1, 2, 3 and 30 days ago, of which two are not safe, and a red wellbeing answer 60 days ago.
    await sql`
        insert into organisations (name, timezone, created_at) values ('Example Ltd', 'UTC', now());
        insert into users (org_id, email, display_name, role, created_at)
        select id, 'owner@example.com', 'Owner', 'owner', now() from organisations;
        insert into check_ins (org_id, user_id, local_id, mood, working_safely, is_flagged, source, created_at,
            received_at, calendar_date)
        select org_id, id, age, 2, age < 3, true, 'manual', time, time, time::date
        from users, unnest(array[1, 2, 3, 30]) as age, lateral (select now() - age * interval '1 day' as time) as day;
        insert into assessments (org_id, user_id, local_id, status, answers, overall_level, started_at, answered_at,
            submitted_at)
        select org_id, id, 'one', 'submitted', jsonb_build_array(jsonb_build_object(
            'questionId', id, 'section', 'wellbeing', 'questionText', 'How are you?', 'optionLabel', 'Struggling'
        )), 'red', now(), now(), now() - interval '60 days' from users;
        insert into risk_items (org_id, user_id, assessment_id, question_id, section, title, colour, severity, advice,
            training_ids, created_at)
        select org_id, user_id, id, user_id, 'wellbeing', 'Risk', 'red', 5, '', '{}', now() from assessments;
    `.execute(database);

    await migrateDatabase(databaseUrl);

    expect(await database.selectFrom('signals').select(['kind', 'optionLabel']).orderBy('id').execute()).toEqual([
        { kind: 'confidential_answer', optionLabel: 'Struggling' },
        { kind: 'not_safe', optionLabel: null },
        { kind: 'low_week', optionLabel: null },
    ]);
});
