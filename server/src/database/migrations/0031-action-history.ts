import { sql, type Kysely } from 'kysely';

/**
 * Release 1.2.0 overwrote a completed action with the risk item's next one, and appended to the same events. This
 * splits those events into one series per action, and inserts a row for each series but the last. Of several
 * assignments after a completion, the events do not say which one replaced it; the first is taken.
 */
const restoreReplacedActions = sql`
    create temporary table action_steps on commit drop as
    with steps as (
        select *, lag(type) over (partition by action_id order by id) as previous_type
        from risk_events where action_id is not null
    ), marked_steps as (
        -- An edit of a completed action is an 'assigned' event too, but leaves the action completed: it is followed by
        -- a reopening or by the same request's edit of the note, or it is later than the stored completion.
        select steps.*, (
            previous_type = 'action_completed' and steps.type in ('assigned', 'help_requested')
            and (next_step.type is null or next_step.type = 'action_completed' and next_step.created_at <> steps.created_at)
            and (completed_at is null or exists (
                select from risk_events where action_id = actions.id and id > steps.id and created_at = completed_at
            ))
        ) as is_replacement
        from steps
            join actions on actions.id = steps.action_id
            left join lateral (
                select type, created_at from risk_events
                where action_id = steps.action_id and id > steps.id and type in ('action_completed', 'action_reopened')
                order by id limit 1
            ) as next_step on true
    )
    select *, count(*) filter (where is_replacement) over (partition by action_id order by id) as series_index
    from marked_steps where action_id in (select action_id from marked_steps where is_replacement);
    create index on action_steps (action_id);

    create temporary table action_series on commit drop as
    select action_id, series_index, gen_random_uuid() as restored_id,
        series_index = max(series_index) over (partition by action_id) as is_last,
        min(id) as first_step_id,
        max(id) filter (where type = 'help_requested') as request_id,
        max(id) filter (where type = 'assigned') as assignment_id,
        max(id) filter (where type = 'action_reopened') as reopening_id,
        max(id) filter (where type = 'action_completed') as completion_id
    from action_steps group by action_id, series_index;

    -- 1.2.0 accepted one request for help per row, so its kind belongs to the series that holds the request.
    insert into actions (id, org_id, user_id, risk_item_id, original_risk_item_id, is_requested, kind, note,
        instruction, assignee_id, due_date, completion_note, created_at, completed_at)
    select restored_id, org_id, user_id, completion.risk_item_id, nullif(first_step.risk_item_id, completion.risk_item_id),
        request.id is not null, case when request.id is null then 'advice' else kind end, request.note,
        assignment.note, assignment.assignee_id, assignment.due_date, completion.note, first_step.created_at,
        (
            select min(created_at) from action_steps
            where (action_id, series_index) = (series.action_id, series.series_index)
                and type = 'action_completed' and id > coalesce(reopening_id, 0)
        )
    from action_series as series
        join actions on actions.id = series.action_id
        join risk_events as first_step on first_step.id = first_step_id
        join risk_events as completion on completion.id = completion_id
        left join risk_events as request on request.id = request_id
        left join risk_events as assignment on assignment.id = assignment_id
    where not is_last;

    update risk_events set action_id = restored_id
    from action_steps join action_series using (action_id, series_index)
    where risk_events.id = action_steps.id and not is_last;

    -- The last series keeps the row, whose id a phone may have queued.
    update actions set created_at = first_step.created_at,
        original_risk_item_id = nullif(first_step.risk_item_id, actions.risk_item_id),
        is_requested = request_id is not null,
        kind = case when request_id is null then 'advice' else kind end,
        note = case when request_id is not null then actions.note end
    from action_series as series join risk_events as first_step on first_step.id = first_step_id
    where actions.id = series.action_id and is_last;
`;

/** A completion's first event has its time; later ones are edits of its note. */
const dateRevokedSteps = sql`
    update risk_events as revocations set revoked_step_at = (
        select created_at from risk_events
        where risk_item_id = revocations.risk_item_id and type = 'resolved' and id < revocations.id
        order by id desc limit 1
    )
    where type in ('reopened', 'resolution_undone');

    update risk_events as revocations set revoked_step_at = (
        select min(created_at) from risk_events
        where action_id = revocations.action_id and type = 'action_completed' and id < revocations.id and id > (
            select coalesce(max(id), 0) from risk_events
            where action_id = revocations.action_id and type = 'action_reopened' and id < revocations.id
        )
    )
    where type = 'action_reopened';
`;

export async function up(database: Kysely<unknown>): Promise<void> {
    await sql`
        alter table actions drop constraint actions_risk_item_id_key;
        create index actions_risk_item_id on actions (risk_item_id);
        create unique index actions_open_risk_item_id on actions (risk_item_id) where completed_at is null;
        ${restoreReplacedActions}

        alter table risk_events add column revoked_step_at timestamptz(3);
        ${dateRevokedSteps}
        create index risk_events_revocations on risk_events (risk_item_id) where revoked_step_at is not null;

        create index assessments_review_queue_by_time on assessments (org_id, submitted_at, id)
            where status = 'submitted' and signed_off_at is null;
    `.execute(database);
}
