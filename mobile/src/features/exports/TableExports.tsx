import type { ExportMutation, TableFormat, TableName } from '@shared/hooks/exports/use-export';
import { useHasScope } from '@shared/hooks/session';
import { Row, RowGroup, SectionHeading, SegmentedControl, SwitchRow, type IconName } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportButton } from './ExportButton';

const FORMATS: TableFormat[] = ['xlsx', 'csv'];

const TABLES: { table: TableName; icon: IconName }[] = [
    { table: 'people', icon: 'users' },
    { table: 'risks', icon: 'alert-triangle' },
    { table: 'training', icon: 'play-circle' },
    { table: 'accidents', icon: 'alert-octagon' },
    { table: 'audit-log', icon: 'list' },
];

export function TableExports({ mutation, hasTeam }: { mutation: ExportMutation; hasTeam: boolean }) {
    const { t } = useTranslation('exports');
    const hasFullScope = useHasScope('all');
    const [format, setFormat] = useState<TableFormat>('xlsx');
    const [includeLeavers, setIncludeLeavers] = useState(false);

    return (
        <>
            <SectionHeading title={t('spreadsheets')} />
            <SegmentedControl
                label={t('format.label')}
                options={FORMATS.map(value => ({ value, label: t(`format.${value}`) }))}
                value={format}
                onChange={setFormat}
            />
            <RowGroup>
                <SwitchRow
                    title={t('leavers.title')}
                    subtitle={t('leavers.subtitle')}
                    value={includeLeavers}
                    onValueChange={setIncludeLeavers}
                />
            </RowGroup>
            <RowGroup>
                {TABLES.filter(({ table }) => hasFullScope || table !== 'audit-log').map(({ table, icon }) => (
                    <Row
                        key={table}
                        icon={icon}
                        title={t(`tables.${table}.title`)}
                        subtitle={t(hasTeam && table === 'audit-log' ? 'teamAuditLog' : `tables.${table}.subtitle`)}
                        accessory={
                            <ExportButton
                                title={t(`tables.${table}.title`)}
                                mutation={mutation}
                                request={{ name: table, format, includeLeavers }}
                            />
                        }
                    />
                ))}
            </RowGroup>
        </>
    );
}
