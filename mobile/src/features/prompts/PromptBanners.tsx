import { ExactAlarmBanner } from '@features/device/ExactAlarmBanner';
import { getCalendarDate, getDuePrompt, getPromptTimes, isWorkingDay, type Prompt } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useNotificationPermission } from '@shared/hooks/prompts/use-notification-permission';
import { usePromptSchedule } from '@shared/hooks/prompts/use-prompt-schedule';
import { useIsReminderMuted } from '@shared/hooks/session';
import { useCurrentTime } from '@shared/hooks/use-current-time';
import { Banner } from '@shared/ui';
import { getISODay } from 'date-fns/getISODay';
import { useTranslation } from 'react-i18next';

interface PromptBannerProps {
    lastCheckInAt: string | null;
}

/** Today's unanswered prompt, or else the next one. Both are absent on a day off and while the reminder is muted. */
function usePrompts(lastCheckInAt: string | null): { duePrompt?: Prompt; nextPrompt?: Prompt } {
    const { schedule, isLoading } = usePromptSchedule();
    const isMuted = useIsReminderMuted();
    const now = useCurrentTime();
    if (isMuted || isLoading || !isWorkingDay(schedule.workingDays, getCalendarDate(now, schedule.timezone))) return {};
    const duePrompt = getDuePrompt(schedule, now, lastCheckInAt);
    return duePrompt ? { duePrompt } : { nextPrompt: getPromptTimes(schedule, now, lastCheckInAt, 1)[0] };
}

/** The time is in the device's zone. */
export function DuePromptBanner({ lastCheckInAt }: PromptBannerProps) {
    const { t } = useTranslation('prompts');
    const navigation = useNavigation();
    const { formatTime } = useFormatters();
    const { duePrompt } = usePrompts(lastCheckInAt);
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
export function NextPromptBanner({ lastCheckInAt }: PromptBannerProps) {
    const { t } = useTranslation('prompts');
    const { formatTime, formatWeekday } = useFormatters();
    const { permission, requestPermission } = useNotificationPermission();
    const { nextPrompt } = usePrompts(lastCheckInAt);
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
