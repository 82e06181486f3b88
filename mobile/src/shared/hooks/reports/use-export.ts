import { apiRoutes, getCalendarDate, type Team } from '@nookwell/contract';
import { downloadFile } from '@shared/api/http-client';
import { useDeviceServices } from '@shared/context/device-services';
import { useMe } from '@shared/hooks/session';
import { useMutation } from '@tanstack/react-query';

const TABLE_ROUTES = {
    people: { xlsx: apiRoutes.exportPeopleWorkbook, csv: apiRoutes.exportPeople },
    risks: { xlsx: apiRoutes.exportRisksWorkbook, csv: apiRoutes.exportRisks },
    training: { xlsx: apiRoutes.exportTrainingWorkbook, csv: apiRoutes.exportTraining },
    accidents: { xlsx: apiRoutes.exportIncidentsWorkbook, csv: apiRoutes.exportIncidents },
    'audit-log': { xlsx: apiRoutes.exportAuditLogWorkbook, csv: apiRoutes.exportAuditLog },
};

export type TableName = keyof typeof TABLE_ROUTES;
export type TableFormat = 'xlsx' | 'csv';
/** Inclusive calendar dates. */
export type Period = { from: string; to: string };

type TableRequest = { table: TableName; format: TableFormat; includeLeavers: boolean };

/** The team's name is reduced to letters and digits, which every file system accepts. */
function createFileName(name: string, team: Team | undefined, dates: string[], extension: string): string {
    const teamWords =
        team?.name
            .toLowerCase()
            .slice(0, 40)
            .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
    return `${['nookwell', name, ...teamWords, ...dates].join('-')}.${extension}`;
}

/** Downloads one spreadsheet and opens the share sheet with it. */
export function useTableExport(team: Team | undefined) {
    const { files } = useDeviceServices();
    const { timezone } = useMe().organisation.checkInSchedule;
    return useMutation({
        async mutationFn({ table, format, includeLeavers }: TableRequest) {
            const route = TABLE_ROUTES[table][format];
            const query = { teamId: team?.id, includeLeavers: String(includeLeavers) };
            const bytes = await downloadFile(route, { query });
            const name = createFileName(table, team, [getCalendarDate(new Date(), timezone)], format);
            await files.shareFile({ name, mimeType: route.fileType, bytes });
        },
    });
}

/** Downloads the compliance summary and opens the share sheet with it. */
export function useSummaryExport(team: Team | undefined) {
    const { files } = useDeviceServices();
    return useMutation({
        async mutationFn(period: Period) {
            const route = apiRoutes.exportComplianceSummary;
            const bytes = await downloadFile(route, { query: { teamId: team?.id, ...period } });
            const name = createFileName('compliance-summary', team, [period.from, period.to], 'pdf');
            await files.shareFile({ name, mimeType: route.fileType, bytes });
        },
    });
}
