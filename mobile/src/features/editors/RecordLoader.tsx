import { hasErrorCode } from '@shared/api/errors';
import { EmptyState, QueryView, Screen, Skeleton } from '@shared/ui';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface RecordLoaderProps<Item> {
    title: string;
    /** From `useFreshRecord`. */
    query: UseQueryResult<Item>;
    children: (record: Item) => ReactNode;
}

/** Shows the state of `query` until it has a record. If the record is deleted later, `children` stay mounted. */
export function RecordLoader<Item>({ title, query, children }: RecordLoaderProps<Item>) {
    const { t } = useTranslation('editors');
    const record = query.data;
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
            {hasErrorCode(query.error, 'not_found') ? (
                <EmptyState illustration="search" title={t('missing.title')} message={t('missing.message')} />
            ) : (
                <QueryView query={query} skeleton={skeleton}>
                    {() => null}
                </QueryView>
            )}
        </Screen>
    );
}
