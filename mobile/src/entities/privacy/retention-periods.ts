import { useTranslation } from 'react-i18next';

/** `name` is the key of the texts and of the preview, and `field` that of the policy. */
export const RETENTION_KINDS = [
    { name: 'checkIns', field: 'checkInMonths', icon: 'smile' },
    { name: 'closedRequests', field: 'closedRequestMonths', icon: 'life-buoy' },
    { name: 'leavers', field: 'leaverMonths', icon: 'user-x' },
] as const;

export function usePeriodFormatter(): (monthCount: number | null) => string {
    const { t } = useTranslation('privacy');
    return monthCount => {
        if (monthCount === null) return t('retention.noLimit');
        return monthCount % 12 === 0
            ? t('retention.years', { count: monthCount / 12 })
            : t('retention.months', { count: monthCount });
    };
}
