import type { BlockLayout } from './block-layout.ts';
import { drawBoxes, sumHeights, type Box } from './box.ts';
import { PAGE } from './theme.ts';

const CONTENT_BOTTOM = PAGE.height - PAGE.bottomMargin;
/** A taller block starts where it is and continues overleaf, so that no page is left mostly empty. */
const MAX_UNBROKEN_HEIGHT = 320;
/** The space that the first part of a broken block needs. */
const MIN_PART_HEIGHT = 100;
const BREAK_PADDING = 12;

function getOuterHeight({ boxes, marginTop }: BlockLayout): number {
    const height = sumHeights(boxes);
    return marginTop + (height > MAX_UNBROKEN_HEIGHT ? MIN_PART_HEIGHT : height);
}

/** Draws `layouts` from the top of the document's current page, and adds pages as they fill. */
export function writePages(document: PDFKit.PDFDocument, layouts: Iterable<BlockLayout>): void {
    let y = PAGE.margin;

    function addPage() {
        document.addPage();
        y = PAGE.margin;
    }

    function drawPart({ drawBackground }: BlockLayout, boxes: Box[], paddingTop: number, paddingBottom: number) {
        const height = paddingTop + sumHeights(boxes) + paddingBottom;
        drawBackground?.(PAGE.margin, y, height);
        drawBoxes(boxes, PAGE.margin, y + paddingTop);
        y += height;
    }

    function drawBlock(layout: BlockLayout) {
        if (y > PAGE.margin) y += layout.marginTop;
        let part: Box[] = [];
        let paddingTop = 0;
        for (const box of layout.boxes) {
            const isLastBox = box === layout.boxes.at(-1);
            if (!isLastBox && y + paddingTop + sumHeights(part) + box.height > CONTENT_BOTTOM) {
                drawPart(layout, part, paddingTop, BREAK_PADDING);
                addPage();
                part = [];
                paddingTop = BREAK_PADDING;
            }
            part.push(box);
        }
        drawPart(layout, part, paddingTop, 0);
    }

    let pendingLayouts: BlockLayout[] = [];
    for (const layout of layouts) {
        pendingLayouts.push(layout);
        if (layout.isHeading) continue;
        const requiredHeight = pendingLayouts.reduce((height, pending) => height + getOuterHeight(pending), 0);
        if (y + requiredHeight > CONTENT_BOTTOM) addPage();
        pendingLayouts.forEach(drawBlock);
        pendingLayouts = [];
    }
}
