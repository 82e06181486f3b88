import type { RiskColour } from '@nookwell/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { MemberCaller } from '../../../http/caller.ts';

// What a scope sees of other people's assessments: `wellbeing` the confidential answers, `workstation` the others,
// and `all` both. Every level, score and count is computed from the visible answers only.

export type Viewer = Pick<MemberCaller, 'userId' | 'adminScope'>;

/**
 * For a query on `riskItems`: its question was confidential when it was answered, or is confidential now, or its
 * action was requested in confidence and then carried over.
 */
export const isRiskItemConfidential = sql<SqlBool>`(
    risk_items.is_confidential
    or exists (select from questions where questions.id = risk_items.question_id and questions.is_confidential)
    or exists (
        select from actions join risk_items as original_items on original_items.id = actions.original_risk_item_id
        where actions.risk_item_id = risk_items.id and original_items.is_confidential
    )
)`;

/** For a query on `riskItems`: the scope that handles the item. */
export const riskItemScope = sql<'wellbeing' | 'workstation'>`
    case when ${isRiskItemConfidential} then 'wellbeing' else 'workstation' end::admin_scope
`;

/** For a query on `riskItems`. */
export function isRiskItemVisible({ adminScope }: Viewer): RawBuilder<SqlBool> {
    return adminScope === 'all' ? sql`true` : sql`${riskItemScope} = ${adminScope}`;
}

/** For a query on `actions`. */
export function isActionVisible(viewer: Viewer): RawBuilder<SqlBool> {
    if (viewer.adminScope === 'all') return sql`true`;
    return sql`(select ${isRiskItemVisible(viewer)} from risk_items where risk_items.id = actions.risk_item_id)`;
}

/** For a query on `assessments`: the columns that depend on the scope. The viewer's own assessment is always whole. */
export function getVisibleColumns(viewer: Viewer) {
    function restrictColumn<Value>(column: string, narrowedValue: RawBuilder<unknown>) {
        const storedValue = sql.ref<Value>(`assessments.${column}`);
        if (viewer.adminScope === 'all') return storedValue;
        return sql<Value>`case when assessments.user_id <> ${viewer.userId} then ${narrowedValue} else ${storedValue} end`;
    }

    // An assessment has one risk item for each amber or red answer, and `risk_colour` sorts red first.
    const aggregateItems = (aggregate: RawBuilder<unknown>) =>
        sql`(select ${aggregate} from risk_items where assessment_id = assessments.id and ${isRiskItemVisible(viewer)})`;

    return {
        overallLevel: restrictColumn<RiskColour | null>(
            'overallLevel',
            aggregateItems(sql`coalesce(min(colour), 'green')`)
        ),
        score: restrictColumn<number>('score', aggregateItems(sql`coalesce(sum(severity), 0)`)),
        redCount: restrictColumn<number>('redCount', aggregateItems(sql`count(*) filter (where colour = 'red')`)),
        amberCount: restrictColumn<number>('amberCount', aggregateItems(sql`count(*) filter (where colour = 'amber')`)),
        // Another administrator's comment can quote any answer.
        signOffComment: restrictColumn<string | null>(
            'signOffComment',
            sql`case when assessments.signed_off_by = ${viewer.userId} then assessments.sign_off_comment end`
        ),
    };
}

/** For a query on `users`: the columns that depend on the scope. */
export function getVisiblePersonColumns(viewer: Viewer) {
    const narrowedLevel = sql<RiskColour | null>`(
        select ${getVisibleColumns(viewer).overallLevel} from assessments
        where assessments.user_id = users.id and assessments.status = 'submitted'
    )`;
    return {
        overallLevel: viewer.adminScope === 'all' ? sql<RiskColour | null>`users.overall_level` : narrowedLevel,
        lastCheckInAt: sql<
            string | null
        >`${viewer.adminScope === 'workstation' ? sql`null` : sql`users.last_check_in_at`}`,
    };
}
