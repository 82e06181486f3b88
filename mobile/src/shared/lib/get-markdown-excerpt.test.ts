import { getMarkdownExcerpt } from './get-markdown-excerpt';

test.each([
    ['Stay **safe**, and [ask](https://example.com).', 'Stay safe, and ask.'],
    ['# Heading\n\nFirst line\nsecond line\n\nLater', 'First line second line'],
    ['![Desk](https://example.com/desk.png)\n\n1. Sit down', 'Sit down'],
    ['# Only a heading', ''],
])('returns the first plain paragraph of %j', (markdown, expectedExcerpt) => {
    expect(getMarkdownExcerpt(markdown)).toBe(expectedExcerpt);
});
