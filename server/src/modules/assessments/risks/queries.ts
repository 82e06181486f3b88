import { sortWorkplaceItems, type RecordedAnswer, type RiskItem } from '@nookwell/contract';
import { clamp } from 'date-fns/clamp';
import { sql } from 'kysely';
import type { Database } from '../../../database/connection.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { ApiError } from '../../../http/errors.ts';
import { carryOverOpenActions } from '../actions/carry-over.ts';
import { attachActions } from '../actions/queries.ts';

/** The stored ids without those of training that has since been deleted. */
const existingTrainingIds = sql<string[]>`array(
    select links.id from unnest(risk_items.training_ids) with ordinality as links (id, index)
    where exists (select from training_items where training_items.id = links.id and deleted_at is null)
    order by links.index
)`;

export function selectRiskItems(database: Database) {
    return database
        .selectFrom('riskItems')
        .select(['riskItems.id', 'assessmentId', 'riskItems.userId', 'questionId', 'section', 'title', 'colour'])
        .select(['severity', 'advice', existingTrainingIds.as('trainingIds'), 'riskItems.status', 'resolvedNote'])
        .select(['resolvedAt', 'confirmedAt', 'reopenedAt', 'reopenComment']);
}

export async function listRiskItems(database: Database, assessmentId: string): Promise<RiskItem[]> {
    const rows = await selectRiskItems(database).where('assessmentId', '=', assessmentId).execute();
    return attachActions(database, sortWorkplaceItems(rows));
}

export async function listCurrentRiskItems(database: Database, { orgId, userId }: MemberCaller): Promise<RiskItem[]> {
    const rows = await selectRiskItems(database)
        .where('orgId', '=', orgId)
        .where('userId', '=', userId)
        .where('supersededAt', 'is', null)
        .execute();
    return attachActions(database, sortWorkplaceItems(rows));
}

/** Inserts one item for each amber or red answer, and moves the open action of the same question to it. */
export async function insertRiskItems(
    transaction: Database,
    sharedValues: { orgId: string; userId: string; assessmentId: string; createdAt: string },
    answers: RecordedAnswer[]
): Promise<void> {
    const rows = answers
        .filter(answer => answer.colour !== 'green')
        .map(({ questionId, section, title, colour, severity, advice, trainingIds, isConfidential }) => ({
            ...sharedValues,
            questionId,
            section,
            title,
            colour,
            severity,
            advice,
            trainingIds,
            isConfidential,
        }));
    if (rows.length === 0) return;
    await transaction.insertInto('riskItems').values(rows).execute();
    await carryOverOpenActions(transaction, sharedValues.userId);
}

export function lockOwnRiskItem(transaction: Database, userId: string, riskItemId: string) {
    return selectRiskItems(transaction)
        .select(['createdAt', 'supersededAt', 'isConfidential'])
        .where('id', '=', riskItemId)
        .where('userId', '=', userId)
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow(() => new ApiError('not_found', `risk item ${riskItemId} does not exist`));
}

export function assertCurrentRiskItem({ id, supersededAt }: { id: string; supersededAt: string | null }): void {
    if (supersededAt) throw new ApiError('assessment_superseded', `risk item ${id} belongs to a superseded assessment`);
}

/** Returns when the person tapped. A phone's clock can be wrong, so it is kept between `earliestTime` and `now`. */
export function getChangeTime(earliestTime: string, inputTime: string | undefined, now: Date): string {
    return clamp(inputTime ?? now, { start: earliestTime, end: now }).toISOString();
}
