import { apiRoutes, getCalendarDate } from '@nookwell/contract';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { startTestServer } from '../../test/test-server.ts';
import {
    changeRole,
    createCheckIn,
    createRatedQuestion,
    removePerson,
    setRiskStatus,
    submitColours,
} from '../../test/wellbeing-requests.ts';

const server = await startTestServer();
const { database } = server;

/** Each entry pairs a stored summary with a recount from the source rows. */
const RECOUNTS = {
    supersededRisks: [
        sql`select id, superseded_at from risk_items`,
        sql`select risk_items.id, assessments.superseded_at from risk_items join assessments on assessments.id = assessment_id`,
    ],
    users: [
        sql`select id, last_assessment_at, overall_level, last_check_in_at from users`,
        sql`select users.id, submitted_at, assessments.overall_level,
                (select max(created_at) from check_ins where user_id = users.id)
            from users left join assessments on user_id = users.id and status = 'submitted'`,
    ],
    checkInWeeks: [
        sql`select user_id, week_start, check_in_count, mood_sum from check_in_weeks`,
        sql`select user_id, date_trunc('week', calendar_date)::date, count(*), sum(mood) from check_ins group by 1, 2`,
    ],
};

async function findDifferences() {
    const differences = [];
    for (const [name, [maintained, recounted]] of Object.entries(RECOUNTS)) {
        const { rows } = await sql`
            ((${maintained}) except (${recounted})) union all ((${recounted}) except (${maintained}))
        `.execute(database);
        differences.push(...rows.map(row => ({ name, ...row })));
    }
    return differences;
}

/** Counts the dashboard's figures from the source rows. No assessment expires during the test. */
async function recountDashboard(orgId) {
    const today = getCalendarDate(server.clock.now(), 'Europe/London');
    const { rows } = await sql`
        with members as (select * from users where org_id = ${orgId} and removed_at is null),
            employees as (select * from members where role = 'employee'),
            latest as (select * from assessments where status = 'submitted' and user_id in (select id from members))
        select (select count(*) from employees) as employee_count,
            (select count(distinct user_id) from check_ins
                where calendar_date = ${today} and user_id in (select id from employees)) as checked_in_today_count,
            (select count(*) from latest
                where user_id in (select id from employees where reassessment_reason is null)) as current_assessment_count,
            (select count(*) from latest where signed_off_at is null) as pending_review_count,
            (select count(*) from risk_items
                where status = 'open' and colour = 'red' and assessment_id in (select id from latest)) as open_red_count,
            (select count(*) from actions
                where completed_at is null and due_date < ${today} and user_id in (select id from members)) as overdue_action_count
    `.execute(database);
    return rows[0];
}

async function getLatestAssessment(member) {
    return (await member.callApi(apiRoutes.getAssessmentState)).latest;
}

async function updateFirstRisk(member, updateRisk) {
    const riskItem = (await getLatestAssessment(member))?.riskItems[0];
    if (riskItem) await updateRisk(riskItem);
}

/** `variant` is 0, 1 or 2. */
const OPERATIONS = {
    checkIn: ({ member, variant }) =>
        createCheckIn(member, {
            mood: variant + 1,
            createdAt: new Date(server.clock.now() - variant * 3 * 86_400_000).toISOString(),
        }),
    submit: ({ member, questions, variant }) =>
        submitColours(member, [questions[0], ['green', 'amber', 'red'][variant]], [questions[1], 'red']),
    setRiskStatus: ({ member, variant }) =>
        updateFirstRisk(member, risk => setRiskStatus(member, risk, variant ? 'resolved' : 'open')),
    scheduleAction: ({ owner, member, variant }) =>
        updateFirstRisk(member, async risk => {
            const { id } = await member.callApi(apiRoutes.requestAction, {
                params: { id: risk.id },
                body: { kind: 'advice' },
            });
            const body = { assigneeId: owner.user.id, dueDate: `2027-01-0${variant + 1}`, isCompleted: variant === 0 };
            const { version } = await owner.callApi(apiRoutes.getAction, { params: { id } });
            await owner.callApi(apiRoutes.updateAction, { params: { id }, body: { ...body, version } });
        }),
    signOff: async ({ owner, member }) => {
        const assessment = await getLatestAssessment(member);
        if (assessment) await owner.callApi(apiRoutes.signOffAssessment, { params: { id: assessment.id }, body: {} });
    },
    requestReassessment: ({ owner, member }) =>
        owner.callApi(apiRoutes.requestReassessment, { params: { id: member.user.id } }),
    changeRole: ({ owner, member, variant }) => changeRole(owner, member, variant ? 'employee' : 'admin'),
    erase: ({ owner, member, variant }) =>
        variant
            ? member.callApi([apiRoutes.deleteMyData, apiRoutes.deleteAccount][variant - 1])
            : removePerson(owner, member),
};

const stepArbitrary = fc.record({
    name: fc.constantFrom(...Object.keys(OPERATIONS), 'checkIn', 'checkIn', 'submit', 'submit'),
    memberIndex: fc.nat(3),
    variant: fc.nat(2),
});

/** A random step can be one that the API rejects, such as a second sign-off. A 5xx, as from a deadlock, is a failure. */
function ignoreRejection(error) {
    if (!/ returned 4\d\d: /.test(error.message)) throw error;
}

it('matches a recount after random batches of concurrent writes', { timeout: 180_000 }, async () => {
    const batchesArbitrary = fc.array(fc.array(stepArbitrary, { minLength: 3, maxLength: 8 }), {
        minLength: 6,
        maxLength: 8,
    });
    await fc.assert(
        fc.asyncProperty(batchesArbitrary, async batches => {
            const { owner, addEmployee } = await server.createOrganisation();
            const questions = [await createRatedQuestion(owner, 'desk'), await createRatedQuestion(owner, 'fire')];
            const members = await Promise.all([1, 2, 3, 4].map(() => addEmployee()));
            for (const steps of batches) {
                server.clock.advance({ hours: 17 });
                await Promise.all(
                    steps.map(({ name, memberIndex, variant }) =>
                        OPERATIONS[name]({ owner, member: members[memberIndex], questions, variant }).catch(
                            ignoreRejection
                        )
                    )
                );
                expect(await findDifferences()).toEqual([]);
                expect(await owner.callApi(apiRoutes.getDashboard)).toMatchObject(
                    await recountDashboard(owner.user.orgId)
                );
            }
        }),
        { seed: 20270113, numRuns: 12, endOnFailure: true }
    );
});
