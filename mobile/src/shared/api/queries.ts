import { apiRoutes, type Page, type RouteDefinition, type RouteResponse } from '@nookwell/contract';
import {
    infiniteQueryOptions,
    QueryCache,
    QueryClient,
    queryOptions,
    replaceEqualDeep,
    type InfiniteData,
} from '@tanstack/react-query';

import { getEntityTag, getRevalidatedBody } from './entity-tags';
import { hasErrorCode } from './errors';
import { callRoute, type ApiArguments, type UntypedRequest } from './http-client';

const STALE_TIME_MS = 10_000;

export const queryClient = new QueryClient({
    queryCache: new QueryCache({
        // A failed refetch keeps its data, which would leave a deleted record readable.
        onError(error, query) {
            if (hasErrorCode(error, 'not_found')) query.setState({ data: undefined });
        },
        // A team that was merged or deleted elsewhere matches nobody, which would read as nothing being outstanding.
        onSuccess(_data, { queryKey }) {
            if (!(queryKey as Partial<ApiQueryKey>)[2]?.query?.teamId) return;
            void queryClient.refetchQueries(
                { queryKey: [apiRoutes.listTeams.path, 'single'] },
                { cancelRefetch: false }
            );
        },
    }),
    defaultOptions: {
        // With networkMode 'always', a request without a connection fails and shows its retry state instead of pausing.
        queries: {
            networkMode: 'always',
            retry: false,
            // The default would store a copy, which has no entity tag.
            structuralSharing: (oldData, data) =>
                getEntityTag(getRevalidatedBody(data)) ? data : replaceEqualDeep(oldData, data),
            staleTime: STALE_TIME_MS,
            refetchOnReconnect: 'always',
            refetchOnWindowFocus: 'always',
        },
        mutations: { networkMode: 'always' },
    },
});

interface ApiQueryOptions {
    /** Keeps the data on the phone for offline use. Never set it for another person's data. */
    isPersisted?: boolean;
}

export type ApiQueryKey = readonly [path: string, shape: 'single' | 'pages', request: UntypedRequest];

type PageItem<Route extends RouteDefinition> = RouteResponse<Route> extends Page<infer Item> ? Item : never;

function createBaseOptions(
    route: RouteDefinition,
    shape: ApiQueryKey[1],
    { params = {}, query = {} }: UntypedRequest,
    options: ApiQueryOptions = {}
) {
    const queryKey: ApiQueryKey = [route.path, shape, { params, query }];
    return { queryKey, ...(options.isPersisted && { meta: { isPersisted: true }, gcTime: Infinity }) };
}

/** Options for `useQuery`. The query key derives from the route and the request. */
export function createApiQuery<Route extends RouteDefinition>(
    route: Route,
    ...[typedRequest, options]: ApiArguments<Route, ApiQueryOptions>
) {
    const request = (typedRequest ?? {}) as UntypedRequest;
    return queryOptions({
        ...createBaseOptions(route, 'single', request, options),
        queryFn: ({ signal, queryKey }) =>
            callRoute(route, request, { signal, cachedBody: queryClient.getQueryData(queryKey) }) as Promise<
                RouteResponse<Route>
            >,
    });
}

/** The `select` option for a route that returns its whole list as one page. */
export function selectItems<Item>({ items }: Page<Item>): Item[] {
    return items;
}

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
    return data.pages.flatMap(page => page.items);
}

/** Options for `useInfiniteQuery` on a route with keyset pagination. `data` is the items of all loaded pages. */
export function createApiListQuery<Route extends RouteDefinition>(
    route: Route,
    ...[typedRequest, options]: ApiArguments<Route, ApiQueryOptions>
) {
    const request = (typedRequest ?? {}) as UntypedRequest;
    return infiniteQueryOptions({
        ...createBaseOptions(route, 'pages', request, options),
        queryFn: ({ pageParam, signal, queryKey }) => {
            const query = { ...request.query, cursor: pageParam ?? undefined };
            const cachedBody = pageParam ? undefined : getRevalidatedBody(queryClient.getQueryData(queryKey));
            return callRoute(route, { ...request, query }, { signal, cachedBody }) as Promise<Page<PageItem<Route>>>;
        },
        initialPageParam: null as string | null,
        getNextPageParam: lastPage => lastPage.nextCursor,
        select: flattenPages<PageItem<Route>>,
    });
}

/** Marks every query of `routes` as stale, and resolves when the mounted ones have been refetched. */
export async function invalidateRoutes(...routes: RouteDefinition[]): Promise<void> {
    await Promise.all(
        routes.map(async route => {
            // invalidateQueries alone keeps a first fetch that is in flight, whose response may predate the change.
            await queryClient.cancelQueries({ queryKey: [route.path] });
            await queryClient.invalidateQueries({ queryKey: [route.path] });
        })
    );
}

/** Refetches the mounted queries of `routes` whose data is older than `STALE_TIME_MS`. */
export function refetchStaleRoutes(...routes: RouteDefinition[]): void {
    for (const { path } of routes) {
        void queryClient.refetchQueries({ queryKey: [path], type: 'active', stale: true }, { cancelRefetch: false });
    }
}
