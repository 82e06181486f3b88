import type { Action } from '@nookwell/contract';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useTranslation } from 'react-i18next';

/** The status with its person and date, such as "Assigned · Owner · Due 8 January". */
export function useActionStatusText(action: Action): string {
    const { status, assignee, dueDate, completedAt, completedByName, createdAt } = action;
    const { t } = useTranslation('assessment');
    const { formatDate } = useFormatters();
    return [
        t(`action.status.${status}`),
        completedAt ? completedByName : assignee?.displayName,
        completedAt ? formatDate(completedAt) : dueDate && t('action.due', { date: formatDate(dueDate) }),
        status === 'requested' && !dueDate && formatDate(createdAt),
    ]
        .filter(Boolean)
        .join(' · ');
}
