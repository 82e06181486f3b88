import { millisecondsInMinute } from 'date-fns/constants';
import { getLocales } from 'expo-localization';

import { i18n } from '@shared/config/i18n';
import { resolveLanguage } from '@shared/config/i18n/resolve-language';
import { usePreferenceStore } from '@shared/config/preference-store';
import type { NotificationScheduler } from '@shared/lib/device/types';

import type { QueueItem, QueueKind } from './queue-item';

const NOTIFICATION_ID = 'unsent-items';
const NOTIFICATION_DELAY_MS = 5 * millisecondsInMinute;

/** The kinds that another person is expected to act on. */
const NOTIFIED_KINDS: QueueKind[] = ['supportRequest', 'authorReply', 'readerReply', 'incident'];

/** A rejected item counts too: a background flush can reject it while nobody is looking. */
export function selectNotifiedItems(items: QueueItem[]): QueueItem[] {
    return items.filter(({ kind, status }) => status !== 'sent' && NOTIFIED_KINDS.includes(kind));
}

/** The earliest notification time after `now`, in milliseconds since the epoch. `items` are oldest first. */
export function findNotificationTime(items: QueueItem[], now: number): number | undefined {
    return items.map(({ enqueuedAt }) => enqueuedAt + NOTIFICATION_DELAY_MS).find(time => time > now);
}

/** All items share one notification, because the daily prompts use 60 of the 64 that iOS keeps pending. */
export async function updateUnsentNotification(
    notifications: NotificationScheduler,
    items: QueueItem[]
): Promise<void> {
    if (items.length === 0) return notifications.cancel(NOTIFICATION_ID);
    const time = findNotificationTime(items, Date.now());
    // An overdue notification stays as it is, so that it is neither repeated nor withdrawn.
    if (time === undefined) return;

    // React sets the language of `i18n`, and is not mounted after a background start.
    const t = i18n.getFixedT(resolveLanguage(usePreferenceStore.getState().language, getLocales()), 'crisis');
    await notifications.setChannelNames({ unsentItems: t('unsent.channel') });
    await notifications.schedule({
        id: NOTIFICATION_ID,
        title: t('unsent.title'),
        body: t('unsent.body'),
        payload: { type: 'unsentItems' },
        date: new Date(time),
    });
}
