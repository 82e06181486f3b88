/** A strip of the page that a page break cannot split. `x` and `y` are its top left corner. */
export type Box = { height: number; draw: (x: number, y: number) => void };

export function createSpacer(height: number): Box {
    return { height, draw: () => {} };
}

export function sumHeights(boxes: Box[]): number {
    return boxes.reduce((height, box) => height + box.height, 0);
}

export function drawBoxes(boxes: Box[], x: number, top: number): void {
    let y = top;
    for (const box of boxes) {
        box.draw(x, y);
        y += box.height;
    }
}

/** Puts columns side by side, line by line, so that a page break can still fall between two lines. */
export function joinColumns(columns: { offset: number; boxes: Box[] }[]): Box[] {
    const lineCount = Math.max(...columns.map(column => column.boxes.length));
    return Array.from({ length: lineCount }, (_, lineIndex) => ({
        height: Math.max(...columns.map(column => column.boxes[lineIndex]?.height ?? 0)),
        draw: (x, y) => columns.forEach(({ offset, boxes }) => boxes[lineIndex]?.draw(x + offset, y)),
    }));
}
