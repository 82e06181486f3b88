import { CrisisLineList } from '@features/support/CrisisLineList';
import { useNavigation } from '@react-navigation/native';
import { useOwnSupportRequests } from '@shared/hooks/support/use-own-support-requests';
import { useSupportReaders } from '@shared/hooks/support/use-support-readers';
import { Button, EmptyState, QueryList, Screen, SectionHeading, Skeleton } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TrackingCard } from './TrackingCard';

const POLL_INTERVAL_MS = 5000;

export function SupportTracking() {
    const { t } = useTranslation('support');
    const navigation = useNavigation();
    const { query, requests } = useOwnSupportRequests(POLL_INTERVAL_MS);
    const { isSoleAdministrator } = useSupportReaders();
    const openForm = () => navigation.navigate('SupportForm');

    // The crisis lines follow the current requests, so that a long history never moves them off the screen.
    const currentRequests = requests.filter((request, index) => index === 0 || request.status !== 'closed');
    const earlierRequests = requests.filter(request => !currentRequests.includes(request));

    return (
        <Screen
            title={t('tracking.title', { count: requests.length })}
            body="fixed"
            action={
                requests.length > 0 ? { icon: 'plus', label: t('tracking.newRequest'), onPress: openForm } : undefined
            }
        >
            <QueryList
                query={query}
                layout="cards"
                items={[...currentRequests, ...earlierRequests]}
                keyExtractor={request => request.localId}
                renderItem={request => (
                    <View className="gap-3">
                        {request === earlierRequests[0] && <SectionHeading title={t('tracking.earlier')} />}
                        <TrackingCard request={request} canClose={isSoleAdministrator} />
                        {request === currentRequests.at(-1) && <CrisisLineList />}
                    </View>
                )}
                skeleton={<Skeleton className="h-60" />}
                empty={
                    <EmptyState
                        illustration="support"
                        title={t('tracking.emptyTitle')}
                        message={t('tracking.emptyMessage')}
                    >
                        <Button label={t('title')} onPress={openForm} />
                    </EmptyState>
                }
                footer={requests.length === 0 && <CrisisLineList />}
            />
        </Screen>
    );
}
