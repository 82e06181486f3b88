import type { Invite } from '@nookwell/contract';
import { useIsLargeText } from '@shared/hooks/theme/use-is-large-text';
import { formatEmail } from '@shared/lib/format-email';
import { Icon, Row, type IconName, type TextTone } from '@shared/ui';
import { isPast } from 'date-fns/isPast';
import { useTranslation } from 'react-i18next';
import { useRoleLabel } from './use-role-label';

type InviteStatus = Invite['mailStatus'] | 'expired';

const STATUS_ICONS: Record<InviteStatus, { name: IconName; tone?: TextTone }> = {
    pending: { name: 'clock' },
    sent: { name: 'mail' },
    failed: { name: 'alert-circle', tone: 'danger' },
    expired: { name: 'alert-triangle', tone: 'warning' },
};

/** Sending its e-mail renews an invite, so one that is still pending does not show as expired. */
export function getInviteStatus(invite: Pick<Invite, 'mailStatus' | 'expiresAt'>): InviteStatus {
    return invite.mailStatus !== 'pending' && isPast(invite.expiresAt) ? 'expired' : invite.mailStatus;
}

export function InviteRow({ invite, onPress }: { invite: Omit<Invite, 'code'>; onPress?: () => void }) {
    const { t } = useTranslation('people');
    const isLargeText = useIsLargeText();
    const status = getInviteStatus(invite);
    const roleLabel = useRoleLabel(invite);
    return (
        <Row
            title={formatEmail(invite.email)}
            subtitle={[roleLabel, invite.isReturning && t('returning.label'), t(`invite.status.${status}`)]
                .filter(Boolean)
                .join(' · ')}
            leading={!isLargeText && <Icon {...STATUS_ICONS[status]} />}
            hasChevron={false}
            onPress={onPress}
        />
    );
}
