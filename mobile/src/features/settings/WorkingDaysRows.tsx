import { getCalendarDate, isAway } from '@nookwell/contract';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useOwnTimeZone } from '@shared/hooks/prompts/use-own-time-zone';
import { useWorkingDays } from '@shared/hooks/settings/use-working-days';
import { useCurrentTime } from '@shared/hooks/use-current-time';
import { Row, RowGroup } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AwaySheet } from './AwaySheet';
import { WorkingDaysSheet } from './WorkingDaysSheet';

export function WorkingDaysRows() {
    const { t } = useTranslation('settings');
    const { formatDate, formatWeekdays } = useFormatters();
    const { query, workingDays } = useWorkingDays();
    const today = getCalendarDate(useCurrentTime(), useOwnTimeZone());
    const [openSheet, setOpenSheet] = useState<'weekdays' | 'away' | null>(null);
    const closeSheet = () => setOpenSheet(null);
    const awayUntil = isAway(workingDays, today) ? workingDays.awayUntil : null;
    // Before the first response the saved values are unknown, so the rows show none.
    const isLoaded = query.data !== undefined;
    const awayText = isLoaded ? t('away.none') : undefined;

    return (
        <>
            <RowGroup title={t('workingDays.title')} footer={t('workingDays.footer')}>
                <Row
                    icon="calendar"
                    title={t('workingDays.weekdays')}
                    value={isLoaded ? formatWeekdays(workingDays.weekdays) : undefined}
                    onPress={() => setOpenSheet('weekdays')}
                />
                <Row
                    icon="sunset"
                    title={t('away.title')}
                    value={awayUntil ? formatDate(awayUntil) : awayText}
                    onPress={() => setOpenSheet('away')}
                />
            </RowGroup>
            {openSheet === 'weekdays' && <WorkingDaysSheet savedWeekdays={workingDays.weekdays} onClose={closeSheet} />}
            {openSheet === 'away' && <AwaySheet today={today} savedDate={awayUntil} onClose={closeSheet} />}
        </>
    );
}
