import { apiRoutes } from '@nookwell/contract';
import { invalidateRoutes } from '@shared/api/queries';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createEditorQuestion, GUIDE } from '../../test/editor-fixtures';
import { createApiError, createPage } from '../../test/fake-api';
import { createTestId } from '../../test/fake-session';
import { flushPendingUpdates, renderScreen } from '../../test/render-screen';
import { fillField, pressButton, pressChoice } from '../../test/user-actions';
import { QuestionEditorScreen } from './QuestionEditorScreen';

const QUESTION = createEditorQuestion(1);

function renderEditor(params?, responses = {}) {
    return renderScreen(QuestionEditorScreen, {
        role: 'admin',
        params,
        responses: {
            listQuestions: createPage([QUESTION]),
            listTraining: createPage([GUIDE]),
            createQuestion: QUESTION,
            updateQuestion: QUESTION,
            setQuestionRetired: QUESTION,
            ...responses,
        },
    });
}

function fillAnswerText(index, text) {
    return fireEvent.changeText(screen.getAllByLabelText('Answer text')[index], text);
}

async function refetchQuestions(api, questions) {
    api.setResponses({ listQuestions: createPage(questions) });
    await act(() => invalidateRoutes(apiRoutes.listQuestions));
    await flushPendingUpdates();
}

test('creates a question in a new section with linked training', async () => {
    const { api, isScreenOpen } = await renderEditor();
    await fillField('Question', 'Is the path clear?');
    await pressButton(/^Section/);
    await fillField('Name of a new section', 'Garden office');
    await pressButton('Add section');
    await fillAnswerText(0, 'Yes');
    await fillAnswerText(1, 'No');
    await fillField('Risk title', 'Blocked path');
    await pressChoice('radio', '3');
    await pressButton('Link training');
    await pressChoice('checkbox', /Fire safety/);
    await pressButton('Done');
    await pressButton('Save');

    expect(api.getRequests('createQuestion')[0].body).toMatchObject({
        section: 'Garden office',
        text: 'Is the path clear?',
        options: [
            { label: 'Yes', riskColour: 'green' },
            { label: 'No', riskColour: 'amber', severity: 3, riskTitle: 'Blocked path', trainingIds: [GUIDE.id] },
        ],
    });
    expect(isScreenOpen()).toBe(false);
});

describe('the link sheet of a library with more items than it shows', () => {
    const library = Array.from({ length: 31 }, (_, index) => ({
        ...GUIDE,
        id: createTestId(600 + index),
        title: `Guide ${index}`,
    }));

    async function openLinkSheet() {
        const { api } = await renderEditor(undefined, { listTraining: createPage(library) });
        await pressButton('Link training');
        return api;
    }

    test('lists a linked item first', async () => {
        await openLinkSheet();
        await pressChoice('checkbox', /Guide 20/);
        await pressButton('Done');

        await pressButton('Link training');

        expect(screen.getAllByRole('checkbox')[0]).toHaveTextContent(/Guide 20/);
    });

    test('lists first an item that is added while it is open', async () => {
        const api = await openLinkSheet();

        api.setResponses({ listTraining: createPage([...library, GUIDE]) });
        await act(() => invalidateRoutes(apiRoutes.listTraining));
        await flushPendingUpdates();

        expect(screen.getAllByRole('checkbox')[0]).toHaveTextContent(/Fire safety/);
    });
});

test('selects the existing section when its name is typed in another case', async () => {
    const { api } = await renderEditor(
        { questionId: QUESTION.id },
        { listQuestions: createPage([QUESTION, createEditorQuestion(2, { section: 'Garden office' })]) }
    );
    await pressButton(/^Section/);
    await fillField('Name of a new section', ' garden  OFFICE');
    await pressButton('Add section');
    await pressButton('Save');

    expect(api.getRequests('updateQuestion')[0].body.section).toBe('Garden office');
});

test('requires a risk title for an amber answer', async () => {
    const { api } = await renderEditor();
    await fillField('Question', 'Is the path clear?');
    await fillAnswerText(0, 'Yes');
    await fillAnswerText(1, 'No');
    await pressButton('Save');

    expect(screen.getByText('An amber or red answer needs a risk title.')).toBeOnTheScreen();
    expect(api.getRequests('createQuestion')).toEqual([]);
});

test('keeps the option ids when an answer is moved', async () => {
    const { api } = await renderEditor({ questionId: QUESTION.id });
    await pressButton(/^No/);
    await pressButton('Move up: Answer 2');
    await pressButton('Save');

    expect(api.getRequests('updateQuestion')[0].body.options).toEqual([QUESTION.options[1], QUESTION.options[0]]);
});

test('replaces an answer and keeps the id of the other one', async () => {
    const { api } = await renderEditor({ questionId: QUESTION.id });
    await pressButton('Add an answer');
    await fillField('Answer text', 'Always');
    await pressButton(/^Yes/);
    await pressButton('Remove Answer 1');
    await pressButton('Save');

    const { options } = api.getRequests('updateQuestion')[0].body;
    expect(options.map(({ id, label }) => [id, label])).toEqual([
        [QUESTION.options[1].id, 'No'],
        [undefined, 'Always'],
    ]);
});

