import { useNavigation } from '@react-navigation/native';
import { useEnqueueChange } from '@shared/hooks/use-enqueue-change';
import { useConfirmation } from '@shared/hooks/use-confirmation';
import { getCreationTimestamp } from '@shared/lib/offline-queue/offline-queue';
import { Row } from '@shared/ui';
import { useTranslation } from 'react-i18next';

/** Enqueues a reassessment request, and opens the Assessment screen. */
export function WorkspaceChangeRow() {
    const { t } = useTranslation('assessment');
    const navigation = useNavigation();
    const requestConfirmation = useConfirmation();
    const enqueueChange = useEnqueueChange();

    async function reportChange() {
        const isConfirmed = await requestConfirmation({
            title: t('workspaceChange.confirmTitle'),
            message: t('workspaceChange.confirmMessage'),
            confirmLabel: t('workspaceChange.confirm'),
        });
        if (!isConfirmed) return;
        void enqueueChange('reassessment', { body: { createdAt: getCreationTimestamp() } });
        navigation.navigate('Assessment');
    }

    return (
        <Row
            icon="refresh-cw"
            title={t('workspaceChange.title')}
            subtitle={t('workspaceChange.subtitle')}
            onPress={reportChange}
        />
    );
}
