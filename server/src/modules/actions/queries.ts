import {
    idSchema,
    timestampInputSchema,
    type Action,
    type ActionFilter,
    type ActionSummary,
    type Page,
} from '@nookwell/contract';
import { sql, type InferResult } from 'kysely';
import * as z from 'zod';
import type { Database } from '../../database/connection.ts';
import { ApiError } from '../../http/errors.ts';
import { createPage, decodeCursor } from '../../http/pagination.ts';

type PageQuery = { cursor?: string; limit: number };

function selectActions(database: Database) {
    return database
        .selectFrom('actions')
        .leftJoin('users as assignees', 'assignees.id', 'actions.assigneeId')
        .select(['actions.id', 'actions.createdAt', 'riskItemId', 'kind', 'note', 'dueDate', 'completedAt'])
        .select(['completionNote', 'assigneeId', 'assignees.displayName as assigneeName']);
}

/** The literal lets the planner use the partial indexes. */
function selectSummaries(database: Database, orgId: string) {
    return selectActions(database)
        .innerJoin('riskItems', 'riskItems.id', 'actions.riskItemId')
        .innerJoin('users', 'users.id', 'actions.userId')
        .select(['actions.userId', 'users.displayName', 'assessmentId', 'title as riskTitle', 'colour', 'dueSortDate'])
        .where('actions.orgId', '=', orgId)
        .where('isUserRemoved', '=', sql.lit(false));
}

type ActionRow = InferResult<ReturnType<typeof selectActions>>[number];
type SummaryRow = InferResult<ReturnType<typeof selectSummaries>>[number];

function convertAction({ assigneeId, assigneeName, ...fields }: ActionRow): Action {
    const assignee = assigneeId && assigneeName ? { id: assigneeId, displayName: assigneeName } : null;
    const openStatus = assignee ? 'assigned' : 'requested';
    return { ...fields, assignee, status: fields.completedAt ? 'completed' : openStatus };
}

function convertSummary(row: SummaryRow, today: string): ActionSummary {
    const { userId, displayName, assessmentId, riskTitle, colour } = row;
    const isOverdue = row.completedAt === null && row.dueSortDate < today;
    return { ...convertAction(row), person: { id: userId, displayName }, assessmentId, riskTitle, colour, isOverdue };
}

export async function listRiskItemActions(database: Database, riskItems: { id: string }[]): Promise<Action[]> {
    const riskItemIds = riskItems.map(riskItem => riskItem.id);
    const rows = await selectActions(database).where('riskItemId', 'in', riskItemIds).execute();
    return rows.map(convertAction);
}

export async function getActionSummary(database: Database, orgId: string, actionId: string, today: string) {
    const row = await selectSummaries(database, orgId)
        .where('actions.id', '=', actionId)
        .executeTakeFirstOrThrow(() => new ApiError('not_found', `action ${actionId} does not exist`));
    return convertSummary(row, today);
}

/** Earliest due date first; actions without one come last, oldest first. */
async function listOpenActions(database: Database, orgId: string, { cursor, limit }: PageQuery, dueBefore?: string) {
    const sortKey = decodeCursor(cursor, z.tuple([z.iso.date(), timestampInputSchema, idSchema]));
    let query = selectSummaries(database, orgId).where('completedAt', 'is', null);
    if (dueBefore) query = query.where('dueSortDate', '<', dueBefore);
    if (sortKey) {
        query = query.where(eb =>
            eb(eb.refTuple('dueSortDate', 'actions.createdAt', 'actions.id'), '>', eb.tuple(...sortKey))
        );
    }
    const rows = await query
        .orderBy('dueSortDate')
        .orderBy('actions.createdAt')
        .orderBy('actions.id')
        .limit(limit + 1)
        .execute();
    return createPage(rows, limit, row => [row.dueSortDate, row.createdAt, row.id]);
}

/** Most recently completed first. */
async function listCompletedActions(database: Database, orgId: string, { cursor, limit }: PageQuery) {
    const sortKey = decodeCursor(cursor, z.tuple([timestampInputSchema, idSchema]));
    let query = selectSummaries(database, orgId).where('completedAt', 'is not', null);
    if (sortKey) query = query.where(eb => eb(eb.refTuple('completedAt', 'actions.id'), '<', eb.tuple(...sortKey)));
    const rows = await query
        .orderBy('completedAt', 'desc')
        .orderBy('actions.id', 'desc')
        .limit(limit + 1)
        .execute();
    return createPage(rows, limit, row => [row.completedAt, row.id]);
}

/** `today` is the date in the organisation's time zone. */
export async function listActions(
    database: Database,
    orgId: string,
    query: PageQuery & { status: ActionFilter },
    today: string
): Promise<Page<ActionSummary>> {
    const { items, nextCursor } =
        query.status === 'completed'
            ? await listCompletedActions(database, orgId, query)
            : await listOpenActions(database, orgId, query, query.status === 'overdue' ? today : undefined);
    return { items: items.map(row => convertSummary(row, today)), nextCursor };
}
