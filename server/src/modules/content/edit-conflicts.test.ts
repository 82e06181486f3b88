import { apiRoutes } from '@nookwell/contract';
import { describe, expect, it } from 'vitest';
import { addGuide, addInfoPage, addQuestion, listAuditEvents } from '../../../test/assessment-fixtures.ts';
import { startTestServer } from '../../../test/test-server.ts';

const server = await startTestServer();

function createRecordRequest(record) {
    return { params: { id: record.id }, body: record };
}

function createOrderRequest({ items, orderVersion }) {
    return { body: { ids: items.map(item => item.id), version: orderVersion } };
}

const getOrganisation = async owner => (await owner.callApi(apiRoutes.getMe)).organisation;

// Each entry reads a record as an editor does, and returns the request that saves it.
const REQUEST_FACTORIES = {
    updateQuestion: async owner => createRecordRequest(await addQuestion(owner, 'Desk')),
    updateTrainingItem: async owner => createRecordRequest(await addGuide(owner)),
    updateInfoPage: async owner => createRecordRequest(await addInfoPage(owner, 'Page')),
    reorderQuestions: async owner => createOrderRequest(await owner.callApi(apiRoutes.listQuestions)),
    reorderInfoPages: async owner => createOrderRequest(await owner.callApi(apiRoutes.listInfoPages)),
    updateOrganisation: async owner => ({ body: await getOrganisation(owner) }),
    async updateSchedule(owner) {
        const { checkInSchedule, version } = await getOrganisation(owner);
        return { body: { ...checkInSchedule, version } };
    },
};

describe.each(Object.entries(REQUEST_FACTORIES))('%s', (routeName, createRequest) => {
    const route = apiRoutes[routeName];

    async function createFixture() {
        const { owner } = await server.createOrganisation();
        return { owner, request: await createRequest(owner) };
    }

    it('returns the version that the next save needs', async () => {
        const { owner, request } = await createFixture();

        const { version } = await owner.callApi(route, request);

        const response = await owner.requestRoute(route, { ...request, body: { ...request.body, version } });
        expect(response).toMatchObject({ status: 200, body: { version: request.body.version + 2 } });
    });

    it('accepts one of several simultaneous saves of one version', async () => {
        const { owner, request } = await createFixture();

        const responses = await Promise.all([1, 2, 3].map(() => owner.requestRoute(route, request)));

        expect(responses.map(({ status, body }) => body.code ?? status).sort()).toEqual([
            200,
            'edit_conflict',
            'edit_conflict',
        ]);
    });

    it('returns 400 without a version', async () => {
        const { owner, request } = await createFixture();

        const response = await owner.requestRoute(route, { ...request, body: { ...request.body, version: undefined } });

        expect(response).toMatchObject({ status: 400, body: { message: expect.stringContaining('version') } });
    });

    it('writes an audit event for the save, and none for a conflict', async () => {
        const { owner, request } = await createFixture();
        const previousEvents = await listAuditEvents(owner);

        await owner.callApi(route, request);
        await owner.requestRoute(route, request);

        expect(await listAuditEvents(owner)).toHaveLength(previousEvents.length + 1);
    });
});

it("keeps the first of two administrators' saves of a question", async () => {
    const { owner, addAdministrator } = await server.createOrganisation();
    const administrator = await addAdministrator();
    const question = await addQuestion(owner, 'Desk');
    await owner.callApi(apiRoutes.updateQuestion, createRecordRequest({ ...question, text: 'First?' }));

    await administrator.requestRoute(apiRoutes.updateQuestion, createRecordRequest({ ...question, text: 'Second?' }));

    expect((await owner.callApi(apiRoutes.listQuestions)).items).toMatchObject([{ text: 'First?', version: 2 }]);
});

it('rejects a copy of a question from before the deletion of its linked guide', async () => {
    const { owner } = await server.createOrganisation();
    const guide = await addGuide(owner);
    const question = await addQuestion(owner, 'Desk', { trainingIds: [guide.id] });
    await owner.callApi(apiRoutes.deleteTrainingItem, { params: guide });

    const response = await owner.requestRoute(apiRoutes.updateQuestion, createRecordRequest(question));

    expect(response.body.code).toBe('edit_conflict');
});

it('rejects a question order from before a change of section', async () => {
    const { owner } = await server.createOrganisation();
    const question = await addQuestion(owner, 'Desk');
    const orderRequest = createOrderRequest(await owner.callApi(apiRoutes.listQuestions));
    await owner.callApi(apiRoutes.updateQuestion, createRecordRequest({ ...question, section: 'fire' }));

    expect((await owner.requestRoute(apiRoutes.reorderQuestions, orderRequest)).body.code).toBe('edit_conflict');
});

it('names the guide in the audit events of its creation, edit and deletion', async () => {
    const { owner } = await server.createOrganisation();
    const guide = await addGuide(owner, 'Guide');

    await owner.callApi(apiRoutes.updateTrainingItem, createRecordRequest({ ...guide, title: 'New guide' }));
    await owner.callApi(apiRoutes.deleteTrainingItem, { params: guide });

    expect(await listAuditEvents(owner)).toMatchObject([
        { type: 'training_created', detail: 'Guide' },
        { type: 'training_edited', detail: 'New guide' },
        { type: 'training_deleted', detail: 'New guide' },
    ]);
});

it('names the page in the audit events of its creation, edit and deletion', async () => {
    const { owner } = await server.createOrganisation();
    const page = await addInfoPage(owner, 'Page');

    await owner.callApi(apiRoutes.updateInfoPage, createRecordRequest({ ...page, title: 'New page' }));
    await owner.callApi(apiRoutes.deleteInfoPage, { params: page });

    expect(await listAuditEvents(owner)).toMatchObject([
        { type: 'page_created', detail: 'Page' },
        { type: 'page_edited', detail: 'New page' },
        { type: 'page_deleted', detail: 'New page' },
    ]);
});
