import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
    await sql`
        alter table questions add column drawing text;

        alter table training_items
            add column cover text,
            add column activity text,
            add check (type = 'guide' or activity is null);

        alter table organisations add column has_starter_set_additions boolean not null default false;
        update organisations set has_starter_set_additions = true where is_starter_set_imported;
    `.execute(database);
}
