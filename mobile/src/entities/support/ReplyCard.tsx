import { useFormatters } from '@shared/hooks/locale/use-formatters';
import type { ConversationEntry } from '@shared/hooks/support/use-conversation';
import { mergeClassNames } from '@shared/lib/merge-class-names';
import { getDeliveryStatus } from '@shared/lib/offline-queue/queue-item';
import { Avatar, Text } from '@shared/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TrackingBadge } from './TrackingBadge';

/** The user's own replies are indented, and the others' have an avatar. */
export function ReplyCard({ entry, children }: { entry: ConversationEntry; children?: ReactNode }) {
    const { t } = useTranslation('support');
    const { formatDateTime } = useFormatters();
    const { isOwn, senderName, text, createdAt, queueItem } = entry;
    const name = isOwn ? t('replies.you') : (senderName ?? t('replies.formerAdministrator'));
    const status = queueItem ? getDeliveryStatus(queueItem) : 'sent';

    return (
        <View
            role="listitem"
            className={mergeClassNames('gap-2.5 rounded-card bg-card p-4.5', isOwn ? 'ml-8' : 'ml-0')}
        >
            <View className="flex-row flex-wrap items-center justify-between gap-2">
                <View accessible className="shrink flex-row items-center gap-3">
                    {!isOwn && <Avatar name={name} />}
                    <View className="shrink">
                        <Text variant="strong">{name}</Text>
                        <Text variant="caption" tone="muted">
                            {formatDateTime(createdAt)}
                        </Text>
                    </View>
                </View>
                {status !== 'sent' && <TrackingBadge status={status} />}
            </View>
            <Text selectable>{text}</Text>
            {children}
        </View>
    );
}
