import { createInstance } from 'i18next';

import { resolveLanguage } from './resolve-language';
import { resources } from './resources';

function flattenMessages(messages, prefix = '') {
    return Object.entries(messages).flatMap(([key, value]) =>
        typeof value === 'string' ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`)
    );
}

function getKeys(messages) {
    return flattenMessages(messages)
        .map(([key]) => key)
        .sort();
}

function getPlaceholdersByKey(messages) {
    return Object.fromEntries(
        flattenMessages(messages).map(([key, text]) => {
            const names = Array.from(text.matchAll(/{{\s*(\w+)/g), match => match[1]);
            // A singular form may spell out its count.
            return [key, [...new Set(names)].filter(name => !(key.endsWith('_one') && name === 'count')).sort()];
        })
    );
}

describe.each(['de', 'es'])('language %s', language => {
    it.each(Object.keys(resources.en))('has exactly the English keys in %s', namespace => {
        expect(getKeys(resources[language][namespace])).toEqual(getKeys(resources.en[namespace]));
    });

    it('has the English placeholders in every message', () => {
        expect(getPlaceholdersByKey(resources[language])).toEqual(getPlaceholdersByKey(resources.en));
    });
});

it('has no empty message', () => {
    expect(flattenMessages(resources).filter(([, text]) => text.trim() === '')).toEqual([]);
});

it.each(Object.keys(resources))('selects the plural forms of %s without Intl.PluralRules', async language => {
    const counts = [0, 1, 1.5, 2, 11, 21, 101];
    const expectedForms = counts.map(count => new Intl.PluralRules(language).select(count));
    const pluralRulesSpy = jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
        throw new TypeError('Intl.PluralRules is not a constructor');
    });

    const translation = { form_one: 'one', form_other: 'other' };
    const t = await createInstance().init({ lng: language, resources: { [language]: { translation } } });
    const forms = counts.map(count => t('form', { count }));
    pluralRulesSpy.mockRestore();

    expect(forms).toEqual(expectedForms);
});

describe('resolveLanguage', () => {
    it('returns the first supported device language', () => {
        expect(resolveLanguage('system', [{ languageCode: 'fr' }, { languageCode: 'es' }])).toBe('es');
    });

    it('falls back to English', () => {
        expect(resolveLanguage('system', [{ languageCode: 'fr' }])).toBe('en');
    });

    it('prefers the stored choice to the device language', () => {
        expect(resolveLanguage('de', [{ languageCode: 'es' }])).toBe('de');
    });
});
