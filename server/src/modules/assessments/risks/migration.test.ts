import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { upgradeDatabase } from '../../../../test/upgrade-database.ts';
import { listTimeline } from './timeline.ts';

it('gives a risk item of release 1.1.0 its timeline from what is stored', async () => {
    const inserts = sql`
        insert into assessments (org_id, user_id, local_id, status, answers, overall_level, started_at, answered_at,
            submitted_at)
        select org_id, id, 'one', 'submitted', '[]', 'red', now(), now(), now() from users;
        insert into risk_items (org_id, user_id, assessment_id, question_id, section, title, colour, severity, advice,
            training_ids, created_at, status, resolved_note, resolved_at)
        select org_id, user_id, id, user_id, 'fire', 'Risk', 'red', 5, '', '{}', '2026-03-01Z', 'resolved', 'Fitted',
            '2026-03-04Z' from assessments;
        insert into actions (org_id, user_id, risk_item_id, kind, note, completion_note, created_at, completed_at)
        select org_id, user_id, id, 'equipment', 'I rent', 'Sent', '2026-03-02Z', '2026-03-03Z' from risk_items;
    `;

    const database = await upgradeDatabase('1.1.0', inserts);

    const riskItem = await database.selectFrom('riskItems').select(['id', 'createdAt']).executeTakeFirstOrThrow();
    expect(await listTimeline(database, { ...riskItem, displayName: 'Owner' })).toMatchObject([
        { type: 'found', actorName: 'Owner', createdAt: '2026-03-01T00:00:00.000Z' },
        { type: 'help_requested', actorName: 'Owner', note: 'I rent', createdAt: '2026-03-02T00:00:00.000Z' },
        { type: 'action_completed', actorName: null, note: 'Sent', createdAt: '2026-03-03T00:00:00.000Z' },
        { type: 'resolved', actorName: 'Owner', note: 'Fitted', createdAt: '2026-03-04T00:00:00.000Z' },
    ]);
});
