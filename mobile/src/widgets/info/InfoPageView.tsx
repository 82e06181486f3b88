import { useInfoPages } from '@shared/hooks/info/use-info-pages';
import { EmptyState, QueryView, Screen, Text } from '@shared/ui';
import { MarkdownView } from '@shared/ui/markdown-view';
import { useTranslation } from 'react-i18next';

export function InfoPageView({ pageId }: { pageId: string }) {
    const { t } = useTranslation('info');
    const query = useInfoPages();
    const page = query.data?.find(({ id }) => id === pageId);

    const content = page ? (
        <>
            <Text variant="heading" className="py-1">
                {page.title}
            </Text>
            <MarkdownView markdown={page.markdown} />
        </>
    ) : (
        <EmptyState illustration="information" title={t('missing.title')} message={t('missing.message')} />
    );

    return (
        <Screen title={t('pageTitle')} onRefresh={query.refetch}>
            <QueryView query={query}>{() => content}</QueryView>
        </Screen>
    );
}
