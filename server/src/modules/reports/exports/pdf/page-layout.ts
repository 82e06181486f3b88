import type { BlockLayout } from './block-layout.ts';
import { createSpacer, drawBoxes, sumHeights, type Box } from './box.ts';
import { PAGE } from './theme.ts';

const CONTENT_HEIGHT = PAGE.height - PAGE.margin - PAGE.bottomMargin;
/** A taller block starts where it is and continues on the next page, so that no page is left mostly empty. */
const MAX_UNBROKEN_HEIGHT = 240;
/** The space that the first part of a broken block needs. */
const MIN_PART_HEIGHT = 100;
const BREAK_PADDING = 12;

function getRequiredHeight({ boxes, marginTop }: BlockLayout): number {
    const height = sumHeights(boxes);
    return marginTop + (height > MAX_UNBROKEN_HEIGHT ? MIN_PART_HEIGHT : height);
}

/** Each group is a block with the headings before it, which start on the same page. */
function* groupWithHeadings(layouts: Iterable<BlockLayout>): Generator<BlockLayout[]> {
    let group: BlockLayout[] = [];
    for (const layout of layouts) {
        group.push(layout);
        if (layout.isHeading) continue;
        yield group;
        group = [];
    }
}

/** One box per page that the block touches. Its last box is padding, which may enter the bottom margin. */
function splitBlock({ boxes, drawBackground }: BlockLayout, firstPageHeight: number): Box[] {
    const parts: Box[][] = [[]];
    let remainingHeight = firstPageHeight;
    for (const box of boxes) {
        if (box.height > remainingHeight && box !== boxes.at(-1)) {
            parts.at(-1)?.push(createSpacer(BREAK_PADDING));
            parts.push([createSpacer(BREAK_PADDING)]);
            remainingHeight = CONTENT_HEIGHT - BREAK_PADDING;
        }
        parts.at(-1)?.push(box);
        remainingHeight -= box.height;
    }
    return parts.map(part => ({
        height: sumHeights(part),
        draw(x, y) {
            drawBackground?.(x, y, sumHeights(part));
            drawBoxes(part, x, y);
        },
    }));
}

/** Yields the boxes of one page at a time, from top to bottom. */
export function* splitIntoPages(layouts: Iterable<BlockLayout>): Generator<Box[]> {
    let page: Box[] = [];
    for (const group of groupWithHeadings(layouts)) {
        const requiredHeight = group.reduce((height, layout) => height + getRequiredHeight(layout), 0);
        if (sumHeights(page) + requiredHeight > CONTENT_HEIGHT) {
            yield page;
            page = [];
        }
        for (const layout of group) {
            if (page.length > 0) page.push(createSpacer(layout.marginTop));
            for (const [partIndex, part] of splitBlock(layout, CONTENT_HEIGHT - sumHeights(page)).entries()) {
                if (partIndex > 0) {
                    yield page;
                    page = [];
                }
                page.push(part);
            }
        }
    }
    yield page;
}
