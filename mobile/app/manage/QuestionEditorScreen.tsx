import { QuestionForm } from '@features/editors/QuestionForm';
import { RecordLoader } from '@features/editors/RecordLoader';
import type { ScreenProps } from '@shared/config/navigation';
import { useFreshQuestion } from '@shared/hooks/editors/use-question-mutations';
import { useTranslation } from 'react-i18next';

function SavedQuestionForm({ questionId }: { questionId: string }) {
    const { t } = useTranslation('editors');
    return (
        <RecordLoader title={t('question.editTitle')} query={useFreshQuestion(questionId)}>
            {question => <QuestionForm question={question} />}
        </RecordLoader>
    );
}

export function QuestionEditorScreen({ route }: ScreenProps<'QuestionEditor'>) {
    const questionId = route.params?.questionId;
    return questionId ? <SavedQuestionForm key={questionId} questionId={questionId} /> : <QuestionForm />;
}
