import {
    idSchema,
    timestampInputSchema,
    type Action,
    type ActionFilter,
    type ActionSummary,
    type ActionWithRisk,
    type Page,
    type PageQuery,
    type RiskItem,
} from '@nookwell/contract';
import { subDays } from 'date-fns/subDays';
import { expressionBuilder, sql, type InferResult, type SqlBool } from 'kysely';
import * as z from 'zod';
import type { Database } from '../../../database/connection.ts';
import { getPage, mapPage, timestampAndIdKeySchema } from '../../../database/pagination.ts';
import type { DatabaseSchema } from '../../../database/schema.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { ApiError } from '../../../http/errors.ts';
import { isActiveUser } from '../../accounts/members/active-user.ts';
import { isActionVisible, isRiskItemVisible, riskItemScope, type Viewer } from '../../accounts/members/visibility.ts';
import { isInTeam } from '../../accounts/teams/team-condition.ts';

const RECENT_COMPLETION_DAYS = 30;

type ActionQuery = PageQuery & { status: ActionFilter; teamId?: string };

const dueDateKeySchema = z.tuple([z.iso.date(), timestampInputSchema, idSchema]);

/** For a query on `actions`. */
export const completedByName = sql<string | null>`(
    select actor_name from risk_events
    where action_id = actions.id and type = 'action_completed' and created_at = actions.completed_at
    order by id desc limit 1
)`;

function selectActions(database: Database) {
    return database
        .selectFrom('actions')
        .leftJoin('users as assignees', 'assignees.id', 'actions.assigneeId')
        .select(['actions.id', 'actions.createdAt', 'riskItemId', 'kind', 'note', 'dueDate', 'completedAt'])
        .select(['isRequested', 'instruction', completedByName.as('completedByName')])
        .select(['completionNote', 'actions.version', 'assigneeId', 'assignees.displayName as assigneeName']);
}

/** Omits the open actions of removed users. Their completed ones stay as evidence. */
function selectSummaries(database: Database, orgId: string) {
    return selectActions(database)
        .innerJoin('riskItems', 'riskItems.id', 'actions.riskItemId')
        .innerJoin('users', 'users.id', 'actions.userId')
        .select(['actions.userId', 'users.displayName', 'assessmentId', 'title as riskTitle', 'colour', 'dueSortDate'])
        .select(['users.removedAt', riskItemScope.as('scope')])
        .where('actions.orgId', '=', orgId)
        .where(eb => eb.or([eb('users.removedAt', 'is', null), eb('completedAt', 'is not', null)]));
}

type ActionRow = InferResult<ReturnType<typeof selectActions>>[number];
type SummaryRow = InferResult<ReturnType<typeof selectSummaries>>[number];

function convertAction({ assigneeId, assigneeName, ...fields }: ActionRow): Action {
    const assignee = assigneeId && assigneeName ? { id: assigneeId, displayName: assigneeName } : null;
    const openStatus = assignee ? 'assigned' : 'requested';
    return { ...fields, assignee, status: fields.completedAt ? 'completed' : openStatus };
}

function convertActionWithRisk(row: SummaryRow): ActionWithRisk {
    return {
        ...convertAction(row),
        assessmentId: row.assessmentId,
        riskTitle: row.riskTitle,
        isConfidential: row.scope === 'wellbeing',
        colour: row.colour,
    };
}

function convertSummary(row: SummaryRow, today: string): ActionSummary {
    const isOverdue = row.completedAt === null && row.dueSortDate < today;
    const person = { id: row.userId, displayName: row.displayName };
    return {
        ...convertActionWithRisk(row),
        person,
        scope: row.scope,
        isPersonRemoved: row.removedAt !== null,
        isOverdue,
    };
}

/** Requires `lockUser` for a user who has the action. */
export async function getAction(transaction: Database, actionId: string): Promise<Action> {
    return convertAction(await selectActions(transaction).where('actions.id', '=', actionId).executeTakeFirstOrThrow());
}

type RiskActions = Pick<RiskItem, 'action' | 'previousActions'>;

/** An action that was carried over also stays with the risk item for which it was requested. */
function selectRiskActions(database: Database, riskItemIds: string[]) {
    return selectActions(database)
        .select('originalRiskItemId')
        .where(eb => eb.or([eb('riskItemId', 'in', riskItemIds), eb('originalRiskItemId', 'in', riskItemIds)]))
        .orderBy('completedAt', order => order.asc().nullsLast())
        .orderBy('actions.createdAt');
}

