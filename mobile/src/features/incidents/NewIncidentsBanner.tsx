import { useNavigation } from '@react-navigation/native';
import { useNewIncidentCount } from '@shared/hooks/incidents/use-incidents';
import { Banner } from '@shared/ui';
import { useTranslation } from 'react-i18next';

export function NewIncidentsBanner() {
    const { t } = useTranslation('incidents');
    const navigation = useNavigation();
    const count = useNewIncidentCount();
    if (!count) return null;
    return (
        <Banner
            tone="warning"
            icon="alert-octagon"
            title={t('list.banner', { count })}
            onPress={() => navigation.navigate('Incidents', { filter: 'new' })}
        />
    );
}
