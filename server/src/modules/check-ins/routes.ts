import { apiRoutes } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../dependencies.ts';
import type { MemberCaller } from '../../http/caller.ts';
import { ApiError } from '../../http/errors.ts';
import { registerRoute } from '../../http/register-route.ts';
import { recordAccess } from '../access-history/record-access.ts';
import { getPerson } from '../people/queries.ts';
import { countDay, listDayAbsences, listDayCheckIns } from './day-queries.ts';
import { findCheckIn, insertCheckIn, listCheckIns } from './queries.ts';

export function registerCheckInRoutes(app: FastifyInstance, { database, clock }: ServerDependencies): void {
    function recordCheckInAccess(caller: MemberCaller, checkIns: { userId: string }[]) {
        return recordAccess(database, {
            caller,
            subjectIds: checkIns.map(checkIn => checkIn.userId),
            recordType: 'check_ins',
            accessType: 'opened',
            createdAt: clock.now().toISOString(),
        });
    }

    registerRoute(app, apiRoutes.createCheckIn, async ({ caller, body, reply }) => {
        const checkIn = await insertCheckIn(database, caller, body, clock.now());
        if (checkIn) return checkIn;

        const existingCheckIn = await findCheckIn(database, caller.userId, body.localId);
        if (!existingCheckIn) throw new ApiError('data_deleted', "createdAt is before the user's dataDeletedAt");
        reply.code(200);
        return existingCheckIn;
    });

    registerRoute(app, apiRoutes.listCheckIns, ({ caller, query }) => listCheckIns(database, caller.userId, query));

    registerRoute(app, apiRoutes.listPersonCheckIns, async ({ caller, params, query }) => {
        const person = await getPerson(database, caller, params.id, clock.now());
        const page = await listCheckIns(database, person.id, query);
        await recordCheckInAccess(caller, page.items);
        return page;
    });

    registerRoute(app, apiRoutes.getCheckInDay, ({ caller, params }) => countDay(database, caller, params.date));

    registerRoute(app, apiRoutes.listDayCheckIns, async ({ caller, params, query }) => {
        const page = await listDayCheckIns(database, caller.orgId, params.date, query);
        await recordCheckInAccess(caller, page.items);
        return page;
    });

    registerRoute(app, apiRoutes.listDayAbsences, ({ caller, params, query }) =>
        listDayAbsences(database, caller, params.date, query)
    );
}
