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

export type ExportRequest =
    { name: TableName; format: TableFormat; includeLeavers: boolean } | { name: 'compliance-summary'; period: Period };

/** Downloads one export at a time, and opens the share sheet with it. */
export function useExport(team: Team | undefined) {
    const shareDownload = useShareDownload();
    const { timezone } = useMe().organisation.checkInSchedule;
    return useMutation({
        mutationFn(request: ExportRequest) {
            const nameParts = ['nookwell', request.name, team?.name.toLowerCase() ?? ''];
            if (request.name === 'compliance-summary') {
                const { from, to } = request.period;
                const fileName = createFileName([...nameParts, from, to], 'pdf');
                return shareDownload(fileName, apiRoutes.exportComplianceSummary, {
                    query: { teamId: team?.id, from, to },
                });
            }
            const fileName = createFileName([...nameParts, getCalendarDate(new Date(), timezone)], request.format);
            const query = { teamId: team?.id, includeLeavers: String(request.includeLeavers) };
            return shareDownload(fileName, TABLE_ROUTES[request.name][request.format], { query });
        },
        onError(error) {
            // Another administrator has merged or deleted the team.
            if (hasErrorCode(error, 'not_found')) void invalidateRoutes(apiRoutes.listTeams);
        },
    });
}

export type ExportMutation = ReturnType<typeof useExport>;
