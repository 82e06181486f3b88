import { apiRoutes } from '@nookwell/contract';
import { describe, expect, it } from 'vitest';
import { createAnswer, submitAnswers } from '../assessment-fixtures.ts';
import { createCheckIn, createSupportRequest, updateSupportRequest } from '../wellbeing-requests.ts';
import { startUpgradedServer } from './start-upgraded-server.ts';

describe.each([
    { version: '1.1.0', reader: 'owner', readerName: 'Owner' },
    { version: '1.2.0', reader: 'reader', readerName: 'Reader' },
])('the database of $version', async ({ version, reader, readerName }) => {
    const { manifest, createClient } = await startUpgradedServer(version);
    const employee = createClient('employee');

    it('returns the released check-in when its localId is repeated', async () => {
        const [checkIn] = (await employee.callApi(apiRoutes.listCheckIns)).items;

        expect(await createCheckIn(employee, { localId: checkIn.localId })).toEqual(checkIn);
    });

    it('returns the released support request when its localId is repeated', async () => {
        const [request] = (await employee.callApi(apiRoutes.listSupportRequests)).items;

        expect(await createSupportRequest(employee, { localId: request.localId })).toEqual(request);
    });

    it('adds a note to a released support request', async () => {
        const request = { id: manifest.supportRequestIds.pending };

        const { adminNotes } = await updateSupportRequest(createClient(reader), request, { adminNote: 'Called.' });

        expect(adminNotes).toMatchObject([{ by: readerName, text: 'Called.' }]);
    });

    it('submits a released draft', async () => {
        const { draft } = await employee.callApi(apiRoutes.getAssessmentState);
        const { items: questions } = await employee.callApi(apiRoutes.listQuestions);
        const answers = questions.map(question => createAnswer(question, 'green'));

        const assessment = await submitAnswers(employee, answers, draft.localId);

        expect(assessment).toMatchObject({ id: draft.id, status: 'submitted', overallLevel: 'green' });
    });
});
