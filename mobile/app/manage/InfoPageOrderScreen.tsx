import { RecordLoader } from '@features/editors/RecordLoader';
import { useFreshInfoPageOrder } from '@shared/hooks/editors/use-info-page-mutations';
import { InfoPageOrder } from '@widgets/editors/InfoPageOrder';
import { useTranslation } from 'react-i18next';

export function InfoPageOrderScreen() {
    const { t } = useTranslation('editors');
    return (
        <RecordLoader title={t('order.title')} query={useFreshInfoPageOrder()}>
            {order => <InfoPageOrder order={order} />}
        </RecordLoader>
    );
}
