import { getDifferingExcerpts } from './get-differing-excerpts';

test('keeps short texts whole', () => {
    expect(getDifferingExcerpts('Is the exit clear?', 'Is the exit free?')).toEqual([
        'Is the exit clear?',
        'Is the exit free?',
    ]);
});

test('keeps six words around the difference in long texts', () => {
    const createText = word => `${'a '.repeat(500)}${word}${' z'.repeat(500)}`;

    expect(getDifferingExcerpts(createText('old'), createText('new'))).toEqual([
        '… a a a a a a old z z z z z z …',
        '… a a a a a a new z z z z z z …',
    ]);
});

test('shows the end of a text to which the other one adds', () => {
    expect(getDifferingExcerpts('a '.repeat(20), `${'a '.repeat(20)}more`)).toEqual([
        '… a a a a a a',
        '… a a a a a a more',
    ]);
});
