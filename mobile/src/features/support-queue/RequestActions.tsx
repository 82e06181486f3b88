import type { SupportRequest } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { hasErrorCode } from '@shared/api/errors';
import { countAuthorReplies } from '@shared/hooks/support/use-conversation';
import { useUpdateSupportRequest } from '@shared/hooks/support-queue/use-support-queue';
import { useConfirmation } from '@shared/hooks/use-confirmation';
import { Banner, Button, ErrorNotice, showToast } from '@shared/ui';
import { useTranslation } from 'react-i18next';

function getCloseMessageKey({ isErasurePending, person }: SupportRequest) {
    if (isErasurePending) return 'removed.erasureCloseMessage';
    return person?.removedAt ? 'removed.closeMessage' : 'close.message';
}

/** Acknowledge and Close, for a request that is not closed. */
export function RequestActions({ request }: { request: SupportRequest }) {
    const { t } = useTranslation('supportQueue');
    const navigation = useNavigation();
    const requestConfirmation = useConfirmation();
    const updateMutation = useUpdateSupportRequest(request.id);
    const pendingStatus = updateMutation.isPending ? updateMutation.variables.status : undefined;

    function acknowledgeRequest() {
        updateMutation.mutate(
            { status: 'acknowledged' },
            {
                onSuccess: ({ person }) =>
                    showToast(t(person?.removedAt ? 'removed.acknowledged' : 'acknowledge.success')),
            }
        );
    }

    async function closeRequest() {
        const isConfirmed = await requestConfirmation({
            title: t('close.title'),
            message: t(getCloseMessageKey(request), { name: request.person?.displayName }),
            confirmLabel: t('close.action'),
            isDestructive: true,
        });
        if (!isConfirmed) return;
        // Success unmounts this component, after which `mutate` would not call its callbacks.
        // `updateMutation.error` holds a failure.
        updateMutation.mutateAsync({ status: 'closed', seenReplyCount: countAuthorReplies(request) }).then(
            ({ isErasurePending }) => {
                showToast(t(isErasurePending ? 'removed.erased' : 'close.success'));
                if (isErasurePending && navigation.isFocused()) navigation.goBack();
            },
            () => undefined
        );
    }

    return (
        <>
            {hasErrorCode(updateMutation.error, 'edit_conflict') ? (
                <Banner isAlert tone="warning" icon="message-circle" title={t('close.unseenReply')} />
            ) : (
                <ErrorNotice error={updateMutation.error} />
            )}
            {request.status === 'open' && (
                <Button
                    icon="check"
                    label={t('acknowledge.action')}
                    isLoading={pendingStatus === 'acknowledged'}
                    disabled={updateMutation.isPending}
                    onPress={acknowledgeRequest}
                />
            )}
            <Button
                variant={request.status === 'open' ? 'ghost' : 'secondary'}
                size={request.status === 'open' ? 'small' : 'large'}
                label={t('close.action')}
                isLoading={pendingStatus === 'closed'}
                disabled={updateMutation.isPending}
                onPress={closeRequest}
            />
        </>
    );
}
