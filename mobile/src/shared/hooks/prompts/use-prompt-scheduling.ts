import { useDeviceServices } from '@shared/context/device-services';
import { useLastCheckIn } from '@shared/hooks/check-in/use-last-check-in';
import { useIsReminderMuted } from '@shared/hooks/session';
import { subscribeToResume } from '@shared/lib/app-events';
import { schedulePromptNotifications } from '@shared/lib/prompt-scheduler';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotificationPermission } from './use-notification-permission';
import { usePromptSchedule } from './use-prompt-schedule';

/** Synchronises the phone's pending prompts with the schedule, the user's working days and check-ins, and the language. */
export function usePromptScheduling(): void {
    const { t } = useTranslation('prompts');
    const { notifications } = useDeviceServices();
    const { permission } = useNotificationPermission();
    const answeredDate = useLastCheckIn().date;
    const { schedule } = usePromptSchedule();
    const isMuted = useIsReminderMuted();

    useEffect(() => {
        void notifications.setChannelNames({
            checkInPrompt: t('channels.checkInPrompt'),
            supportAlert: t('channels.supportAlert'),
        });
    }, [notifications, t]);

    useEffect(() => {
        if (permission === undefined) return;
        const plan = { schedule, answeredDate, title: t('notification.title'), body: t('notification.body') };
        const isActive = permission === 'granted' && !isMuted;
        // After a failure the banner on Home still shows the prompt, and the next resume schedules again.
        const reschedulePrompts = () =>
            void schedulePromptNotifications(notifications, isActive ? plan : null).catch(() => undefined);

        reschedulePrompts();
        return subscribeToResume(reschedulePrompts);
    }, [notifications, permission, isMuted, schedule, answeredDate, t]);
}
