import { apiRoutes } from '@nookwell/contract';
import { expect, it } from 'vitest';
import { createScopedOrganisation } from '../../../../test/scope-fixtures.ts';
import { createTestEmail, startTestServer } from '../../../../test/test-server.ts';

const server = await startTestServer();

const changeRole = (caller, member, body) =>
    caller.requestRoute(apiRoutes.changeRole, { params: { id: member.user.id }, body });

const getScope = async member => (await member.callApi(apiRoutes.getMe)).user.adminScope;

const assignAction = (caller, { id, version }, assignee) =>
    caller.requestRoute(apiRoutes.updateAction, {
        params: { id },
        body: { assigneeId: assignee.user.id, dueDate: null, isCompleted: false, version },
    });

const getAssignee = async (caller, { id }) => (await caller.callApi(apiRoutes.getAction, { params: { id } })).assignee;

it('applies a new scope to the next request', async () => {
    const { owner, addAdministrator } = await server.createOrganisation();
    const administrator = await addAdministrator();

    await changeRole(owner, administrator, { adminScope: 'wellbeing' });

    expect((await administrator.requestRoute(apiRoutes.listReviews)).status).toBe(403);
});

it('promotes with a scope in one step', async () => {
    const { owner, employee } = await createScopedOrganisation(server);

    const { body } = await changeRole(owner, employee, { role: 'admin', adminScope: 'workstation' });

    expect(body).toMatchObject({ role: 'admin', adminScope: 'workstation' });
});

it('audits a repeated change of scope once', async () => {
    const { owner, wellbeing } = await createScopedOrganisation(server);
    await changeRole(owner, wellbeing, { adminScope: 'all' });
    await changeRole(owner, wellbeing, { adminScope: 'all' });

    const { items } = await owner.callApi(apiRoutes.listAuditEvents);

    expect(items.filter(event => event.type === 'scope_changed')).toMatchObject([
        { actorName: 'Owner', subjectName: 'Wellbeing', detail: 'all' },
    ]);
});

it("rejects widening the caller's own scope", async () => {
    const { wellbeing } = await createScopedOrganisation(server);

    expect((await changeRole(wellbeing, wellbeing, { adminScope: 'all' })).status).toBe(403);
});

it('rejects a change of scope by an administrator with scope all', async () => {
    const { wellbeing, addAdministrator } = await createScopedOrganisation(server);

    expect((await changeRole(await addAdministrator(), wellbeing, { adminScope: 'all' })).status).toBe(403);
});

it('keeps the scope through a demotion and a promotion', async () => {
    const { wellbeing, addAdministrator } = await createScopedOrganisation(server);
    const administrator = await addAdministrator();

    await changeRole(administrator, wellbeing, { role: 'employee' });
    await changeRole(administrator, wellbeing, { role: 'admin' });

    expect(await getScope(wellbeing)).toBe('wellbeing');
});

it.each([
    ['a scope for an employee', { adminScope: 'wellbeing' }],
    ['an unknown scope', { role: 'admin', adminScope: 'payroll' }],
    ['an empty change', {}],
])('returns 400 for %s', async (_title, body) => {
    const { owner, addEmployee } = await server.createOrganisation();

    expect((await changeRole(owner, await addEmployee(), body)).status).toBe(400);
});

it('rejects narrowing the owner', async () => {
    const { owner } = await server.createOrganisation();

    expect((await changeRole(owner, owner, { adminScope: 'wellbeing' })).body.code).toBe('owner_must_transfer');
});

it('gives a new owner scope all', async () => {
    const { owner, workstation } = await createScopedOrganisation(server);

    await owner.callApi(apiRoutes.transferOwnership, { body: { userId: workstation.user.id } });

    expect(await getScope(workstation)).toBe('all');
});

