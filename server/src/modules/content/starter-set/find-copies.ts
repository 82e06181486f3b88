import type { Language } from '@nookwell/contract';
import { readTemplateGuides } from './template-guides.ts';
import { translateQuestions } from './translate-questions.ts';

/** One shared text can be chance, such as an answer "Rarely or never". */
const MIN_SHARED_TEXT_COUNT = 2;

type OptionTexts = { label: string; riskTitle: string | null; advice?: string | null };
type QuestionTexts = { text: string; options: OptionTexts[] };
type GuideTexts = { title: string; markdown: string | null };

export function listOptionTexts({ label, riskTitle, advice }: OptionTexts): string[] {
    return [label, riskTitle, advice].filter(text => typeof text === 'string');
}

function listQuestionTexts({ text, options }: QuestionTexts): string[] {
    return [text, ...options.flatMap(listOptionTexts)];
}

function listGuideTexts({ title, markdown }: GuideTexts): string[] {
    return [title, ...(markdown ?? '').split('\n').filter(Boolean)];
}

/** Pairs each template with the record that shares the most texts with it. A record is paired at most once. */
export function findCopies<Texts, Template extends Texts, Stored extends Texts>(
    templates: Template[],
    records: Stored[],
    listTexts: (item: Texts) => string[]
): Map<Template, Stored> {
    const candidates = records.map(record => ({ record, texts: new Set(listTexts(record)) }));
    const pairs = templates.flatMap(template => {
        const templateTexts = listTexts(template);
        return candidates
            .map(({ record, texts }) => ({
                template,
                record,
                count: templateTexts.filter(text => texts.has(text)).length,
            }))
            .filter(({ count }) => count >= MIN_SHARED_TEXT_COUNT);
    });
    const copies = new Map<Template, Stored>();
    for (const { template, record } of pairs.sort((first, second) => second.count - first.count)) {
        if (!copies.has(template) && ![...copies.values()].includes(record)) copies.set(template, record);
    }
    return copies;
}

/**
 * An import records neither its language nor which template a record came from, so an organisation's copies are
 * recognised by the texts that it has not edited. A record that was rewritten entirely counts as its own.
 */
export async function matchTemplate<Question extends QuestionTexts, Guide extends GuideTexts>(
    language: Language,
    storedQuestions: Question[],
    storedGuides: Guide[]
) {
    const questions = await translateQuestions(language);
    const guides = await readTemplateGuides(language);
    const questionCopies = findCopies(
        questions.filter(({ isAddition }) => !isAddition),
        storedQuestions,
        listQuestionTexts
    );
    const guideCopies = findCopies(
        guides.filter(({ isAddition }) => !isAddition),
        storedGuides,
        listGuideTexts
    );
    return { questions, guides, questionCopies, guideCopies, copyCount: questionCopies.size + guideCopies.size };
}
