import type { Organisation } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import { ApiError } from '../../../http/errors.ts';

export async function getOrganisation(database: Database, orgId: string): Promise<Organisation> {
    const { scheduleEnabled, scheduleTime, scheduleWeekdays, scheduleIsLocalTime, timezone, ...organisation } =
        await database
            .selectFrom('organisations')
            .selectAll()
            .where('id', '=', orgId)
            .executeTakeFirstOrThrow(() => new ApiError('user_removed', 'the organisation has been deleted'));
    return {
        ...organisation,
        checkInSchedule: {
            enabled: scheduleEnabled,
            time: scheduleTime,
            weekdays: scheduleWeekdays,
            timezone,
            isLocalTime: scheduleIsLocalTime,
        },
    };
}
