import type { SupportRequestInput } from '@nookwell/contract';
import { useDeviceServices } from '@shared/context/device-services';
import { enqueueItem } from '@shared/lib/offline-queue/offline-queue';
import type { QueueItemStatus } from '@shared/lib/offline-queue/queue-item';
import { useSessionStore } from '@shared/lib/session/session-store';
import { useTranslation } from 'react-i18next';

import { useSupportReaders } from './use-support-readers';

/** Returns a function that queues a request and shows the one confirmation, which states the result of the first attempt. */
export function useSendSupportRequest(): (body: SupportRequestInput) => Promise<void> {
    const { t } = useTranslation(['support', 'home']);
    const { dialog } = useDeviceServices();
    const { fetchHasReader } = useSupportReaders();

    function getSentConfirmation(hasReader: boolean | undefined, isRestricted: boolean) {
        const keyPrefix = isRestricted ? 'confirmation.chosen' : 'confirmation';
        if (hasReader) return { title: t('confirmation.sentTitle'), message: t(`${keyPrefix}.sentMessage`) };
        const message = t(hasReader === false ? `${keyPrefix}.savedMessage` : `${keyPrefix}.readersUnknownMessage`);
        return { title: t('confirmation.savedTitle'), message };
    }

    function getUnsentConfirmation(status: Exclude<QueueItemStatus, 'sent'>, isPersisted: boolean) {
        if (status === 'rejected') {
            return { title: t('confirmation.rejectedTitle'), message: t('confirmation.rejectedMessage') };
        }

        const session = useSessionStore.getState();
        if (session.status !== 'member') {
            return session.endReason === 'expired' && isPersisted
                ? { title: t('confirmation.queuedTitle'), message: t('confirmation.signInMessage') }
                : { title: t('confirmation.rejectedTitle'), message: t('confirmation.removedMessage') };
        }
        const paragraphs = [t('confirmation.queuedMessage'), ...(isPersisted ? [] : [t('home:outbox.notPersisted')])];
        return { title: t('confirmation.queuedTitle'), message: paragraphs.join('\n\n') };
    }

    return async body => {
        const hasReader = fetchHasReader(body.readerIds);
        const { isPersisted, firstAttempt } = await enqueueItem('supportRequest', { body });
        const status = await firstAttempt;
        const confirmation =
            status === 'sent'
                ? getSentConfirmation(await hasReader, Boolean(body.readerIds))
                : getUnsentConfirmation(status, isPersisted);
        await dialog.alert({ ...confirmation, buttonLabel: t('confirmation.ok') });
    };
}
