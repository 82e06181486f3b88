import { apiRoutes, TEXT_LIMITS } from '@nookwell/contract';
import { expect, it } from 'vitest';
import { createAnswer, createOrganisationWithQuestion } from '../../../../test/assessment-fixtures.ts';
import { startTestServer } from '../../../../test/test-server.ts';

const server = await startTestServer();
const NOTE = 'The room is cold.';

/** Advances the server's clock, and returns the new time. */
function advanceTime() {
    server.clock.advance({ seconds: 1 });
    return server.clock.now().toISOString();
}

async function createFixture() {
    const organisation = await createOrganisationWithQuestion(server);
    const { employee, question } = organisation;
    const answers = [{ ...createAnswer(question, 'green'), answeredAt: advanceTime() }];
    const createRequest = fields => ({ body: { localId: 'first', answers, createdAt: advanceTime(), ...fields } });
    return {
        ...organisation,
        saveDraft: fields => employee.callApi(apiRoutes.saveDraft, createRequest(fields)),
        submitDraft: fields => employee.callApi(apiRoutes.submitAssessment, createRequest(fields)),
        requestSubmission: fields => employee.requestRoute(apiRoutes.submitAssessment, createRequest(fields)),
        getDraft: async () => (await employee.callApi(apiRoutes.getAssessmentState)).draft,
    };
}

it.each([
    ['all', NOTE],
    ['workstation', NOTE],
    ['wellbeing', null],
])('gives an administrator with scope %s the note %s', async (adminScope, expectedNote) => {
    const { addAdministrator, submitDraft } = await createFixture();
    const administrator = await addAdministrator({ adminScope });
    const { id } = await submitDraft({ note: NOTE });

    const { note } = await administrator.callApi(apiRoutes.getAssessment, { params: { id } });

    expect(note).toBe(expectedNote);
});

it('records a blank note as null', async () => {
    const { submitDraft } = await createFixture();

    expect((await submitDraft({ note: ' \n' })).note).toBeNull();
});

it('rejects a note above the limit', async () => {
    const { requestSubmission } = await createFixture();

    expect((await requestSubmission({ note: 'a'.repeat(TEXT_LIMITS.note + 1) })).status).toBe(400);
});

it('keeps the note through a save that omits it', async () => {
    const { saveDraft, getDraft } = await createFixture();
    await saveDraft({ note: NOTE });

    await saveDraft({});

    expect((await getDraft()).draftContent.note.text).toBe(NOTE);
});

it('keeps the newer note when an older one arrives later', async () => {
    const { saveDraft, getDraft } = await createFixture();
    const noteEditedAt = advanceTime();
    await saveDraft({ note: NOTE });

    await saveDraft({ note: 'Older', noteEditedAt });

    expect((await getDraft()).draftContent.note.text).toBe(NOTE);
});

it('discards the note on a restart', async () => {
    const { saveDraft, getDraft } = await createFixture();
    await saveDraft({ note: NOTE });

    await saveDraft({ answers: [], restartedAt: advanceTime() });

    expect((await getDraft()).draftContent.note).toBeUndefined();
});

it("returns 409 for a submission that lacks another phone's note", async () => {
    const { saveDraft, requestSubmission } = await createFixture();
    await saveDraft({ note: NOTE });

    expect((await requestSubmission({})).status).toBe(409);
});

it('keeps a note that arrives after the submission in a new draft', async () => {
    const { saveDraft, submitDraft, getDraft } = await createFixture();
    await submitDraft({});

    await saveDraft({ note: NOTE });

    expect((await getDraft()).draftContent.note.text).toBe(NOTE);
});

it('starts no draft for a delayed save of the submitted note', async () => {
    const { saveDraft, submitDraft, getDraft } = await createFixture();
    const noteFields = { note: NOTE, noteEditedAt: advanceTime() };
    await submitDraft(noteFields);

    await saveDraft(noteFields);

    expect(await getDraft()).toBeNull();
});

it('starts the next assessment without the submitted note', async () => {
    const { saveDraft, submitDraft, getDraft } = await createFixture();
    await submitDraft({ note: NOTE });

    await saveDraft({ localId: 'second', answers: [] });

    expect((await getDraft()).draftContent.note).toBeUndefined();
});
