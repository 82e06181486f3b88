import { getCalendarDate, isCheckInFlagged, type CheckIn, type checkInInputSchema } from '@nookwell/contract';
import type * as z from 'zod';
import type { ServerDependencies } from '../../../dependencies.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { resolveInputTime } from '../../accounts/members/queued-input.ts';
import { lockUser } from '../../accounts/members/user-state.ts';
import { CHECK_IN_COLUMNS, getCheckIn } from './queries.ts';
import { recordCheckInSignals } from './record-signals.ts';

/** A repeated `localId` returns the stored check-in. */
export function createCheckIn(
    { database, clock }: ServerDependencies,
    { orgId, userId, timezone, isLocalTime }: MemberCaller,
    input: z.output<typeof checkInInputSchema>
): Promise<{ checkIn: CheckIn; isRepeat: boolean }> {
    const ownTimezone = isLocalTime ? input.timezone : undefined;
    return database.transaction().execute(async transaction => {
        const user = await lockUser(transaction, orgId, userId);
        const now = clock.now();
        const createdAt = resolveInputTime(input.createdAt, user, now);
        const calendarDate = getCalendarDate(createdAt, ownTimezone ?? timezone);
        const checkIn = await transaction
            .insertInto('checkIns')
            .values({
                ...input,
                orgId,
                userId,
                createdAt,
                receivedAt: now.toISOString(),
                timezone: ownTimezone ?? null,
                calendarDate,
                isFlagged: isCheckInFlagged(input),
            })
            .onConflict(conflict => conflict.columns(['userId', 'localId']).doNothing())
            .returning(CHECK_IN_COLUMNS)
            .executeTakeFirst();
        if (checkIn) await recordCheckInSignals(transaction, checkIn, calendarDate);
        return { checkIn: checkIn ?? (await getCheckIn(transaction, userId, input.localId)), isRepeat: !checkIn };
    });
}
