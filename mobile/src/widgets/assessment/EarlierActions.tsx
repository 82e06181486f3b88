import { useActionStatusText } from '@entities/action/use-action-status-text';
import type { ActionWithRisk } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { Row, RowGroup } from '@shared/ui';
import { useTranslation } from 'react-i18next';

function EarlierActionRow({ action }: { action: ActionWithRisk }) {
    const { t } = useTranslation('assessment');
    const navigation = useNavigation();
    return (
        <Row
            title={t(`action.heading.${action.kind}`)}
            subtitle={`${action.riskTitle}\n${useActionStatusText(action)}`}
            onPress={() => navigation.navigate('AssessmentDetail', { assessmentId: action.assessmentId })}
        />
    );
}

/** The user's open actions whose risk items belong to a superseded assessment. */
export function EarlierActions({ actions }: { actions: readonly ActionWithRisk[] | undefined }) {
    const { t } = useTranslation('assessment');
    if (!actions?.length) return null;
    return (
        <RowGroup title={t('action.earlier')}>
            {actions.map(action => (
                <EarlierActionRow key={action.id} action={action} />
            ))}
        </RowGroup>
    );
}
