import { Row, RowGroup } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { DownloadDataRow } from './DownloadDataRow';

/** Lists the data that the deletion of `scope` removes and retains, with the data download. */
export function DeletionSummary({ scope }: { scope: 'deleteData' | 'deleteAccount' }) {
    const { t } = useTranslation('settings');
    return (
        <>
            <RowGroup>
                <Row icon="trash-2" title={t('deletion.removed')} subtitle={t(`${scope}.removed`)} />
                <Row icon="archive" title={t('deletion.kept')} subtitle={t(`${scope}.kept`)} />
                <Row icon="alert-triangle" title={t('deletion.incidentsTitle')} subtitle={t('deletion.incidents')} />
            </RowGroup>
            <RowGroup>
                <DownloadDataRow />
            </RowGroup>
        </>
    );
}
