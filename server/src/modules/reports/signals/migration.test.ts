import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { upgradeDatabase } from '../../../../test/upgrade-database.ts';

it('lists a person who meets the rule when release 1.1.0 is upgraded', async () => {
    // Low check-ins 1, 2, 3 and 30 days ago, of which two are not safe, and a red wellbeing answer 60 days ago.
    const inserts = sql`
        insert into check_ins (org_id, user_id, local_id, mood, working_safely, is_flagged, source, created_at,
            received_at, calendar_date)
        select org_id, id, age, 2, age < 3, true, 'manual', time, time, time::date
        from users, unnest(array[1, 2, 3, 30]) as age, lateral (select now() - age * interval '1 day' as time) as day;
        insert into assessments (org_id, user_id, local_id, status, answers, overall_level, started_at, answered_at,
            submitted_at)
        select org_id, id, 'one', 'submitted', jsonb_build_array(jsonb_build_object(
            'questionId', id, 'section', 'wellbeing', 'questionText', 'How are you?', 'optionLabel', 'Struggling'
        )), 'red', now(), now(), now() - interval '60 days' from users;
        insert into risk_items (org_id, user_id, assessment_id, question_id, section, title, colour, severity, advice,
            training_ids, created_at)
        select org_id, user_id, id, user_id, 'wellbeing', 'Risk', 'red', 5, '', '{}', now() from assessments;
    `;

    const database = await upgradeDatabase('1.1.0', inserts);

    expect(await database.selectFrom('signals').select(['kind', 'optionLabel']).orderBy('id').execute()).toEqual([
        { kind: 'confidential_answer', optionLabel: 'Struggling' },
        { kind: 'not_safe', optionLabel: null },
        { kind: 'low_week', optionLabel: null },
    ]);
});
