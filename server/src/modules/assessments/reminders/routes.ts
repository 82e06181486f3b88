import { apiRoutes } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../../dependencies.ts';
import { registerRoute } from '../../../http/register-route.ts';
import { getReminderReach } from './audience.ts';
import { getPersonReminder, remindPerson, sendReminders } from './service.ts';
import { getReminderSettings, setAutomaticReminders } from './settings.ts';

export function registerReminderRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
    const { database, clock } = dependencies;

    registerRoute(app, apiRoutes.getReminderReach, ({ caller, query }) =>
        getReminderReach(database, caller, query, clock.now())
    );

    registerRoute(app, apiRoutes.sendReminders, async ({ caller, body, reply }) => ({
        recipientCount: await sendReminders(dependencies, { ...caller, ipAddress: reply.request.ip }, body),
    }));

    registerRoute(app, apiRoutes.getPersonReminder, ({ caller, params }) =>
        getPersonReminder(database, caller, params.id, clock.now())
    );

    registerRoute(app, apiRoutes.remindPerson, ({ caller, params }) => remindPerson(dependencies, caller, params.id));

    registerRoute(app, apiRoutes.getReminderSettings, ({ caller }) => getReminderSettings(database, caller.orgId));

    registerRoute(app, apiRoutes.updateReminderSettings, async ({ caller, body }) => {
        await setAutomaticReminders(dependencies, caller, body.isAutomatic);
        return body;
    });
}
