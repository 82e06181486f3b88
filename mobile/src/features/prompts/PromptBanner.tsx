import { ExactAlarmBanner } from '@features/device/ExactAlarmBanner';
import { getCalendarDate, getDuePrompt, getPromptTimes, isWorkingDay } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useNotificationPermission } from '@shared/hooks/prompts/use-notification-permission';
import { usePromptSchedule } from '@shared/hooks/prompts/use-prompt-schedule';
import { useIsReminderMuted } from '@shared/hooks/session';
import { useCurrentTime } from '@shared/hooks/use-current-time';
import { Banner } from '@shared/ui';
import { getISODay } from 'date-fns/getISODay';
import { useTranslation } from 'react-i18next';

/** Shows the due prompt, or else the next one if notifications are not permitted. Times are in the device's zone. */
export function PromptBanner({ lastCheckInAt }: { lastCheckInAt: string | null }) {
    const { t } = useTranslation('prompts');
    const navigation = useNavigation();
    const { formatTime, formatWeekday } = useFormatters();
    const { permission, requestPermission } = useNotificationPermission();
    const { schedule, isLoading } = usePromptSchedule();
    const isMuted = useIsReminderMuted();
    const now = useCurrentTime();

    if (isMuted || isLoading || !isWorkingDay(schedule.workingDays, getCalendarDate(now, schedule.timezone)))
        return null;
    const duePrompt = getDuePrompt(schedule, now, lastCheckInAt);
    if (duePrompt) {
        return (
            <Banner
                icon="bell"
                title={t('due', { time: formatTime(duePrompt.promptAt) })}
                onPress={() => navigation.navigate('CheckIn', { source: 'scheduled' })}
            />
        );
    }

    if (permission === undefined) return null;
    const [nextPrompt] = getPromptTimes(schedule, now, lastCheckInAt, 1);
    if (!nextPrompt) return null;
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
