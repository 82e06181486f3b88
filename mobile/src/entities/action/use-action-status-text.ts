import type { Action } from '@nookwell/contract';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useTranslation } from 'react-i18next';

/** The status with its assignee and date, such as "Assigned · Owner · Due 8 January". */
export function useActionStatusText({ status, assignee, dueDate, completedAt, createdAt }: Action): string {
    const { t } = useTranslation('assessment');
    const { formatDate } = useFormatters();
    return [
        t(`action.status.${status}`),
        assignee?.displayName,
        completedAt ? formatDate(completedAt) : dueDate && t('action.due', { date: formatDate(dueDate) }),
        status === 'requested' && !dueDate && formatDate(createdAt),
    ]
        .filter(Boolean)
        .join(' · ');
}
