import * as z from 'zod';
import { riskColourSchema } from './common.ts';

/**
 * Risks and actions count within the caller's scope. A figure outside it is null. A team filter narrows everything but
 * the request counts and `setup`.
 */
export const dashboardSchema = z.object({
    /** Active users with the employee role: the denominator of `currentAssessmentCount`. */
    employeeCount: z.int(),
    /** The employees who are working today: the denominator of `checkedInTodayCount`. */
    workingTodayCount: z.int().nullable().default(null),
    /** Also null for a team with fewer than `MIN_PEOPLE_PER_AVERAGE` working employees. */
    checkedInTodayCount: z.int().nullable(),
    currentAssessmentCount: z.int().nullable(),
    openRedCount: z.int(),
    /** Sections that have an open risk, most red items first. */
    openRisksBySection: z.array(z.object({ section: z.string(), redCount: z.int(), amberCount: z.int() })),
    /** Unacknowledged requests, without the caller's own. */
    openRequestCount: z.int(),
    openUrgentRequestCount: z.int(),
    pendingReviewCount: z.int().nullable(),
    overdueActionCount: z.int(),
    setup: z.object({
        hasQuestions: z.boolean(),
        hasInvitedPeople: z.boolean(),
        hasSecondAdministrator: z.boolean(),
        hasSchedule: z.boolean(),
        hasSupportContact: z.boolean(),
    }),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

export const TREND_WEEK_COUNT = 12;

const trendWeekSchema = z.object({
    /** The Monday, `yyyy-MM-dd`. */
    weekStart: z.string(),
    /** Risk items that were open at the end of the week. */
    openRiskCount: z.int(),
    /**
     * The share of employees, 0 to 1, who checked in at least once in the week. Null for scope `workstation`, and for a
     * team with fewer than `MIN_PEOPLE_PER_AVERAGE` working employees.
     */
    checkInRate: z.number().nullable(),
    /**
     * Null for scope `workstation`, when fewer than `MIN_PEOPLE_PER_AVERAGE` people checked in, and when subtracting
     * the teams' averages from the organisation's would reveal the mood of so few.
     */
    averageMood: z.number().nullable(),
});
export type TrendWeek = z.infer<typeof trendWeekSchema>;

export const insightsSchema = z.object({
    /**
     * True for a team of fewer than `MIN_PEOPLE_PER_AVERAGE` employees, and for the smallest other team when so few
     * employees are outside the larger teams. Its trend and `commonRisks` omit confidential risks.
     */
    isSmallTeam: z.boolean().default(false),
    /** A confidential risk is withheld by the rule of `averageMood`, applied to the people who have it. */
    commonRisks: z.array(
        z.object({ title: z.string(), section: z.string(), colour: riskColourSchema, personCount: z.int() })
    ),
    /** `TREND_WEEK_COUNT` weeks up to the current one, oldest first. */
    weeks: z.array(trendWeekSchema),
    /** The `TREND_WEEK_COUNT` weeks before `weeks`. */
    previousWeeks: z.array(trendWeekSchema),
});
export type Insights = z.infer<typeof insightsSchema>;
