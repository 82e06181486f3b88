import { DeletionSummary } from '@features/settings/DeletionSummary';
import { useNavigation } from '@react-navigation/native';
import { useMe } from '@shared/hooks/session';
import { useDeleteAccount } from '@shared/hooks/settings/use-account-mutations';
import { Banner, Button, EmptyState, Screen, showToast, TypedConfirmation } from '@shared/ui';
import { useTranslation } from 'react-i18next';

export function DeleteAccount() {
    const { t } = useTranslation('settings');
    const navigation = useNavigation();
    const { user, organisation } = useMe();
    const deleteMutation = useDeleteAccount({ onDeleted: () => showToast(t('deleteAccount.done')) });

    if (user.role === 'owner') {
        return (
            <Screen title={t('deleteAccount.title')}>
                <EmptyState
                    illustration="organisation"
                    title={t('deleteAccount.ownerTitle')}
                    message={t('deleteAccount.ownerMessage', { name: organisation.name })}
                >
                    <Button
                        label={t('deleteAccount.chooseOwner')}
                        onPress={() => navigation.navigate('TransferOwnership')}
                    />
                    <Button
                        variant="dangerSoft"
                        label={t('deleteAccount.deleteOrganisation')}
                        onPress={() => navigation.navigate('DeleteOrganisation')}
                    />
                </EmptyState>
            </Screen>
        );
    }
    return (
        <Screen title={t('deleteAccount.title')}>
            <Banner
                tone="danger"
                icon="alert-triangle"
                title={t('deletion.warning')}
                message={t('deleteAccount.warning', { name: organisation.name })}
            />
            <DeletionSummary scope="deleteAccount" />
            <TypedConfirmation
                phrase={t('deletion.phrase')}
                submitLabel={t('deleteAccount.title')}
                isPending={deleteMutation.isPending}
                error={deleteMutation.error}
                onConfirm={() => deleteMutation.mutate()}
            />
        </Screen>
    );
}
