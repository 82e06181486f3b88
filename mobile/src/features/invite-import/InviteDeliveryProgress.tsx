import { useNavigation } from '@react-navigation/native';
import { useInviteDelivery } from '@shared/hooks/people/use-invites';
import { Banner, Button, EmptyState, ErrorNotice, ProgressBar, Screen, SuccessState, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { InviteDeliveryEstimate } from './InviteDeliveryEstimate';

/** Polls the e-mail delivery status of an import of `invitedCount` invites. */
export function InviteDeliveryProgress({ invitedCount }: { invitedCount: number }) {
    const { t } = useTranslation('inviteImport');
    const navigation = useNavigation();
    const { data: delivery, error } = useInviteDelivery();
    // The counts cover every unused invite of the organisation, not only this import.
    const processedCount = delivery ? Math.max(0, invitedCount - delivery.pendingCount) : 0;
    const progressText = t('delivery.progress', { count: processedCount, totalCount: invitedCount });
    const openInvites = () =>
        navigation.navigate('AdminTabs', { screen: 'People', params: { filter: 'invited' } }, { pop: true });

    return (
        <Screen title={t('title')} footer={<Button label={t('delivery.seeInvites')} onPress={openInvites} />}>
            {processedCount < invitedCount ? (
                <EmptyState
                    illustration="mailSent"
                    title={t('delivery.sendingTitle')}
                    message={t('delivery.sendingMessage')}
                >
                    <ProgressBar progress={processedCount / invitedCount} label={t('delivery.sendingTitle')} />
                    <Text variant="caption" tone="muted" className="text-center">
                        {progressText}
                    </Text>
                    {delivery?.isDelayed ? (
                        <Banner isAlert tone="warning" icon="clock" title={t('delivery.delayed')} />
                    ) : (
                        delivery?.estimatedCompletionAt && (
                            <InviteDeliveryEstimate completionAt={delivery.estimatedCompletionAt} />
                        )
                    )}
                    <ErrorNotice error={error} />
                </EmptyState>
            ) : (
                <SuccessState
                    title={t('delivery.successTitle', { count: invitedCount })}
                    message={t('delivery.successMessage')}
                >
                    {delivery && delivery.failedCount > 0 && (
                        <Banner
                            isAlert
                            tone="warning"
                            icon="alert-triangle"
                            title={t('delivery.failed', { count: delivery.failedCount })}
                        />
                    )}
                </SuccessState>
            )}
        </Screen>
    );
}
