import { apiRoutes } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../dependencies.ts';
import { registerRoute } from '../../http/register-route.ts';
import { countPeople, getPerson, listPeople } from './queries.ts';

export function registerPeopleRoutes(app: FastifyInstance, { database, clock }: ServerDependencies): void {
    registerRoute(app, apiRoutes.listPeople, ({ caller, query }) => listPeople(database, caller, query, clock.now()));

    registerRoute(app, apiRoutes.countPeople, ({ caller }) => countPeople(database, caller, clock.now()));

    registerRoute(app, apiRoutes.getPerson, ({ caller, params }) =>
        getPerson(database, caller, params.id, clock.now())
    );
}
