import type { Language } from '@nookwell/contract';
import { createInstance } from 'i18next';

type Translate<Key> = (key: Key, values?: Record<string, string | number>) => string;

/** A plural is stored as `days_one` and `days_other`, and requested as `days` with a `count`. */
type MessageKey<Key> = Key extends `${infer Stem}_${'one' | 'many' | 'other'}` ? Stem : Key;

/** `messages` is a module's flat catalogue in i18next syntax. Its output is plain text, which `renderMail` escapes. */
export function createTranslator<Key extends string>(
    messages: { en: Record<Key, string> } & Record<Language, Record<NoInfer<Key>, string>>
): (language: Language) => Translate<MessageKey<Key>> {
    const resources = Object.entries(messages).map(([language, translation]) => [language, { translation }]);
    const i18n = createInstance();
    void i18n.init({
        resources: Object.fromEntries(resources),
        fallbackLng: 'en',
        initAsync: false,
        interpolation: { escapeValue: false },
    });
    return language => (key: string, values) =>
        i18n.t(key, { lng: language, count: values?.count as number, replace: values });
}
