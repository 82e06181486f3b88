import { getIncidentGuidance, type Incident } from '@nookwell/contract';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useCurrentTime } from '@shared/hooks/use-current-time';
import { Badge, Card, Hint, SectionHeading, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function GuidanceList({ incident }: { incident: Incident }) {
    const { t } = useTranslation('incidents');
    const { formatDate } = useFormatters();
    const guidance = getIncidentGuidance(incident, useCurrentTime());

    return (
        <>
            <SectionHeading title={t('guidance.title')} />
            <Card className="gap-5">
                {guidance.map(({ rule, isThresholdExceeded, deadline }) => (
                    <View key={rule} className="items-start gap-1">
                        <Text className="font-bold">{t(`guidance.${rule}.title`)}</Text>
                        <Text variant="caption" tone="muted">
                            {t(`guidance.${rule}.text`, { deadline: deadline && formatDate(deadline) })}
                        </Text>
                        {isThresholdExceeded && (
                            <Badge tone="warning" icon="alert-triangle" label={t('guidance.exceeded')} />
                        )}
                    </View>
                ))}
            </Card>
            <Hint icon="info" text={t('guidance.disclaimer')} />
        </>
    );
}
