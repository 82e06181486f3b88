import { FunnelBar } from '@entities/funnel/FunnelBar';
import { FUNNEL_STAGES } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { useFunnel } from '@shared/hooks/funnel/use-funnel';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useTeamFilter, useTeams } from '@shared/hooks/teams/use-teams';
import { calculateShare } from '@shared/lib/calculate-share';
import { Banner, Button, Card, Skeleton, SpringPressable, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** Requires the `workstation` scope. Hidden until the organisation has invited an employee. */
export function FunnelCard() {
    const { t } = useTranslation('reminders');
    const { formatNumber } = useFormatters();
    const navigation = useNavigation();
    const team = useTeamFilter();
    const hasTeams = Boolean(useTeams().data?.length);
    const { data: funnel, isPending, refetch } = useFunnel();
    if (isPending) return <Skeleton className="h-72" />;
    if (!funnel) return <Banner tone="warning" icon="refresh-cw" title={t('funnel.failed')} onPress={refetch} />;
    if (funnel.invited === 0 && !team) return null;

    return (
        <Card className="gap-0">
            <Text variant="caption" tone="muted">
                {team ? `${t('funnel.title')} · ${team.name}` : t('funnel.title')}
            </Text>
            {FUNNEL_STAGES.map(stage => (
                <SpringPressable
                    key={stage}
                    label={`${t(`filter.${stage}`)} ${formatNumber(funnel[stage])}`}
                    onPress={() => navigation.navigate('Funnel', { filter: stage })}
                    className="py-2"
                >
                    <FunnelBar
                        title={t(`filter.${stage}`)}
                        value={formatNumber(funnel[stage])}
                        share={calculateShare(funnel[stage], funnel.invited)}
                    />
                </SpringPressable>
            ))}
            {(funnel.outstanding > 0 || hasTeams) && (
                <View className="flex-row flex-wrap gap-2 pt-3">
                    {funnel.outstanding > 0 && (
                        <Button
                            size="small"
                            label={t('funnel.outstanding', { count: funnel.outstanding })}
                            className="grow"
                            onPress={() => navigation.navigate('Funnel', { filter: 'outstanding' })}
                        />
                    )}
                    {hasTeams && (
                        <Button
                            size="small"
                            variant="surface"
                            label={t('teams.title')}
                            className="grow"
                            onPress={() => navigation.navigate('TeamRanking')}
                        />
                    )}
                </View>
            )}
        </Card>
    );
}
