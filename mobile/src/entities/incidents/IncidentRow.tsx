import { countDaysOff, getIncidentGuidance, type Incident } from '@nookwell/contract';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useCurrentTime } from '@shared/hooks/use-current-time';
import { Badge, Row } from '@shared/ui';
import { useTranslation } from 'react-i18next';

export function IncidentRow({ incident, onPress }: { incident: Incident; onPress: () => void }) {
    const { t } = useTranslation('incidents');
    const { formatShortDate } = useFormatters();
    const now = useCurrentTime();
    const count = countDaysOff(incident, now);
    const subtitle = [
        t(`kind.${incident.kind}`),
        formatShortDate(incident.calendarDate),
        count > 0 && t('list.daysOff', { count }),
    ];

    function renderBadge() {
        if (!incident.followedUpAt) return <Badge tone="warning" icon="bell" label={t('list.new')} />;
        if (incident.reportStatus === 'reported') return <Badge icon="check" label={t('reportStatus.reported')} />;
        const needsDecision =
            incident.reportStatus === 'undecided' &&
            getIncidentGuidance(incident, now).some(({ isThresholdExceeded }) => isThresholdExceeded);
        return needsDecision && <Badge tone="warning" icon="alert-triangle" label={t('list.checkRules')} />;
    }

    return (
        <Row
            title={incident.personName}
            subtitle={subtitle.filter(Boolean).join(' · ')}
            trailing={renderBadge()}
            onPress={onPress}
        />
    );
}
