import { ScopeChoices } from '@entities/scopes/ScopeChoices';
import type { Person } from '@nookwell/contract';
import { useChangeRole } from '@shared/hooks/people/use-person-mutations';
import { Banner, Button, ErrorNotice, Sheet, showToast } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

/** Lets the owner change an administrator's scope. */
export function ScopeSheet({ person, onClose }: { person: Person; onClose: () => void }) {
    const { t } = useTranslation(['scopes', 'common']);
    const [adminScope, setAdminScope] = useState(person.adminScope);
    const scopeMutation = useChangeRole(person.id);
    const isChanged = adminScope !== person.adminScope;

    function saveScope() {
        scopeMutation.mutate(
            { adminScope },
            {
                onSuccess() {
                    onClose();
                    showToast(t('saved'));
                },
            }
        );
    }

    return (
        <Sheet
            isOpen
            onClose={onClose}
            title={t('change')}
            footer={
                <>
                    <ErrorNotice error={scopeMutation.error} />
                    <Button
                        label={t('common:actions.save')}
                        isLoading={scopeMutation.isPending}
                        disabled={!isChanged}
                        onPress={saveScope}
                    />
                </>
            }
        >
            <ScopeChoices value={adminScope} onChange={setAdminScope} />
            {isChanged && adminScope !== 'all' && (
                <Banner
                    isAlert
                    tone="warning"
                    icon="alert-triangle"
                    title={t('warning.title')}
                    message={t(`warning.${adminScope}`)}
                />
            )}
        </Sheet>
    );
}
