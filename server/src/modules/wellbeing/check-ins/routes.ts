import { apiRoutes } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../../dependencies.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { registerRoute } from '../../../http/register-route.ts';
import { recordView } from '../../audit/access-history/record-access.ts';
import { getUser } from '../../accounts/members/queries.ts';
import { countDay, countOtherMoods, listDayAbsences, listDayCheckIns } from './day-queries.ts';
import { listCheckIns } from './queries.ts';
import { createCheckIn } from './service.ts';

export function registerCheckInRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
    const { database } = dependencies;

    function recordCheckInView(caller: MemberCaller, checkIns: { userId: string }[]) {
        const userIds = checkIns.map(checkIn => checkIn.userId);
        return recordView(dependencies, caller, 'check_ins', userIds);
    }

    registerRoute(app, apiRoutes.createCheckIn, async ({ caller, body, reply }) => {
        const { checkIn, isRepeat } = await createCheckIn(dependencies, caller, body);
        if (isRepeat) reply.code(200);
        return checkIn;
    });

    registerRoute(app, apiRoutes.listCheckIns, ({ caller, query }) => listCheckIns(database, caller.userId, query));

    registerRoute(app, apiRoutes.listPersonCheckIns, async ({ caller, params, query }) => {
        const person = await getUser(database, caller, params.id);
        const page = await listCheckIns(database, person.id, query);
        await recordCheckInView(caller, page.items);
        return page;
    });

    registerRoute(app, apiRoutes.getCheckInDay, async ({ caller, params, query }) => ({
        ...(await countDay(database, caller, params.date, query.teamId)),
        ...(await countOtherMoods(database, caller, params.date, query.teamId)),
    }));

    registerRoute(app, apiRoutes.listDayCheckIns, async ({ caller, params, query }) => {
        const page = await listDayCheckIns(database, caller, params.date, query);
        await recordCheckInView(caller, page.items);
        return page;
    });

    registerRoute(app, apiRoutes.listDayAbsences, ({ caller, params, query }) =>
        listDayAbsences(database, caller, params.date, query)
    );
}
