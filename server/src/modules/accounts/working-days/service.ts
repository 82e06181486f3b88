import {
    DEFAULT_WORKING_DAYS,
    getCalendarDate,
    type WorkingDays,
    type workingDaysUpdateSchema,
} from '@nookwell/contract';
import type * as z from 'zod';
import type { ServerDependencies } from '../../../dependencies.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { lockUser } from '../members/user-state.ts';
import { isTimeZoneKnown } from '../organisations/time-zone.ts';
import { findCurrentPattern } from './queries.ts';

/** Applies from the user's date at receipt, also for a change that was queued earlier, so no past figure changes. */
export async function updateWorkingDays(
    { database, clock }: ServerDependencies,
    caller: MemberCaller,
    { timezone: deviceTimezone, ...changes }: z.output<typeof workingDaysUpdateSchema>
): Promise<WorkingDays> {
    const { orgId, userId } = caller;
    const isZoneUsable = deviceTimezone !== undefined && (await isTimeZoneKnown(database, deviceTimezone));
    return database.transaction().execute(async transaction => {
        await lockUser(transaction, orgId, userId);
        const current = await findCurrentPattern(transaction, userId);
        const timezone = isZoneUsable ? deviceTimezone : (current?.timezone ?? null);
        const today = getCalendarDate(clock.now(), (caller.isLocalTime && timezone) || caller.timezone);
        // After a move to the west, the current row can start tomorrow.
        const startDate = current && current.startDate > today ? current.startDate : today;
        const { weekdays, awayUntil } = { ...DEFAULT_WORKING_DAYS, ...current, ...changes };
        const values = { weekdays, awayUntil: awayUntil && awayUntil >= startDate ? awayUntil : null, timezone };

        await transaction
            .updateTable('workingPatterns')
            .set({ endDate: startDate })
            .where('userId', '=', userId)
            .where('endDate', 'is', null)
            .where('startDate', '<', startDate)
            .execute();
        await transaction
            .insertInto('workingPatterns')
            .values({ orgId, userId, startDate, ...values })
            .onConflict(conflict => conflict.columns(['userId', 'startDate']).doUpdateSet(values))
            .execute();
        return values;
    });
}
