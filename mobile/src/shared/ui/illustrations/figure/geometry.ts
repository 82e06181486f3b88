export type Point = readonly [x: number, y: number];

/** A point of a limb, with the limb's radius there. */
export type Joint = readonly [x: number, y: number, radius: number];

/** Angles are in degrees, clockwise from the positive x axis, as in SVG. */
export function movePoint([x, y]: Point | Joint, distance: number, angle: number): Point {
    const radians = (angle * Math.PI) / 180;
    return [x + distance * Math.cos(radians), y + distance * Math.sin(radians)];
}

export function getAngle(start: Point | Joint, end: Point | Joint): number {
    return (Math.atan2(end[1] - start[1], end[0] - start[0]) * 180) / Math.PI;
}

function getDistance(start: Point | Joint, end: Point | Joint): number {
    return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

function getArcCosine(ratio: number): number {
    return (Math.acos(Math.min(Math.max(ratio, -1), 1)) * 180) / Math.PI;
}

/**
 * Two-bone inverse kinematics. The bones keep their `lengths`, so `end` stops short of a `target` that is out of reach.
 * A `bendDirection` of 1 puts `middle` clockwise of the line from `start` to `target`.
 */
export function solveLimb(start: Point, target: Point, lengths: readonly [number, number], bendDirection: 1 | -1) {
    const [upperLength, lowerLength] = lengths;
    const distance = getDistance(start, target);
    const bendAngle = getArcCosine(
        (upperLength ** 2 + distance ** 2 - lowerLength ** 2) / (2 * upperLength * distance)
    );
    const middle = movePoint(start, upperLength, getAngle(start, target) + bendDirection * bendAngle);
    return { middle, end: movePoint(middle, lowerLength, getAngle(middle, target)) };
}

/** The convex hull of the circles of two joints. */
function getSegmentPath(start: Joint, end: Joint): string {
    const angle = getAngle(start, end);
    const spread = getArcCosine((start[2] - end[2]) / getDistance(start, end));
    const formatTangent = (joint: Joint, side: number) =>
        movePoint(joint, joint[2], angle + side * spread)
            .map(coordinate => coordinate.toFixed(2))
            .join(' ');
    return [
        `M${formatTangent(start, 1)}`,
        `A${start[2]} ${start[2]} 0 ${Number(spread < 90)} 1 ${formatTangent(start, -1)}`,
        `L${formatTangent(end, -1)}`,
        `A${end[2]} ${end[2]} 0 ${Number(spread > 90)} 1 ${formatTangent(end, 1)}z`,
    ].join('');
}

export function getLimbPath(joints: readonly Joint[]): string {
    return joints
        .slice(1)
        .map((joint, index) => getSegmentPath(joints[index]!, joint))
        .join('');
}

export function interpolateNumber(start: number, end: number, progress: number): number {
    return start + (end - start) * progress;
}
