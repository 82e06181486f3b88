import { useNavigation } from '@react-navigation/native';
import { useFollowUpCounts } from '@shared/hooks/compliance/use-risk-records';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { Badge, Row, RowGroup } from '@shared/ui';
import { useTranslation } from 'react-i18next';

/** The counts of new requests for help and of unchecked risks, for the Dashboard and Manage. */
export function FollowUpRows() {
    const { t } = useTranslation('compliance');
    const navigation = useNavigation();
    const { formatNumber } = useFormatters();
    const { data: counts, isError, refetch } = useFollowUpCounts();

    function getCountProps(count: number | undefined) {
        if (count === undefined) return {};
        if (count === 0) return { value: formatNumber(count) };
        return { trailing: <Badge tone="warning" label={formatNumber(count)} /> };
    }

    return (
        <RowGroup>
            <Row
                icon="help-circle"
                title={t('followUp.newRequests')}
                {...getCountProps(counts?.newRequestCount)}
                onPress={() => navigation.navigate('Actions', { status: 'new' })}
            />
            <Row
                icon="shield"
                title={t('check.title')}
                {...getCountProps(counts?.uncheckedRiskCount)}
                onPress={() => navigation.navigate('UncheckedRisks')}
            />
            {isError && (
                <Row icon="refresh-cw" title={t('followUp.unavailable')} hasChevron={false} onPress={refetch} />
            )}
        </RowGroup>
    );
}
