import { applyDraftSave, convertInputToContent } from '@nookwell/contract';
import * as fc from 'fast-check';
import { combineSaves, getEditTime, getLocalDraft } from './local-draft';

const START_TIME = Date.parse('2027-01-10T09:00:00.000Z');

const getChoices = content =>
    Object.fromEntries((content?.answers ?? []).map(answer => [answer.questionId, answer.optionId]));

/** Two phones and a server that edit one draft with the app's and the API's own rules. */
function createTwoPhoneSimulation() {
    let time = START_TIME;
    let serverDraft = null;
    const phones = [0, 1].map(() => ({ state: { draft: null, latest: null }, pendingSave: undefined }));
    const advanceTime = () => new Date((time += 1000)).toISOString();
    const getDraft = phone => getLocalDraft(phone.state, phone.pendingSave);

    function setAnswer(phone, answer) {
        const draft = getDraft(phone);
        const localId = draft?.localId ?? `draft-${time}`;
        const createdAt = getEditTime(advanceTime(), draft, null);
        phone.pendingSave = combineSaves(phone.pendingSave, {
            localId,
            answers: [answer],
            startedAt: draft?.startedAt,
            createdAt,
        });
    }

    function sendSave({ pendingSave }) {
        if (!pendingSave) return;
        const changes = convertInputToContent(pendingSave, pendingSave.createdAt);
        const state = { draft: serverDraft?.draftContent ?? null, submission: null };
        serverDraft = {
            localId: pendingSave.localId,
            draftContent: applyDraftSave(state, pendingSave.localId, changes),
        };
    }

    function synchronisePhone(phone) {
        sendSave(phone);
        Object.assign(phone, { state: { draft: serverDraft, latest: null }, pendingSave: undefined });
    }

    return { phones, getDraft, setAnswer, sendSave, synchronisePhone };
}

test('shows the last answer to each question on both phones, for any order of edits and connections', () => {
    const stepArbitrary = fc.record({
        phoneIndex: fc.constantFrom(0, 1),
        answer: fc.record({
            questionId: fc.constantFrom('desk', 'chair', 'fire', 'screen'),
            optionId: fc.constantFrom('yes', 'no', null),
        }),
        connection: fc.constantFrom('online', 'offline', 'responseLost'),
    });

    const property = fc.property(fc.array(stepArbitrary, { maxLength: 40, size: 'max' }), steps => {
        const { phones, getDraft, setAnswer, sendSave, synchronisePhone } = createTwoPhoneSimulation();
        for (const { phoneIndex, answer, connection } of steps) {
            const phone = phones[phoneIndex];
            setAnswer(phone, answer);
            expect(getChoices(getDraft(phone))[answer.questionId]).toBe(answer.optionId);
            if (connection === 'responseLost') sendSave(phone);
            if (connection === 'online') synchronisePhone(phone);
        }
        [...phones, ...phones].forEach(synchronisePhone);

        const expectedChoices = getChoices({ answers: steps.map(step => step.answer) });
        expect(phones.map(getDraft).map(getChoices)).toEqual([expectedChoices, expectedChoices]);
    });
    fc.assert(property, { seed: 20270110, numRuns: 300 });
});

test('dates an edit after the answer that it replaces when the clock is behind', () => {
    const answeredAt = '2027-01-10T09:05:00.000Z';
    const draft = { startedAt: answeredAt, answers: [{ answeredAt }] };

    expect(getEditTime('2027-01-10T09:00:00.000Z', draft, null)).toBe('2027-01-10T09:05:00.001Z');
});
