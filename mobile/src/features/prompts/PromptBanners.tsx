import { ExactAlarmBanner } from '@features/device/ExactAlarmBanner';
import { getCalendarDate, getDuePrompt, getPromptTimes, isWorkingDay, type Prompt } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { useLastCheckIn } from '@shared/hooks/check-in/use-last-check-in';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useNotificationPermission } from '@shared/hooks/prompts/use-notification-permission';
import { usePromptSchedule } from '@shared/hooks/prompts/use-prompt-schedule';
import { useIsReminderMuted } from '@shared/hooks/session';
import { useCurrentTime } from '@shared/hooks/use-current-time';
import { Banner } from '@shared/ui';
import { getISODay } from 'date-fns/getISODay';
import { useTranslation } from 'react-i18next';

/** Today's unanswered prompt, or else the next one. Both are absent on a day off and while the reminder is muted. */
function usePrompts(): { duePrompt?: Prompt; nextPrompt?: Prompt } {
    const { schedule, isLoading } = usePromptSchedule();
    const lastCheckIn = useLastCheckIn();
    const isMuted = useIsReminderMuted();
    const now = useCurrentTime();
    if (isMuted || isLoading || lastCheckIn.isLoading) return {};
    if (!isWorkingDay(schedule.workingDays, getCalendarDate(now, schedule.timezone))) return {};
    const duePrompt = getDuePrompt(schedule, now, lastCheckIn.date);
    return duePrompt ? { duePrompt } : { nextPrompt: getPromptTimes(schedule, now, lastCheckIn.date, 1)[0] };
}

/** The time is in the device's zone. */
export function DuePromptBanner() {
    const { t } = useTranslation('prompts');
    const navigation = useNavigation();
    const { formatTime } = useFormatters();
    const { duePrompt } = usePrompts();
    if (!duePrompt) return null;
    return (
        <Banner
            icon="bell"
            title={t('due', { time: formatTime(duePrompt.promptAt) })}
            onPress={() => navigation.navigate('CheckIn', { source: 'scheduled' })}
        />
    );
}

/** Asks for the permission that the next prompt lacks. The time is in the device's zone. */
export function NextPromptBanner() {
    const { t } = useTranslation('prompts');
    const { formatTime, formatWeekday } = useFormatters();
    const { permission, requestPermission } = useNotificationPermission();
    const { nextPrompt } = usePrompts();
    if (!nextPrompt || permission === undefined) return null;
    if (permission === 'granted') return <ExactAlarmBanner />;

    const { promptAt } = nextPrompt;
    const title = t('next', { weekday: formatWeekday(getISODay(promptAt), 'long'), time: formatTime(promptAt) });
    if (permission === 'denied') {
        return <Banner icon="bell-off" title={title} message={t('reminder.denied')} onPress={requestPermission} />;
    }
    return (
        <Banner
            icon="bell"
            title={title}
            message={t('reminder.reason')}
            action={{ label: t('allow'), onPress: requestPermission }}
        />
    );
}
