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

/** The clockwise edge of a limb from `start` to `end`, rounded at `middle`. The path lacks its first command. */
function getEdgePath(start: Joint, middle: Joint, end: Joint): string {
    const upperAngle = getAngle(start, middle);
    const bendAngle = ((getAngle(middle, end) - upperAngle + 540) % 360) - 180;
    const first = movePoint(start, start[2], upperAngle + 90);
    const last = movePoint(end, end[2], upperAngle + bendAngle + 90);
    const mitreLength = middle[2] / Math.cos((bendAngle * Math.PI) / 360);
    const corner = movePoint(middle, mitreLength, upperAngle + bendAngle / 2 + 90);
    const isOuterEdge = bendAngle < 0;
    const getCurveEnd = (point: Point) =>
        movePoint(corner, middle[2] * (isOuterEdge ? 1.7 : 0.6), getAngle(corner, point));
    return `${first}L${getCurveEnd(first)}Q${corner} ${getCurveEnd(last)}L${last}`;
}

/** The outline of a sleeve or trouser leg. It is open at `start`, where it joins the body. */
export function getLimbPath(start: Joint, middle: Joint, end: Joint): string {
    return `M${getEdgePath(start, middle, end)}L${getEdgePath(end, middle, start)}`;
}

export function interpolateNumber(start: number, end: number, progress: number): number {
    return start + (end - start) * progress;
}
