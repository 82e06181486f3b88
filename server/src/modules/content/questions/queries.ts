import { COUNT_LIMITS, isConfidentialByDefault, type Question } from '@nookwell/contract';
import { sql } from 'kysely';
import type { Database } from '../../../database/connection.ts';
import { ApiError } from '../../../http/errors.ts';
import { assertWithinLimit } from '../content-edit.ts';

type NewQuestion = Pick<Question, 'section' | 'text' | 'required' | 'options' | 'createdAt'> & {
    isConfidential?: boolean;
    drawing?: string | null;
    localId?: string;
};

export function listQuestions(database: Database, orgId: string, { includeRetired = false } = {}): Promise<Question[]> {
    return database
        .selectFrom('questions')
        .selectAll()
        .where('orgId', '=', orgId)
        .$if(!includeRetired, query => query.where('retired', '=', false))
        .orderBy('order')
        .execute();
}

export function getQuestion(database: Database, orgId: string, questionId: string): Promise<Question> {
    return database
        .selectFrom('questions')
        .selectAll()
        .where('orgId', '=', orgId)
        .where('id', '=', questionId)
        .executeTakeFirstOrThrow(() => new ApiError('not_found', `question ${questionId} does not exist`));
}

export function countQuestions(database: Database, orgId: string) {
    return database
        .selectFrom('questions')
        .select(({ fn }) => [
            fn.countAll<number>().as('totalCount'),
            fn.countAll<number>().filterWhere('retired', '=', false).as('activeCount'),
        ])
        .where('orgId', '=', orgId)
        .executeTakeFirstOrThrow();
}

/** Call it inside `runContentEdit`. Questions are never deleted, so their count is the next free `order`. */
export async function appendQuestions(
    transaction: Database,
    orgId: string,
    questions: NewQuestion[]
): Promise<Question[]> {
    const { totalCount, activeCount } = await countQuestions(transaction, orgId);
    assertWithinLimit(activeCount + questions.length, COUNT_LIMITS.activeQuestions, 'active questions');
    assertWithinLimit(totalCount + questions.length, COUNT_LIMITS.questions, 'questions, retired ones included');
    const rows = questions.map((question, index) => ({
        ...question,
        orgId,
        order: totalCount + index,
        isConfidential: question.isConfidential ?? isConfidentialByDefault(question.section),
        options: JSON.stringify(question.options),
    }));
    return transaction.insertInto('questions').values(rows).returningAll().execute();
}

export async function setQuestionOrders(transaction: Database, ids: string[], orders: number[]): Promise<void> {
    await sql`
        update questions set "order" = changes."order"
        from unnest(${ids}::uuid[], ${orders}::integer[]) as changes (id, "order")
        where questions.id = changes.id
    `.execute(transaction);
}

export async function unlinkTrainingItem(transaction: Database, orgId: string, trainingId: string): Promise<void> {
    await sql`
        update questions set version = version + 1, options = (
            select jsonb_agg(
                jsonb_set(option, '{trainingIds}', (option -> 'trainingIds') - ${trainingId}::text) order by index
            )
            from jsonb_array_elements(options) with ordinality as elements (option, index)
        )
        where org_id = ${orgId} and options @> ${JSON.stringify([{ trainingIds: [trainingId] }])}::jsonb
    `.execute(transaction);
}
