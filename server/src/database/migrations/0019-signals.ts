import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
    await sql`
        create table signals (
            id bigint generated always as identity primary key,
            org_id uuid not null,
            user_id uuid not null,
            kind text not null check (kind in ('not_safe', 'confidential_answer', 'low_week')),
            calendar_date date not null,
            question_text text,
            option_label text,
            received_at timestamptz(3) not null,
            is_contacted boolean not null default false,
            is_announced boolean not null default false,
            foreign key (org_id, user_id) references users (org_id, id) on delete cascade
        );
        create index signals_user_id on signals (user_id, is_contacted, id);
        create index signals_open on signals (org_id, id) where not is_contacted;
        create index signals_unannounced on signals (org_id) where not is_contacted and not is_announced;

        create table signal_contacts (
            id uuid primary key default gen_random_uuid(),
            org_id uuid not null,
            user_id uuid not null,
            local_id text not null,
            author_id uuid references users on delete set null,
            author_name text,
            note text not null,
            created_at timestamptz(3) not null,
            foreign key (org_id, user_id) references users (org_id, id) on delete cascade,
            unique (user_id, author_id, local_id)
        );
        create index signal_contacts_author_id on signal_contacts (author_id);

        create table signal_digests (
            org_id uuid primary key references organisations on delete cascade,
            sent_date date not null
        );

        create index check_ins_notable on check_ins (org_id, calendar_date, is_flagged, created_at, id)
            where is_flagged or note is not null;

        -- Lists the people who meet the rule at the upgrade.
        with recent_check_ins as (
            select check_ins.* from check_ins join organisations on organisations.id = org_id
            where is_flagged and calendar_date > (now() at time zone timezone)::date - 7
        )
        insert into signals (org_id, user_id, kind, calendar_date, question_text, option_label, received_at)
        select org_id, user_id, 'not_safe', calendar_date, null, null, received_at
        from recent_check_ins where not working_safely
        union all
        select org_id, user_id, 'low_week', max(calendar_date), null, null, max(received_at)
        from recent_check_ins where mood <= 2
        group by org_id, user_id having count(distinct calendar_date) >= 3
        union all
        select risk_items.org_id, risk_items.user_id, 'confidential_answer', (submitted_at at time zone timezone)::date,
            answer ->> 'questionText', answer ->> 'optionLabel', submitted_at
        from risk_items
            join organisations on organisations.id = risk_items.org_id
            join assessments on assessments.id = assessment_id
            join jsonb_array_elements(answers) as answer on answer ->> 'questionId' = question_id::text
        where is_confidential and colour = 'red' and risk_items.status = 'open' and assessments.status = 'submitted'
        order by received_at;
    `.execute(database);
}
