import { sql, type Kysely } from 'kysely';

/** Existing members and sent invites get no automatic reminders, so that the upgrade causes no mail. */
export async function up(database: Kysely<unknown>): Promise<void> {
    await sql`
        alter table organisations add column has_automatic_reminders boolean not null default true,
            add column reminders_resumed_at timestamptz(3);

        alter table users add column reminded_at timestamptz(3),
            add column has_reminder_schedule boolean not null default false;
        alter table users alter column has_reminder_schedule set default true;

        alter table invites add column first_sent_at timestamptz(3), add column last_sent_at timestamptz(3);
        update invites set last_sent_at = expires_at - interval '168 hours'
        where mail_status = 'sent' and used_at is null;
    `.execute(database);
}
