import { DIAGRAM_URL_PREFIX, type DiagramName } from '@nookwell/contract';

export type MarkdownFormat = 'heading' | 'bold' | 'list' | 'link';

export interface TextSelection {
    start: number;
    end: number;
}

const LINE_PREFIXES = { heading: '## ', list: '- ' };

function findLineEnd(text: string, offset: number): number {
    const nextBreakIndex = text.indexOf('\n', offset);
    return nextBreakIndex === -1 ? text.length : nextBreakIndex;
}

/** Adds `prefix` to each selected line, or removes it when all of them have it. */
function toggleLinePrefix(text: string, { start, end }: TextSelection, prefix: string): string {
    const lineStart = text.slice(0, start).lastIndexOf('\n') + 1;
    const lineEnd = findLineEnd(text, end);
    const lines = text.slice(lineStart, lineEnd).split('\n');
    const isApplied = lines.every(line => line.startsWith(prefix));
    const formattedLines = lines.map(line => {
        const content = line.startsWith(prefix) ? line.slice(prefix.length) : line;
        return isApplied ? content : prefix + content;
    });
    return text.slice(0, lineStart) + formattedLines.join('\n') + text.slice(lineEnd);
}

/** Formats the selected part of `text`. An inline format inserts `placeholder` when nothing is selected. */
export function applyMarkdownFormat(
    text: string,
    selection: TextSelection,
    format: MarkdownFormat,
    placeholder: string
): string {
    if (format === 'heading' || format === 'list') return toggleLinePrefix(text, selection, LINE_PREFIXES[format]);

    // Markdown ignores an emphasis marker next to a space, so selected outer spaces stay outside the markers.
    const selectedText = text.slice(selection.start, selection.end);
    const content = selectedText.trim();
    const start = selection.start + selectedText.indexOf(content);
    const label = content || placeholder;
    const markup = format === 'bold' ? `**${label}**` : `[${label}](https://)`;
    return text.slice(0, start) + markup + text.slice(start + content.length);
}

/** Adds the diagram as a paragraph of its own, after the line in which `selection` ends. */
export function insertDiagram(text: string, selection: TextSelection, name: DiagramName): string {
    const lineEnd = findLineEnd(text, selection.end);
    const textBefore = text.slice(0, lineEnd).trimEnd();
    const textAfter = text.slice(lineEnd).replace(/^\n+/, '');
    return [textBefore, `![](${DIAGRAM_URL_PREFIX}${name})`, textAfter].filter(Boolean).join('\n\n');
}
