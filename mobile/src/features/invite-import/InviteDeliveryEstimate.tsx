import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { Text } from '@shared/ui';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isToday } from 'date-fns/isToday';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { useTranslation } from 'react-i18next';

const PRECISION_MINUTES = 5;

export function InviteDeliveryEstimate({ completionAt }: { completionAt: string }) {
    const { t } = useTranslation('inviteImport');
    const { formatDate, formatTime } = useFormatters();
    const roundedTime = roundToNearestMinutes(completionAt, { nearestTo: PRECISION_MINUTES, roundingMethod: 'ceil' });
    const values = { date: formatDate(roundedTime), time: formatTime(roundedTime) };
    const isSoon = differenceInMinutes(completionAt, new Date()) < PRECISION_MINUTES;

    return (
        <Text className="text-center">
            {isSoon
                ? t('delivery.completionSoon')
                : t(isToday(roundedTime) ? 'delivery.completionToday' : 'delivery.completionLater', values)}
        </Text>
    );
}
