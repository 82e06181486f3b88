import {
    addCalendarDays,
    ENTRY_MOOD_DAY_COUNT,
    getCalendarDate,
    SIGNAL_KINDS,
    type SignalEntry,
} from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { ApiError } from '../../../http/errors.ts';
import { CHECK_IN_COLUMNS } from '../../wellbeing/check-ins/queries.ts';

const MAX_CHECK_IN_COUNT = 5;
const MAX_CONTACT_COUNT = 20;

/** Returns another active user who has had a signal, with an id of at most `lastSignalId` if that is given. */
export async function getEntryPerson(
    database: Database,
    caller: MemberCaller,
    userId: string,
    lastSignalId = Number.MAX_SAFE_INTEGER
): Promise<SignalEntry['person']> {
    if (userId === caller.userId) throw new ApiError('own_record', `user ${userId} is the caller`);
    const signals = database.selectFrom('signals').where('userId', '=', userId).where('id', '<=', lastSignalId);
    return database
        .selectFrom('users')
        .select(['id', 'displayName', 'email'])
        .where('id', '=', userId)
        .where('orgId', '=', caller.orgId)
        .where('removedAt', 'is', null)
        .where(eb => eb.exists(signals.select('id')))
        .executeTakeFirstOrThrow(() => new ApiError('not_found', `user ${userId} has no signal`));
}

async function listReasons(database: Database, userId: string) {
    const reasons = await database
        .selectFrom('signals')
        .select(({ fn }) => ['kind', 'questionText', 'optionLabel', fn.max('calendarDate').as('date')])
        .select(({ fn }) => fn.max('id').as('lastSignalId'))
        .where('userId', '=', userId)
        .where('isContacted', '=', false)
        .groupBy(['kind', 'questionText', 'optionLabel'])
        .orderBy('lastSignalId')
        .execute();
    return SIGNAL_KINDS.flatMap(kind => reasons.filter(reason => reason.kind === kind));
}

function selectCheckInsSince(database: Database, userId: string, startDate: string) {
    return (
        database
            .selectFrom('checkIns')
            .where('userId', '=', userId)
            .where('calendarDate', '>=', startDate)
            // This bound contains `startDate` in every time zone, and narrows the scan of the user's history.
            .where('createdAt', '>=', addCalendarDays(startDate, -1))
    );
}

export async function getSignalEntry(
    database: Database,
    caller: MemberCaller,
    userId: string,
    now: Date
): Promise<SignalEntry> {
    const person = await getEntryPerson(database, caller, userId);
    const reasons = await listReasons(database, userId);
    const startDate = addCalendarDays(getCalendarDate(now, caller.timezone), 1 - ENTRY_MOOD_DAY_COUNT);
    const recentCheckIns = selectCheckInsSince(database, userId, startDate);
    return {
        person,
        reasons,
        lastSignalId: reasons.length > 0 ? Math.max(...reasons.map(reason => reason.lastSignalId)) : null,
        moods: await recentCheckIns
            .select(({ fn }) => ['calendarDate as date', fn.min('mood').as('mood')])
            .groupBy('calendarDate')
            .orderBy('calendarDate')
            .execute(),
        checkIns: await recentCheckIns
            .select(CHECK_IN_COLUMNS)
            .where('isFlagged', '=', true)
            .where('note', 'is not', null)
            .orderBy('createdAt', 'desc')
            .limit(MAX_CHECK_IN_COUNT)
            .execute(),
        contacts: await database
            .selectFrom('signalContacts')
            .select(['id', 'authorName', 'note', 'createdAt'])
            .where('userId', '=', userId)
            .orderBy('createdAt', 'desc')
            .limit(MAX_CONTACT_COUNT)
            .execute(),
    };
}
