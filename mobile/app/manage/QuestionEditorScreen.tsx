import { QuestionForm } from '@features/editors/QuestionForm';
import { RecordLoader } from '@features/editors/RecordLoader';
import type { ScreenProps } from '@shared/config/navigation';
import { useAllQuestions } from '@shared/hooks/editors/use-all-questions';
import { useTranslation } from 'react-i18next';

function SavedQuestionForm({ questionId }: { questionId: string }) {
    const { t } = useTranslation('editors');
    const query = useAllQuestions();
    return (
        <RecordLoader
            title={t('question.editTitle')}
            query={query}
            record={query.data?.find(({ id }) => id === questionId)}
        >
            {question => <QuestionForm question={question} />}
        </RecordLoader>
    );
}

export function QuestionEditorScreen({ route }: ScreenProps<'QuestionEditor'>) {
    const questionId = route.params?.questionId;
    return questionId ? <SavedQuestionForm key={questionId} questionId={questionId} /> : <QuestionForm />;
}
