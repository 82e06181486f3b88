import type { RetentionPeriods, RetentionPreview } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { selectQueue } from '../../wellbeing/support/queries.ts';
import { selectExpiredWeeks } from './check-ins.ts';
import { selectExpiredRequests } from './closed-requests.ts';
import { calculateCutoffs, type Cutoff } from './cutoffs.ts';
import { getNextRunTime } from './jobs.ts';
import { selectExpiredLeavers } from './leavers.ts';

interface CountQuery {
    executeTakeFirstOrThrow(): Promise<{ count: number | null }>;
}

async function countExpiredRecords(cutoff: Cutoff | null, selectCount: (cutoff: Cutoff) => CountQuery) {
    if (!cutoff) return null;
    const { count } = await selectCount(cutoff).executeTakeFirstOrThrow();
    return { cutoffDate: cutoff.date, count: count ?? 0 };
}

export async function previewRetention(
    database: Database,
    caller: MemberCaller,
    periods: Partial<RetentionPeriods>,
    now: Date
): Promise<RetentionPreview> {
    const cutoffs = calculateCutoffs(caller, periods, getNextRunTime(now));
    return {
        checkIns: await countExpiredRecords(cutoffs.checkIns, cutoff =>
            selectExpiredWeeks(database, cutoff).select(({ fn }) => fn.sum<number | null>('checkInCount').as('count'))
        ),
        closedRequests: await countExpiredRecords(cutoffs.closedRequests, cutoff =>
            selectExpiredRequests(database, cutoff)
                .select(({ fn }) => fn.countAll<number>().as('count'))
                .where('id', 'in', selectQueue(database, caller).select('supportRequests.id'))
        ),
        leavers: await countExpiredRecords(cutoffs.leavers, cutoff =>
            selectExpiredLeavers(database, cutoff).select(({ fn }) =>
                fn.count<number>('personId').distinct().as('count')
            )
        ),
    };
}
