import { sql, type Kysely } from 'kysely';

/** Triggers that maintain the derived columns. They lock in the order users, assessments, risk items, actions. */
export async function up(database: Kysely<unknown>): Promise<void> {
    await sql`
        create table check_in_weeks (
            user_id uuid not null references users on delete cascade,
            org_id uuid not null,
            week_start date not null,
            check_in_count integer not null,
            mood_sum integer not null,
            primary key (user_id, week_start)
        ) with (fillfactor = 90);
        create index check_in_weeks_org_id on check_in_weeks (org_id, week_start);

        create function get_week_start(calendar_date date) returns date immutable parallel safe
            return calendar_date - extract(isodow from calendar_date)::integer + 1;

        create function summarise_inserted_check_ins() returns trigger language plpgsql as $$
        declare
            summary record;
        begin
            for summary in
                select org_id, user_id, get_week_start(calendar_date) as week_start, count(*) as check_in_count,
                    sum(mood) as mood_sum, max(created_at) as created_at, max(calendar_date) as calendar_date
                from inserted_rows group by 1, 2, 3 order by 2, 3 desc
            loop
                update users set last_check_in_at = greatest(last_check_in_at, summary.created_at),
                    last_check_in_date = greatest(last_check_in_date, summary.calendar_date)
                where id = summary.user_id
                    and (last_check_in_at < summary.created_at or last_check_in_date < summary.calendar_date
                        or last_check_in_at is null);

                insert into check_in_weeks as weeks (user_id, org_id, week_start, check_in_count, mood_sum)
                values (summary.user_id, summary.org_id, summary.week_start, summary.check_in_count, summary.mood_sum)
                on conflict (user_id, week_start) do update
                    set check_in_count = weeks.check_in_count + excluded.check_in_count,
                        mood_sum = weeks.mood_sum + excluded.mood_sum;
            end loop;
            return null;
        end $$;
        create trigger summarise_inserted after insert on check_ins referencing new table as inserted_rows
            for each statement execute function summarise_inserted_check_ins();

        create function summarise_remaining_check_ins() returns trigger language plpgsql as $$
        declare
            affected_id uuid;
        begin
            for affected_id in select id from users where id in (select user_id from deleted_rows) for no key update
            loop
                update users set (last_check_in_at, last_check_in_date) =
                    (select max(created_at), max(calendar_date) from check_ins where user_id = affected_id)
                where id = affected_id;

                delete from check_in_weeks where user_id = affected_id;
                insert into check_in_weeks (user_id, org_id, week_start, check_in_count, mood_sum)
                select user_id, org_id, get_week_start(calendar_date), count(*), sum(mood)
                from check_ins where user_id = affected_id group by 1, 2, 3;
            end loop;
            return null;
        end $$;
        create trigger summarise_remaining after delete on check_ins referencing old table as deleted_rows
            for each statement execute function summarise_remaining_check_ins();

        create function summarise_assessment() returns trigger language plpgsql as $$
        begin
            update users set (last_assessment_at, overall_level) =
                (select submitted_at, overall_level from assessments where user_id = users.id and status = 'submitted')
            where id = coalesce(new.user_id, old.user_id);

            if new.status = 'superseded' then
                update risk_items set dropped_at = new.superseded_at where assessment_id = new.id and dropped_at is null;
            end if;
            return null;
        end $$;
        create trigger summarise_inserted after insert on assessments
            for each row when (new.status = 'submitted') execute function summarise_assessment();
        create trigger summarise_updated after update of status, submitted_at, overall_level on assessments
            for each row when (new.status <> 'draft') execute function summarise_assessment();
        create trigger summarise_deleted after delete on assessments
            for each row when (old.status = 'submitted') execute function summarise_assessment();

        create function propagate_user_removal() returns trigger language plpgsql as $$
        begin
            update assessments set is_user_removed = true where user_id = new.id;
            update risk_items set dropped_at = new.removed_at
            where org_id = new.org_id and user_id = new.id and dropped_at is null;
            update actions set is_user_removed = true where user_id = new.id;
            return null;
        end $$;
        create trigger propagate_removal after update of removed_at on users
            for each row when (old.removed_at is null and new.removed_at is not null)
            execute function propagate_user_removal();

        -- The next two functions cover a request that was authorised before the removal and writes after it.
        create function set_is_user_removed() returns trigger language plpgsql as $$
        begin
            new.is_user_removed := coalesce(
                (select removed_at is not null from users where id = new.user_id for no key update), false
            );
            return new;
        end $$;
        create trigger set_is_user_removed before insert on assessments
            for each row execute function set_is_user_removed();
        create trigger set_is_user_removed before insert on actions
            for each row execute function set_is_user_removed();

        create function set_dropped_at() returns trigger language plpgsql as $$
        begin
            new.dropped_at := least(
                (select removed_at from users where id = new.user_id for no key update),
                (select superseded_at from assessments where id = new.assessment_id)
            );
            return new;
        end $$;
        create trigger set_dropped_at before insert on risk_items for each row execute function set_dropped_at();
    `.execute(database);
}
