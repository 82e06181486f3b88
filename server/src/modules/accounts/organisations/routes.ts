import { apiRoutes } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../../dependencies.ts';
import { registerRoute } from '../../../http/register-route.ts';
import { deleteOrganisation } from './deletion.ts';
import { createOrganisation, updateOrganisation } from './service.ts';

export function registerOrganisationRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
    registerRoute(app, apiRoutes.createOrganisation, ({ caller, body }) =>
        createOrganisation(dependencies, caller, body)
    );

    registerRoute(app, apiRoutes.updateOrganisation, ({ caller, body }) =>
        updateOrganisation(dependencies, caller, 'settings_changed', {
            ...body,
            supportContacts: body.supportContacts && JSON.stringify(body.supportContacts),
        })
    );

    registerRoute(app, apiRoutes.updateSchedule, ({ caller, body }) =>
        updateOrganisation(dependencies, caller, 'schedule_changed', {
            scheduleEnabled: body.enabled,
            scheduleTime: body.time,
            scheduleWeekdays: body.weekdays,
            scheduleIsLocalTime: body.isLocalTime,
            timezone: body.timezone,
            version: body.version,
        })
    );

    registerRoute(app, apiRoutes.deleteOrganisation, ({ caller, body }) =>
        deleteOrganisation(dependencies, caller, body.name)
    );
}
