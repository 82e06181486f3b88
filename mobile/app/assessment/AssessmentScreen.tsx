import type { ScreenProps } from '@shared/config/navigation';
import { AssessmentFlow } from '@widgets/assessment/AssessmentFlow';

export function AssessmentScreen({ navigation }: ScreenProps<'Assessment'>) {
    return <AssessmentFlow onSubmitted={() => navigation.popTo('RiskAssessment')} />;
}
