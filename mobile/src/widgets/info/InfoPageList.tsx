import { InfoPageCard } from '@entities/info/InfoPageCard';
import { apiRoutes } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { refetchStaleRoutes } from '@shared/api/queries';
import { useInfoPages } from '@shared/hooks/info/use-info-pages';
import { useMe } from '@shared/hooks/session';
import { useRefreshOnReturn } from '@shared/hooks/use-refresh-on-return';
import { Button, EmptyState, Hint, QueryList, Screen } from '@shared/ui';
import { useTranslation } from 'react-i18next';

const refreshPages = () => refetchStaleRoutes(apiRoutes.listInfoPages);

export function InfoPageList() {
    const { t } = useTranslation('info');
    const navigation = useNavigation();
    const { role } = useMe().user;
    const query = useInfoPages();
    useRefreshOnReturn(refreshPages);

    const empty = (
        <EmptyState illustration="information" title={t('empty.title')} message={t(`empty.message.${role}`)}>
            {role === 'owner' && (
                <Button icon="plus" label={t('empty.action')} onPress={() => navigation.navigate('InfoPageEditor')} />
            )}
        </EmptyState>
    );

    return (
        <Screen body="fixed" title={t('title')}>
            <QueryList
                layout="cards"
                query={query}
                renderItem={page => (
                    <InfoPageCard page={page} onPress={() => navigation.navigate('InfoPage', { pageId: page.id })} />
                )}
                footer={Boolean(query.data?.length) && <Hint icon="download" text={t('offlineHint')} />}
                empty={empty}
            />
        </Screen>
    );
}
