import { apiRoutes } from '@nookwell/contract';
import { describe, expect, it } from 'vitest';
import { addQuestion } from '../../../../test/assessment-fixtures.ts';
import { startTestServer } from '../../../../test/test-server.ts';

const server = await startTestServer();
const { owner } = await server.createOrganisation();

function updateQuestion(question, changes) {
    return owner.callApi(apiRoutes.updateQuestion, { params: question, body: { ...question, ...changes } });
}

describe('isConfidential', () => {
    it.each([
        [{ section: 'Desk' }, false],
        [{ section: 'wellbeing' }, true],
        [{ section: 'Mental health' }, true],
        [{ section: 'Garden', isConfidential: false }, false],
        [{ section: 'desk', isConfidential: true }, true],
    ])('of a new question with %j is %s', async (fields, isConfidential) => {
        expect(await addQuestion(owner, 'Topic', fields)).toMatchObject({ isConfidential });
    });

    it.each([
        [{ section: 'desk' }, 'Mental health', true],
        [{ section: 'wellbeing' }, 'desk', true],
        [{ section: 'Garden', isConfidential: false }, 'Garden', false],
    ])('of a question with %j, saved in %s without the field, is %s', async (fields, section, isConfidential) => {
        const question = await addQuestion(owner, 'Topic', fields);

        expect(await updateQuestion(question, { section, isConfidential: undefined })).toMatchObject({
            isConfidential,
        });
    });
});

describe('an option that becomes green', () => {
    async function setRedOption(changes) {
        const question = await addQuestion(owner, 'Desk');
        const { options } = await updateQuestion(question, {
            options: question.options.with(2, { ...question.options[2], ...changes }),
        });
        return options[2];
    }

    it('loses its risk title', async () => {
        expect(await setRedOption({ riskColour: 'green' })).toMatchObject({ riskTitle: null });
    });

    it('takes a new title', async () => {
        expect(await setRedOption({ riskColour: 'green', riskTitle: 'Desk is fine' })).toMatchObject({
            riskTitle: 'Desk is fine',
        });
    });
});
