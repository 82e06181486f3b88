import { useErrorMessage } from '@shared/hooks/errors/use-error-message';
import { useDownloadMyData } from '@shared/hooks/settings/use-account-mutations';
import { Row, showToast } from '@shared/ui';
import { useTranslation } from 'react-i18next';

export function DownloadDataRow() {
    const { t } = useTranslation('settings');
    const getErrorMessage = useErrorMessage();
    const downloadMutation = useDownloadMyData();
    return (
        <Row
            icon="download"
            title={t('download.title')}
            subtitle={t(downloadMutation.isPending ? 'download.pending' : 'download.hint')}
            hasChevron={false}
            disabled={downloadMutation.isPending}
            onPress={() =>
                downloadMutation.mutate(undefined, { onError: error => showToast(getErrorMessage(error), 'danger') })
            }
        />
    );
}
