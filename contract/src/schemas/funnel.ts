import * as z from 'zod';
import { idSchema } from './common.ts';
import { inviteSchema } from './invite.ts';
import { teamSchema } from './team.ts';
import { peopleQuerySchema, personSchema } from './user.ts';

/** Each stage includes the people of the later ones. */
export const FUNNEL_STAGES = ['invited', 'joined', 'assessed', 'signed_off'] as const;

/** The stages, and the people who are short of one. `outstanding` is `not_joined` and `not_assessed` together. */
export const FUNNEL_FILTERS = ['outstanding', 'not_joined', 'not_assessed', ...FUNNEL_STAGES] as const;
const funnelFilterSchema = z.enum(FUNNEL_FILTERS);
export type FunnelFilter = z.infer<typeof funnelFilterSchema>;

/** The number of employees and employee invites that each filter lists. */
export const funnelSchema = z.record(funnelFilterSchema, z.int());
export type Funnel = z.infer<typeof funnelSchema>;

/** `team` is null for the people who have none. */
export const teamFunnelSchema = z.object({ team: teamSchema.nullable(), funnel: funnelSchema });
export type TeamFunnel = z.infer<typeof teamFunnelSchema>;

/** The `teamId` that selects the people without a team, in the funnel and its reminders. */
export const NO_TEAM_ID = 'none';

export const funnelTeamFilterSchema = z.object({ teamId: idSchema.or(z.literal(NO_TEAM_ID)).optional() });

export const funnelQuerySchema = peopleQuerySchema
    .pick({ cursor: true, limit: true, search: true })
    .extend({ filter: funnelFilterSchema, ...funnelTeamFilterSchema.shape });

/** An invite's `code` is null for an administrator whose scope does not cover invites. */
export const funnelEntrySchema = z.discriminatedUnion('type', [
    personSchema.extend({ type: z.literal('member') }),
    inviteSchema.extend({ type: z.literal('invite'), code: z.string().nullable() }),
]);
export type FunnelEntry = z.infer<typeof funnelEntrySchema>;
