import createBidi from 'bidi-js';
import { LineBreaker } from 'linebreak';
import type { Box } from './box.ts';
import { findFont, getPrimaryFont, type LoadedFont } from './fonts.ts';
import type { TextStyle } from './theme.ts';

// pdfkit wraps text in one font and one direction only, so lines are broken and ordered here.

/** Text in one font and at one bidirectional level; an odd `level` is right to left. */
type Run = { text: string; font: LoadedFont; level: number; start: number };

/** Manrope's cap height is 0.72 em; half of it centres capitals in the line. */
const BASELINE_OFFSET_EM = 0.36;
const MAX_CACHED_WIDTH_COUNT = 20_000;
const LETTERS = /^[\p{L}\p{M}\p{Join_Control}]+$/u;

// The package is CommonJS, but its types declare an ES default export.
const bidi = (createBidi as unknown as typeof createBidi.default)();
const graphemeSegmenter = new Intl.Segmenter();
const emWidths = new Map<string, number>();

function formatCodePoints(grapheme: string): string {
    return Array.from(grapheme, character => `[U+${character.codePointAt(0)!.toString(16).toUpperCase()}]`).join('');
}

/** One run per grapheme. A grapheme that no font has is written as its code points, in place of an empty box. */
function splitGraphemes(paragraph: string, levels: Uint8Array, { weight }: TextStyle): Run[] {
    return Array.from(graphemeSegmenter.segment(paragraph), ({ segment, index: start }) => {
        const level = levels[start] ?? 0;
        const text = (level % 2 === 1 && bidi.getMirroredCharacter(segment)) || segment;
        const font = findFont(text, weight);
        return { text: font ? text : formatCodePoints(text), font: font ?? getPrimaryFont(weight), level, start };
    });
}

/** fontkit reverses a right-to-left word by itself; the spaces, digits and punctuation around it stay separate. */
function canMerge(run: Run, grapheme: Run): boolean {
    if (run.font !== grapheme.font || run.level !== grapheme.level) return false;
    return run.level === 0 || LETTERS.test(run.text + grapheme.text);
}

function mergeRuns(graphemes: Run[]): Run[] {
    const runs: Run[] = [];
    for (const grapheme of graphemes) {
        const run = runs.at(-1);
        if (run && canMerge(run, grapheme)) run.text += grapheme.text;
        else runs.push({ ...grapheme });
    }
    return runs;
}

/** Shaping is the slow part of layout, and most words repeat. */
function measureEmWidth(document: PDFKit.PDFDocument, { font, text }: Run): number {
    const key = `${font.face.postscriptName} ${text}`;
    if (emWidths.size >= MAX_CACHED_WIDTH_COUNT) emWidths.clear();
    const width = emWidths.get(key) ?? document.font(font.bytes, 1).widthOfString(text, font.options);
    emWidths.set(key, width);
    return width;
}

function measureRuns(document: PDFKit.PDFDocument, runs: Run[], { size }: TextStyle): number {
    return runs.reduce((width, run) => width + measureEmWidth(document, run) * size, 0);
}

function splitWords(paragraph: string, graphemes: Run[]): Run[][] {
    const breakOffsets = new Set(Array.from(new LineBreaker(paragraph), ({ position }) => position));
    const words: Run[][] = [];
    for (const grapheme of graphemes) {
        const word = words.at(-1);
        if (word && !breakOffsets.has(grapheme.start)) word.push(grapheme);
        else words.push([grapheme]);
    }
    return words;
}

/** Fills lines greedily. A word wider than `maxWidth` breaks between its graphemes. */
function wrapWords(words: Run[][], maxWidth: number, measureWord: (word: Run[]) => number): Run[][] {
    const pieces = words.flatMap(word => (measureWord(word) > maxWidth ? word.map(grapheme => [grapheme]) : [word]));
    const lines: Run[][] = [[]];
    let lineWidth = 0;
    for (const piece of pieces) {
        const pieceWidth = measureWord(piece);
        if (lineWidth > 0 && lineWidth + pieceWidth > maxWidth) {
            lines.push([]);
            lineWidth = 0;
        }
        lines.at(-1)?.push(...piece);
        lineWidth += pieceWidth;
    }
    return lines;
}

/** Returns each line's runs from left to right. */
function layOutParagraph(document: PDFKit.PDFDocument, paragraph: string, style: TextStyle, maxWidth: number) {
    const embedding = bidi.getEmbeddingLevels(paragraph);
    const words = splitWords(paragraph, splitGraphemes(paragraph, embedding.levels, style));
    const lines = wrapWords(words, maxWidth, word => measureRuns(document, mergeRuns(word), style));
    const visualOrder = bidi.getReorderedIndices(paragraph, embedding);
    return lines.map(line =>
        mergeRuns(line).sort((first, second) => visualOrder.indexOf(first.start) - visualOrder.indexOf(second.start))
    );
}

/** Returns one box per line, with a function that measures its text. */
export function layOutText(
    document: PDFKit.PDFDocument,
    text: string,
    style: TextStyle,
    maxWidth: number
): (Box & { measureWidth: () => number })[] {
    const paragraphs = text
        .normalize()
        .replace(/\n{3,}/g, '\n\n')
        .split('\n');
    return paragraphs
        .flatMap(paragraph => layOutParagraph(document, paragraph.replace(/[\p{Cc}\s]/gu, ' '), style, maxWidth))
        .map(runs => ({
            height: style.lineHeight,
            measureWidth: () => measureRuns(document, runs, style),
            draw(left, top) {
                const baseline = top + style.lineHeight / 2 + style.size * BASELINE_OFFSET_EM;
                let x = left;
                for (const run of runs) {
                    document.font(run.font.bytes, style.size).fillColor(style.colour);
                    document.text(run.text, x, baseline, {
                        ...run.font.options,
                        lineBreak: false,
                        baseline: 'alphabetic',
                    });
                    if (run !== runs.at(-1)) x += measureRuns(document, [run], style);
                }
            },
        }));
}
