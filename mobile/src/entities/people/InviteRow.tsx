import type { Invite } from '@nookwell/contract';
import { Badge, Row, type IconName, type StatusTone } from '@shared/ui';
import { isPast } from 'date-fns/isPast';
import { useTranslation } from 'react-i18next';

type InviteStatus = Invite['mailStatus'] | 'expired';

const STATUS_APPEARANCES: Record<InviteStatus, { icon: IconName; tone: StatusTone }> = {
    pending: { icon: 'clock', tone: 'neutral' },
    sent: { icon: 'mail', tone: 'neutral' },
    failed: { icon: 'alert-circle', tone: 'danger' },
    expired: { icon: 'alert-triangle', tone: 'warning' },
};

export function getInviteStatus(invite: Invite): InviteStatus {
    return isPast(invite.expiresAt) ? 'expired' : invite.mailStatus;
}

export function InviteRow({ invite, onPress }: { invite: Invite; onPress?: () => void }) {
    const { t } = useTranslation(['people', 'common']);
    const status = getInviteStatus(invite);
    return (
        <Row
            title={invite.email}
            subtitle={t(`common:roles.${invite.role}`)}
            trailing={<Badge label={t(`invite.status.${status}`)} {...STATUS_APPEARANCES[status]} />}
            hasChevron={false}
            onPress={onPress}
        />
    );
}
