import type { ErrorCode } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { useErrorMessage } from '@shared/hooks/errors/use-error-message';
import { useUpdateSupportRequest } from '@shared/hooks/support-queue/use-support-queue';
import { discardItems, requeueItem } from '@shared/lib/offline-queue/offline-queue';
import type { QueueItem } from '@shared/lib/offline-queue/queue-item';
import { Button, showToast } from '@shared/ui';
import { useTranslation } from 'react-i18next';

/** After these errors the request takes no reply, but it still takes a note. */
const CONVERSATION_END_CODES: (ErrorCode | null)[] = ['request_closed', 'limit_reached'];

/** The request is based on an earlier state of its risk item, so another attempt gets the same error. */
const OUTDATED_RISK_CODES: (ErrorCode | null)[] = ['assessment_superseded', 'risk_reopened', 'risk_changed'];

function SaveAsNoteButton({ item }: { item: QueueItem<'readerReply'> }) {
    const { t } = useTranslation('supportQueue');
    const getErrorMessage = useErrorMessage();
    const updateMutation = useUpdateSupportRequest(item.request.params.id);
    const { localId, text } = item.request.body;

    function saveNote() {
        updateMutation.mutate(
            { localId, adminNote: text },
            {
                onSuccess() {
                    showToast(t('notes.success'));
                    void discardItems(item.kind, item.targetId);
                },
                onError: error => showToast(getErrorMessage(error), 'danger'),
            }
        );
    }

    return (
        <Button
            size="small"
            className="grow"
            label={t('notes.saveReply')}
            isLoading={updateMutation.isPending}
            onPress={saveNote}
        />
    );
}

/** The action that keeps the content of a rejected item: its form, a new request, a note or another attempt. */
export function ResendButton({ item }: { item: QueueItem }) {
    const { t } = useTranslation(['home', 'support']);
    const navigation = useNavigation();
    if (item.kind !== 'assessmentDraft' && OUTDATED_RISK_CODES.includes(item.errorCode)) return null;
    if (item.kind === 'readerReply' && CONVERSATION_END_CODES.includes(item.errorCode))
        return <SaveAsNoteButton item={item} />;

    function getAction(): { label: string; onPress: () => void } {
        const label = t('outbox.edit');
        const localId = item.targetId;
        switch (item.kind) {
            case 'checkIn': {
                const params = { source: item.request.body.source, editLocalId: localId };
                return { label, onPress: () => navigation.navigate('CheckIn', params) };
            }
            case 'supportRequest':
                return { label, onPress: () => navigation.navigate('SupportForm', { editLocalId: localId }) };
            case 'authorReply': {
                const params = { previousRequestId: item.request.params.id, replyLocalId: localId };
                return {
                    label: t('support:replies.sendAsRequest'),
                    onPress: () => navigation.navigate('SupportForm', params),
                };
            }
            case 'assessmentDraft':
                return { label, onPress: () => navigation.navigate('Assessment') };
            default:
                return { label: t('outbox.resend'), onPress: () => void requeueItem(item) };
        }
    }

    return <Button size="small" className="grow" {...getAction()} />;
}
