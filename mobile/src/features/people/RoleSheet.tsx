import { RoleChoices } from '@entities/people/RoleChoices';
import type { GrantableRole } from '@nookwell/contract';
import { useChangeRole } from '@shared/hooks/people/use-person-mutations';
import { useMe } from '@shared/hooks/session';
import { Banner, Button, ErrorNotice, Sheet, showToast } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

export function RoleSheet({
    userId,
    currentRole,
    onClose,
}: {
    userId: string;
    currentRole: GrantableRole;
    onClose: () => void;
}) {
    const { t } = useTranslation(['people', 'common']);
    const [role, setRole] = useState(currentRole);
    const roleMutation = useChangeRole(userId);
    const isSelf = useMe().user.id === userId;
    const isDemotion = currentRole === 'admin' && role === 'employee';

    function saveRole() {
        roleMutation.mutate(role, {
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
            <RoleChoices value={role} onChange={setRole} />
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