function splitActions(rows: ActionRow[]): RiskActions {
    const actions = rows.map(convertAction);
    return { action: actions.at(-1) ?? null, previousActions: actions.slice(0, -1) };
}

export async function getRiskActions(database: Database, riskItemId: string): Promise<RiskActions> {
    return splitActions(await selectRiskActions(database, [riskItemId]).execute());
}

export async function attachActions<Item extends { id: string }>(
    database: Database,
    riskItems: Item[]
): Promise<(Item & RiskActions)[]> {
    if (riskItems.length === 0) return [];
    const riskItemIds = riskItems.map(riskItem => riskItem.id);
    const rows = await selectRiskActions(database, riskItemIds).execute();
    return riskItems.map(riskItem => ({
        ...riskItem,
        ...splitActions(rows.filter(row => [row.riskItemId, row.originalRiskItemId].includes(riskItem.id))),
    }));
}

/** The user's open and recently completed actions whose risk item is superseded, oldest first. */
export async function getEarlierActions(database: Database, { orgId, userId }: MemberCaller, now: Date) {
    const recentTime = subDays(now, RECENT_COMPLETION_DAYS).toISOString();
    const rows = await selectSummaries(database, orgId)
        .where('actions.userId', '=', userId)
        .where(eb => eb.or([eb('completedAt', 'is', null), eb('completedAt', '>', recentTime)]))
        .where('riskItems.supersededAt', 'is not', null)
        .orderBy('actions.createdAt')
        .execute();
    const actions = rows.map(convertActionWithRisk);
    return {
        earlierOpenActions: actions.filter(action => action.completedAt === null),
        earlierCompletedActions: actions.filter(action => action.completedAt !== null),
    };
}

export async function getActionSummary(database: Database, caller: MemberCaller, actionId: string, today: string) {
    const row = await selectSummaries(database, caller.orgId)
        .where(isRiskItemVisible(caller))
        .where('actions.id', '=', actionId)
        .executeTakeFirstOrThrow(() => new ApiError('not_found', `action ${actionId} does not exist`));
    return convertSummary(row, today);
}

/** Selects the actions of active users that are not completed, within the caller's scope. */
export function isOpenAction(caller: Viewer & { orgId: string }, dueBefore?: string, teamId?: string) {
    const eb = expressionBuilder<DatabaseSchema, 'actions'>();
    const isOpen = eb('actions.orgId', '=', caller.orgId)
        .and('completedAt', 'is', null)
        .and(isActiveUser('actions.userId', caller.orgId))
        .and(isInTeam('actions.userId', teamId))
        .and(isActionVisible(caller));
    return dueBefore ? isOpen.and('dueSortDate', '<', dueBefore) : isOpen;
}

/** For a query on open `actions`. */
export const isNewRequest = sql<SqlBool>`(actions.is_requested and actions.assignee_id is null)`;

/** Earliest due date first; actions without one come last, oldest first. */
function listOpenActions(
    database: Database,
    caller: MemberCaller,
    { status, teamId, ...pageQuery }: ActionQuery,
    today: string
) {
    const query = selectSummaries(database, caller.orgId).where(
        isOpenAction(caller, status === 'overdue' ? today : undefined, teamId)
    );
    return getPage(status === 'new' ? query.where(isNewRequest) : query, pageQuery, {
        columns: ['dueSortDate', 'actions.createdAt', 'actions.id'],
        direction: 'asc',
        keySchema: dueDateKeySchema,
        getKey: row => [row.dueSortDate, row.createdAt, row.id],
    });
}

/** Most recently completed first. */
function listCompletedActions(database: Database, caller: MemberCaller, { teamId, ...pageQuery }: ActionQuery) {
    const query = selectSummaries(database, caller.orgId)
        .where('completedAt', 'is not', null)
        .where(isInTeam('actions.userId', teamId))
        .where(isRiskItemVisible(caller));
    return getPage(query, pageQuery, {
        columns: ['completedAt', 'actions.id'],
        direction: 'desc',
        keySchema: timestampAndIdKeySchema,
        getKey: row => [row.completedAt, row.id],
    });
}

/** `today` is the date in the organisation's time zone. */
export async function listActions(
    database: Database,
    caller: MemberCaller,
    query: ActionQuery,
    today: string
): Promise<Page<ActionSummary>> {
    const page =
        query.status === 'completed'
            ? await listCompletedActions(database, caller, query)
            : await listOpenActions(database, caller, query, today);
    return mapPage(page, row => convertSummary(row, today));
}
