import { sql, type Kysely } from 'kysely';

/**
 * Exact counts for the dashboard, maintained by triggers. A count is the sum of its rows: a writer updates any
 * row of the count that is not locked, or else inserts one. Writers therefore never wait for each other, and a
 * count has at most as many rows as it has had concurrent writers.
 */
export async function up(database: Kysely<unknown>): Promise<void> {
    await sql`
        create table counters (
            org_id uuid not null references organisations on delete cascade,
            metric text collate "C" not null,
            key text collate "C" not null,
            id bigint generated always as identity,
            value integer not null,
            primary key (org_id, metric, key, id)
        ) with (fillfactor = 70);

        create type counter_key as (metric text, key text);

        create function format_date_key(value date) returns text stable
            return to_char(value::timestamp, 'YYYY-MM-DD');

        -- Each overload returns the counts that include one row.
        create function get_counter_keys(person users) returns setof counter_key stable language sql as $$
            select metric, key
            from (values
                ('employees', ''),
                ('last_check_ins', format_date_key(person.last_check_in_date)),
                ('last_assessments', case when person.reassessment_requested_at is null
                    then format_date_key((person.last_assessment_at at time zone 'UTC')::date) end)
            ) as keys (metric, key)
            where person.role = 'employee' and person.removed_at is null and key is not null
        $$;

        create function get_counter_keys(assessment assessments) returns setof counter_key stable language sql as $$
            select 'pending_reviews', ''
            where assessment.status = 'submitted' and assessment.signed_off_at is null and not assessment.is_user_removed
        $$;

        create function get_counter_keys(risk risk_items) returns setof counter_key stable language sql as $$
            select case risk.colour when 'red' then 'open_red_risks' else 'open_amber_risks' end, risk.section
            where risk.status = 'open' and risk.dropped_at is null
        $$;

        create function get_counter_keys(action actions) returns setof counter_key stable language sql as $$
            select 'open_actions', format_date_key(action.due_date)
            where action.due_date is not null and action.completed_at is null and not action.is_user_removed
        $$;

        create function update_counters() returns trigger language plpgsql as $$
        declare
            row_org_id uuid := coalesce(new.org_id, old.org_id);
            change record;
        begin
            for change in
                select metric, key, sum(delta) as delta
                from (
                    select *, -1 as delta from get_counter_keys(old) where tg_op <> 'INSERT'
                    union all
                    select *, 1 from get_counter_keys(new) where tg_op <> 'DELETE'
                ) as changes
                group by metric, key having sum(delta) <> 0
            loop
                update counters set value = value + change.delta
                where (org_id, metric, key, id) = (
                    select org_id, metric, key, id from counters
                    where org_id = row_org_id and metric = change.metric and key = change.key
                    limit 1 for update skip locked
                );
                if not found then
                    -- The organisation is absent while its deletion cascades.
                    insert into counters (org_id, metric, key, value)
                    select id, change.metric, change.key, change.delta from organisations where id = row_org_id;
                end if;
            end loop;
            return null;
        end $$;

        create trigger update_counters after insert or delete on users
            for each row execute function update_counters();
        create trigger update_counters_on_change after update on users
            for each row when (
                (old.role, old.removed_at, old.last_check_in_date, old.last_assessment_at, old.reassessment_requested_at)
                is distinct from
                (new.role, new.removed_at, new.last_check_in_date, new.last_assessment_at, new.reassessment_requested_at)
            ) execute function update_counters();
        create trigger update_counters
            after insert or delete or update of status, signed_off_at, is_user_removed on assessments
            for each row execute function update_counters();
        create trigger update_counters after insert or delete or update on risk_items
            for each row execute function update_counters();
        create trigger update_counters after insert or delete or update on actions
            for each row execute function update_counters();
    `.execute(database);
}
