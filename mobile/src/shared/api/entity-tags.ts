/**
 * The `ETag` of each response body. The API forbids HTTP caching, because that cache is not encrypted, so the app
 * revalidates its own cache instead. A body that the app has changed is a new object, and so has no tag.
 */
export const entityTags = new WeakMap<object, string>();

export function getEntityTag(body: unknown): string | undefined {
    return entityTags.get(body as object);
}

/** The part of a query's data that is revalidated: the first page of a paginated list, and otherwise all of it. */
export function getRevalidatedBody(data: unknown): object {
    return (data as { pages?: object[] } | undefined)?.pages?.[0] ?? (data as object);
}
