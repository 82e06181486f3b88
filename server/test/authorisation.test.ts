import { apiRoutes } from '@nookwell/contract';
import { expect, it } from 'vitest';
import { AUTHORISATION_MATRIX, CALLER_NAMES } from './authorisation-matrix.ts';
import { createOrganisationRecords } from './organisation-records.ts';
import { createPersonalRecords } from './personal-records.ts';
import { startTestServer } from './test-server.ts';
import { createSupportRequest } from './wellbeing-requests.ts';

const server = await startTestServer();

async function createFixture() {
    const { owner, addEmployee, addAdministrator } = await server.createOrganisation();
    const employee = await addEmployee({ displayName: 'Record Author' });
    const administrator = await addAdministrator();
    const removedAdministrator = await addAdministrator();
    await owner.callApi(apiRoutes.removePerson, { params: { id: removedAdministrator.user.id } });

    const employeeRecords = await createPersonalRecords(employee, owner, 'employee text');
    const administratorRecords = await createPersonalRecords(administrator, owner, 'administrator text');
    const restrictedRequest = await createSupportRequest(employee, {
        message: 'restricted text',
        readerIds: [owner.user.id],
    });
    const sharedRecords = {
        removedUser: removedAdministrator.user,
        questionIds: [employeeRecords.question.id, administratorRecords.question.id],
        ...(await createOrganisationRecords(owner, removedAdministrator.user)),
    };

    const { assessment, draft, riskItem, checkIn, supportRequest, user } = employeeRecords;
    const recordIds = [assessment, draft, riskItem, checkIn, supportRequest].map(record => record.id);
    const employeeTexts = ['employee text', user.displayName, user.email, ...recordIds];
    const organisationTexts = [...employeeTexts, 'administrator text', user.orgId, sharedRecords.invite.code];
    const records = { ...employeeRecords, ...sharedRecords };

    /** `hiddenTexts` must not occur in a successful response to that caller. */
    return {
        anonymous: { client: server.anonymous, records, hiddenTexts: organisationTexts },
        employee: { client: employee, records, hiddenTexts: ['Private note', 'administrator text'] },
        otherEmployee: { client: await addEmployee(), records, hiddenTexts: employeeTexts },
        administrator: {
            client: administrator,
            records,
            hiddenTexts: ['Private note on administrator text', draft.id],
        },
        administratorOnOwnRecord: {
            client: administrator,
            records: { ...administratorRecords, ...sharedRecords },
            hiddenTexts: ['Private note on administrator text'],
        },
        wellbeingAdministrator: {
            client: await addAdministrator({ adminScope: 'wellbeing' }),
            records,
            hiddenTexts: [draft.id],
        },
        workstationAdministrator: {
            client: await addAdministrator({ adminScope: 'workstation' }),
            records,
            hiddenTexts: ['Private note', draft.id, checkIn.id, supportRequest.id],
        },
        owner: { client: owner, records, hiddenTexts: [draft.id] },
        excludedAdministrator: {
            client: await addAdministrator(),
            records: { ...records, supportRequest: restrictedRequest },
            hiddenTexts: ['restricted text', restrictedRequest.id, draft.id],
        },
        otherOrganisationOwner: {
            client: (await server.createOrganisation({ name: 'Other Ltd' })).owner,
            records,
            hiddenTexts: organisationTexts,
        },
        removedAdministrator: { client: removedAdministrator, records, hiddenTexts: organisationTexts },
    };
}

let unchangedFixture;

/** Reuses the fixture until a request has changed it. */
async function sendAs(callerName: string, route, createRequest) {
    unchangedFixture ??= await createFixture();
    const { client, records, hiddenTexts } = unchangedFixture[callerName];
    const { status, text } = await client.requestRoute(route, createRequest?.(records));
    const isSuccess = status < 300;
    if (isSuccess && route.method !== 'GET' && route.requiredRole !== 'anonymous') unchangedFixture = undefined;
    return { status, leakedTexts: isSuccess ? hiddenTexts.filter(hiddenText => text.includes(hiddenText)) : [] };
}

it('has a row for every registered route', async () => {
    const { body } = await server.anonymous.sendRequest('GET', '/openapi.json');

    const routeNames = Object.values(body.paths).flatMap(path =>
        Object.values(path).map(({ operationId }) => operationId)
    );

    expect(Object.keys(AUTHORISATION_MATRIX).sort()).toEqual(routeNames.sort());
});

it.each(Object.entries(AUTHORISATION_MATRIX))('authorises %s', async (routeName, [expectedStatuses, createRequest]) => {
    const results = {};
    const expectedResults = {};

    for (const callerName of CALLER_NAMES) {
        results[callerName] = await sendAs(callerName, apiRoutes[routeName], createRequest);
        expectedResults[callerName] = { status: expectedStatuses[callerName], leakedTexts: [] };
    }

    expect(results).toEqual(expectedResults);
});
