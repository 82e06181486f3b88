import { RecordLoader } from '@features/editors/RecordLoader';
import { RetentionForm } from '@features/privacy/RetentionForm';
import { useFreshRetentionPolicy } from '@shared/hooks/privacy/use-retention';
import { useTranslation } from 'react-i18next';

export function RetentionScreen() {
    const { t } = useTranslation('privacy');
    return (
        <RecordLoader title={t('retention.title')} query={useFreshRetentionPolicy()}>
            {policy => <RetentionForm policy={policy} />}
        </RecordLoader>
    );
}
