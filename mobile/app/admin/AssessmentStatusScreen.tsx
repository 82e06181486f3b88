import { AssessmentStatusList } from '@widgets/dashboard/AssessmentStatusList';

export function AssessmentStatusScreen() {
    return <AssessmentStatusList />;
}
