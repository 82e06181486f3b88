export interface Point {
    x: number;
    y: number;
}

/**
 * Returns an SVG path through `points`, with a gap at each null. Horizontal tangents keep the curve within the range
 * of the data. An isolated point is a zero-length segment, which a round line cap draws as a dot.
 */
export function createLinePath(points: readonly (Point | null)[]): string {
    return points
        .map((point, index) => {
            if (!point) return '';
            const previous = points[index - 1];
            if (!previous) return `M${point.x},${point.y}h0`;
            const middleX = (previous.x + point.x) / 2;
            return `C${middleX},${previous.y} ${middleX},${point.y} ${point.x},${point.y}`;
        })
        .join('');
}
