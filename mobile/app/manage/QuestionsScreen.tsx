import { QuestionList } from '@widgets/editors/QuestionList';

export function QuestionsScreen() {
    return <QuestionList />;
}
