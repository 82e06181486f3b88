import { useReminderSettings, useSetAutomaticReminders } from '@shared/hooks/reminders/use-reminders';
import { useMe } from '@shared/hooks/session';
import { ErrorNotice, Hint, RowGroup, Sheet, SkeletonRows, SwitchRow } from '@shared/ui';
import { useTranslation } from 'react-i18next';

export function ReminderSettingsSheet({ onClose }: { onClose: () => void }) {
    const { t } = useTranslation('reminders');
    const isOwner = useMe().user.role === 'owner';
    const query = useReminderSettings();
    const mutation = useSetAutomaticReminders();
    const isSaved = query.data?.isAutomatic === mutation.variables;
    return (
        <Sheet isOpen title={t('settings.title')} onClose={onClose}>
            {query.isPending && <SkeletonRows rowCount={1} />}
            {query.data ? (
                <RowGroup footer={t('settings.explanation')}>
                    <SwitchRow
                        title={t('settings.automatic')}
                        subtitle={t('settings.schedule')}
                        value={mutation.isPending ? mutation.variables : query.data.isAutomatic}
                        disabled={!isOwner || mutation.isPending}
                        onValueChange={isAutomatic => mutation.mutate(isAutomatic)}
                    />
                </RowGroup>
            ) : (
                <ErrorNotice error={query.error} onRetry={query.refetch} />
            )}
            {!isSaved && <ErrorNotice error={mutation.error} />}
            {!isOwner && <Hint text={t('settings.ownerOnly')} />}
        </Sheet>
    );
}
