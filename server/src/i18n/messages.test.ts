import { globSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '@nookwell/contract';
import { describe, expect, it } from 'vitest';
import { createTranslator } from './translator.ts';

const modulesDirectory = path.join(import.meta.dirname, '../modules');

/** Maps each key to its sorted placeholders. Spanish alone has the plural form `many`. */
function getPlaceholdersByKey(catalogue: Record<string, string>) {
    return Object.fromEntries(
        Object.entries(catalogue)
            .filter(([key]) => !key.endsWith('_many'))
            .map(([key, text]) => [key, [...new Set(text.match(/{{.+?}}/g))].sort()])
    );
}

describe.each(globSync('**/*messages.ts', { cwd: modulesDirectory }))('%s', fileName => {
    it.each(LANGUAGES.filter(language => language !== 'en'))(
        'has the English keys and placeholders in %s',
        async language => {
            const { messages } = await import(path.join(modulesDirectory, fileName));

            expect(getPlaceholdersByKey(messages[language])).toEqual(getPlaceholdersByKey(messages.en));
        }
    );
});

describe('createTranslator', () => {
    const catalogue = { greeting: '{{first}} and {{second}}', days_one: 'one day', days_other: '{{count}} days' };
    const t = createTranslator({ en: catalogue, de: catalogue, es: catalogue })('en');

    it('selects the plural form', () => {
        expect([t('days', { count: 1 }), t('days', { count: 3 })]).toEqual(['one day', '3 days']);
    });

    it.each(['$t(days_one)', '{{second}}', '$& <b>'])('inserts the value %j as text', first => {
        expect(t('greeting', { first, second: 'B' })).toBe(`${first} and B`);
    });
});
