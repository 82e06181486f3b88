import { readdir } from 'node:fs/promises';
import { LANGUAGES, questionInputSchema, trainingInputSchema } from '@nookwell/contract';
import { describe, expect, it } from 'vitest';
import { readTemplateGuides } from './template-guides.ts';
import { TEMPLATE_QUESTIONS } from './template-questions.ts';
import { readTranslations, translateQuestions } from './translate-questions.ts';

function listTexts(questions) {
    return questions
        .flatMap(({ text, options }) => [text, ...options.flatMap(item => [item.label, item.riskTitle, item.advice])])
        .filter(text => text !== undefined);
}

/** The marker of each heading and list item, and each diagram, in order. */
function getOutline({ markdown }) {
    return markdown.match(/^(#+|-|\d+\.) |^!\[.*/gm);
}

describe.each(LANGUAGES)('the starter set in %s', async language => {
    const questions = await translateQuestions(language);
    const guides = await readTemplateGuides(language);

    it.each(questions)('passes the validation of the question editor: $text', question => {
        const options = question.options.map(option => ({ severity: 1, ...option }));

        expect(questionInputSchema.safeParse({ ...question, required: true, options }).error).toBeUndefined();
    });

    it.each(guides)('passes the validation of the training editor: $name', guide => {
        expect(trainingInputSchema.safeParse({ type: 'guide', ...guide }).error).toBeUndefined();
    });

    it('gives each option a unique title', () => {
        const titles = questions.flatMap(question => question.options.map(option => option.riskTitle));

        expect(titles).toEqual([...new Set(titles)]);
    });

    it('reads every file of the guides directory', async () => {
        const fileNames = await readdir(new URL(`guides/${language}`, import.meta.url));

        expect(guides.map(({ name }) => `${name}.md`).sort()).toEqual(fileNames.sort());
    });
});

describe.each(LANGUAGES.filter(language => language !== 'en'))('the translation into %s', language => {
    const englishTexts = listTexts(TEMPLATE_QUESTIONS);

    it('has one entry per English text and no other', async () => {
        expect([...(await readTranslations(language)).keys()]).toEqual(englishTexts);
    });

    it('leaves no English text in the questions', async () => {
        const texts = listTexts(await translateQuestions(language));

        expect(texts.filter(text => englishTexts.includes(text))).toEqual([]);
    });

    it('keeps the headings, list items and diagrams of each English guide', async () => {
        const expectedOutlines = (await readTemplateGuides('en')).map(getOutline);

        expect((await readTemplateGuides(language)).map(getOutline)).toEqual(expectedOutlines);
    });
});
