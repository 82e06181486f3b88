import type { RiskColour } from '@nookwell/contract';
import { createSpacer, drawBoxes, joinColumns, sumHeights, type Box } from './box.ts';
import { layOutBar, layOutTableRow } from './figure-layout.ts';
import type { Badge, Block, CardBlock, Field, RowBlock, Tile } from './report-content.ts';
import { layOutText } from './text-layout.ts';
import { COLOURS, CONTENT_WIDTH, STATUS_COLOURS, TEXT_STYLES } from './theme.ts';

export type BlockLayout = {
    boxes: Box[];
    /** Dropped at the top of a page. */
    marginTop: number;
    /** A heading moves to the page on which the next block starts. */
    isHeading?: boolean;
    /** Drawn behind each page's part of the block. */
    drawBackground?: (x: number, y: number, height: number) => void;
};

const CARD_RADIUS = 14;
const CARD_PADDING = 16;
const GAP = 8;
const COLUMN_GAP = 16;
const LABEL_WIDTH = 104;
const BADGE_COLUMN_WIDTH = 72;

/** SVG paths in an 8 by 8 square. The shapes tell the colours apart in a greyscale print. */
const STATUS_ICON_PATHS: Record<RiskColour, string> = {
    red: 'M4 0.2L8 7.4H0z',
    amber: 'M4 0L8 4L4 8L0 4z',
    green: 'M0.5 4a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0-7 0z',
};

/** The badge is drawn to the left of `x`, centred on the first line of body text, and adds no height. */
function layOutBadge(document: PDFKit.PDFDocument, badge: Badge | undefined): Box[] {
    if (!badge) return [];
    const colours = STATUS_COLOURS[badge.colour];
    const lines = layOutText(document, badge.text, { ...TEXT_STYLES.badge, colour: colours.text }, Infinity);
    return lines.map(line => ({
        height: 0,
        draw(right, top) {
            const x = right - line.measureWidth() - 28;
            const y = top + (TEXT_STYLES.body.lineHeight - line.height) / 2;
            document.roundedRect(x, y, right - x, line.height, line.height / 2).fill(colours.surface);
            document.save().translate(x + 8, y + 4.5);
            document.path(STATUS_ICON_PATHS[badge.colour]).fill(colours.text).restore();
            line.draw(x + 20, y);
        },
    }));
}

function layOutFields(document: PDFKit.PDFDocument, fields: Field[], width: number): Box[] {
    return fields.flatMap(({ label, value, isGroupStart }) => [
        createSpacer(isGroupStart ? 13 : 5),
        ...joinColumns([
            { offset: 0, boxes: layOutText(document, label, TEXT_STYLES.label, LABEL_WIDTH - GAP) },
            { offset: LABEL_WIDTH, boxes: layOutText(document, value, TEXT_STYLES.body, width - LABEL_WIDTH) },
        ]),
    ]);
}

function layOutCard(document: PDFKit.PDFDocument, { title, caption, badge, fields }: CardBlock): BlockLayout {
    const width = CONTENT_WIDTH - 2 * CARD_PADDING;
    const titleWidth = badge ? width - BADGE_COLUMN_WIDTH : width;
    const content = [
        ...joinColumns([
            { offset: 0, boxes: layOutText(document, title, TEXT_STYLES.subheading, titleWidth) },
            { offset: width, boxes: layOutBadge(document, badge) },
        ]),
        ...layOutText(document, caption, TEXT_STYLES.caption, titleWidth),
        ...layOutFields(document, fields, width),
    ];
    const paddingHeight = CARD_PADDING - 3;
    return {
        boxes: [
            createSpacer(paddingHeight),
            ...joinColumns([{ offset: CARD_PADDING, boxes: content }]),
            createSpacer(paddingHeight),
        ],
        marginTop: GAP,
        drawBackground: (x, y, height) =>
            document.roundedRect(x, y, CONTENT_WIDTH, height, CARD_RADIUS).fill(COLOURS.card),
    };
}

function layOutRow(document: PDFKit.PDFDocument, { text, value, badge }: RowBlock): BlockLayout {
    const columnWidth = (CONTENT_WIDTH - BADGE_COLUMN_WIDTH - COLUMN_GAP) / 2;
    const content = joinColumns([
        { offset: 0, boxes: layOutText(document, text, TEXT_STYLES.label, columnWidth) },
        { offset: columnWidth + COLUMN_GAP, boxes: layOutText(document, value, TEXT_STYLES.body, columnWidth) },
        { offset: CONTENT_WIDTH, boxes: layOutBadge(document, badge) },
    ]);
    return {
        boxes: [createSpacer(6), ...content, createSpacer(6)],
        marginTop: 0,
        drawBackground: (x, y, height) => document.rect(x, y + height - 0.5, CONTENT_WIDTH, 0.5).fill(COLOURS.rule),
    };
}

function layOutTiles(document: PDFKit.PDFDocument, tiles: Tile[]): Box {
    const width = (CONTENT_WIDTH + GAP) / tiles.length - GAP;
    const textWidth = width - 2 * CARD_PADDING;
    const layouts = tiles.map(({ label, value, colour }) => {
        const { text, surface } = colour ? STATUS_COLOURS[colour] : { text: COLOURS.foreground, surface: COLOURS.card };
        const boxes = [
            ...layOutText(document, label, TEXT_STYLES.label, textWidth),
            ...layOutText(document, value, { ...TEXT_STYLES.heading, colour: text }, textWidth),
        ];
        return { boxes, surface };
    });
    const paddingTop = CARD_PADDING - 2;
    const height = Math.max(...layouts.map(({ boxes }) => sumHeights(boxes))) + 2 * paddingTop;
    return {
        height,
        draw(left, top) {
            layouts.forEach(({ boxes, surface }, index) => {
                const x = left + index * (width + GAP);
                document.roundedRect(x, top, width, height, CARD_RADIUS).fill(surface);
                drawBoxes(boxes, x + CARD_PADDING, top + paddingTop);
            });
        },
    };
}

export function layOutBlock(document: PDFKit.PDFDocument, block: Block): BlockLayout {
    switch (block.type) {
        case 'heading':
        case 'subheading':
            return {
                boxes: layOutText(document, block.text, TEXT_STYLES[block.type], CONTENT_WIDTH),
                marginTop: block.type === 'heading' ? 24 : 14,
                isHeading: true,
            };
        case 'paragraph':
            return { boxes: layOutText(document, block.text, TEXT_STYLES.label, CONTENT_WIDTH), marginTop: GAP };
        case 'fields':
            return { boxes: layOutFields(document, block.fields, CONTENT_WIDTH), marginTop: GAP };
        case 'tiles':
            return { boxes: [layOutTiles(document, block.tiles)], marginTop: GAP };
        case 'card':
            return layOutCard(document, block);
        case 'row':
            return layOutRow(document, block);
        case 'tableHeader':
        case 'tableRow':
            return layOutTableRow(document, block);
        case 'bar':
            return layOutBar(document, block);
    }
}
