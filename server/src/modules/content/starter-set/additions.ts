import {
    COUNT_LIMITS,
    isConfidentialByDefault,
    LANGUAGES,
    type Language,
    type Option,
    type Question,
} from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import { appendQuestions } from '../questions/queries.ts';
import { preserveSectionOrder } from '../questions/section-order.ts';
import { findCopies, listOptionTexts, matchTemplate } from './find-copies.ts';
import { insertDiagrams } from './insert-diagrams.ts';
import { createQuestionRow, getTrainingIds, insertGuides, type GuideIds } from './insert-template.ts';
import type { SectionQuestion } from './template-questions.ts';

/** The template in the language of the organisation's copies, or in `fallbackLanguage` if none is left. */
async function findImportedTemplate(transaction: Database, orgId: string, fallbackLanguage: Language) {
    // The editors send a `localId` with each record that they create, and an import sends none.
    const questions = await transaction
        .selectFrom('questions')
        .selectAll()
        .where('orgId', '=', orgId)
        .where('localId', 'is', null)
        .execute();
    const guides = await transaction
        .selectFrom('trainingItems')
        .selectAll()
        .where('orgId', '=', orgId)
        .where('localId', 'is', null)
        .where('markdown', 'is not', null)
        .execute();
    const languages = [...new Set([fallbackLanguage, ...LANGUAGES])];
    const matches = await Promise.all(languages.map(language => matchTemplate(language, questions, guides)));
    return matches.reduce((best, match) => (match.copyCount > best.copyCount ? match : best));
}

/** The options of `copy`, with the links that `template` has to the guides of `addedGuideIds`. */
function linkAddedGuides(copy: Question, template: SectionQuestion, addedGuideIds: GuideIds): Option[] {
    const optionCopies = [...findCopies(template.options, copy.options, listOptionTexts)];
    return copy.options.map(option => {
        const [templateOption] = optionCopies.find(([, optionCopy]) => optionCopy === option) ?? [];
        if (!templateOption || option.riskColour === 'green') return option;
        const trainingIds = [...option.trainingIds, ...getTrainingIds(templateOption, addedGuideIds)];
        return { ...option, trainingIds: trainingIds.slice(0, COUNT_LIMITS.trainingItemsPerOption) };
    });
}

/** The organisation's name for `section`: it has renamed it if none of the section's questions is still in it. */
function findCurrentSection(section: string, questionCopies: Map<SectionQuestion, Question>): string {
    const sections = [...questionCopies]
        .filter(([template]) => template.section === section)
        .map(([, copy]) => copy.section);
    return sections.includes(section) ? section : (sections[0] ?? section);
}

/**
 * Gives an organisation that imported the set of release 1.1.0 what the set has gained: questions, guides, drawings
 * and links. It replaces no text, and restores nothing that was retired or deleted. Call it inside `runContentEdit`.
 */
export async function insertAdditions(transaction: Database, orgId: string, language: Language, createdAt: string) {
    const { questions, guides, questionCopies, guideCopies } = await findImportedTemplate(transaction, orgId, language);
    const addedGuideIds = await insertGuides(
        transaction,
        orgId,
        guides.filter(({ isAddition }) => isAddition)
    );
    const guideIds = new Map(addedGuideIds);

    for (const [template, copy] of guideCopies) {
        guideIds.set(template.name, copy.id);
        const markdown = insertDiagrams(copy.markdown!, template.markdown);
        await transaction
            .updateTable('trainingItems')
            .set({ markdown, cover: copy.cover ?? template.cover, version: copy.version + 1 })
            .where('id', '=', copy.id)
            .execute();
    }

    for (const [template, copy] of questionCopies) {
        if (!template.drawing) continue;
        const options = JSON.stringify(linkAddedGuides(copy, template, addedGuideIds));
        await transaction
            .updateTable('questions')
            .set({ options, drawing: copy.drawing ?? template.drawing, version: copy.version + 1 })
            .where('id', '=', copy.id)
            .execute();
    }

    const addedQuestions = questions
        .filter(({ isAddition }) => isAddition)
        .map(question => {
            const section = findCurrentSection(question.section, questionCopies);
            const row = createQuestionRow({ ...question, section }, guideIds, createdAt);
            return { ...row, isConfidential: isConfidentialByDefault(question.section) };
        });
    await preserveSectionOrder(transaction, orgId, () => appendQuestions(transaction, orgId, addedQuestions));
    return { questionCount: addedQuestions.length, trainingCount: addedGuideIds.size };
}
