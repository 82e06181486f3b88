import { DeliveryBadge } from '@entities/check-in/DeliveryBadge';
import { isCheckInFlagged } from '@nookwell/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useErrorMessage } from '@shared/hooks/errors/use-error-message';
import { useIsLargeText } from '@shared/hooks/theme/use-is-large-text';
import { getDeliveryStatus, getRejectionError, type QueueItem } from '@shared/lib/offline-queue/queue-item';
import { Banner, Button, Card, EmptyState, Screen, SuccessState, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

function SupportOffer() {
    const { t } = useTranslation(['checkIn', 'support']);
    const navigation = useNavigation();
    const isLargeText = useIsLargeText();
    // The negative margin cancels the padding of the state layout, which has none with large text.
    return (
        <Card className={isLargeText ? 'mx-0 mt-3' : '-mx-4 mt-3'}>
            <Text variant="title" role="heading">
                {t('confirmation.supportTitle')}
            </Text>
            <Text variant="caption" tone="muted" className="pb-2">
                {t('confirmation.supportMessage')}
            </Text>
            <Button
                icon="life-buoy"
                label={t('support:title')}
                onPress={() => navigation.dispatch(StackActions.replace('SupportForm'))}
            />
            <Button
                icon="phone"
                variant="surface"
                label={t('support:crisis.title')}
                onPress={() => navigation.navigate('CrisisLines')}
            />
        </Card>
    );
}

/** Shows the current delivery status of `item`, which can change while the screen is open. */
export function CheckInConfirmation({ item, onEdit }: { item: QueueItem<'checkIn'>; onEdit: () => void }) {
    const { t } = useTranslation(['checkIn', 'home', 'common']);
    const navigation = useNavigation();
    const getErrorMessage = useErrorMessage();
    const status = getDeliveryStatus(item);
    const isFlagged = isCheckInFlagged(item.request.body);

    if (status === 'rejected') {
        return (
            <Screen
                title={t('title')}
                leading="close"
                footer={<Button label={t('home:outbox.edit')} onPress={onEdit} />}
            >
                <EmptyState
                    illustration="error"
                    title={t('confirmation.rejectedTitle')}
                    message={getErrorMessage(getRejectionError(item))}
                >
                    {isFlagged && <SupportOffer />}
                </EmptyState>
            </Screen>
        );
    }

    const isQueued = status === 'queued';
    return (
        <Screen
            title={t('title')}
            leading="close"
            footer={
                <Button
                    label={t('common:actions.done')}
                    variant={isFlagged ? 'secondary' : 'primary'}
                    onPress={() => navigation.goBack()}
                />
            }
        >
            <SuccessState
                title={t('confirmation.title')}
                message={isQueued && item.isPersisted ? t('confirmation.queued') : t('confirmation.message')}
            >
                <View aria-live="polite" className="items-center">
                    <DeliveryBadge status={status} />
                </View>
                {isQueued && !item.isPersisted && (
                    <Banner isAlert tone="danger" icon="alert-circle" title={t('home:outbox.notPersisted')} />
                )}
                {isFlagged && <SupportOffer />}
            </SuccessState>
        </Screen>
    );
}
