import { DeliveryBadge } from '@entities/check-in/DeliveryBadge';
import { SupportOffer } from '@features/check-in/SupportOffer';
import { isCheckInFlagged } from '@nookwell/contract';
import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useErrorMessage } from '@shared/hooks/errors/use-error-message';
import { useIsShortWindow } from '@shared/hooks/theme/use-is-short-window';
import { useAnnouncement } from '@shared/lib/accessibility';
import { getDeliveryStatus, getRejectionError, type QueueItem } from '@shared/lib/offline-queue/queue-item';
import { Banner, Button, EmptyState, Screen, SuccessState, Text } from '@shared/ui';
import { Illustration } from '@shared/ui/illustrations';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const AUTO_CLOSE_DELAY_MS = 2500;

/** Replaces the success tick after a flagged check-in. A short window omits the drawing, to show the offer of help. */
function FlaggedState({ isSafe, children }: { isSafe: boolean; children: ReactNode }) {
    const { t } = useTranslation('checkIn');
    const title = t(isSafe ? 'confirmation.lowTitle' : 'confirmation.notSafeTitle');
    const isShortWindow = useIsShortWindow();
    useAnnouncement(title);
    return (
        <View className="gap-2 pb-2">
            {!isShortWindow && <Illustration name="support" height={110} />}
            <Text variant="subheading" className="pt-2 text-center">
                {title}
            </Text>
            <Text tone="muted" className="text-center">
                {t('confirmation.flaggedMessage')}
            </Text>
            {children}
        </View>
    );
}

/**
 * Shows the current delivery status of `item`, which can change while the screen is open. It closes itself unless it
 * offers help or the check-in could be lost. Home then shows a check-in that is queued or rejected.
 */
export function CheckInConfirmation({ item, onEdit }: { item: QueueItem<'checkIn'>; onEdit: () => void }) {
    const { t } = useTranslation(['checkIn', 'home', 'support', 'common']);
    const navigation = useNavigation();
    const getErrorMessage = useErrorMessage();
    const isShortWindow = useIsShortWindow();
    const status = getDeliveryStatus(item);
    const checkIn = item.request.body;
    const isFlagged = isCheckInFlagged(checkIn);
    const isQueued = status === 'queued';

    const isStored = status === 'sent' || (status !== 'rejected' && item.isPersisted);
    const closesItself = useIsFocused() && isStored && !isFlagged;
    useEffect(() => {
        if (!closesItself) return;
        const timeoutId = setTimeout(() => navigation.goBack(), AUTO_CLOSE_DELAY_MS);
        return () => clearTimeout(timeoutId);
    }, [closesItself, navigation]);

    function requestSupport() {
        navigation.dispatch(StackActions.replace('SupportForm', { message: checkIn.note ?? undefined }));
    }

    // In a short window the offer can be below the fold, so its button moves to the footer.
    const pinnedSupportButton = isFlagged && isShortWindow && (
        <Button icon="life-buoy" label={t('support:title')} onPress={requestSupport} />
    );
    const supportOffer = isFlagged && (
        <SupportOffer
            title={t('confirmation.supportTitle')}
            message={t('confirmation.supportMessage')}
            onRequestSupport={isShortWindow ? undefined : requestSupport}
        />
    );

    if (status === 'rejected') {
        return (
            <Screen
                title={t('title')}
                leading="close"
                footer={
                    <>
                        {pinnedSupportButton}
                        <Button
                            label={t('home:outbox.edit')}
                            variant={pinnedSupportButton ? 'secondary' : 'primary'}
                            onPress={onEdit}
                        />
                    </>
                }
            >
                <EmptyState
                    illustration="error"
                    title={t('confirmation.rejectedTitle')}
                    message={getErrorMessage(getRejectionError(item))}
                />
                {supportOffer}
            </Screen>
        );
    }

    const delivery = (
        <>
            <View aria-live="polite" className="items-center gap-2">
                <DeliveryBadge status={status} />
                {isQueued && item.isPersisted && (
                    <Text variant="caption" tone="muted" className="text-center">
                        {t('confirmation.queued')}
                    </Text>
                )}
            </View>
            {isQueued && !item.isPersisted && (
                <Banner isAlert tone="danger" icon="alert-circle" title={t('home:outbox.notPersisted')} />
            )}
        </>
    );
    return (
        <Screen
            title={t('title')}
            leading="close"
            action={
                isFlagged
                    ? {
                          icon: 'phone',
                          label: t('support:crisis.title'),
                          onPress: () => navigation.navigate('CrisisLines'),
                      }
                    : undefined
            }
            footer={
                <>
                    {pinnedSupportButton}
                    <Button label={t('common:actions.done')} variant="secondary" onPress={() => navigation.goBack()} />
                </>
            }
        >
            {isFlagged ? (
                <FlaggedState isSafe={checkIn.workingSafely !== false}>{delivery}</FlaggedState>
            ) : (
                <SuccessState title={t('confirmation.title')} message={t('confirmation.message')}>
                    {delivery}
                </SuccessState>
            )}
            {supportOffer}
        </Screen>
    );
}
