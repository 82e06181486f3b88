import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
    await sql`
        alter table questions
            add column is_confidential boolean not null default true,
            add column version integer not null default 1;
        update questions set is_confidential = false
        where section in ('desk', 'chair', 'screen', 'lighting', 'electrical', 'fire');

        alter table training_items
            add column version integer not null default 1,
            add column deleted_at timestamptz(3),
            drop constraint training_items_check,
            drop constraint training_items_check1,
            add check ((type = 'video' and deleted_at is null) = (video_url is not null)),
            add check ((type = 'guide' and deleted_at is null) = (markdown is not null));

        alter table info_pages add column version integer not null default 1;

        alter table organisations
            add column version integer not null default 1,
            add column question_order_version integer not null default 1,
            add column info_page_order_version integer not null default 1;
    `.execute(database);
}
