import { apiRoutes } from '@nookwell/contract';
import { expect, it } from 'vitest';
import { AUTHORISATION_MATRIX } from '../../../../test/authorisation-matrix.ts';
import { createIncident } from '../../../../test/incident-requests.ts';
import { listAllPages } from '../../../../test/list-all-pages.ts';
import { createPersonalRecords } from '../../../../test/personal-records.ts';
import { startTestServer } from '../../../../test/test-server.ts';

const server = await startTestServer();

const EMPLOYEE_TEXT = 'employee text';
const READING_ROUTE_NAMES = [
    ...Object.keys(apiRoutes).filter(routeName => apiRoutes[routeName].method === 'GET'),
    'recordContact',
    'signOffAssessment',
    'updateAction',
    'updateIncident',
    'updateSupportRequest',
];

it("records every response that gives an administrator an employee's text, check-in or risk", async () => {
    const { owner, addEmployee } = await server.createOrganisation();
    const employee = await addEmployee();
    const records = await createPersonalRecords(employee, owner, EMPLOYEE_TEXT);
    records.incident = await createIncident(employee, { description: EMPLOYEE_TEXT });
    const confidentialTexts = [EMPLOYEE_TEXT, records.checkIn.id, records.riskItem.id];
    const countAccessEvents = async () => (await listAllPages(employee, apiRoutes.listAccessEvents)).length;
    const isRecordedByRoute = {};

    for (const routeName of READING_ROUTE_NAMES) {
        // A repeat within 10 minutes is the same visit.
        server.clock.advance({ minutes: 11 });
        const previousCount = await countAccessEvents();
        const [, createRequest] = AUTHORISATION_MATRIX[routeName];
        const { text } = await owner.requestRoute(apiRoutes[routeName], createRequest?.(records));
        if (confidentialTexts.some(confidentialText => text.includes(confidentialText))) {
            isRecordedByRoute[routeName] = (await countAccessEvents()) > previousCount;
        }
    }

    expect(isRecordedByRoute).toEqual({
        exportIncidents: true,
        exportPersonData: true,
        exportRisks: true,
        getAction: true,
        getAssessment: true,
        getRiskRecord: true,
        getIncident: true,
        getSignalEntry: true,
        getSupportRequest: true,
        listActions: true,
        listDayCheckIns: true,
        listIncidents: true,
        listOpenRisks: true,
        listPersonCheckIns: true,
        recordContact: true,
        signOffAssessment: true,
        updateAction: true,
        updateIncident: true,
        updateSupportRequest: true,
    });
});
