import type { BlockLayout } from './block-layout.ts';
import { createSpacer, joinColumns, type Box } from './box.ts';
import type { BarBlock, TableRowBlock } from './report-content.ts';
import { layOutText } from './text-layout.ts';
import { COLOURS, CONTENT_WIDTH, TEXT_STYLES, type TextStyle } from './theme.ts';

const TABLE_COLUMN_WIDTH = 84;
const BAR_LEFT = 104;
const BAR_HEIGHT = 8;
const BAR_COLUMN_WIDTH = 46;

/** Right-aligned columns that end at the right margin. */
function layOutValues(document: PDFKit.PDFDocument, values: string[], style: TextStyle, columnWidth: number) {
    return values.map((value, index) => ({
        offset: CONTENT_WIDTH - (values.length - 1 - index) * columnWidth,
        boxes: layOutText(document, value, style, columnWidth).map((line): Box => ({
            height: line.height,
            draw: (right, y) => line.draw(right - line.measureWidth(), y),
        })),
    }));
}

export function layOutTableRow(document: PDFKit.PDFDocument, { type, text, values }: TableRowBlock): BlockLayout {
    const isHeading = type === 'tableHeader';
    const style = isHeading ? TEXT_STYLES.label : TEXT_STYLES.body;
    const content = joinColumns([
        { offset: 0, boxes: layOutText(document, text, style, CONTENT_WIDTH - values.length * TABLE_COLUMN_WIDTH) },
        ...layOutValues(document, values, style, TABLE_COLUMN_WIDTH),
    ]);
    const ruleColour = isHeading ? COLOURS.mutedForeground : COLOURS.rule;
    return {
        boxes: [createSpacer(3.5), ...content, createSpacer(3.5)],
        marginTop: isHeading ? 12 : 0,
        isHeading,
        drawBackground: (x, y, height) => document.rect(x, y + height - 0.5, CONTENT_WIDTH, 0.5).fill(ruleColour),
    };
}

export function layOutBar(document: PDFKit.PDFDocument, { text, share, values }: BarBlock): BlockLayout {
    const trackWidth = CONTENT_WIDTH - BAR_LEFT - values.length * BAR_COLUMN_WIDTH;
    const bar: Box = {
        height: TEXT_STYLES.body.lineHeight,
        draw(x, top) {
            const y = top + (bar.height - BAR_HEIGHT) / 2;
            document.roundedRect(x, y, trackWidth, BAR_HEIGHT, BAR_HEIGHT / 2).fill(COLOURS.rule);
            if (share === 0) return;
            const width = Math.max(BAR_HEIGHT, share * trackWidth);
            document.roundedRect(x, y, width, BAR_HEIGHT, BAR_HEIGHT / 2).fill(COLOURS.foreground);
        },
    };
    const boxes = joinColumns([
        { offset: 0, boxes: layOutText(document, text, TEXT_STYLES.label, BAR_LEFT) },
        { offset: BAR_LEFT, boxes: [bar] },
        ...layOutValues(document, values, TEXT_STYLES.body, BAR_COLUMN_WIDTH),
    ]);
    return { boxes, marginTop: 6 };
}
