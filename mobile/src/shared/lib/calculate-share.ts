const SMALLEST_SHARE = 0.01;

/** `count / total`, or 0 when `total` is 0. As a whole percentage, it reads 0% only for none and 100% only for all. */
export function calculateShare(count: number, total: number): number {
    if (count === 0 || total === 0) return 0;
    if (count >= total) return 1;
    return Math.min(Math.max(count / total, SMALLEST_SHARE), 1 - SMALLEST_SHARE);
}
