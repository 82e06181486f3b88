import * as z from 'zod';
import { calendarDateSchema } from './common.ts';
import { deviceTimezoneSchema, weekdaysInputSchema } from './organisation.ts';

export const workingDaysSchema = z.object({
    /** ISO 8601: 1 is Monday, 7 is Sunday. */
    weekdays: z.array(z.int()),
    /** The last day away, `yyyy-MM-dd`. It may have passed. */
    awayUntil: z.string().nullable(),
});
export type WorkingDays = z.infer<typeof workingDaysSchema>;

/** An omitted field keeps its value. */
export const workingDaysUpdateSchema = z.object({
    weekdays: weekdaysInputSchema.min(1).optional(),
    awayUntil: calendarDateSchema.nullable().optional(),
    timezone: deviceTimezoneSchema,
});
