import { RiskAssessmentView } from '@widgets/assessment/RiskAssessmentView';

export function RiskAssessmentScreen() {
    return <RiskAssessmentView />;
}