test('removes a blank last answer without a confirmation', async () => {
    const { services } = await renderEditor({ questionId: QUESTION.id });
    await pressButton('Add an answer');
    await pressButton('Remove Answer 3');

    expect(screen.queryByText('Answer 3')).toBeNull();
    expect(services.dialog.confirm).not.toHaveBeenCalled();
});

test('expands a collapsed answer that has an error', async () => {
    await renderEditor({ questionId: QUESTION.id });
    await pressButton(/^No/);
    await fillField('Risk title', '');
    await pressButton(/^Answer 2/);
    await pressButton('Save');

    expect(screen.getByText('An amber or red answer needs a risk title.')).toBeOnTheScreen();
});

test('keeps the input and shows the error when the save fails', async () => {
    const { isScreenOpen } = await renderEditor(
        { questionId: QUESTION.id },
        { updateQuestion: createApiError('internal_error') }
    );
    await fillField('Question', 'Edited text');
    await pressButton('Save');

    expect(screen.getByText(/went wrong on our side/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Edited text')).toBeOnTheScreen();
    expect(isScreenOpen()).toBe(true);
});

test('stays open when discarding the edits is declined', async () => {
    const { services, isScreenOpen } = await renderEditor({ questionId: QUESTION.id });
    services.dialog.confirm.mockResolvedValue(false);
    await fillField('Question', 'Edited text');
    await pressButton('Back');

    expect(isScreenOpen()).toBe(true);
    expect(services.dialog.confirm).toHaveBeenCalledTimes(1);
});

test('closes an unedited question without a confirmation', async () => {
    const { services, isScreenOpen } = await renderEditor({ questionId: QUESTION.id });
    await pressButton(/^No/);
    await pressButton('Back');

    expect(services.dialog.confirm).not.toHaveBeenCalled();
    expect(isScreenOpen()).toBe(false);
});

test('shows a newer version of an unedited question', async () => {
    const { api } = await renderEditor({ questionId: QUESTION.id });
    await refetchQuestions(api, [{ ...QUESTION, text: 'Newer text' }]);

    expect(screen.getByDisplayValue('Newer text')).toBeOnTheScreen();
});

test('keeps the edits when a refetch returns a newer version', async () => {
    const { api } = await renderEditor({ questionId: QUESTION.id });
    await fillField('Question', 'Edited text');
    await refetchQuestions(api, [{ ...QUESTION, text: 'Newer text' }]);

    expect(screen.getByDisplayValue('Edited text')).toBeOnTheScreen();
});

test('previews the risk of the selected answer', async () => {
    await renderEditor({ questionId: QUESTION.id });
    await pressChoice('radio', 'Preview');
    await pressChoice('radio', 'No');

    expect(screen.getByText('No smoke alarm')).toBeOnTheScreen();
    expect(screen.getByText('Fire safety')).toBeOnTheScreen();
});

test('does not retire a question when the confirmation is declined', async () => {
    const { api, services } = await renderEditor({ questionId: QUESTION.id });
    services.dialog.confirm.mockResolvedValue(false);
    await pressButton('Retire question');

    expect(api.getRequests('setQuestionRetired')).toEqual([]);
    expect(services.dialog.confirm).toHaveBeenCalledTimes(1);
});

test('restores a retired question', async () => {
    const { api } = await renderEditor(
        { questionId: QUESTION.id },
        { listQuestions: createPage([{ ...QUESTION, retired: true }]) }
    );
    await pressButton('Restore');

    expect(api.getRequests('setQuestionRetired')[0].body).toEqual({ retired: false });
});

test('reports a question that does not exist', async () => {
    await renderEditor({ questionId: QUESTION.id }, { listQuestions: createPage([]) });

    expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
});

test('makes a question confidential when it moves to a section of its own', async () => {
    const { api } = await renderEditor({ questionId: QUESTION.id });
    await pressButton(/^Section/);
    await fillField('Name of a new section', 'Mental health');
    await pressButton('Add section');
    await pressButton('Save');

    expect(api.getRequests('updateQuestion')[0].body.isConfidential).toBe(true);
});

test('saves a question that is switched to not confidential', async () => {
    const { api } = await renderEditor(
        { questionId: QUESTION.id },
        { listQuestions: createPage([{ ...QUESTION, section: 'Garden', isConfidential: true }]) }
    );
    await pressChoice('switch', /^Confidential/);
    await pressButton('Save');

    expect(api.getRequests('updateQuestion')[0].body.isConfidential).toBe(false);
});

test('clears the risk title of an answer that becomes green', async () => {
    const { api } = await renderEditor({ questionId: QUESTION.id });
    await pressButton(/^No/);
    await pressChoice('radio', 'Green');
    await pressButton('Save');

    expect(api.getRequests('updateQuestion')[0].body.options[1]).toMatchObject({
        riskColour: 'green',
        riskTitle: null,
    });
});

test('restores the risk title when the colour changes back', async () => {
    await renderEditor({ questionId: QUESTION.id });
    await pressButton(/^No/);
    await pressChoice('radio', 'Green');
    await pressChoice('radio', 'Amber');

    expect(screen.getByLabelText('Risk title')).toHaveDisplayValue('No smoke alarm');
});
