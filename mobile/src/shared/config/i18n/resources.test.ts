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

describe('on an engine without Intl.PluralRules', () => {
    const NativePluralRules = Intl.PluralRules;

    beforeEach(() => {
        delete Intl.PluralRules;
    });

    afterEach(() => {
        Intl.PluralRules = NativePluralRules;
    });

    // Without the polyfill, i18next knows only `one` and `other`. Polish needs more forms, so it detects that.
    it.each([...Object.keys(resources), 'pl'])('selects the plural forms of %s', language => {
        const counts = [0, 1, 1.5, 2, 11, 21, 101];
        const expectedForms = counts.map(count => new NativePluralRules(language).select(count));
        let i18n;
        jest.isolateModules(() => ({ i18n } = jest.requireActual('./index')));
        const messages = { form_one: 'one', form_few: 'few', form_many: 'many', form_other: 'other' };
        i18n.addResources(language, 'test', messages);

        const forms = counts.map(count => i18n.t('test:form', { count, lng: language }));

        expect(forms).toEqual(expectedForms);
    });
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
