import { RecordLoader } from '@features/editors/RecordLoader';
import { useAllQuestions } from '@shared/hooks/editors/use-all-questions';
import { QuestionOrder } from '@widgets/editors/QuestionOrder';
import { useTranslation } from 'react-i18next';

export function QuestionOrderScreen() {
    const { t } = useTranslation('editors');
    const query = useAllQuestions();
    return (
        <RecordLoader title={t('order.title')} query={query} record={query.data}>
            {questions => <QuestionOrder questions={questions} />}
        </RecordLoader>
    );
}
