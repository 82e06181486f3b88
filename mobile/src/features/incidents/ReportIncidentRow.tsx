import { useNavigation } from '@react-navigation/native';
import { useOwnIncidents } from '@shared/hooks/incidents/use-incidents';
import { Row, RowGroup } from '@shared/ui';
import { useTranslation } from 'react-i18next';

export function ReportIncidentRow() {
    const { t } = useTranslation('incidents');
    const navigation = useNavigation();
    const { query, pendingItems } = useOwnIncidents();
    const hasReports = pendingItems.length > 0 || Boolean(query.data?.length);

    return (
        <RowGroup>
            <Row icon="alert-octagon" title={t('report.entry')} onPress={() => navigation.navigate('ReportIncident')} />
            {hasReports && (
                <Row icon="file-text" title={t('own.title')} onPress={() => navigation.navigate('OwnIncidents')} />
            )}
        </RowGroup>
    );
}
