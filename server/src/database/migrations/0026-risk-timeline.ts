import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
    await sql`
        alter table risk_items add column confirmed_at timestamptz(3), add column reopened_at timestamptz(3),
            add column reopen_comment text;
        create index risk_items_unchecked on risk_items (org_id, resolved_at, id)
            where colour = 'red' and status = 'resolved' and confirmed_at is null and superseded_at is null;

        alter table actions add column is_requested boolean not null default true, add column instruction text;
        create index actions_new on actions (org_id, due_sort_date, created_at, id)
            where completed_at is null and assignee_id is null;

        create table risk_events (
            id bigint generated always as identity primary key,
            risk_item_id uuid not null references risk_items on delete cascade,
            action_id uuid references actions on delete cascade,
            type text not null,
            actor_id uuid references users on delete set null,
            actor_name text,
            assignee_id uuid references users on delete set null,
            due_date date,
            note text,
            created_at timestamptz(3) not null
        );
        create index risk_events_risk_item_id on risk_events (risk_item_id);
        create index risk_events_action_id on risk_events (action_id) where action_id is not null;
        create index risk_events_actor_id on risk_events (actor_id);
        create index risk_events_assignee_id on risk_events (assignee_id) where assignee_id is not null;

        insert into risk_events (risk_item_id, action_id, type, actor_id, actor_name, note, created_at)
        select coalesce(original_risk_item_id, risk_item_id), actions.id, 'help_requested', user_id, display_name, note,
            actions.created_at
        from actions join users on users.id = user_id;

        -- Who completed an action was not stored, nor who assigned it or when: the action itself names its assignee.
        insert into risk_events (risk_item_id, action_id, type, note, created_at)
        select risk_item_id, id, 'action_completed', completion_note, completed_at
        from actions where completed_at is not null;

        insert into risk_events (risk_item_id, type, actor_id, actor_name, note, created_at)
        select risk_items.id, 'resolved', user_id, display_name, resolved_note, resolved_at
        from risk_items join users on users.id = user_id where resolved_at is not null;

        create table follow_up_digests (
            org_id uuid primary key references organisations on delete cascade,
            sent_date date not null
        );
    `.execute(database);
}
