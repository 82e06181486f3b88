import { REMINDER_EXCLUSIONS, type ReminderAudience } from '@nookwell/contract';
import { useErrorMessage } from '@shared/hooks/errors/use-error-message';
import { useReminderReach, useSendReminders } from '@shared/hooks/reminders/use-reminders';
import { useTeamFilter } from '@shared/hooks/teams/use-teams';
import { useIsLargeText } from '@shared/hooks/theme/use-is-large-text';
import { useConfirmation } from '@shared/hooks/use-confirmation';
import { Banner, Button, Card, showToast, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const INVITE_FILTERS: ReminderAudience['filter'][] = ['invites', 'not_joined'];

interface RemindAllCardProps {
    filter: ReminderAudience['filter'];
    search: string;
    /** Defaults to the filtered team. */
    teamId?: string;
}

/** "Remind all" or "Resend all" for one list. Hidden if nobody on it is outstanding. */
export function RemindAllCard({ filter, search, teamId }: RemindAllCardProps) {
    const { t } = useTranslation('reminders');
    const requestConfirmation = useConfirmation();
    const getErrorMessage = useErrorMessage();
    const isLargeText = useIsLargeText();
    const team = useTeamFilter();
    const audience = { filter, search: search || undefined, teamId: teamId ?? team?.id };
    const query = useReminderReach(audience);
    const mutation = useSendReminders();
    if (!query.data) {
        return (
            query.isError && (
                <Banner tone="warning" icon="refresh-cw" title={t('reach.failed')} onPress={query.refetch} />
            )
        );
    }

    const { recipientCount, excludedCounts } = query.data;
    const exclusions = REMINDER_EXCLUSIONS.filter(exclusion => excludedCounts[exclusion]);
    if (recipientCount === 0 && exclusions.length === 0) return null;
    const action = INVITE_FILTERS.includes(filter) ? 'resend' : 'remind';

    async function sendReminders() {
        const isConfirmed = await requestConfirmation({
            title: t(`${action}.title`, { count: recipientCount }),
            message: t(`${action}.message`),
            confirmLabel: t(`${action}.confirm`),
        });
        if (!isConfirmed) return;
        try {
            const { recipientCount: count } = await mutation.mutateAsync(audience);
            showToast(count > 0 ? t(`${action}.success`, { count }) : t('reach.noneSent'));
        } catch (error) {
            // With nobody left to reach, only the response was lost, or the team chip reports a deleted team.
            const { data: reach } = await query.refetch();
            if (reach?.recipientCount !== 0) showToast(getErrorMessage(error), 'danger');
        }
    }

    return (
        <Card className="gap-1 py-3.5">
            <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
                <Text variant="strong" className={isLargeText ? 'basis-full' : 'shrink grow basis-[6rem]'}>
                    {recipientCount > 0 ? t('reach.count', { count: recipientCount }) : t('reach.nobody')}
                </Text>
                {recipientCount > 0 && (
                    <Button
                        size="small"
                        label={t(`${action}.action`)}
                        isLoading={mutation.isPending}
                        disabled={query.isPlaceholderData}
                        onPress={sendReminders}
                    />
                )}
            </View>
            {exclusions.map(exclusion => (
                <Text key={exclusion} variant="caption" tone="muted">
                    {t(`excluded.${exclusion}`, { count: excludedCounts[exclusion] ?? 0 })}
                </Text>
            ))}
        </Card>
    );
}
