import type { SupportReply, SupportRequest } from '@nookwell/contract';
import { usePendingItems, useRejectedItems } from '@shared/hooks/offline-queue';
import { useMe } from '@shared/hooks/session';
import { createLocalId } from '@shared/lib/local-id';
import { enqueueItem } from '@shared/lib/offline-queue/offline-queue';
import type { QueueItem } from '@shared/lib/offline-queue/queue-item';

export type ReplyQueueItem = QueueItem<'authorReply' | 'readerReply'>;

export interface ConversationEntry extends Pick<SupportReply, 'senderName' | 'text' | 'createdAt'> {
    key: string;
    isOwn: boolean;
    /** Present until the request from the server holds the reply. */
    queueItem?: ReplyQueueItem;
}

export function countAuthorReplies({ replies = [] }: SupportRequest): number {
    return replies.filter(reply => reply.isFromAuthor).length;
}

function convertQueueItem(queueItem: ReplyQueueItem): ConversationEntry {
    const { localId, text } = queueItem.request.body;
    const createdAt = new Date(queueItem.enqueuedAt).toISOString();
    return { key: localId, isOwn: true, senderName: null, text, createdAt, queueItem };
}

/** The replies of `request`, oldest first, followed by the user's own in the offline queue. */
export function useConversation(request: SupportRequest, dataUpdatedAt: number) {
    const { user } = useMe();
    const kind = request.userId === user.id ? 'authorReply' : 'readerReply';
    const pendingItems = usePendingItems(kind, dataUpdatedAt);
    const rejectedItems = useRejectedItems(kind);

    const storedEntries = (request.replies ?? []).map(({ id, localId, senderId, senderName, text, createdAt }) => {
        const isOwn = senderId === user.id;
        return { key: isOwn ? localId : id, isOwn, senderName, text, createdAt };
    });
    const queuedEntries = [...pendingItems, ...rejectedItems]
        .filter(item => item.request.params.id === request.id)
        .sort((first, second) => first.enqueuedAt - second.enqueuedAt)
        .map(convertQueueItem)
        .filter(entry => !storedEntries.some(({ key }) => key === entry.key));
    const entries: ConversationEntry[] = [...storedEntries, ...queuedEntries];

    function sendReply(text: string): void {
        const body = { localId: createLocalId(), text, seenReplyCount: countAuthorReplies(request) };
        void enqueueItem(kind, { params: { id: request.id }, body });
    }

    return { entries, sendReply };
}
