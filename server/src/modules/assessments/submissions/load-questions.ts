import type { DraftContent, Question } from '@nookwell/contract';
import { sql } from 'kysely';
import type { Database } from '../../../database/connection.ts';
import { ApiError } from '../../../http/errors.ts';

/** An option that no question has was deleted, which the app explains. One of another question is a client's error. */
async function assertDeletedOptions(database: Database, orgId: string, optionIds: string[]): Promise<void> {
    const patterns = optionIds.map(id => JSON.stringify([{ id }]));
    const question = await database
        .selectFrom('questions')
        .select('id')
        .where('orgId', '=', orgId)
        .where(sql<boolean>`options @> any(${patterns}::jsonb[])`)
        .limit(1)
        .executeTakeFirst();
    if (question) {
        throw new ApiError('invalid_answer', `an optionId of questionId ${question.id} was given for another question`);
    }
}

/** `loadedQuestions`, then the other questions that the content names, retired ones included. Rejects unknown ids. */
export async function loadNamedQuestions(
    database: Database,
    orgId: string,
    { answers, skippedQuestionIds }: DraftContent,
    loadedQuestions: Question[] = []
): Promise<Question[]> {
    const questions = new Map(loadedQuestions.map(question => [question.id, question]));
    const namedIds = [...answers.map(answer => answer.questionId), ...skippedQuestionIds];
    const missingIds = namedIds.filter(id => !questions.has(id));
    if (missingIds.length > 0) {
        const query = database.selectFrom('questions').selectAll().where('orgId', '=', orgId);
        for (const question of await query.where('id', 'in', missingIds).execute())
            questions.set(question.id, question);
    }

    const unknownId = missingIds.find(id => !questions.has(id));
    if (unknownId) throw new ApiError('invalid_answer', `questionId ${unknownId} does not exist`);

    const unknownOptionIds = answers.flatMap(({ questionId, optionId }) =>
        optionId === null || questions.get(questionId)?.options.some(({ id }) => id === optionId) ? [] : optionId
    );
    if (unknownOptionIds.length > 0) await assertDeletedOptions(database, orgId, unknownOptionIds);
    return [...questions.values()];
}
