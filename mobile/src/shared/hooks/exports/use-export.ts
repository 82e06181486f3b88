import { apiRoutes, getCalendarDate, type Team } from '@nookwell/contract';
import { hasErrorCode } from '@shared/api/errors';
import { invalidateRoutes } from '@shared/api/queries';
import { useMe } from '@shared/hooks/session';
import { createFileName } from '@shared/lib/exports/file-name';
import type { Period } from '@shared/lib/exports/periods';
import { useMutation } from '@tanstack/react-query';
import { useShareDownload } from './use-share-download';

const TABLE_ROUTES = {
    people: { xlsx: apiRoutes.exportPeopleWorkbook, csv: apiRoutes.exportPeople },
    risks: { xlsx: apiRoutes.exportRisksWorkbook, csv: apiRoutes.exportRisks },
    training: { xlsx: apiRoutes.exportTrainingWorkbook, csv: apiRoutes.exportTraining },
    accidents: { xlsx: apiRoutes.exportIncidentsWorkbook, csv: apiRoutes.exportIncidents },
    'audit-log': { xlsx: apiRoutes.exportAuditLogWorkbook, csv: apiRoutes.exportAuditLog },
};

export type TableName = keyof typeof TABLE_ROUTES;
export type TableFormat = 'xlsx' | 'csv';

type TableRequest = { table: TableName; format: TableFormat; includeLeavers: boolean };

function createExportName(name: string, team: Team | undefined, dates: string[], extension: string): string {
    return createFileName(['nookwell', name, team?.name.toLowerCase() ?? '', ...dates], extension);
}

/** Another administrator has merged or deleted the team. */
function refreshMissingTeam(error: Error): void {
    if (hasErrorCode(error, 'not_found')) void invalidateRoutes(apiRoutes.listTeams);
}

export function useTableExport(team: Team | undefined) {
    const shareDownload = useShareDownload();
    const { timezone } = useMe().organisation.checkInSchedule;
    return useMutation({
        mutationFn({ table, format, includeLeavers }: TableRequest) {
            const name = createExportName(table, team, [getCalendarDate(new Date(), timezone)], format);
            const query = { teamId: team?.id, includeLeavers: String(includeLeavers) };
            return shareDownload(name, TABLE_ROUTES[table][format], { query });
        },
        onError: refreshMissingTeam,
    });
}

export function useSummaryExport(team: Team | undefined) {
    const shareDownload = useShareDownload();
    return useMutation({
        mutationFn(period: Period) {
            const name = createExportName('compliance-summary', team, [period.from, period.to], 'pdf');
            return shareDownload(name, apiRoutes.exportComplianceSummary, { query: { teamId: team?.id, ...period } });
        },
        onError: refreshMissingTeam,
    });
}
