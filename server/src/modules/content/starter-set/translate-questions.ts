import { readFile } from 'node:fs/promises';
import { STANDARD_SECTIONS, type Language } from '@nookwell/contract';
import { TEMPLATE_QUESTIONS } from './template-questions.ts';

/** Maps each English text in `sections/` to its translation. The files are read per call, so they hold no memory. */
export async function readTranslations(language: Exclude<Language, 'en'>): Promise<Map<string, string>> {
    const sectionEntries = await Promise.all(
        STANDARD_SECTIONS.map(async section => {
            const json = await readFile(new URL(`translations/${language}/${section}.json`, import.meta.url), 'utf8');
            return Object.entries<string>(JSON.parse(json));
        })
    );
    return new Map(sectionEntries.flat());
}

export async function translateQuestions(language: Language): Promise<typeof TEMPLATE_QUESTIONS> {
    if (language === 'en') return TEMPLATE_QUESTIONS;
    const translations = await readTranslations(language);

    function translateText(englishText: string): string {
        const translation = translations.get(englishText);
        if (!translation) throw new Error(`language ${language} has no translation of "${englishText}"`);
        return translation;
    }

    return TEMPLATE_QUESTIONS.map(question => ({
        ...question,
        text: translateText(question.text),
        options: question.options.map(option => ({
            ...option,
            label: translateText(option.label),
            riskTitle: translateText(option.riskTitle),
            ...(option.riskColour !== 'green' && { advice: translateText(option.advice) }),
        })),
    }));
}
