import type { Database } from '../../../database/connection.ts';
import { isRiskItemConfidential } from '../../accounts/members/visibility.ts';

/**
 * Moves each of the user's open actions from a superseded risk item to the current item of the same question, unless
 * that has an open action. Of several for one question, the oldest moves. Requires `lockUser`.
 */
export async function carryOverOpenActions(transaction: Database, userId: string): Promise<void> {
    // An item that was confidential through its action keeps that action's notes in its timeline.
    await transaction
        .updateTable('riskItems')
        .set({ isConfidential: true })
        .where('id', 'in', transaction.selectFrom('actions').select('riskItemId').where('userId', '=', userId))
        .where('supersededAt', 'is not', null)
        .where(isRiskItemConfidential)
        .execute();

    const moves = transaction
        .selectFrom('actions')
        .innerJoin('riskItems as earlierItems', 'earlierItems.id', 'actions.riskItemId')
        .innerJoin('riskItems as currentItems', join =>
            join
                .onRef('currentItems.orgId', '=', 'actions.orgId')
                .onRef('currentItems.userId', '=', 'actions.userId')
                .onRef('currentItems.questionId', '=', 'earlierItems.questionId')
        )
        .leftJoin('actions as currentActions', join =>
            join.onRef('currentActions.riskItemId', '=', 'currentItems.id').on('currentActions.completedAt', 'is', null)
        )
        .distinctOn('currentItems.id')
        .select(['actions.id as actionId', 'currentItems.id as currentItemId'])
        .where('actions.userId', '=', userId)
        .where('actions.completedAt', 'is', null)
        .where('currentItems.supersededAt', 'is', null)
        .where('currentActions.id', 'is', null)
        .orderBy('currentItems.id')
        .orderBy('actions.createdAt');
    await transaction
        .updateTable('actions')
        .from(moves.as('moves'))
        .set(eb => ({
            riskItemId: eb.ref('currentItemId'),
            originalRiskItemId: eb.fn.coalesce('originalRiskItemId', 'riskItemId'),
        }))
        .whereRef('id', '=', 'actionId')
        .execute();
}
