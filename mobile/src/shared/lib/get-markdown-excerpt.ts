import { markdownParser, type MarkdownToken } from './markdown';

/** Enough source for one line of text after any headings, without parsing a whole page for each row. */
const MAX_SOURCE_LENGTH = 1000;

function getPlainText({ type, content }: MarkdownToken): string {
    if (type === 'softbreak') return ' ';
    return type === 'text' || type === 'code_inline' ? content : '';
}

/** The text of the first paragraph that has any, without its formatting. */
export function getMarkdownExcerpt(markdown: string): string {
    const tokens: MarkdownToken[] = markdownParser.parse(markdown.slice(0, MAX_SOURCE_LENGTH), {});
    const paragraphs = tokens
        .filter((_token, index) => tokens[index - 1]?.type === 'paragraph_open')
        .map(({ children }) => (children ?? []).map(getPlainText).join('').trim());
    return paragraphs.find(Boolean) ?? '';
}
