import * as z from 'zod';
import { localIdSchema, markdownSchema, titleSchema } from './common.ts';
import { versionInputSchema, versionSchema } from './version.ts';

export const infoPageSchema = z.object({
    id: z.string(),
    orgId: z.string(),
    title: z.string(),
    markdown: z.string(),
    position: z.int(),
    version: versionSchema,
});
export type InfoPage = z.infer<typeof infoPageSchema>;

export const infoPageInputSchema = z.object({ title: titleSchema, markdown: markdownSchema });
export const infoPageCreationSchema = infoPageInputSchema.extend({ localId: localIdSchema.optional() });
export const infoPageUpdateSchema = infoPageInputSchema.extend({ version: versionInputSchema });
