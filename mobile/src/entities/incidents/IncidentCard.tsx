import { getCalendarDate, type Incident, type IncidentInput } from '@nookwell/contract';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useDeviceTimeZone } from '@shared/hooks/prompts/use-own-time-zone';
import { Card, Text } from '@shared/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DetailList } from './DetailList';

interface IncidentCardProps {
    report: Incident | IncidentInput;
    badge?: ReactNode;
    children?: ReactNode;
}

/** What was reported, from a stored record or an unsent report. */
export function IncidentCard({ report, badge, children }: IncidentCardProps) {
    const { t } = useTranslation('incidents');
    const { formatDate, formatTime, formatZonedTime } = useFormatters();
    const deviceTimeZone = useDeviceTimeZone();
    const { timezone } = report;
    const formatOccurrence = (instant: string) =>
        typeof timezone === 'string' && timezone !== deviceTimeZone
            ? `${formatDate(getCalendarDate(instant, timezone))}, ${formatZonedTime(instant, timezone)} (${timezone})`
            : `${formatDate(instant)}, ${formatTime(instant)}`;
    const originalText =
        'id' in report && report.originalKind && report.originalOccurredAt
            ? `${t(`kind.${report.originalKind}`)} · ${formatOccurrence(report.originalOccurredAt)}`
            : null;

    return (
        <Card className="gap-3">
            <View className="flex-row flex-wrap items-center justify-between gap-2">
                <View className="shrink">
                    <Text variant="title" role="heading">
                        {t(`kind.${report.kind}`)}
                    </Text>
                    <Text variant="caption" tone="muted">
                        {formatOccurrence(report.occurredAt)}
                    </Text>
                </View>
                {badge}
            </View>
            <DetailList
                details={[
                    [t('fields.original'), originalText],
                    [t('fields.location'), report.location],
                    [t('fields.description'), report.description],
                    [t('fields.injury'), report.injury],
                    [t('fields.equipment'), report.equipment],
                ]}
            />
            {children}
        </Card>
    );
}
