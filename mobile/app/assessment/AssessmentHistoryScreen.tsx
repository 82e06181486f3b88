import { AssessmentHistoryList } from '@widgets/assessment/AssessmentHistoryList';

export function AssessmentHistoryScreen() {
    return <AssessmentHistoryList />;
}
