import type { Question } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import { listQuestions, setQuestionOrders } from './queries.ts';

/** A section follows its first active question or, if it has none, its first retired one. */
function getSectionOrder(questions: Question[]): string[] {
    const activeSections = new Set(questions.filter(({ retired }) => !retired).map(({ section }) => section));
    const decidingQuestions = questions.filter(({ retired, section }) => !retired || !activeSections.has(section));
    return [...new Set(decidingQuestions.map(({ section }) => section))];
}

/** `previousSections` after one edit. A new section comes last, unless it replaces one, which is a rename. */
function getExpectedSections(previousSections: string[], currentSections: string[]): string[] {
    const addedSections = currentSections.filter(section => !previousSections.includes(section));
    const keptSections = previousSections.flatMap(section =>
        currentSections.includes(section) ? section : addedSections
    );
    return [...new Set([...keptSections, ...addedSections])];
}

/**
 * Runs `edit`, and renumbers the questions if it has moved a section, as a change to a section's first question can.
 * Call it inside `runContentEdit`.
 */
export async function preserveSectionOrder<Result>(
    transaction: Database,
    orgId: string,
    edit: () => Promise<Result>
): Promise<Result> {
    const listAllQuestions = () => listQuestions(transaction, orgId, { includeRetired: true });
    const previousSections = getSectionOrder(await listAllQuestions());
    const result = await edit();

    const questions = await listAllQuestions();
    const currentSections = getSectionOrder(questions);
    const expectedSections = getExpectedSections(previousSections, currentSections);
    if (currentSections.some((section, index) => section !== expectedSections[index])) {
        const ids = expectedSections
            .flatMap(section => questions.filter(question => question.section === section))
            .map(question => question.id);
        await setQuestionOrders(transaction, ids, [...ids.keys()]);
    }
    return result;
}
