import { useNavigation } from '@react-navigation/native';
import { useExport, type ExportKind } from '@shared/hooks/reports/use-export';
import { useHasScope } from '@shared/hooks/session';
import { Banner, ErrorNotice, IconButton, Row, RowGroup, Screen, type IconName } from '@shared/ui';
import { useTranslation } from 'react-i18next';

const EXPORTS: { kind: ExportKind; icon: IconName }[] = [
    { kind: 'people', icon: 'users' },
    { kind: 'risks', icon: 'alert-triangle' },
    { kind: 'training', icon: 'play-circle' },
];

export function ExportList() {
    const { t } = useTranslation(['reports', 'scopes']);
    const hasFullScope = useHasScope('all');
    const navigation = useNavigation();
    const { mutate: exportFile, error, isPending, variables: lastKind } = useExport();
    const openPeople = () =>
        navigation.navigate('AdminTabs', { screen: 'People', params: { filter: 'all' } }, { pop: true });

    return (
        <Screen title={t('exports.title')}>
            <ErrorNotice error={error} onRetry={lastKind && (() => exportFile(lastKind))} />
            <RowGroup title={t('exports.spreadsheets')}>
                {EXPORTS.map(({ kind, icon }) => (
                    <Row
                        key={kind}
                        icon={icon}
                        title={t(`exports.${kind}.title`)}
                        subtitle={t(`exports.${kind}.subtitle`)}
                        accessory={
                            <IconButton
                                icon="share"
                                variant="primary"
                                label={t('exports.exportLabel', { name: t(`exports.${kind}.title`) })}
                                isLoading={isPending && lastKind === kind}
                                disabled={isPending && lastKind !== kind}
                                onPress={() => exportFile(kind)}
                            />
                        }
                    />
                ))}
            </RowGroup>
            <RowGroup title={t('exports.reports')}>
                <Row
                    icon="file-text"
                    title={t('exports.pdfTitle')}
                    subtitle={t('exports.pdfSubtitle')}
                    onPress={openPeople}
                />
            </RowGroup>
            <Banner
                icon="lock"
                title={t('exports.privacyTitle')}
                message={t(hasFullScope ? 'exports.privacyMessage' : 'scopes:exports')}
            />
        </Screen>
    );
}
