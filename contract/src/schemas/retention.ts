import * as z from 'zod';
import { versionInputSchema, versionSchema } from './version.ts';

const MAX_RETENTION_MONTHS = 120;
/** Exceeds the 24 weeks of Insights, whose risk trend reads the records of removed people. */
const MIN_LEAVER_MONTHS = 6;

const monthCountSchema = z.int().min(1).max(MAX_RETENTION_MONTHS);
const leaverMonthCountSchema = monthCountSchema.min(MIN_LEAVER_MONTHS);

/** Null keeps the records indefinitely. */
export const retentionPeriodsSchema = z.object({
    checkInMonths: monthCountSchema.nullable(),
    /** From the closure. */
    closedRequestMonths: monthCountSchema.nullable(),
    /** From the removal. */
    leaverMonths: leaverMonthCountSchema.nullable(),
});
export type RetentionPeriods = z.infer<typeof retentionPeriodsSchema>;

export const retentionPolicySchema = retentionPeriodsSchema.extend({
    /** Check-ins of earlier calendar dates have been deleted. It stays when the period is extended. */
    checkInsDeletedBefore: z.iso.date().nullable(),
    version: versionSchema,
});
export type RetentionPolicy = z.infer<typeof retentionPolicySchema>;

export const retentionUpdateSchema = retentionPeriodsSchema.extend({ version: versionInputSchema });

export const retentionPreviewQuerySchema = z.object({
    checkInMonths: z.coerce.number<number>().pipe(monthCountSchema).optional(),
    closedRequestMonths: z.coerce.number<number>().pipe(monthCountSchema).optional(),
    leaverMonths: z.coerce.number<number>().pipe(leaverMonthCountSchema).optional(),
});

/** Null for a period that is not set. */
const expiredRecordsSchema = z.object({ cutoffDate: z.iso.date(), count: z.int() }).nullable();

export const retentionPreviewSchema = z.object({
    checkIns: expiredRecordsSchema,
    /** Counts only the requests of which the caller is a reader. */
    closedRequests: expiredRecordsSchema,
    leavers: expiredRecordsSchema,
});
export type RetentionPreview = z.infer<typeof retentionPreviewSchema>;
