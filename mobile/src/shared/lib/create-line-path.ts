import { curveMonotoneX, line } from 'd3-shape';

export type Point = [x: number, y: number];

/**
 * Returns an SVG path through `points`, with a gap at each null. The curve is a monotone cubic, so it stays within the
 * range of the data. An isolated point is a zero-length subpath, which a round line cap draws as a dot.
 */
export function createLinePath(points: (Point | null)[]): string {
    const generatePath = line<Point | null>()
        .defined(point => point !== null)
        .curve(curveMonotoneX);
    return generatePath(points) ?? '';
}
