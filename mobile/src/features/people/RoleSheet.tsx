import { RoleChoices } from '@entities/people/RoleChoices';
import type { AdminScope, GrantableRole } from '@nookwell/contract';
import { useChangeRole } from '@shared/hooks/people/use-person-mutations';
import { useMe } from '@shared/hooks/session';
import { Banner, Button, ErrorNotice, Sheet, showToast } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

export function RoleSheet({
    userId,
    currentRole,
    currentScope,
    onClose,
}: {
    userId: string;
    currentRole: GrantableRole;
    currentScope: AdminScope;
    onClose: () => void;
}) {
    const { t } = useTranslation(['people', 'common']);
    const [role, setRole] = useState(currentRole);
    const [adminScope, setAdminScope] = useState(currentScope);
    const roleMutation = useChangeRole(userId);
    const { user } = useMe();
    const isSelf = user.id === userId;
    const canChooseScope = user.role === 'owner' && currentRole === 'employee';
    const isDemotion = currentRole === 'admin' && role === 'employee';

    function saveRole() {
        const change = adminScope === currentScope ? { role } : { role, adminScope };
        roleMutation.mutate(change, {
            onSuccess() {
                onClose();
                showToast(t('role.success'));
            },
        });
    }

    return (
        <Sheet
            isOpen
            onClose={onClose}
            title={t('role.change')}
            footer={
                <Button
                    label={t('common:actions.save')}
                    isLoading={roleMutation.isPending}
                    disabled={role === currentRole}
                    onPress={saveRole}
                />
            }
        >
            <RoleChoices
                value={role}
                onChange={setRole}
                adminScope={adminScope}
                onScopeChange={canChooseScope ? setAdminScope : undefined}
            />
            {isDemotion && (
                <Banner
                    isAlert
                    tone="warning"
                    icon="alert-triangle"
                    title={t(isSelf ? 'role.selfWarning' : 'role.demotionWarning')}
                    message={t('role.demotionMessage')}
                />
            )}
            <ErrorNotice error={roleMutation.error} />
        </Sheet>
    );
}
