import { isStandardSection } from '@nookwell/contract';
import { createTranslator } from '../../../i18n/translator.ts';
import { MESSAGES_DE } from './locales/de.ts';
import { MESSAGES_EN } from './locales/en.ts';
import { MESSAGES_ES } from './locales/es.ts';

export const messages = { en: MESSAGES_EN, de: MESSAGES_DE, es: MESSAGES_ES };

export const getMessages = createTranslator(messages);

export type Translate = ReturnType<typeof getMessages>;
export type MessageKey = Parameters<Translate>[0];

/** An organisation's own section keeps its name. */
export function translateSection(t: Translate, section: string): string {
    return isStandardSection(section) ? t(`section.${section}`) : section;
}
