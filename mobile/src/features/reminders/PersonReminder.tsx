import type { Person } from '@nookwell/contract';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { usePersonReminder, useRemindPerson } from '@shared/hooks/reminders/use-reminders';
import { useHasScope } from '@shared/hooks/session';
import { Button, ErrorNotice, Row, RowGroup, SkeletonRows } from '@shared/ui';
import { useTranslation } from 'react-i18next';

function ReminderRow({ userId }: { userId: string }) {
    const { t } = useTranslation('reminders');
    const { formatDateTime } = useFormatters();
    const query = usePersonReminder(userId);
    const mutation = useRemindPerson(userId);
    if (query.isPending) return <SkeletonRows rowCount={1} />;
    if (!query.data) return <ErrorNotice error={query.error} onRetry={query.refetch} />;

    const { status, remindedAt } = query.data;
    const isAvailable = status === 'available';
    return (
        <>
            <RowGroup footer={isAvailable ? undefined : t(`person.status.${status}`)}>
                <Row
                    icon="bell"
                    title={t('person.lastReminder')}
                    subtitle={
                        status === 'pending'
                            ? t('person.sending')
                            : remindedAt
                              ? formatDateTime(remindedAt)
                              : t('person.never')
                    }
                    trailing={
                        isAvailable && (
                            <Button
                                size="small"
                                label={t('person.action')}
                                isLoading={mutation.isPending}
                                onPress={() => mutation.mutate()}
                            />
                        )
                    }
                />
            </RowGroup>
            {isAvailable && <ErrorNotice error={mutation.error} />}
        </>
    );
}

/** The last reminder and "Remind", while the person's assessment is due. */
export function PersonReminder({ person }: { person: Person }) {
    return useHasScope('workstation') && person.isAssessmentDue && <ReminderRow userId={person.id} />;
}
