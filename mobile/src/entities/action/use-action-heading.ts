import type { Action } from '@nookwell/contract';
import { useTranslation } from 'react-i18next';

/** What was requested, such as "Equipment request", or "Action" for one that an administrator added. */
export function useActionHeading({ kind, isRequested }: Action): string {
    const { t } = useTranslation(['assessment', 'compliance']);
    return isRequested ? t(`action.heading.${kind}`) : t('compliance:actions.added');
}
