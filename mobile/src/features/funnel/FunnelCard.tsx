import { FUNNEL_STAGES } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { useFunnel } from '@shared/hooks/funnel/use-funnel';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useTeamFilter, useTeams } from '@shared/hooks/teams/use-teams';
import { calculateShare } from '@shared/lib/calculate-share';
import { Banner, Button, Card, ProgressBar, SectionHeading, Skeleton, SpringPressable, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

/** The screen's gutters, the card's padding and the gaps between four stages. */
const RESERVED_WIDTH = 92;
/** Of a stage's label at font scale 1. */
const CHARACTER_WIDTH = 7.2;

/** True if the stages fit in one row without breaking a word of their labels. */
function useIsSingleRow(labels: string[]): boolean {
    const { width, fontScale } = useWindowDimensions();
    const maxWordLength = Math.max(...labels.flatMap(label => label.split(' ')).map(word => word.length));
    return labels.length * maxWordLength * CHARACTER_WIDTH * fontScale <= width - RESERVED_WIDTH;
}

/** Requires the `workstation` scope. Hidden until the organisation has invited an employee. */
export function FunnelCard() {
    const { t } = useTranslation('reminders');
    const { formatNumber } = useFormatters();
    const navigation = useNavigation();
    const team = useTeamFilter();
    const hasTeams = Boolean(useTeams().data?.length);
    const { data: funnel, isPending, refetch } = useFunnel(team?.id);
    const isSingleRow = useIsSingleRow(FUNNEL_STAGES.map(stage => t(`filter.${stage}`)));
    if (isPending) return <Skeleton className="h-48" />;
    if (!funnel) return <Banner tone="warning" icon="refresh-cw" title={t('funnel.failed')} onPress={refetch} />;
    if (funnel.invited === 0 && !team) return null;

    return (
        <Card className="gap-0 pt-1">
            <SectionHeading title={team ? `${t('funnel.title')} · ${team.name}` : t('funnel.title')} />
            <View className="flex-row flex-wrap gap-x-2">
                {FUNNEL_STAGES.map(stage => (
                    <SpringPressable
                        key={stage}
                        label={`${t(`filter.${stage}`)} ${formatNumber(funnel[stage])}`}
                        onPress={() => navigation.navigate('Funnel', { filter: stage })}
                        containerClassName={isSingleRow ? 'flex-1' : 'grow basis-2/5'}
                        fillsContainer
                        className="pb-1 pt-2"
                    >
                        <Text variant="footnote" tone="muted" className="grow">
                            {t(`filter.${stage}`)}
                        </Text>
                        <Text variant="header" className="mb-1">
                            {formatNumber(funnel[stage])}
                        </Text>
                        <View aria-hidden>
                            <ProgressBar
                                progress={calculateShare(funnel[stage], funnel.invited)}
                                label={t(`filter.${stage}`)}
                            />
                        </View>
                    </SpringPressable>
                ))}
            </View>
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
