import { getPromptTimes } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { useErrorMessage } from '@shared/hooks/errors/use-error-message';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useIsAdministrator, useMe } from '@shared/hooks/session';
import { useUpdateProfile } from '@shared/hooks/settings/use-account-mutations';
import { getTimeZoneCity } from '@shared/lib/time-zones';
import { Row, RowGroup, showToast, SwitchRow } from '@shared/ui';
import { useTranslation } from 'react-i18next';

function MuteRow() {
    const { t } = useTranslation('settings');
    const getErrorMessage = useErrorMessage();
    const { user } = useMe();
    const { mutate, isPending, variables } = useUpdateProfile();
    return (
        <SwitchRow
            icon="bell-off"
            title={t('reminder.mute')}
            value={isPending ? variables.muteReminder === true : user.muteReminder}
            onValueChange={muteReminder =>
                mutate({ muteReminder }, { onError: error => showToast(getErrorMessage(error), 'danger') })
            }
        />
    );
}

export function ReminderRows() {
    const { t } = useTranslation('settings');
    const navigation = useNavigation();
    const { formatClockTime, formatTime, formatWeekdays } = useFormatters();
    const schedule = useMe().organisation.checkInSchedule;
    const openEditor = useIsAdministrator() ? () => navigation.navigate('ScheduleEditor') : undefined;
    const [nextPrompt] = getPromptTimes(schedule, new Date(), null, 1);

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
    if (localTime !== scheduledTime)
        subtitleLines.push(t('reminder.localTime', { city: getTimeZoneCity(schedule.timezone), localTime }));

    return (
        <RowGroup title={t('reminder.title')} footer={t('reminder.footer')}>
            <Row
                icon="bell"
                title={t('reminder.time', { time: scheduledTime })}
                subtitle={subtitleLines.join('\n')}
                onPress={openEditor}
            />
            <MuteRow />
        </RowGroup>
    );
}
