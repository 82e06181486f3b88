import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
    // The single contact was shown with support_response_hours. The app gives its cached copy the same id.
    await sql`
        alter table organisations add column support_contacts jsonb not null default '[]';
        update organisations
        set support_contacts = jsonb_build_array(jsonb_build_object(
            'id', id,
            'name', support_contact_name,
            'phone', support_contact_phone,
            'hours', support_response_hours,
            'countryCode', null
        ))
        where support_contact_name is not null or support_contact_phone is not null;
        alter table organisations drop column support_contact_name, drop column support_contact_phone;
    `.execute(database);
}
