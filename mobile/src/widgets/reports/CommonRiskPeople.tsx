import { RowAvatar } from '@entities/people/RowAvatar';
import { NoOpenRisks } from '@entities/risk/NoOpenRisks';
import { RiskColourBadge } from '@entities/risk/RiskBadges';
import { SeverityBars } from '@entities/risk/SeverityBars';
import { TeamFilterChip } from '@features/teams/TeamFilterChip';
import { useNavigation } from '@react-navigation/native';
import { useOpenRisks, type OpenRiskFilter } from '@shared/hooks/reports/use-reports';
import { QueryList, Row, Screen, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** The people who have one open risk, which `risk` names. */
export function CommonRiskPeople({ risk }: { risk: OpenRiskFilter }) {
    const { t } = useTranslation('reports');
    const navigation = useNavigation();
    const query = useOpenRisks(risk);
    return (
        <Screen title={t('risks.title')} body="fixed" subheader={<TeamFilterChip />}>
            <QueryList
                query={query}
                header={
                    <View className="items-start gap-2 px-1 pb-2">
                        {risk.colour && <RiskColourBadge colour={risk.colour} />}
                        <Text variant="subheading">{risk.title}</Text>
                    </View>
                }
                renderItem={({ id, person, colour, severity }) => (
                    <Row
                        title={person.displayName}
                        leading={<RowAvatar name={person.displayName} />}
                        trailing={<SeverityBars colour={colour} severity={severity} />}
                        onPress={() => navigation.navigate('RiskRecord', { riskItemId: id })}
                    />
                )}
                empty={<NoOpenRisks />}
            />
        </Screen>
    );
}
