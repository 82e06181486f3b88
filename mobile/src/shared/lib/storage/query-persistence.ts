// TanStack's persister is not used: it has no size limit, eviction order or per-query validation.
import { apiRoutes, type InfoPage, type Page, type RouteDefinition } from '@nookwell/contract';
import type { Query } from '@tanstack/react-query';
import pLimit from 'p-limit';
import * as z from 'zod';

import { entityTags, getEntityTag, getRevalidatedBody } from '@shared/api/entity-tags';
import { queryClient, type ApiQueryKey } from '@shared/api/queries';

import { version as appVersion } from '../../../../package.json';
import { omitInfoPageTexts, readInfoPageTexts, removeOtherInfoPageTexts, writeInfoPageTexts } from './info-page-texts';
import type { UserStorage } from './user-storage';

const RECORD_NAME = 'query-cache';
const SAVE_DELAY_MS = 300;
/** Android's AsyncStorage reads at most 2 MB a record, and base64 adds a third. */
const MAX_CACHE_BYTE_COUNT = 1_400_000;

const storedQuerySchema = z.object({
    queryKey: z.tuple([z.string(), z.enum(['single', 'pages']), z.looseObject({})]),
    data: z.unknown(),
    updatedAt: z.number(),
    entityTag: z.string().optional(),
    /** Another version may have dropped fields that this one reads, so its `entityTag` does not describe `data`. */
    appVersion: z.string().optional(),
});
type StoredQuery = z.infer<typeof storedQuerySchema>;

// A save or a restore spans several records.
const runSerially = pLimit(1);

function isInfoPageList([path]: readonly unknown[]): boolean {
    return path === apiRoutes.listInfoPages.path;
}

function isPersisted(query: Query): boolean {
    return query.meta?.isPersisted === true && query.state.data !== undefined;
}

/** Returns `undefined` when the data no longer matches the response schema of its route. */
function parseStoredData({ queryKey: [path, shape], data }: StoredQuery): unknown {
    const routes: RouteDefinition[] = Object.values(apiRoutes);
    const schema = routes.find(route => route.method === 'GET' && route.path === path)?.response;
    if (!schema) return undefined;
    const pagesSchema = z.object({ pages: z.array(schema), pageParams: z.array(z.string().nullable()) });
    return (shape === 'pages' ? pagesSchema : schema).safeParse(data).data;
}

/** Queries by id, such as guides, sort last, so that they never evict a tab's data. Ties sort newest first. */
function comparePriority(first: Query, second: Query): number {
    const getRank = ({ queryKey }: Query) => Number((queryKey as ApiQueryKey)[2].params?.id !== undefined);
    return getRank(first) - getRank(second) || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

/** The queries of the highest priority that fit into one record. */
function selectStoredQueries(queries: Query[]): StoredQuery[] {
    const storedQueries: StoredQuery[] = [];
    let totalByteCount = 0;

    for (const { queryKey, state } of queries.sort(comparePriority)) {
        const [path, shape, request] = queryKey as ApiQueryKey;
        const storedQuery: StoredQuery = {
            queryKey: [path, shape, { ...request }],
            data: isInfoPageList(queryKey) ? omitInfoPageTexts(state.data as Page<InfoPage>) : state.data,
            updatedAt: state.dataUpdatedAt,
            entityTag: getEntityTag(getRevalidatedBody(state.data)),
            appVersion,
        };
        const byteCount = new TextEncoder().encode(JSON.stringify(storedQuery)).length;
        if (totalByteCount + byteCount > MAX_CACHE_BYTE_COUNT) continue;
        totalByteCount += byteCount;
        storedQueries.push(storedQuery);
    }
    return storedQueries;
}

async function readStoredData(storage: UserStorage, storedQuery: StoredQuery): Promise<unknown> {
    const data = parseStoredData(storedQuery);
    if (data === undefined || !isInfoPageList(storedQuery.queryKey)) return data;
    return readInfoPageTexts(storage, data as Page<InfoPage>).catch(() => undefined);
}

async function restoreStoredQueries(storage: UserStorage): Promise<void> {
    const storedQueries = await storage.read(RECORD_NAME, { 1: z.array(storedQuerySchema) }).catch(() => null);
    for (const storedQuery of storedQueries ?? []) {
        const data = await readStoredData(storage, storedQuery);
        if (data === undefined) continue;
        if (storedQuery.entityTag && storedQuery.appVersion === appVersion) {
            entityTags.set(getRevalidatedBody(data), storedQuery.entityTag);
        }
        const options = queryClient.defaultQueryOptions({
            queryKey: storedQuery.queryKey,
            initialData: data,
            initialDataUpdatedAt: storedQuery.updatedAt,
            meta: { isPersisted: true },
            gcTime: Infinity,
        });
        queryClient.getQueryCache().build(queryClient, options).invalidate();
    }
}

/** An unreadable cache is ignored, because the server holds everything in it. */
export function restoreQueryCache(storage: UserStorage): Promise<void> {
    return runSerially(() => restoreStoredQueries(storage));
}

export function saveQueryCache(storage: UserStorage): Promise<void> {
    const queries = queryClient.getQueryCache().findAll({ predicate: isPersisted });
    const storedQueries = selectStoredQueries(queries);
    const infoPages = queries
        .filter(({ queryKey }) => isInfoPageList(queryKey))
        .flatMap(({ state }) => (state.data as Page<InfoPage>).items);

    // In this order, an interrupted save leaves no listed page without its text.
    return runSerially(async () => {
        await writeInfoPageTexts(storage, infoPages);
        await storage.write(RECORD_NAME, storedQueries);
        await removeOtherInfoPageTexts(storage, infoPages);
    });
}

/** Saves the queries marked `isPersisted` whenever one of them changes. Returns the unsubscribe function. */
export function startQueryPersistence(storage: UserStorage): () => void {
    let saveTimer: ReturnType<typeof setTimeout> | undefined;

    const unsubscribe = queryClient.getQueryCache().subscribe(event => {
        const hasChanged = event.type === 'removed' || (event.type === 'updated' && event.action.type === 'success');
        if (!hasChanged || !isPersisted(event.query)) return;
        saveTimer ??= setTimeout(() => {
            saveTimer = undefined;
            // A failed save affects only offline reading, and the next change saves again.
            saveQueryCache(storage).catch(() => undefined);
        }, SAVE_DELAY_MS);
    });

    return () => {
        unsubscribe();
        clearTimeout(saveTimer);
    };
}
