import { EmptyState, QueryView, Screen, Skeleton } from '@shared/ui';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface RecordLoaderProps<Item> {
    title: string;
    query: UseQueryResult<unknown>;
    /** The record within the data of `query`; undefined until it loads, and when it does not exist. */
    record: Item | undefined;
    children: (record: Item) => ReactNode;
}

/** Shows the state of `query` until `record` exists. If `record` becomes undefined later, `children` stay mounted. */
export function RecordLoader<Item>({ title, query, record, children }: RecordLoaderProps<Item>) {
    const { t } = useTranslation('editors');
    const [latestRecord, setLatestRecord] = useState(record);
    if (record !== undefined && record !== latestRecord) setLatestRecord(record);
    if (latestRecord !== undefined) return children(latestRecord);

    const skeleton = (
        <>
            <Skeleton className="h-13 rounded-full" />
            <Skeleton className="h-16 rounded-input" />
            <Skeleton className="h-48 rounded-input" />
        </>
    );
    return (
        <Screen title={title}>
            <QueryView query={query} skeleton={skeleton}>
                {() =>
                    query.isFetching ? (
                        skeleton
                    ) : (
                        <EmptyState illustration="search" title={t('missing.title')} message={t('missing.message')} />
                    )
                }
            </QueryView>
        </Screen>
    );
}
