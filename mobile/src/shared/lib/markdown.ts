import { findDiagramName } from '@nookwell/contract';
import { MarkdownIt } from 'react-native-markdown-display';

const OPENABLE_URL_PATTERN = /^(https:\/\/|mailto:|tel:)/i;
/** The parser also finds links in text such as "notes.md", which its author did not write as an address. */
const TYPED_ADDRESS_PATTERN = /^(www\.|\w+:)/i;

export interface MarkdownToken {
    type: string;
    content: string;
    markup: string;
    children: MarkdownToken[] | null;
    attrGet(name: string): string | null;
}

function getInlineTokens(tokens: MarkdownToken[]): MarkdownToken[] {
    return tokens.flatMap(({ children }) => children ?? []);
}

// `typographer` would replace text such as "(c)" with a symbol.
export const markdownParser = MarkdownIt({ html: false, linkify: true, typographer: false });

// The renderer treats a hard break as a block, which splits the bold text or link around it. Both breaks start a line.
markdownParser.core.ruler.push('inline_breaks', ({ tokens }: { tokens: MarkdownToken[] }) => {
    for (const token of getInlineTokens(tokens)) {
        if (token.type === 'hardbreak') token.type = 'softbreak';
    }
});

/** Returns `null` unless `url` is an https, mailto or tel URL. Android matches URL schemes case-sensitively. */
export function getOpenableUrl(url: string): string | null {
    return OPENABLE_URL_PATTERN.test(url) ? url.replace(OPENABLE_URL_PATTERN, scheme => scheme.toLowerCase()) : null;
}

/** Reverses the percent-encoding and Punycode that the parser applies to `url`. */
export function formatAddress(url: string): string {
    return markdownParser.normalizeLinkText(url);
}

/** The distinct addresses of the links and images in `markdown` that the app does not open, as they were typed. */
export function findUnopenableAddresses(markdown: string): string[] {
    const tokens = getInlineTokens(markdownParser.parse(markdown, {}));
    const addresses = tokens.flatMap((token, index) => {
        const url = token.attrGet('href') ?? token.attrGet('src');
        if (!url || getOpenableUrl(url) || (token.type === 'image' && findDiagramName(url))) return [];
        if (token.markup !== 'linkify') return formatAddress(url);
        const text = tokens[index + 1]?.content ?? '';
        return TYPED_ADDRESS_PATTERN.test(text) ? text : [];
    });
    return [...new Set(addresses)];
}
