import type { ScreenProps } from '@shared/config/navigation';
import { AssessmentDetailView } from '@widgets/assessment/AssessmentDetailView';

export function AssessmentDetailScreen({ route, navigation }: ScreenProps<'AssessmentDetail'>) {
    const { assessmentId, view, isInQueue } = route.params;
    return (
        <AssessmentDetailView
            key={assessmentId}
            assessmentId={assessmentId}
            initialView={view}
            onOpenNext={isInQueue ? nextId => navigation.setParams({ assessmentId: nextId }) : undefined}
        />
    );
}
