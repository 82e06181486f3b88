import type { Person } from '@nookwell/contract';
import { useCheckInDates } from '@shared/hooks/check-in/use-check-in-dates';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { useTranslation } from 'react-i18next';

export function useActivityLabels({ lastAssessmentAt, lastCheckInAt, lastCheckInTimezone, removedAt }: Person) {
    const { t } = useTranslation('people');
    const { formatShortDate } = useFormatters();
    const { isDateLocal, formatDay, appendZone } = useCheckInDates(lastCheckInTimezone);

    function getCheckInLabel(): string {
        if (!lastCheckInAt) return t('row.neverCheckedIn');
        if (!isDateLocal(lastCheckInAt)) return t('row.checkedIn', { date: appendZone(formatDay(lastCheckInAt)) });
        if (isToday(lastCheckInAt)) return t('row.checkedInToday');
        if (isYesterday(lastCheckInAt)) return t('row.checkedInYesterday');
        return t('row.checkedIn', { date: formatShortDate(lastCheckInAt) });
    }

    return {
        assessmentLabel: lastAssessmentAt
            ? t('row.assessed', { date: formatShortDate(lastAssessmentAt) })
            : t('row.neverAssessed'),
        checkInLabel: getCheckInLabel(),
        removalLabel: removedAt && t('row.removedOn', { date: formatShortDate(removedAt) }),
    };
}
