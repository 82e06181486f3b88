import * as z from 'zod';

/** In a request: the `version` of the record as it was read. */
export const versionInputSchema = z.int().min(0);

/** In a response. Versions start at 1, so a copy that a phone cached without one never counts as current. */
export const versionSchema = z.int().default(0);

/** The saved order of a list. */
export const orderSchema = z.object({ ids: z.array(z.string()), version: versionSchema });
export type Order = z.infer<typeof orderSchema>;
