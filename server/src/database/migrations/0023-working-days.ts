import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
    await sql`
        alter table organisations add column schedule_is_local_time boolean not null default false;
        alter table check_ins add column timezone text;

        create table working_patterns (
            org_id uuid not null,
            user_id uuid not null,
            start_date date not null,
            end_date date check (end_date > start_date),
            weekdays smallint[] not null check (cardinality(weekdays) > 0),
            away_until date check (away_until >= start_date),
            timezone text,
            primary key (user_id, start_date),
            foreign key (org_id, user_id) references users (org_id, id) on delete cascade
        );
        create unique index working_patterns_current on working_patterns (user_id) where end_date is null;
        create index working_patterns_org_id on working_patterns (org_id);

        -- Until now, the users of one person were those with the same address.
        alter table users add column person_id uuid not null default gen_random_uuid();
        update users set person_id = persons.person_id
        from (
            select id, first_value(person_id) over (partition by org_id, email order by id) as person_id from users
        ) as persons
        where persons.id = users.id and persons.person_id <> users.person_id;
        create index users_person_id on users (person_id);

        create table email_changes (
            id bigint generated always as identity primary key,
            user_id uuid not null references users on delete cascade,
            previous_email text not null,
            created_at timestamptz(3) not null
        );
        create index email_changes_user_id on email_changes (user_id);
    `.execute(database);
}
