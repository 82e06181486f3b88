import { checkInScheduleInputSchema, getIsoWeekday, getPromptTimes, type CheckInSchedule } from '@nookwell/contract';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useLanguage } from '@shared/hooks/locale/use-language';
import { useDeviceTimeZone } from '@shared/hooks/prompts/use-own-time-zone';
import { getTimeZoneCity } from '@shared/lib/time-zones';
import { Banner } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

/** States the first prompt of an unsaved schedule, and its local time when the phone's clock differs. */
export function PromptPreview({ schedule }: { schedule: CheckInSchedule }) {
    const { t } = useTranslation('manage');
    const language = useLanguage();
    const { formatClockTime, formatTime, formatWeekday } = useFormatters();
    const [now] = useState(() => new Date());
    const isValid = checkInScheduleInputSchema.safeParse(schedule).success;
    const deviceTimeZone = useDeviceTimeZone();
    const timezone = (schedule.isLocalTime && deviceTimeZone) || schedule.timezone;
    const [prompt] = isValid ? getPromptTimes({ ...schedule, timezone }, now, null, 1) : [];
    if (!prompt) return null;

    const time = formatClockTime(schedule.time);
    const localTime = formatTime(prompt.promptAt);
    return (
        <Banner
            icon="bell"
            title={t('schedule.next', { weekday: formatWeekday(getIsoWeekday(prompt.date), 'long'), time })}
            message={
                localTime === time
                    ? t('schedule.muteHint')
                    : t('schedule.localTime', { city: getTimeZoneCity(schedule.timezone, language), localTime })
            }
        />
    );
}
