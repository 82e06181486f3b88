import type { Team, TeamFunnel } from '@nookwell/contract';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { calculateShare } from '@shared/lib/calculate-share';
import { SpringPressable, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FunnelBar } from './FunnelBar';

const CLASS_NAME = 'gap-1.5 px-4.5 py-3.5';

/** The people without a team cannot be filtered by, so their row is not pressable. */
export function TeamFunnelRow({ team, funnel, onPress }: TeamFunnel & { onPress: (team: Team) => void }) {
    const { t } = useTranslation('reminders');
    const { formatPercent } = useFormatters();
    const name = team?.name ?? t('teams.noTeam');
    const share = calculateShare(funnel.assessed, funnel.invited);
    const summary = t('teams.summary', {
        assessedCount: funnel.assessed,
        invitedCount: funnel.invited,
        joinedCount: funnel.joined,
    });
    const content = (
        <>
            <FunnelBar title={name} value={formatPercent(share)} share={share} />
            <Text variant="caption" tone="muted">
                {summary}
            </Text>
        </>
    );
    if (!team) return <View className={CLASS_NAME}>{content}</View>;
    return (
        <SpringPressable
            label={`${name} ${formatPercent(share)} ${summary}`}
            onPress={() => onPress(team)}
            className={CLASS_NAME}
        >
            {content}
        </SpringPressable>
    );
}
