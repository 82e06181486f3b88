import { NoOpenRisks } from '@entities/risk/NoOpenRisks';
import { RISK_STYLES } from '@entities/risk/risk-styles';
import { RiskColourBadge } from '@entities/risk/RiskBadges';
import { SeverityBars } from '@entities/risk/SeverityBars';
import { TeamFilterChip } from '@features/teams/TeamFilterChip';
import { useNavigation } from '@react-navigation/native';
import { useSectionName } from '@shared/hooks/assessment/use-section-name';
import { useDashboard } from '@shared/hooks/dashboard/use-dashboard';
import { useOpenRisks, type OpenRiskFilter } from '@shared/hooks/reports/use-reports';
import { useTeamFilter } from '@shared/hooks/teams/use-teams';
import { Chips, QueryList, Row, Screen } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

const OPEN_RISK_COLOURS = ['red', 'amber'] as const;

export function OpenRiskList({ initialFilter = {} }: { initialFilter?: OpenRiskFilter }) {
    const { t } = useTranslation(['reports', 'assessment']);
    const navigation = useNavigation();
    const getSectionName = useSectionName();
    const [colour, setColour] = useState(initialFilter.colour);
    const [section, setSection] = useState(initialFilter.section);
    const query = useOpenRisks({ colour, section });
    const teamId = useTeamFilter()?.id;
    const sectionCounts = useDashboard().data?.openRisksBySection ?? [];

    const selectedCounts = sectionCounts.filter(counts => !section || counts.section === section);
    const colourOptions = OPEN_RISK_COLOURS.map(value => ({
        value,
        label: t(`assessment:colour.${value}`),
        dotColour: RISK_STYLES[value].chartColour,
        count: selectedCounts.reduce((riskCount, counts) => riskCount + counts[`${value}Count`], 0) || undefined,
    }));
    // The section that the screen opened with comes first, so that its chip is visible without scrolling.
    const sections = [
        ...new Set([initialFilter.section, ...sectionCounts.map(counts => counts.section), section]),
    ].filter(value => value !== undefined);
    const sectionOptions = sections.map(value => ({ value, label: getSectionName(value) }));

    return (
        <Screen
            title={t('risks.title')}
            body="fixed"
            subheader={
                <>
                    <Chips
                        label={t('risks.colourLabel')}
                        options={[{ value: undefined, label: t('risks.allColours') }, ...colourOptions]}
                        value={colour}
                        onChange={setColour}
                    />
                    {sections.length > 0 && (
                        <Chips
                            label={t('risks.sectionLabel')}
                            options={[{ value: undefined, label: t('risks.allSections') }, ...sectionOptions]}
                            value={section}
                            onChange={setSection}
                        />
                    )}
                    <TeamFilterChip />
                </>
            }
        >
            <QueryList
                key={`${colour}:${section}:${teamId}`}
                query={query}
                getSectionKey={risk => risk.colour}
                renderSectionHeader={risk => <RiskColourBadge colour={risk.colour} />}
                renderItem={risk => (
                    <Row
                        title={risk.title}
                        subtitle={`${risk.person.displayName} · ${getSectionName(risk.section)}`}
                        trailing={<SeverityBars colour={risk.colour} severity={risk.severity} />}
                        onPress={() => navigation.navigate('RiskRecord', { riskItemId: risk.id })}
                    />
                )}
                empty={<NoOpenRisks />}
            />
        </Screen>
    );
}
