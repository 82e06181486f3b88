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
    const { occurredAt, timezone } = report;
    const timeText =
        typeof timezone === 'string' && timezone !== deviceTimeZone
            ? `${formatDate(getCalendarDate(occurredAt, timezone))}, ${formatZonedTime(occurredAt, timezone)} (${timezone})`
            : `${formatDate(occurredAt)}, ${formatTime(occurredAt)}`;

    return (
        <Card className="gap-3">
            <View className="flex-row flex-wrap items-center justify-between gap-2">
                <View className="shrink">
                    <Text variant="title" role="heading">
                        {t(`kind.${report.kind}`)}
                    </Text>
                    <Text variant="caption" tone="muted">
                        {timeText}
                    </Text>
                </View>
                {badge}
            </View>
            <DetailList
                details={[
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
