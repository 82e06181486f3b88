import type { Team } from '@nookwell/contract';
import { useTableExport, type TableFormat, type TableName } from '@shared/hooks/exports/use-export';
import { useHasScope } from '@shared/hooks/session';
import { ErrorNotice, Row, RowGroup, SectionHeading, SegmentedControl, SwitchRow, type IconName } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportButton } from './ExportButton';

const FORMATS: TableFormat[] = ['xlsx', 'csv'];

const TABLES: { table: TableName; icon: IconName }[] = [
    { table: 'people', icon: 'users' },
    { table: 'risks', icon: 'alert-triangle' },
    { table: 'training', icon: 'play-circle' },
    { table: 'accidents', icon: 'activity' },
    { table: 'audit-log', icon: 'list' },
];

export function TableExports({ team }: { team: Team | undefined }) {
    const { t } = useTranslation('exports');
    const hasFullScope = useHasScope('all');
    const [format, setFormat] = useState<TableFormat>('xlsx');
    const [includeLeavers, setIncludeLeavers] = useState(false);
    const { mutate, error, isPending, variables } = useTableExport(team);
    const lastTable = variables?.table;
    const exportTable = (table: TableName) => mutate({ table, format, includeLeavers });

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
            <ErrorNotice error={error} onRetry={lastTable && (() => exportTable(lastTable))} />
            <RowGroup>
                {TABLES.filter(({ table }) => hasFullScope || table !== 'audit-log').map(({ table, icon }) => (
                    <Row
                        key={table}
                        icon={icon}
                        title={t(`tables.${table}.title`)}
                        subtitle={t(team && table === 'audit-log' ? 'teamAuditLog' : `tables.${table}.subtitle`)}
                        accessory={
                            <ExportButton
                                name={t(`tables.${table}.title`)}
                                isLoading={isPending && lastTable === table}
                                disabled={isPending && lastTable !== table}
                                onPress={() => exportTable(table)}
                            />
                        }
                    />
                ))}
            </RowGroup>
        </>
    );
}
