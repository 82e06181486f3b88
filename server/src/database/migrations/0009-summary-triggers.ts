import { sql, type Kysely } from 'kysely';

/** Leaves only the triggers that maintain a summary. Queries count rows, and read a removal from `users`. */
export async function up(database: Kysely<unknown>): Promise<void> {
    await sql`
        drop function update_counters, propagate_user_removal, set_is_user_removed, set_dropped_at cascade;
        drop function get_counter_keys(users), get_counter_keys(assessments), get_counter_keys(risk_items),
            get_counter_keys(actions), format_date_key;
        drop type counter_key;
        drop table counters;

        -- Dropping a column drops the partial indexes that name it.
        alter table assessments drop column is_user_removed;
        create index assessments_review_queue on assessments (org_id, overall_level, submitted_at, id)
            include (user_id) where status = 'submitted' and signed_off_at is null;
        create index assessments_reminders on assessments (org_id, submitted_at)
            where status = 'submitted' and overdue_reminder_sent_at is null;

        alter table actions drop column is_user_removed;
        create index actions_open on actions (org_id, due_sort_date, created_at, id) where completed_at is null;
        create index actions_completed on actions (org_id, completed_at, id) where completed_at is not null;

        alter table risk_items drop column dropped_at, add column superseded_at timestamptz(3);
        update risk_items set superseded_at = assessments.superseded_at
        from assessments where assessments.id = assessment_id and assessments.status = 'superseded';
        -- The negated severity lets one row comparison page through "red first, then the highest severity".
        create index risk_items_open on risk_items (org_id, colour, (-severity), id)
            where status = 'open' and superseded_at is null;
        create index risk_items_open_by_section on risk_items (org_id, section, colour, (-severity), id)
            include (user_id) where status = 'open' and superseded_at is null;

        create index support_requests_by_status on support_requests (org_id, status, queue_rank, queue_position, id);

        create or replace function summarise_assessment() returns trigger language plpgsql as $$
        begin
            update users set (last_assessment_at, overall_level) =
                (select submitted_at, overall_level from assessments where user_id = users.id and status = 'submitted')
            where id = coalesce(new.user_id, old.user_id);
            return null;
        end $$;

        create or replace function get_week_start(calendar_date date) returns date immutable parallel safe
            return date_trunc('week', calendar_date::timestamp)::date;
    `.execute(database);
}
