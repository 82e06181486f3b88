import { RISK_STYLES } from '@entities/risk/risk-styles';
import { RiskColourBadge, RiskLevelBadge } from '@entities/risk/RiskBadges';
import { WorkplaceRow } from '@entities/risk/WorkplaceRow';
import { NotAssessedState } from '@features/assessment/AssessmentEmptyStates';
import { DueBanner } from '@features/assessment/DueBanner';
import { apiRoutes, RISK_COLOURS, type RiskColour } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { refetchStaleRoutes } from '@shared/api/queries';
import { useLatestAssessment } from '@shared/hooks/assessment/use-assessment-state';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useRefreshOnReturn } from '@shared/hooks/use-refresh-on-return';
import { getWorkplaceItems } from '@shared/lib/assessment/workplace-items';
import { Button, Chips, EmptyState, QueryList, Row, RowGroup, Screen } from '@shared/ui';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AssessmentLinks } from './AssessmentLinks';
import { EarlierActions } from './EarlierActions';

const refreshAssessment = () => refetchStaleRoutes(apiRoutes.getAssessmentState);

export function MyWorkplaceView() {
    const { t } = useTranslation(['assessment', 'home']);
    const navigation = useNavigation();
    const { formatDate } = useFormatters();
    const { query, assessment, dueReason } = useLatestAssessment();
    useRefreshOnReturn(refreshAssessment);
    const [filter, setFilter] = useState<RiskColour | null>(null);
    const items = useMemo(() => (assessment ? getWorkplaceItems(assessment) : []), [assessment]);
    const filterItems = (colour: RiskColour) => items.filter(item => item.colour === colour);

    const colourOptions = RISK_COLOURS.map(colour => ({
        value: colour,
        label: t(`colour.${colour}`),
        count: filterItems(colour).length,
        dotColour: RISK_STYLES[colour].chartColour,
    }));
    const chips = assessment && (
        <Chips<RiskColour | null>
            label={t('workplace.filter')}
            options={[{ value: null, label: t('workplace.all') }, ...colourOptions]}
            value={filter}
            onChange={setFilter}
        />
    );

    const hasResolvedItems = items.some(({ status }) => status === 'resolved');
    const date = assessment ? formatDate(assessment.submittedAt ?? assessment.startedAt) : '';
    const isOverview = assessment !== null && filter === null;
    const header = isOverview && (
        <>
            <DueBanner dueReason={dueReason} />
            <RowGroup>
                <Row
                    title={t('result.title')}
                    subtitle={hasResolvedItems ? t('home:workplace.ratedBeforeFixes', { date }) : date}
                    trailing={assessment.overallLevel && <RiskLevelBadge level={assessment.overallLevel} />}
                    onPress={() => navigation.navigate('RiskAssessment')}
                />
            </RowGroup>
        </>
    );
    // The links follow the risks and precede the green items, of which there can be dozens.
    const [firstGreenItem] = filterItems('green');
    const links = isOverview && (
        <>
            <EarlierActions state={query.data} />
            <AssessmentLinks assessment={assessment} isDue={dueReason !== null} />
        </>
    );

    const empty =
        assessment && filter ? (
            <EmptyState
                illustration={filter === 'green' ? 'workplace' : 'allClear'}
                title={t(`workplace.empty.${filter}`)}
            >
                <Button variant="secondary" label={t('workplace.showAll')} onPress={() => setFilter(null)} />
            </EmptyState>
        ) : (
            <NotAssessedState />
        );

    return (
        <Screen body="fixed" title={t('workplace.title')} subheader={chips}>
            <QueryList
                key={filter}
                query={query}
                items={filter ? filterItems(filter) : items}
                renderItem={item => <WorkplaceRow item={item} rank={items.indexOf(item) + 1} />}
                getSectionKey={({ colour, status }) => `${colour} ${status}`}
                renderSectionHeader={({ colour, status }) => (
                    <View className="gap-3 pt-1">
                        {colour === 'green' && status === firstGreenItem?.status && links}
                        <View accessible role="heading">
                            <RiskColourBadge
                                colour={colour}
                                label={
                                    status === 'resolved'
                                        ? t('home:workplace.resolvedGroup')
                                        : t(`workplace.group.${colour}`)
                                }
                            />
                        </View>
                    </View>
                )}
                header={header}
                footer={!firstGreenItem && links}
                empty={empty}
            />
        </Screen>
    );
}
