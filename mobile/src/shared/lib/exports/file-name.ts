// File systems allow 255 bytes, and a character takes up to 4.
const MAX_PART_LENGTH = 40;

/** Joins the letters and digits of `parts`, which every file system accepts, with hyphens. */
export function createFileName(parts: string[], extension: string): string {
    const text = parts.map(part => Array.from(part).slice(0, MAX_PART_LENGTH).join('')).join(' ');
    return `${text.match(/[\p{L}\p{M}\p{N}]+/gu)?.join('-')}.${extension}`;
}
