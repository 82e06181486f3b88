import { mergeClassNames } from '@shared/lib/merge-class-names';
import { useMemo, type ReactNode } from 'react';
import { FlatList, View, type ListRenderItemInfo } from 'react-native';
import { ErrorNotice } from './error-notice';
import { QueryPlaceholder, StaleDataNotice, type QueryState } from './query-view';
import { RowSeparator } from './row';
import { useBodyHeight } from './screen-body';
import { SkeletonRows } from './skeleton';
import { useRefreshControl } from './use-refresh-control';

const CONTENT_STYLE = { flexGrow: 1, paddingHorizontal: 16, paddingBottom: 24 };

type Page<Item> = { items: readonly Item[] };
type ListData<Item> = readonly Item[] | Page<Item> | { pages: readonly Page<Item>[] };

interface ListQuery<Data> extends QueryState<Data> {
    hasNextPage?: boolean;
    isFetchingNextPage?: boolean;
    isFetchNextPageError?: boolean;
    fetchNextPage?: () => unknown;
}

type ItemOf<Data> = Data extends ListData<infer Item> ? Item : never;

interface QueryListProps<Data, Item> {
    query: ListQuery<Data>;
    /** Replaces the items of `query` with ones derived from them, for example filtered or merged. */
    items?: readonly Item[];
    renderItem: (item: Item, index: number) => ReactNode;
    /** Defaults to the `id` of the item. */
    keyExtractor?: (item: Item, index: number) => string;
    empty: ReactNode;
    header?: ReactNode;
    footer?: ReactNode;
    skeleton?: ReactNode;
    /** `grouped` joins the rows into one card per section; `cards` spaces items that draw their own surface. */
    layout?: 'grouped' | 'cards';
    /** Consecutive items with the same key form a section. */
    getSectionKey?: (item: Item) => string;
    renderSectionHeader?: (firstItem: Item) => ReactNode;
}

function getItems<Item>(data: ListData<Item> | undefined): readonly Item[] {
    if (data === undefined) return [];
    if ('pages' in data) return data.pages.flatMap(page => page.items);
    return 'items' in data ? data.items : data;
}

/** A virtualised list with the loading, empty, error, offline, refresh and next-page states of its query. */
export function QueryList<Data, Item = ItemOf<Data>>({
    query,
    items,
    renderItem,
    keyExtractor,
    empty,
    header,
    footer,
    skeleton,
    layout = 'grouped',
    getSectionKey,
    renderSectionHeader,
}: QueryListProps<Data, Item>) {
    const refreshControl = useRefreshControl(query.refetch);
    const minHeight = useBodyHeight();
    const listItems = useMemo(() => items ?? getItems(query.data as ListData<Item> | undefined), [items, query.data]);

    function isSameSection(item: Item, neighbour: Item | undefined): boolean {
        return neighbour !== undefined && getSectionKey?.(item) === getSectionKey?.(neighbour);
    }

    function renderCell({ item, index }: ListRenderItemInfo<Item>) {
        const isFirst = !isSameSection(item, listItems[index - 1]);
        const isLast = !isSameSection(item, listItems[index + 1]);
        const isGrouped = layout === 'grouped';
        return (
            <View className={index > 0 && (isFirst || !isGrouped) ? 'pt-3' : 'pt-0'}>
                {isFirst && renderSectionHeader && <View className="pb-3">{renderSectionHeader(item)}</View>}
                <View
                    className={mergeClassNames(
                        isGrouped && ['bg-card', isFirst && 'rounded-t-card pt-0.5', isLast && 'rounded-b-card pb-0.5']
                    )}
                >
                    {isGrouped && !isFirst && <RowSeparator />}
                    {renderItem(item, index)}
                </View>
            </View>
        );
    }

    function handleEndReached() {
        if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) query.fetchNextPage?.();
    }

    const hasData = query.data !== undefined;
    const isStale = hasData && Boolean(query.error) && !query.isFetchNextPageError;
    return (
        <FlatList
            tabIndex={0}
            data={listItems}
            renderItem={renderCell}
            keyExtractor={keyExtractor}
            contentContainerStyle={[CONTENT_STYLE, { minHeight }]}
            refreshControl={refreshControl}
            initialNumToRender={12}
            windowSize={7}
            onEndReached={handleEndReached}
            onEndReachedThreshold={1}
            automaticallyAdjustKeyboardInsets
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            ListHeaderComponent={
                <View className={header || isStale ? 'gap-3 pb-3' : 'pb-0'}>
                    {header}
                    {isStale && <StaleDataNotice query={query} />}
                </View>
            }
            ListEmptyComponent={
                <View className="grow gap-3">
                    {hasData ? empty : <QueryPlaceholder query={query} skeleton={skeleton} />}
                </View>
            }
            ListFooterComponent={
                <View className="gap-3 pt-3">
                    {query.isFetchingNextPage && <SkeletonRows rowCount={1} />}
                    {query.isFetchNextPageError && !query.isFetching && (
                        <ErrorNotice error={query.error} onRetry={query.fetchNextPage} />
                    )}
                    {footer}
                </View>
            }
        />
    );
}
