// The texts of all information pages can exceed the size of one record, so each text has a record of its own.
import type { InfoPage, Page } from '@nookwell/contract';
import * as z from 'zod';

import type { UserStorage } from './user-storage';

const RECORD_NAME_PREFIX = 'info-page-text/';

/** The text in each record, by record name, so that a save writes only the changed ones. */
const storedTextsByStorage = new WeakMap<UserStorage, Map<string, string>>();

function getStoredTexts(storage: UserStorage): Map<string, string> {
    const storedTexts = storedTextsByStorage.get(storage) ?? new Map<string, string>();
    storedTextsByStorage.set(storage, storedTexts);
    return storedTexts;
}

export function omitInfoPageTexts(list: Page<InfoPage>): Page<InfoPage> {
    return { ...list, items: list.items.map(page => ({ ...page, markdown: '' })) };
}

/** The inverse of `omitInfoPageTexts`. A page without a record keeps its `markdown`, which format 1 stored inline. */
export async function readInfoPageTexts(storage: UserStorage, list: Page<InfoPage>): Promise<Page<InfoPage>> {
    const items: InfoPage[] = [];
    for (const page of list.items) {
        const name = RECORD_NAME_PREFIX + page.id;
        const text = await storage.read(name, { 1: z.string() });
        if (text !== null) getStoredTexts(storage).set(name, text);
        items.push({ ...page, markdown: text ?? page.markdown });
    }
    return { ...list, items };
}

/** Writes one record at a time, so that a queue item waits for at most one of them. */
export async function writeInfoPageTexts(storage: UserStorage, pages: readonly InfoPage[]): Promise<void> {
    const storedTexts = getStoredTexts(storage);
    for (const { id, markdown } of pages) {
        const name = RECORD_NAME_PREFIX + id;
        if (storedTexts.get(name) === markdown) continue;
        await storage.write(name, markdown);
        storedTexts.set(name, markdown);
    }
}

/** Removes the text of every page that is not in `pages`. */
export async function removeOtherInfoPageTexts(storage: UserStorage, pages: readonly InfoPage[]): Promise<void> {
    const expectedNames = new Set(pages.map(({ id }) => RECORD_NAME_PREFIX + id));
    for (const name of await storage.listNames(RECORD_NAME_PREFIX)) {
        if (expectedNames.has(name)) continue;
        getStoredTexts(storage).delete(name);
        await storage.remove(name);
    }
}
