import { UnsentNotificationBanner } from '@features/device/UnsentNotificationBanner';
import { CrisisLineList } from '@features/support/CrisisLineList';
import { useNavigation } from '@react-navigation/native';
import { useOwnSupportRequests, type TrackedRequest } from '@shared/hooks/support/use-own-support-requests';
import { useSupportReaders } from '@shared/hooks/support/use-support-readers';
import { Button, EmptyState, QueryList, Screen, SectionHeading, Skeleton } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OwnRequest } from './OwnRequest';

const POLL_INTERVAL_MS = 5000;

const needsAuthor = ({ record, isUnread, needsReaders }: TrackedRequest) => !record || isUnread || needsReaders;

/** Sorts the requests that need their author first. They stay there for the visit, so nothing moves while it is read. */
function useRequestSections(requests: TrackedRequest[]) {
    const [pinnedLocalIds, setPinnedLocalIds] = useState<string[]>([]);
    const newLocalIds = requests
        .filter(request => needsAuthor(request) && !pinnedLocalIds.includes(request.localId))
        .map(request => request.localId);
    if (newLocalIds.length > 0) setPinnedLocalIds([...pinnedLocalIds, ...newLocalIds]);

    const firstRequests = requests.filter(request => pinnedLocalIds.includes(request.localId));
    const otherRequests = requests.filter(request => !firstRequests.includes(request));
    const isCurrent = (request: TrackedRequest) => request === requests[0] || request.status !== 'closed';
    return {
        currentRequests: [...firstRequests, ...otherRequests.filter(isCurrent)],
        earlierRequests: otherRequests.filter(request => !isCurrent(request)),
    };
}

export function SupportTracking() {
    const { t } = useTranslation('support');
    const navigation = useNavigation();
    const { query, requests } = useOwnSupportRequests(POLL_INTERVAL_MS);
    const { isSoleAdministrator } = useSupportReaders();
    const openForm = () => navigation.navigate('SupportForm');

    // The crisis lines follow the current requests, so that a long history never moves them off the screen.
    const { currentRequests, earlierRequests } = useRequestSections(requests);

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
                        <OwnRequest
                            request={request}
                            dataUpdatedAt={query.dataUpdatedAt}
                            canClose={isSoleAdministrator}
                        />
                        {request === currentRequests[0] && <UnsentNotificationBanner />}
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
