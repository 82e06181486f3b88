import { getInviteStatus, InviteRow } from '@entities/people/InviteRow';
import type { Invite } from '@nookwell/contract';
import { hasErrorCode } from '@shared/api/errors';
import { useResendInvite, useRevokeInvite } from '@shared/hooks/people/use-invites';
import { useConfirmation } from '@shared/hooks/use-confirmation';
import { Banner, Button, ErrorNotice, RowGroup, Sheet, showToast } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { InviteCodeCard } from './InviteCodeCard';

export function InviteSheet({ invite, onClose }: { invite: Invite; onClose: () => void }) {
    const { t } = useTranslation('people');
    const requestConfirmation = useConfirmation();
    const resendMutation = useResendInvite();
    const revokeMutation = useRevokeInvite();
    const status = getInviteStatus(invite);

    function createCallbacks(successMessage: string) {
        return {
            onSuccess() {
                onClose();
                showToast(successMessage);
            },
            onError(error: Error) {
                if (!hasErrorCode(error, 'not_found')) return;
                onClose();
                showToast(t('invite.gone'), 'danger');
            },
        };
    }

    function resendInvite() {
        revokeMutation.reset();
        resendMutation.mutate(invite.id, createCallbacks(t('invite.resendSuccess')));
    }

    async function revokeInvite() {
        const isConfirmed = await requestConfirmation({
            title: t('invite.revokeTitle'),
            message: t('invite.revokeMessage', { email: invite.email }),
            confirmLabel: t('invite.revokeConfirm'),
            isDestructive: true,
        });
        if (!isConfirmed) return;
        resendMutation.reset();
        revokeMutation.mutate(invite.id, createCallbacks(t('invite.revokeSuccess')));
    }

    return (
        <Sheet isOpen onClose={onClose} title={t('invite.sheetTitle')}>
            <RowGroup>
                <InviteRow invite={invite} />
            </RowGroup>
            {status === 'failed' && <Banner tone="danger" icon="alert-circle" title={t('invite.failedMessage')} />}
            {status === 'expired' ? (
                <Banner tone="warning" icon="alert-triangle" title={t('invite.expiredMessage')} />
            ) : (
                <InviteCodeCard invite={invite} />
            )}
            <ErrorNotice error={resendMutation.error ?? revokeMutation.error} />
            <Button
                icon="send"
                label={t('invite.resend')}
                isLoading={resendMutation.isPending}
                disabled={revokeMutation.isPending}
                onPress={resendInvite}
            />
            <Button
                variant="dangerSoft"
                label={t('invite.revoke')}
                isLoading={revokeMutation.isPending}
                disabled={resendMutation.isPending}
                onPress={revokeInvite}
            />
        </Sheet>
    );
}
