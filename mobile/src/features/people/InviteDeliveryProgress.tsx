import { useNavigation } from '@react-navigation/native';
import { useInviteDelivery } from '@shared/hooks/people/use-invites';
import { Banner, Button, EmptyState, ErrorNotice, ProgressBar, Screen, SuccessState, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { InviteDeliveryEstimate } from './InviteDeliveryEstimate';

/** Polls the e-mail delivery status of an import that created `invitedCount` invites. */
export function InviteDeliveryProgress({ invitedCount }: { invitedCount: number }) {
    const { t } = useTranslation('people');
    const navigation = useNavigation();
    const { data: delivery, error } = useInviteDelivery();
    // The counts cover every unused invite of the organisation, not only this import.
    const processedCount = delivery ? Math.max(0, invitedCount - delivery.pendingCount) : 0;
    const progressText = t('bulk.progress', { count: processedCount, totalCount: invitedCount });
    const openInvites = () =>
        navigation.navigate('AdminTabs', { screen: 'People', params: { filter: 'invited' } }, { pop: true });

    return (
        <Screen title={t('bulk.title')} footer={<Button label={t('bulk.seeInvites')} onPress={openInvites} />}>
            {processedCount < invitedCount ? (
                <EmptyState illustration="mailSent" title={t('bulk.sendingTitle')} message={t('bulk.sendingMessage')}>
                    <ProgressBar progress={processedCount / invitedCount} label={t('bulk.sendingTitle')} />
                    <Text variant="caption" tone="muted" className="text-center">
                        {progressText}
                    </Text>
                    {delivery?.isDelayed ? (
                        <Banner isAlert tone="warning" icon="clock" title={t('bulk.delayed')} />
                    ) : (
                        delivery?.estimatedCompletionAt && (
                            <InviteDeliveryEstimate completionAt={delivery.estimatedCompletionAt} />
                        )
                    )}
                    <ErrorNotice error={error} />
                </EmptyState>
            ) : (
                // `invitedCount` is 0 when an import is retried after a lost response.
                <SuccessState
                    title={
                        invitedCount > 0
                            ? t('bulk.successTitle', { count: invitedCount })
                            : t('bulk.alreadyInvitedTitle')
                    }
                    message={t('bulk.successMessage')}
                >
                    {delivery && delivery.failedCount > 0 && (
                        <Banner
                            isAlert
                            tone="warning"
                            icon="alert-triangle"
                            title={t('bulk.failed', { count: delivery.failedCount })}
                        />
                    )}
                </SuccessState>
            )}
        </Screen>
    );
}
