import { useErrorMessage } from '@shared/hooks/errors/use-error-message';
import { useIsOnline } from '@shared/hooks/network';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from './banner';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { SkeletonRows } from './skeleton';

/** The part of a TanStack query result that the state views read. */
export interface QueryState<Data> {
    data: Data | undefined;
    error: unknown;
    isFetching: boolean;
    refetch: () => unknown;
}

/** The view of a `query` without data: the offline state, the error with a retry, or `skeleton`. */
export function QueryPlaceholder({ query, skeleton }: { query: QueryState<unknown>; skeleton?: ReactNode }) {
    const { t } = useTranslation();
    const getErrorMessage = useErrorMessage();
    const isOnline = useIsOnline();

    if (!isOnline && !query.isFetching) {
        return (
            <EmptyState illustration="offline" title={t('states.offlineTitle')} message={t('states.offlineMessage')} />
        );
    }
    if (!query.error) return skeleton ?? <SkeletonRows />;
    return (
        <EmptyState illustration="error" title={t('states.errorTitle')} message={getErrorMessage(query.error)}>
            <Button icon="refresh-cw" label={t('actions.retry')} isLoading={query.isFetching} onPress={query.refetch} />
        </EmptyState>
    );
}

/** Marks the data as stale after a failed refetch. Offline, the header's indicator replaces it. */
export function StaleDataNotice({ query }: { query: QueryState<unknown> }) {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    if (!query.error || !isOnline) return null;
    return <Banner tone="warning" icon="refresh-cw" title={t('states.refreshFailed')} onPress={query.refetch} />;
}

interface QueryViewProps<Data> {
    query: QueryState<Data>;
    skeleton?: ReactNode;
    children: (data: Data) => ReactNode;
}

export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
    if (query.data === undefined) return <QueryPlaceholder query={query} skeleton={skeleton} />;
    return (
        <>
            <StaleDataNotice query={query} />
            {children(query.data)}
        </>
    );
}
