import { getPromptTimes } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useLanguage } from '@shared/hooks/locale/use-language';
import { useOwnTimeZone } from '@shared/hooks/prompts/use-own-time-zone';
import { useHasScope, useIsReminderMuted, useMe } from '@shared/hooks/session';
import { enqueueItem } from '@shared/lib/offline-queue/offline-queue';
import { getTimeZoneCity } from '@shared/lib/time-zones';
import { Row, RowGroup, SwitchRow } from '@shared/ui';
import { useTranslation } from 'react-i18next';

export function ReminderRows() {
    const { t } = useTranslation('settings');
    const language = useLanguage();
    const navigation = useNavigation();
    const { formatClockTime, formatTime, formatWeekdays } = useFormatters();
    const schedule = useMe().organisation.checkInSchedule;
    const isMuted = useIsReminderMuted();
    const openEditor = useHasScope('all') ? () => navigation.navigate('ScheduleEditor') : undefined;
    const [nextPrompt] = getPromptTimes({ ...schedule, timezone: useOwnTimeZone() }, new Date(), null, 1);

    if (!nextPrompt) {
        return (
            <RowGroup title={t('reminder.title')}>
                <Row icon="bell-off" title={t('reminder.off')} subtitle={t('reminder.offHint')} onPress={openEditor} />
            </RowGroup>
        );
    }

    const scheduledTime = formatClockTime(schedule.time);
    const localTime = formatTime(nextPrompt.promptAt);
    const subtitleLines = [formatWeekdays(schedule.weekdays)];
    if (schedule.isLocalTime) subtitleLines.push(t('reminder.ownTime'));
    else if (localTime !== scheduledTime)
        subtitleLines.push(t('reminder.localTime', { city: getTimeZoneCity(schedule.timezone, language), localTime }));

    return (
        <RowGroup title={t('reminder.title')} footer={t('reminder.footer')}>
            <Row
                icon="bell"
                title={t('reminder.time', { time: scheduledTime })}
                subtitle={subtitleLines.join('\n')}
                onPress={openEditor}
            />
            <SwitchRow
                icon="bell-off"
                title={t('reminder.mute')}
                value={isMuted}
                onValueChange={muteReminder => enqueueItem('reminderMute', { body: { muteReminder } })}
            />
        </RowGroup>
    );
}
