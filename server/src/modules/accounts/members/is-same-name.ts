const nameCollator = new Intl.Collator('en', { sensitivity: 'accent' });

/** Ignores case, the Unicode normal form, and the typographic apostrophe that a phone's keyboard substitutes. */
export function isSameName(name: string, typedName: string): boolean {
    return nameCollator.compare(name.replaceAll('\u2019', "'"), typedName.replaceAll('\u2019', "'")) === 0;
}
