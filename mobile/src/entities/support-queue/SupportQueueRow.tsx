import { RowAvatar } from '@entities/people/RowAvatar';
import type { SupportRequest } from '@nookwell/contract';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useCurrentTime } from '@shared/hooks/use-current-time';
import { Row } from '@shared/ui';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';
import { RequestStatusBadge, UrgentBadge } from './RequestBadges';

function useAgeLabel(createdAt: string): string {
    const { t } = useTranslation('supportQueue');
    const { formatShortDate } = useFormatters();
    const minuteCount = differenceInMinutes(useCurrentTime(), createdAt);
    if (minuteCount < 1) return t('age.now');
    if (minuteCount < minutesInHour) return t('age.minutes', { count: minuteCount });
    if (minuteCount < minutesInDay) return t('age.hours', { count: Math.floor(minuteCount / minutesInHour) });
    return formatShortDate(createdAt);
}

export function SupportQueueRow({ request, onPress }: { request: SupportRequest; onPress: () => void }) {
    const { t } = useTranslation(['supportQueue', 'support']);
    const name = request.person?.displayName ?? '';
    const summary = `${t(`support:category.${request.category}`)} · ${useAgeLabel(request.createdAt)}`;
    const isUnclosed = request.status !== 'closed';
    return (
        <Row
            title={name}
            subtitle={isUnclosed && request.hasUndeliveredAlert ? `${summary}\n${t('undelivered.title')}` : summary}
            leading={<RowAvatar name={name} />}
            trailing={
                isUnclosed && request.urgency === 'urgent' ? (
                    <UrgentBadge />
                ) : (
                    <RequestStatusBadge status={request.status} />
                )
            }
            hasChevron={false}
            onPress={onPress}
        />
    );
}
