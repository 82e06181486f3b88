import { apiRoutes } from '@nookwell/contract';
import { expect, it } from 'vitest';
import {
    createAnswer,
    createOrganisationWithQuestion,
    createOrganisationWithRisk,
    resolveRisk,
    submitAnswers,
} from '../../../../test/assessment-fixtures.ts';
import { startTestServer } from '../../../../test/test-server.ts';

const server = await startTestServer();

async function createResolvedRisk() {
    const fixture = await createOrganisationWithRisk(server);
    return { ...fixture, riskItem: await resolveRisk(fixture.employee, fixture.riskItem, 'Fitted') };
}

const confirmRisk = (administrator, { id, resolvedAt }) =>
    administrator.requestRoute(apiRoutes.confirmRisk, { params: { id }, body: { resolvedAt } });
const reopenRisk = (administrator, { id, resolvedAt }, comment = 'Upstairs too') =>
    administrator.requestRoute(apiRoutes.reopenRisk, { params: { id }, body: { resolvedAt, comment } });
const listUncheckedIds = async administrator =>
    (await administrator.callApi(apiRoutes.listUncheckedRisks)).items.map(risk => risk.id);
const getRecord = (member, { id }) => member.callApi(apiRoutes.getRiskRecord, { params: { id } });
const listEventTypes = async (member, riskItem) =>
    (await getRecord(member, riskItem)).timeline.map(event => event.type);

it('lists a resolved red risk until it is confirmed', async () => {
    const { owner, riskItem } = await createResolvedRisk();
    expect(await listUncheckedIds(owner)).toEqual([riskItem.id]);

    await confirmRisk(owner, riskItem);

    expect(await listUncheckedIds(owner)).toEqual([]);
});

it('does not list a resolved amber risk', async () => {
    const { owner, employee, question } = await createOrganisationWithQuestion(server);
    const { riskItems } = await submitAnswers(employee, [createAnswer(question, 'amber')]);

    await resolveRisk(employee, riskItems[0], 'Done');

    expect(await listUncheckedIds(owner)).toEqual([]);
});

it('does not list a risk outside the scope', async () => {
    const { addAdministrator } = await createResolvedRisk();

    expect(await listUncheckedIds(await addAdministrator({ adminScope: 'wellbeing' }))).toEqual([]);
});

it('records one confirmation when two administrators confirm together', async () => {
    const { owner, addAdministrator, riskItem } = await createResolvedRisk();
    const administrator = await addAdministrator();

    await Promise.all([confirmRisk(owner, riskItem), confirmRisk(administrator, riskItem)]);

    expect(await listEventTypes(owner, riskItem)).toEqual(['found', 'resolved', 'confirmed']);
});

it('rejects the confirmation of a risk that another administrator has reopened', async () => {
    const { owner, addAdministrator, riskItem } = await createResolvedRisk();
    await reopenRisk(await addAdministrator(), riskItem);

    expect((await confirmRisk(owner, riskItem)).body.code).toBe('risk_changed');
});

it('shows the employee the comment of a reopening', async () => {
    const { owner, employee, riskItem } = await createResolvedRisk();

    await reopenRisk(owner, riskItem);

    expect((await employee.callApi(apiRoutes.listRiskItems)).items).toMatchObject([
        { status: 'open', resolvedAt: null, reopenComment: 'Upstairs too' },
    ]);
});

it('records a repeated reopening once', async () => {
    const { owner, riskItem } = await createResolvedRisk();

    await reopenRisk(owner, riskItem);
    await reopenRisk(owner, riskItem);

    expect(await listEventTypes(owner, riskItem)).toEqual(['found', 'resolved', 'reopened']);
});

it('keeps the reopened resolution in the timeline', async () => {
    const { owner, employee, riskItem } = await createResolvedRisk();

    await reopenRisk(owner, riskItem);

    expect((await getRecord(owner, riskItem)).timeline).toMatchObject([
        { type: 'found', actorName: employee.user.displayName },
        { type: 'resolved', actorName: employee.user.displayName, note: 'Fitted' },
        { type: 'reopened', actorName: owner.user.displayName, note: 'Upstairs too' },
    ]);
});

it('requires a comment to reopen', async () => {
    const { owner, riskItem } = await createResolvedRisk();

    expect((await reopenRisk(owner, riskItem, ' ')).status).toBe(400);
});

it.each([
    ['that saw no reopening, whatever its clock says', { seenReopenedAt: null, createdAt: '2099-01-01T00:00:00Z' }],
    ['without seenReopenedAt that was tapped earlier', { createdAt: '2020-01-01T00:00:00Z' }],
])('rejects a resolution %s', async (_description, fields) => {
    const { owner, employee, riskItem } = await createResolvedRisk();
    await reopenRisk(owner, riskItem);

    const { body } = await employee.requestRoute(apiRoutes.updateRiskItem, {
        params: riskItem,
        body: { status: 'resolved', ...fields },
    });

    expect(body.code).toBe('risk_reopened');
});

it('lists a risk again when it is resolved after the reopening was seen', async () => {
    const { owner, employee, riskItem } = await createResolvedRisk();
    const { body: record } = await reopenRisk(owner, riskItem);

    const body = { status: 'resolved', seenReopenedAt: record.reopenedAt };
    await employee.callApi(apiRoutes.updateRiskItem, { params: riskItem, body });

    expect(await listUncheckedIds(owner)).toEqual([riskItem.id]);
});

it('clears the confirmation when the employee undoes the resolution', async () => {
    const { owner, employee, riskItem } = await createResolvedRisk();
    await confirmRisk(owner, riskItem);

    await employee.callApi(apiRoutes.updateRiskItem, { params: riskItem, body: { status: 'open' } });

    expect((await getRecord(owner, riskItem)).confirmedAt).toBeNull();
});

it('deletes the note from the timeline when the employee undoes the resolution', async () => {
    const { owner, employee, riskItem } = await createResolvedRisk();

    await employee.callApi(apiRoutes.updateRiskItem, { params: riskItem, body: { status: 'open' } });

    expect(JSON.stringify(await getRecord(owner, riskItem))).not.toContain('Fitted');
});

it('lets a sole administrator confirm their own risk', async () => {
    const { owner, question } = await createOrganisationWithQuestion(server);
    const { riskItems } = await submitAnswers(owner, [createAnswer(question, 'red')]);

    expect((await confirmRisk(owner, await resolveRisk(owner, riskItems[0], 'Done'))).status).toBe(200);
});

it("does not reopen a removed person's risk", async () => {
    const { owner, employee, riskItem } = await createResolvedRisk();
    await owner.callApi(apiRoutes.removePerson, { params: employee.user });

    expect((await reopenRisk(owner, riskItem)).status).toBe(404);
});

it('mails the employee about a reopening without its content', async () => {
    const { owner, employee, riskItem } = await createResolvedRisk();

    await reopenRisk(owner, riskItem);
    await server.waitForJobs();

    const mails = server.mailer.getMailsTo(employee.email);
    expect(mails).toMatchObject([{ subject: 'There is news about your workplace' }]);
    expect(JSON.stringify(mails)).not.toMatch(/Upstairs|Desk red|reopen/i);
});
