import * as z from 'zod';
import { idSchema, nameSchema } from './common.ts';
import { normalisePastedText } from './text.ts';
import { versionSchema } from './version.ts';

/** Names that differ only in case, spacing or Unicode composition have one key, and are one team. */
export function getTeamKey(name: string): string {
    // Upper case, because `ß` and `SS` have no common lower case.
    return normalisePastedText(name).replace(/\s/g, '').toUpperCase().normalize();
}

export const teamSchema = z.object({ id: z.string(), name: z.string(), version: versionSchema });
export type Team = z.infer<typeof teamSchema>;

export const teamInputSchema = z.object({ name: nameSchema });

/** A team's active members and unused invites. */
export const teamCountsSchema = z.object({ teamId: z.string(), memberCount: z.int(), inviteCount: z.int() });
export type TeamCounts = z.infer<typeof teamCountsSchema>;

/** The query parameter of every list and figure that the team filter applies to. An unknown id matches nobody. */
export const teamFilterSchema = z.object({ teamId: idSchema.optional() });
