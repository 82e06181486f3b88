import { ReplyCard } from '@entities/support/ReplyCard';
import { RejectedItemActions } from '@features/outbox/RejectedItemActions';
import type { SupportRequest } from '@nookwell/contract';
import { useConversation, type ReplyQueueItem } from '@shared/hooks/support/use-conversation';
import { isAwaitingRetry } from '@shared/lib/offline-queue/queue-item';
import { Button, Text } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReplySheet, type ReplyLabels } from './ReplySheet';

const INITIAL_ENTRY_COUNT = 6;

function DeliveryNotice({ item }: { item: ReplyQueueItem }) {
    const { t } = useTranslation(['support', 'home']);
    if (item.status === 'rejected') return <RejectedItemActions item={item} />;
    if (!isAwaitingRetry(item)) return null;
    return (
        <Text variant="caption" tone="warning">
            {t(item.kind === 'authorReply' ? 'confirmation.queuedMessage' : 'replies.queued')}
            {!item.isPersisted && `\n${t('home:outbox.notPersisted')}`}
        </Text>
    );
}

interface ConversationProps {
    request: SupportRequest;
    dataUpdatedAt: number;
    canReply: boolean;
    labels: ReplyLabels;
}

/** A request's replies, for its author or a reader. An open sheet outlives `canReply`, so that its text is kept. */
export function Conversation({ request, dataUpdatedAt, canReply, labels }: ConversationProps) {
    const { t } = useTranslation('support');
    const { entries, sendReply } = useConversation(request, dataUpdatedAt);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const [isExpanded, setIsExpanded] = useState(false);
    const hiddenCount = isExpanded ? 0 : Math.max(0, entries.length - INITIAL_ENTRY_COUNT);

    return (
        <>
            {hiddenCount > 0 && (
                <Button
                    size="small"
                    variant="ghost"
                    label={t('replies.showEarlier', { count: hiddenCount })}
                    onPress={() => setIsExpanded(true)}
                />
            )}
            {entries.length > 0 && (
                <View role="list" aria-label={t('replies.title')} className="gap-3">
                    {entries.slice(hiddenCount).map(entry => (
                        <ReplyCard key={entry.key} entry={entry}>
                            {entry.queueItem && <DeliveryNotice item={entry.queueItem} />}
                        </ReplyCard>
                    ))}
                </View>
            )}
            {canReply && (
                <Button
                    variant="secondary"
                    icon="message-circle"
                    label={labels.title}
                    onPress={() => setIsSheetOpen(true)}
                />
            )}
            {isSheetOpen && <ReplySheet labels={labels} onSend={sendReply} onClose={() => setIsSheetOpen(false)} />}
        </>
    );
}
