import type { ScreenProps } from '@shared/config/navigation';
import { AssessmentDetailView } from '@widgets/assessment/AssessmentDetailView';

export function AssessmentDetailScreen({ route }: ScreenProps<'AssessmentDetail'>) {
    return <AssessmentDetailView assessmentId={route.params.assessmentId} initialView={route.params.view} />;
}
