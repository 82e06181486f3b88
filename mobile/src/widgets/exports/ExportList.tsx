import { SummaryExport } from '@features/exports/SummaryExport';
import { TableExports } from '@features/exports/TableExports';
import { TeamFilterChip } from '@features/teams/TeamFilterChip';
import { useNavigation } from '@react-navigation/native';
import { useExport } from '@shared/hooks/exports/use-export';
import { useHasScope } from '@shared/hooks/session';
import { useTeamFilter } from '@shared/hooks/teams/use-teams';
import { Banner, ErrorNotice, Row, RowGroup, Screen } from '@shared/ui';
import { useTranslation } from 'react-i18next';

export function ExportList() {
    const { t } = useTranslation(['exports', 'scopes']);
    const hasFullScope = useHasScope('all');
    const team = useTeamFilter();
    const mutation = useExport(team);
    const navigation = useNavigation();
    const openPeople = () =>
        navigation.navigate('AdminTabs', { screen: 'People', params: { filter: 'all' } }, { pop: true });

    return (
        <Screen
            title={t('title')}
            footer={
                mutation.isError && (
                    <ErrorNotice error={mutation.error} onRetry={() => mutation.mutate(mutation.variables)} />
                )
            }
        >
            <TeamFilterChip />
            <SummaryExport mutation={mutation} />
            <TableExports mutation={mutation} hasTeam={team !== undefined} />
            <RowGroup title={t('reports')}>
                <Row icon="user" title={t('pdfTitle')} subtitle={t('pdfSubtitle')} onPress={openPeople} />
            </RowGroup>
            <Banner
                icon="lock"
                title={t('privacyTitle')}
                message={t(hasFullScope ? 'privacyMessage' : 'scopes:exports')}
            />
        </Screen>
    );
}
