import type { TeamFunnel } from '@nookwell/contract';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { calculateShare } from '@shared/lib/calculate-share';
import { Icon, ProgressBar, SpringPressable, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function TeamFunnelRow({ team, funnel, onPress }: TeamFunnel & { onPress: () => void }) {
    const { t } = useTranslation('reminders');
    const { formatPercent } = useFormatters();
    const name = team?.name ?? t('teams.noTeam');
    const share = calculateShare(funnel.assessed, funnel.invited);
    const summary = t('teams.summary', {
        assessedCount: funnel.assessed,
        invitedCount: funnel.invited,
        joinedCount: funnel.joined,
    });
    return (
        <SpringPressable
            label={`${name} ${formatPercent(share)} ${summary}`}
            onPress={onPress}
            className="gap-1.5 px-4.5 py-3.5"
        >
            <View className="flex-row items-center gap-2">
                <Text variant="strong" className="flex-1">
                    {name}
                </Text>
                <Text variant="title">{formatPercent(share)}</Text>
                <Icon name="chevron-right" tone="muted" />
            </View>
            <View aria-hidden>
                <ProgressBar progress={share} label={name} />
            </View>
            <Text variant="caption" tone="muted">
                {summary}
            </Text>
        </SpringPressable>
    );
}
