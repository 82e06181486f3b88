import {
    idSchema,
    timestampInputSchema,
    type Action,
    type ActionFilter,
    type ActionSummary,
    type ActionWithRisk,
    type Page,
    type PageQuery,
} from '@nookwell/contract';
import type { InferResult } from 'kysely';
import * as z from 'zod';
import type { Database } from '../../../database/connection.ts';
import { getPage, mapPage, timestampAndIdKeySchema } from '../../../database/pagination.ts';
import { ApiError } from '../../../http/errors.ts';

const dueDateKeySchema = z.tuple([z.iso.date(), timestampInputSchema, idSchema]);

function selectActions(database: Database) {
    return database
        .selectFrom('actions')
        .leftJoin('users as assignees', 'assignees.id', 'actions.assigneeId')
        .select(['actions.id', 'actions.createdAt', 'riskItemId', 'kind', 'note', 'dueDate', 'completedAt'])
        .select(['completionNote', 'assigneeId', 'assignees.displayName as assigneeName']);
}

/** Omits the actions of removed users. */
function selectSummaries(database: Database, orgId: string) {
    return selectActions(database)
        .innerJoin('riskItems', 'riskItems.id', 'actions.riskItemId')
        .innerJoin('users', 'users.id', 'actions.userId')
        .select(['actions.userId', 'users.displayName', 'assessmentId', 'title as riskTitle', 'colour', 'dueSortDate'])
        .where('actions.orgId', '=', orgId)
        .where('users.removedAt', 'is', null);
}

type ActionRow = InferResult<ReturnType<typeof selectActions>>[number];
type SummaryRow = InferResult<ReturnType<typeof selectSummaries>>[number];

function convertAction({ assigneeId, assigneeName, ...fields }: ActionRow): Action {
    const assignee = assigneeId && assigneeName ? { id: assigneeId, displayName: assigneeName } : null;
    const openStatus = assignee ? 'assigned' : 'requested';
    return { ...fields, assignee, status: fields.completedAt ? 'completed' : openStatus };
}

function convertActionWithRisk(row: SummaryRow): ActionWithRisk {
    return { ...convertAction(row), assessmentId: row.assessmentId, riskTitle: row.riskTitle, colour: row.colour };
}

function convertSummary(row: SummaryRow, today: string): ActionSummary {
    const isOverdue = row.completedAt === null && row.dueSortDate < today;
    return { ...convertActionWithRisk(row), person: { id: row.userId, displayName: row.displayName }, isOverdue };
}

export async function listRiskItemActions(database: Database, riskItems: { id: string }[]): Promise<Action[]> {
    const riskItemIds = riskItems.map(riskItem => riskItem.id);
    const rows = await selectActions(database).where('riskItemId', 'in', riskItemIds).execute();
    return rows.map(convertAction);
}

/** The user's actions that are not completed and whose assessment is superseded, oldest first. */
export async function listEarlierOpenActions(
    database: Database,
    orgId: string,
    userId: string
): Promise<ActionWithRisk[]> {
    const rows = await selectSummaries(database, orgId)
        .where('actions.userId', '=', userId)
        .where('completedAt', 'is', null)
        .where('riskItems.supersededAt', 'is not', null)
        .orderBy('actions.createdAt')
        .execute();
    return rows.map(convertActionWithRisk);
}

export async function getActionSummary(database: Database, orgId: string, actionId: string, today: string) {
    const row = await selectSummaries(database, orgId)
        .where('actions.id', '=', actionId)
        .executeTakeFirstOrThrow(() => new ApiError('not_found', `action ${actionId} does not exist`));
    return convertSummary(row, today);
}

export function selectOpenActions(database: Database, orgId: string, dueBefore?: string) {
    const query = selectSummaries(database, orgId).where('completedAt', 'is', null);
    return dueBefore ? query.where('dueSortDate', '<', dueBefore) : query;
}

/** Earliest due date first; actions without one come last, oldest first. */
function listOpenActions(database: Database, orgId: string, pageQuery: PageQuery, dueBefore?: string) {
    return getPage(selectOpenActions(database, orgId, dueBefore), pageQuery, {
        columns: ['dueSortDate', 'actions.createdAt', 'actions.id'],
        direction: 'asc',
        keySchema: dueDateKeySchema,
        getKey: row => [row.dueSortDate, row.createdAt, row.id],
    });
}

/** Most recently completed first. */
function listCompletedActions(database: Database, orgId: string, pageQuery: PageQuery) {
    return getPage(selectSummaries(database, orgId).where('completedAt', 'is not', null), pageQuery, {
        columns: ['completedAt', 'actions.id'],
        direction: 'desc',
        keySchema: timestampAndIdKeySchema,
        getKey: row => [row.completedAt, row.id],
    });
}

/** `today` is the date in the organisation's time zone. */
export async function listActions(
    database: Database,
    orgId: string,
    query: PageQuery & { status: ActionFilter },
    today: string
): Promise<Page<ActionSummary>> {
    const page =
        query.status === 'completed'
            ? await listCompletedActions(database, orgId, query)
            : await listOpenActions(database, orgId, query, query.status === 'overdue' ? today : undefined);
    return mapPage(page, row => convertSummary(row, today));
}
