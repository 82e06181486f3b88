import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { upgradeDatabase } from '../../../../test/upgrade-database.ts';
import { getRiskActions } from './queries.ts';

const ACTION_ID = '00000000-0000-4000-8000-000000000001';

const getTime = (day: number) => `2026-03-0${day}T00:00:00.000Z`;

/**
 * Upgrades one risk item as 1.2.0 stored it. Its action row is a request for equipment from 1 March, completed on
 * `completionDay` if given. Each step is the day in March, the type and the note of an event.
 */
async function upgradeRiskItem(steps: [number, string, string?][], completionDay?: number) {
    const eventInserts = steps.map(
        ([day, type, note = null]) => sql`
            insert into risk_events (risk_item_id, action_id, type, actor_name, note, created_at, assignee_id, due_date)
            select risk_item_id, ${/^(resol|reopened)/.test(type) ? sql`null` : sql`id`}, ${sql.lit(type)},
                ${sql.lit(`Actor ${day}`)}, ${sql.lit(note)}, ${sql.lit(getTime(day))},
                ${type === 'assigned' ? sql`user_id, '2026-04-01'` : sql`null, null`}
            from actions;
        `
    );
    const inserts = sql`
        insert into assessments (org_id, user_id, local_id, status, answers, overall_level, started_at, answered_at,
            submitted_at)
        select org_id, id, 'one', 'submitted', '[]', 'red', now(), now(), now() from users;
        insert into risk_items (org_id, user_id, assessment_id, question_id, section, title, colour, severity, advice,
            training_ids, created_at)
        select org_id, user_id, id, user_id, 'fire', 'Risk', 'red', 5, '', '{}', '2026-03-01Z' from assessments;
        insert into actions (id, org_id, user_id, risk_item_id, kind, note, created_at, completed_at)
        select ${sql.lit(ACTION_ID)}, org_id, user_id, id, 'equipment', 'I rent', '2026-03-01Z',
            ${sql.lit(completionDay ? getTime(completionDay) : null)}
        from risk_items;
        ${sql.join(eventInserts, sql``)}
    `;
    const database = await upgradeDatabase('1.2.0', inserts);
    const { id } = await database.selectFrom('riskItems').select('id').executeTakeFirstOrThrow();
    const revocations = database
        .selectFrom('riskEvents')
        .select('revokedStepAt')
        .where('revokedStepAt', 'is not', null);
    return { ...(await getRiskActions(database, id)), revocations: await revocations.orderBy('id').execute() };
}

it('restores each completed action that an assignment replaced', async () => {
    const { action, previousActions } = await upgradeRiskItem([
        [1, 'help_requested', 'I rent'],
        [2, 'action_completed', 'Sent'],
        [3, 'assigned', 'Fit it'],
        [4, 'action_completed', 'Fited'],
        [5, 'action_completed', 'Fitted'],
        [6, 'assigned', 'Test it'],
    ]);

    expect(previousActions).toMatchObject([
        { kind: 'equipment', note: 'I rent', completionNote: 'Sent', completedAt: getTime(2), assignee: null },
        {
            isRequested: false,
            instruction: 'Fit it',
            assignee: { displayName: 'Owner' },
            dueDate: '2026-04-01',
            createdAt: getTime(3),
            completionNote: 'Fitted',
            completedAt: getTime(4),
            completedByName: 'Actor 4',
        },
    ]);
    expect(action).toMatchObject({ id: ACTION_ID, isRequested: false, note: null, createdAt: getTime(6) });
});

it('restores a completed action that a request for help replaced', async () => {
    const { action, previousActions } = await upgradeRiskItem(
        [
            [1, 'assigned', 'Fit it'],
            [2, 'action_completed', 'Tried'],
            [3, 'help_requested', 'I rent'],
            [4, 'action_completed', 'Sent'],
        ],
        4
    );

    expect(previousActions).toMatchObject([{ isRequested: false, instruction: 'Fit it', completionNote: 'Tried' }]);
    expect(action).toMatchObject({ id: ACTION_ID, isRequested: true, kind: 'equipment', note: 'I rent' });
});

it('does not split an action that was edited or reopened after its completion', async () => {
    const { previousActions } = await upgradeRiskItem(
        [
            [1, 'help_requested', 'I rent'],
            [2, 'action_completed', 'Sent'],
            [3, 'assigned', 'Edited'],
            [4, 'action_reopened'],
            [5, 'action_completed', 'Sent again'],
            [6, 'assigned', 'Edited again'],
        ],
        5
    );

    expect(previousActions).toEqual([]);
});

it('gives each reopening and undo the time of the step that it revoked', async () => {
    const { revocations } = await upgradeRiskItem([
        [1, 'resolved'],
        [2, 'resolution_undone'],
        [3, 'resolved'],
        [4, 'reopened'],
        [5, 'action_completed', 'Snet'],
        [6, 'action_completed', 'Sent'],
        [7, 'action_reopened'],
    ]);

    expect(revocations).toEqual([1, 3, 5].map(day => ({ revokedStepAt: getTime(day) })));
});
