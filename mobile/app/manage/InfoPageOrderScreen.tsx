import { RecordLoader } from '@features/editors/RecordLoader';
import { useInfoPages } from '@shared/hooks/info/use-info-pages';
import { InfoPageOrder } from '@widgets/editors/InfoPageOrder';
import { useTranslation } from 'react-i18next';

export function InfoPageOrderScreen() {
    const { t } = useTranslation('editors');
    const query = useInfoPages();
    return (
        <RecordLoader title={t('order.title')} query={query} record={query.data}>
            {pages => <InfoPageOrder pages={pages} />}
        </RecordLoader>
    );
}
