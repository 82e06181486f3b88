import { countDaysOff, type Incident } from '@nookwell/contract';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useCurrentTime } from '@shared/hooks/use-current-time';
import { useTranslation } from 'react-i18next';
import { DetailList } from './DetailList';

export function FollowUpDetails({ incident }: { incident: Incident }) {
    const { t } = useTranslation('incidents');
    const { formatDate } = useFormatters();
    const count = countDaysOff(incident, useCurrentTime());
    const { firstDayOff, lastDayOff, reportedOn } = incident;
    const absenceText =
        firstDayOff &&
        t(lastDayOff ? 'followUp.absence' : 'followUp.ongoingAbsence', {
            days: t('dayCount', { count }),
            first: formatDate(firstDayOff),
            last: lastDayOff && formatDate(lastDayOff),
        });

    return (
        <DetailList
            details={[
                [t('fields.daysOff'), absenceText],
                [t('fields.cause'), incident.cause],
                [t('fields.actionTaken'), incident.actionTaken],
                [t('fields.reportStatus'), t(`reportStatus.${incident.reportStatus}`)],
                [t('fields.reportedOn'), reportedOn && formatDate(reportedOn)],
                [t('fields.reportMethod'), incident.reportMethod],
                [t('fields.reportReference'), incident.reportReference],
            ]}
        />
    );
}
