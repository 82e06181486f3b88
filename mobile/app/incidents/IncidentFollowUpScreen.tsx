import { RecordLoader } from '@features/editors/RecordLoader';
import { FollowUpForm } from '@features/incidents/FollowUpForm';
import type { ScreenProps } from '@shared/config/navigation';
import { useFreshIncident } from '@shared/hooks/incidents/use-incidents';
import { useTranslation } from 'react-i18next';

export function IncidentFollowUpScreen({ route }: ScreenProps<'IncidentFollowUp'>) {
    const { t } = useTranslation('incidents');
    return (
        <RecordLoader title={t('followUp.title')} query={useFreshIncident(route.params.incidentId)}>
            {incident => <FollowUpForm incident={incident} />}
        </RecordLoader>
    );
}
