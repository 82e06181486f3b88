import { DeletionSummary } from '@features/settings/DeletionSummary';
import { useNavigation } from '@react-navigation/native';
import { useDeleteMyData } from '@shared/hooks/settings/use-account-mutations';
import { Banner, Button, Screen, SuccessState, TypedConfirmation } from '@shared/ui';
import { useTranslation } from 'react-i18next';

export function DeleteData() {
    const { t } = useTranslation(['settings', 'common']);
    const navigation = useNavigation();
    const deleteMutation = useDeleteMyData();

    if (deleteMutation.isSuccess) {
        return (
            <Screen
                leading="none"
                footer={<Button label={t('common:actions.done')} onPress={() => navigation.goBack()} />}
            >
                <SuccessState title={t('deleteData.doneTitle')} message={t('deleteData.doneMessage')} />
            </Screen>
        );
    }
    return (
        <Screen title={t('deleteData.title')}>
            <Banner
                tone="danger"
                icon="alert-triangle"
                title={t('deletion.warning')}
                message={t('deletion.supportWarning')}
            />
            <DeletionSummary scope="deleteData" />
            <TypedConfirmation
                phrase={t('deletion.phrase')}
                submitLabel={t('deleteData.title')}
                isPending={deleteMutation.isPending}
                error={deleteMutation.error}
                onConfirm={() => deleteMutation.mutate()}
            />
        </Screen>
    );
}