it('revokes the invites for administrators that a narrowed administrator sent', async () => {
    const { owner, addAdministrator } = await server.createOrganisation();
    const administrator = await addAdministrator();
    for (const role of ['admin', 'employee']) {
        await administrator.callApi(apiRoutes.createInvite, { body: { email: createTestEmail(), role } });
    }

    await changeRole(owner, administrator, { adminScope: 'workstation' });

    expect((await owner.callApi(apiRoutes.listInvites)).items).toMatchObject([{ role: 'employee' }]);
});

it('unassigns only the actions that the narrowed scope cannot see', async () => {
    const { owner, addAdministrator, submitAssessment } = await createScopedOrganisation(server);
    const administrator = await addAdministrator();
    const { actions } = await submitAssessment({ workstation: 'red', wellbeing: 'red' });
    await assignAction(owner, actions.wellbeing, administrator);
    await assignAction(owner, actions.workstation, administrator);

    await changeRole(owner, administrator, { adminScope: 'workstation' });

    expect(await getAssignee(owner, actions.wellbeing)).toBeNull();
    expect(await getAssignee(owner, actions.workstation)).toMatchObject({ id: administrator.user.id });
});

it('unassigns an action whose question becomes confidential', async () => {
    const { owner, workstation, questions, submitAssessment } = await createScopedOrganisation(server);
    const { actions } = await submitAssessment({ workstation: 'red', wellbeing: 'green' });
    await assignAction(owner, actions.workstation, workstation);
    const body = { ...questions.workstation, isConfidential: true };

    await owner.callApi(apiRoutes.updateQuestion, { params: { id: body.id }, body });

    expect(await getAssignee(owner, actions.workstation)).toBeNull();
});

it('rejects an assignee who cannot see the action', async () => {
    const { owner, workstation, submitAssessment } = await createScopedOrganisation(server);
    const { actions } = await submitAssessment({ workstation: 'green', wellbeing: 'red' });

    expect((await assignAction(owner, actions.wellbeing, workstation)).status).toBe(400);
});

it("rejects lifting a question's confidentiality with scope workstation", async () => {
    const { workstation, questions } = await createScopedOrganisation(server);
    const body = { ...questions.wellbeing, isConfidential: false };

    const { status } = await workstation.requestRoute(apiRoutes.updateQuestion, { params: { id: body.id }, body });

    expect(status).toBe(403);
});

it('lets the owner sign off their own assessment when no other scope covers it', async () => {
    const { owner, workstation, submitAssessment } = await createScopedOrganisation(server);
    await changeRole(owner, workstation, { adminScope: 'wellbeing' });
    const { id } = await submitAssessment({ workstation: 'green', wellbeing: 'green' }, owner);

    const { signOff } = await owner.callApi(apiRoutes.signOffAssessment, { params: { id }, body: {} });

    expect(signOff.isSelfSigned).toBe(true);
});

it('gives an invited administrator their scope from the start', async () => {
    const { owner } = await server.createOrganisation();
    const recipient = await server.signInAsVerified();
    const body = { email: recipient.email, role: 'admin', adminScope: 'wellbeing' };
    const { code } = await owner.callApi(apiRoutes.createInvite, { body });

    const { user } = await recipient.callApi(apiRoutes.acceptInvite, {
        body: { inviteCode: code, displayName: 'Name' },
    });

    expect(user).toMatchObject({ role: 'admin', adminScope: 'wellbeing' });
});

it('rejects an invite with a scope from anyone but the owner', async () => {
    const administrator = await (await server.createOrganisation()).addAdministrator();
    const body = { email: createTestEmail(), role: 'admin', adminScope: 'all' };

    expect((await administrator.requestRoute(apiRoutes.createInvite, { body })).status).toBe(403);
});

it("keeps the owner's choice of scope when another administrator replaces the invite", async () => {
    const { owner, addAdministrator } = await server.createOrganisation();
    const body = { email: createTestEmail(), role: 'admin' };
    await owner.callApi(apiRoutes.createInvite, { body: { ...body, adminScope: 'workstation' } });

    const invite = await (await addAdministrator()).callApi(apiRoutes.createInvite, { body });

    expect(invite.adminScope).toBe('workstation');
});
