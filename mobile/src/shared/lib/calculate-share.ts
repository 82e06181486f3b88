const MIN_SHARE = 0.01;

/** `count / totalCount`, or 0 when `totalCount` is 0. Clamped, so that a partial share never rounds to 0% or 100%. */
export function calculateShare(count: number, totalCount: number): number {
    if (count === 0 || totalCount === 0) return 0;
    if (count >= totalCount) return 1;
    return Math.min(Math.max(count / totalCount, MIN_SHARE), 1 - MIN_SHARE);
}
