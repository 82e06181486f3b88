import { RecordLoader } from '@features/editors/RecordLoader';
import { useFreshQuestionOrder } from '@shared/hooks/editors/use-question-mutations';
import { QuestionOrder } from '@widgets/editors/QuestionOrder';
import { useTranslation } from 'react-i18next';

export function QuestionOrderScreen() {
    const { t } = useTranslation('editors');
    return (
        <RecordLoader title={t('order.title')} query={useFreshQuestionOrder()}>
            {order => <QuestionOrder order={order} />}
        </RecordLoader>
    );
}
