import { domainToUnicode } from 'node:url';
import { sql, type Kysely } from 'kysely';

/** Addresses are now compared with their domain in Unicode, so the stored `xn--` forms are converted. */
async function convertPunycodeDomains(database: Kysely<unknown>, tableName: string): Promise<void> {
    const table = sql.table(tableName);
    const { rows } = await sql<{ domain: string }>`
        select distinct split_part(email, '@', 2) as domain from ${table} where email like '%@%xn--%'
    `.execute(database);
    for (const { domain } of rows) {
        await sql`
            update ${table} set email = split_part(email, '@', 1) || '@' || ${domainToUnicode(domain) || domain}
            where split_part(email, '@', 2) = ${domain}
        `.execute(database);
    }
}

export async function up(database: Kysely<unknown>): Promise<void> {
    await sql`
        alter table sign_in_codes
            drop constraint sign_in_codes_pkey,
            add id bigint generated always as identity primary key,
            add local_id_hash bytea;
        create index sign_in_codes_email on sign_in_codes (email);

        create table first_organisation (is_created boolean primary key check (is_created));
        insert into first_organisation select true from organisations limit 1;
    `.execute(database);

    for (const tableName of ['users', 'invites', 'sessions']) await convertPunycodeDomains(database, tableName);
}
