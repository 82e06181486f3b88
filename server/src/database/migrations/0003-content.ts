import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
    await sql`
        create table questions (
            id uuid primary key default gen_random_uuid(),
            org_id uuid not null references organisations on delete cascade,
            section text not null,
            text text not null,
            "order" integer not null,
            required boolean not null,
            retired boolean not null default false,
            options jsonb not null check (jsonb_array_length(options) >= 2),
            created_at timestamptz(3) not null default now(),
            local_id text,
            unique (org_id, local_id)
        );
        create index questions_org_id on questions (org_id, "order");

        create table training_items (
            id uuid primary key default gen_random_uuid(),
            org_id uuid not null references organisations on delete cascade,
            type text not null check (type in ('video', 'guide')),
            title text collate "und-x-icu" not null,
            video_url text,
            markdown text,
            duration_min integer,
            local_id text,
            unique (org_id, local_id),
            check ((type = 'video') = (video_url is not null)),
            check ((type = 'guide') = (markdown is not null))
        );
        create index training_items_org_id on training_items (org_id, title, id);

        create table training_completions (
            user_id uuid not null references users on delete cascade,
            training_id uuid not null references training_items on delete cascade,
            completed_at timestamptz(3) not null,
            primary key (user_id, training_id)
        );
        create index training_completions_training_id on training_completions (training_id);

        create table info_pages (
            id uuid primary key default gen_random_uuid(),
            org_id uuid not null references organisations on delete cascade,
            title text not null,
            markdown text not null,
            position integer not null,
            local_id text,
            unique (org_id, local_id)
        );
        create index info_pages_org_id on info_pages (org_id, position);
    `.execute(database);
}
