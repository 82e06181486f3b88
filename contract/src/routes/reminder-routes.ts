import { idParamsSchema } from '../schemas/common.ts';
import {
    personReminderSchema,
    reminderAudienceSchema,
    reminderReachSchema,
    reminderSettingsSchema,
} from '../schemas/reminder.ts';
import type { RouteTable } from './route-definition.ts';

export const reminderRoutes = {
    getReminderReach: {
        method: 'GET',
        path: '/reminders/reach',
        summary: 'Count the people of a list whom a reminder would reach, and those it would not',
        requiredRole: 'admin',
        requiredScope: 'workstation',
        query: reminderAudienceSchema,
        status: 200,
        response: reminderReachSchema,
    },
    sendReminders: {
        method: 'POST',
        path: '/reminders',
        summary: 'E-mail the people of a list who have not joined or are due, nobody twice in 24 hours',
        requiredRole: 'admin',
        requiredScope: 'workstation',
        body: reminderAudienceSchema,
        status: 200,
        response: reminderReachSchema.pick({ recipientCount: true }),
    },
    getPersonReminder: {
        method: 'GET',
        path: '/users/:id/reminder',
        summary: 'Get when a person was last reminded, and whether they can be now',
        requiredRole: 'admin',
        requiredScope: 'workstation',
        params: idParamsSchema,
        status: 200,
        response: personReminderSchema,
    },
    remindPerson: {
        method: 'POST',
        path: '/users/:id/reminder',
        summary: 'E-mail a person about their assessment if the status is available, and return the new status',
        requiredRole: 'admin',
        requiredScope: 'workstation',
        params: idParamsSchema,
        status: 200,
        response: personReminderSchema,
    },
    getReminderSettings: {
        method: 'GET',
        path: '/reminders/settings',
        summary: 'Get whether automatic reminders are on',
        requiredRole: 'admin',
        requiredScope: 'workstation',
        status: 200,
        response: reminderSettingsSchema,
    },
    updateReminderSettings: {
        method: 'PUT',
        path: '/reminders/settings',
        summary: 'Switch automatic reminders on or off',
        requiredRole: 'owner',
        body: reminderSettingsSchema,
        status: 200,
        response: reminderSettingsSchema,
    },
} as const satisfies RouteTable;
