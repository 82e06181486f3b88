import { useNavigation } from '@react-navigation/native';
import { useNewIncidentCount } from '@shared/hooks/incidents/use-incidents';
import { Row } from '@shared/ui';
import { useTranslation } from 'react-i18next';

export function IncidentsRow() {
    const { t } = useTranslation('incidents');
    const navigation = useNavigation();
    const count = useNewIncidentCount();
    return (
        <Row
            icon="alert-octagon"
            title={t('list.title')}
            subtitle={t('list.subtitle')}
            value={count ? t('list.newCount', { count }) : undefined}
            onPress={() => navigation.navigate('Incidents')}
        />
    );
}
