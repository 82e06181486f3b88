import * as z from 'zod';
import { localIdSchema, markdownSchema, titleSchema } from './common.ts';

export const infoPageSchema = z.object({
    id: z.string(),
    orgId: z.string(),
    title: z.string(),
    markdown: z.string(),
    position: z.int(),
});
export type InfoPage = z.infer<typeof infoPageSchema>;

export const infoPageInputSchema = z.object({ title: titleSchema, markdown: markdownSchema });
export const infoPageCreationSchema = infoPageInputSchema.extend({ localId: localIdSchema.optional() });
