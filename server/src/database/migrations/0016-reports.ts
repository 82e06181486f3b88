import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
    await sql`
        alter table actions add column version integer not null default 1,
            add column original_risk_item_id uuid references risk_items on delete cascade;
        create index actions_original_risk_item_id on actions (original_risk_item_id)
            where original_risk_item_id is not null;
        update actions set original_risk_item_id = risk_item_id, risk_item_id = moves.current_item_id
        from (
            select distinct on (current_items.id) actions.id as action_id, current_items.id as current_item_id
            from actions
                join risk_items as earlier_items on earlier_items.id = actions.risk_item_id
                join risk_items as current_items on (current_items.org_id, current_items.user_id, current_items.question_id)
                    = (earlier_items.org_id, earlier_items.user_id, earlier_items.question_id)
            where actions.completed_at is null and current_items.superseded_at is null
                and not exists (select from actions where risk_item_id = current_items.id)
            order by current_items.id, actions.created_at
        ) as moves
        where id = moves.action_id;

        alter table users add column role_changed_at timestamptz(3);
        create table role_changes (
            id bigint generated always as identity primary key,
            user_id uuid not null references users on delete cascade,
            previous_role user_role not null,
            created_at timestamptz(3) not null
        );
        create index role_changes_user_id on role_changes (user_id, id);

        -- The audit log holds the new role only. Before a transfer of ownership, the new owner had the role of their
        -- last change, or else of their invite.
        insert into role_changes (user_id, previous_role, created_at)
        select subject_id, previous_role::user_role, created_at
        from (
            select id, subject_id, created_at, case
                when type = 'role_changed' then case detail when 'admin' then 'employee' else 'admin' end
                else coalesce(
                    lag(coalesce(detail, 'admin')) over (partition by subject_id order by id),
                    (select role::text from invites where used_by = subject_id limit 1),
                    'admin'
                )
            end as previous_role
            from audit_events where type in ('role_changed', 'ownership_transferred') and subject_id is not null
        ) as changes
        order by id;
        update users set role_changed_at = (select max(created_at) from role_changes where user_id = users.id)
        where id in (select user_id from role_changes);

        -- A past day's list includes people who have since been removed.
        create index users_by_name on users (org_id, display_name, id);
    `.execute(database);
}
