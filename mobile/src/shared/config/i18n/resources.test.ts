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
