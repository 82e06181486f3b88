import { useActionHeading } from '@entities/action/use-action-heading';
import { useActionStatusText } from '@entities/action/use-action-status-text';
import type { ActionWithRisk, apiRoutes, RouteResponse } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { Icon, Row, RowGroup } from '@shared/ui';
import { useTranslation } from 'react-i18next';

function EarlierActionRow({ action }: { action: ActionWithRisk }) {
    const heading = useActionHeading(action);
    const navigation = useNavigation();
    const statusText = useActionStatusText(action);
    const isCompleted = action.status === 'completed';
    return (
        <Row
            title={heading}
            subtitle={[action.riskTitle, action.instruction, statusText, isCompleted && action.completionNote]
                .filter(Boolean)
                .join('\n')}
            trailing={isCompleted && <Icon name="check" tone="success" />}
            onPress={() => navigation.navigate('AssessmentDetail', { assessmentId: action.assessmentId })}
        />
    );
}

/** The user's open and recently completed actions whose risk items belong to a superseded assessment. */
export function EarlierActions({ state }: { state: RouteResponse<typeof apiRoutes.getAssessmentState> | undefined }) {
    const { t } = useTranslation('assessment');
    const actions = [...(state?.earlierOpenActions ?? []), ...(state?.earlierCompletedActions ?? [])];
    if (actions.length === 0) return null;
    return (
        <RowGroup title={t('action.earlier')}>
            {actions.map(action => (
                <EarlierActionRow key={action.id} action={action} />
            ))}
        </RowGroup>
    );
}
