export interface Point {
    x: number;
    y: number;
}

type OptionalPoint = Point | null | undefined;

/** The harmonic mean of the slopes on both sides of `point`, or 0 at an extremum or an end. */
function calculateTangent(previous: OptionalPoint, point: Point, next: OptionalPoint): number {
    if (!previous || !next) return 0;
    const slopeBefore = (point.y - previous.y) / (point.x - previous.x);
    const slopeAfter = (next.y - point.y) / (next.x - point.x);
    return slopeBefore * slopeAfter > 0 ? (2 * slopeBefore * slopeAfter) / (slopeBefore + slopeAfter) : 0;
}

/**
 * Returns an SVG path through `points`, with a gap at each null. The curve is a monotone cubic, so it stays within the
 * range of the data. An isolated point is a zero-length segment, which a round line cap draws as a dot.
 */
export function createLinePath(points: readonly (Point | null)[]): string {
    return points
        .map((end, index) => {
            if (!end) return '';
            const start = points[index - 1];
            if (!start) return `M${end.x},${end.y}h0`;
            const offsetX = (end.x - start.x) / 3;
            const startControlY = start.y + offsetX * calculateTangent(points[index - 2], start, end);
            const endControlY = end.y - offsetX * calculateTangent(start, end, points[index + 1]);
            return `C${start.x + offsetX},${startControlY} ${end.x - offsetX},${endControlY} ${end.x},${end.y}`;
        })
        .join('');
}
