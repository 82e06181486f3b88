import { hash } from 'node:crypto';

/** A number from 0 to 1 that is the same on every run for the same `keys`. */
export function getSeededFraction(...keys: (string | number)[]): number {
    return hash('sha256', keys.join(), 'buffer').readUInt32BE() / 2 ** 32;
}

export function selectSeededItem<Item>(items: readonly Item[], ...keys: (string | number)[]): Item {
    return items[Math.floor(getSeededFraction(...keys) * items.length)]!;
}
