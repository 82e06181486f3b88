import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
    await sql`
        create table retention_policies (
            org_id uuid primary key references organisations on delete cascade,
            check_in_months smallint,
            closed_request_months smallint,
            leaver_months smallint,
            check_ins_deleted_before date,
            version integer not null
        );

        -- A merge or deletion of teams can leave several rows for one team and week, so readers sum them.
        create table check_in_totals (
            org_id uuid not null references organisations on delete cascade,
            team_id uuid references teams on delete set null,
            week_start date not null,
            person_count integer not null,
            not_working_count integer not null,
            average_mood_sum double precision not null
        );
        create index check_in_totals_org_id on check_in_totals (org_id, week_start);
        create index check_in_totals_team_id on check_in_totals (team_id, week_start);
    `.execute(database);
}
