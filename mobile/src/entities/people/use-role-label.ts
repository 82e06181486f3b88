import type { Person } from '@nookwell/contract';
import { useTranslation } from 'react-i18next';

/** Names the role, and an administrator's scope if it is narrowed. */
export function useRoleLabel({ role, adminScope }: Pick<Person, 'role' | 'adminScope'>): string {
    const { t } = useTranslation(['scopes', 'common']);
    const roleName = t(`common:roles.${role}`);
    if (role !== 'admin' || adminScope === 'all') return roleName;
    return t('roleWithScope', { role: roleName, scope: t(`name.${adminScope}`) });
}
