import { apiRoutes } from '@nookwell/contract';
import { invalidateRoutes } from '@shared/api/queries';
import { act, screen } from '@testing-library/react-native';
import { createEditorQuestion, fillField, GUIDE, pressControl } from '../../test/editor-fixtures';
import { createApiError, createPage } from '../../test/fake-api';
import { flushPendingUpdates, renderScreen } from '../../test/render-screen';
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

async function refetchQuestions(api, questions) {
    api.setResponses({ listQuestions: createPage(questions) });
    await act(() => invalidateRoutes(apiRoutes.listQuestions));
    await flushPendingUpdates();
}

test('creates a question in a new section with linked training', async () => {
    const { api, isScreenOpen } = await renderEditor();
    await fillField('Question', 'Is the path clear?');
    await pressControl('New section…', 'radio');
    await fillField('Section name', 'Garden office');
    await fillField('Answer text', 'Yes', 0);
    await fillField('Answer text', 'No', 1);
    await fillField('Risk title', 'Blocked path');
    await pressControl('3', 'radio');
    await pressControl('Link training');
    await pressControl(/Fire safety/, 'checkbox');
    await pressControl('Done');
    await pressControl('Save');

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

test('requires a risk title for an amber answer', async () => {
    const { api } = await renderEditor();
    await fillField('Question', 'Is the path clear?');
    await fillField('Answer text', 'Yes', 0);
    await fillField('Answer text', 'No', 1);
    await pressControl('Save');

    expect(screen.getByText('Please fill this in.')).toBeOnTheScreen();
    expect(api.getRequests('createQuestion')).toEqual([]);
});

test('keeps the option ids when an answer is moved', async () => {
    const { api } = await renderEditor({ questionId: QUESTION.id });
    await pressControl(/^No/);
    await pressControl('Move up: Answer 2');
    await pressControl('Save');

    expect(api.getRequests('updateQuestion')[0].body.options).toEqual([QUESTION.options[1], QUESTION.options[0]]);
});

test('expands a collapsed answer that has an error', async () => {
    await renderEditor({ questionId: QUESTION.id });
    await pressControl(/^No/);
    await fillField('Risk title', '');
    await pressControl(/^Answer 2/);
    await pressControl('Save');

    expect(screen.getByText('Please fill this in.')).toBeOnTheScreen();
});

test('keeps the input and shows the error when the save fails', async () => {
    const { isScreenOpen } = await renderEditor(
        { questionId: QUESTION.id },
        { updateQuestion: createApiError('internal_error') }
    );
    await fillField('Question', 'Edited text');
    await pressControl('Save');

    expect(screen.getByText(/went wrong on our side/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Edited text')).toBeOnTheScreen();
    expect(isScreenOpen()).toBe(true);
});

test('stays open when discarding the edits is declined', async () => {
    const { services, isScreenOpen } = await renderEditor({ questionId: QUESTION.id });
    services.dialog.confirm.mockResolvedValue(false);
    await fillField('Question', 'Edited text');
    await pressControl('Back');

    expect(isScreenOpen()).toBe(true);
});

test('closes an unedited question without a confirmation', async () => {
    const { services } = await renderEditor({ questionId: QUESTION.id });
    await pressControl(/^No/);
    await pressControl('Back');

    expect(services.dialog.confirm).not.toHaveBeenCalled();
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
    await pressControl('Preview', 'radio');
    await pressControl('No', 'radio');

    expect(screen.getByText('No smoke alarm')).toBeOnTheScreen();
    expect(screen.getByText('Fire safety')).toBeOnTheScreen();
});

test('does not retire a question when the confirmation is declined', async () => {
    const { api, services } = await renderEditor({ questionId: QUESTION.id });
    services.dialog.confirm.mockResolvedValue(false);
    await pressControl('Retire question');

    expect(api.getRequests('setQuestionRetired')).toEqual([]);
});

test('restores a retired question', async () => {
    const { api } = await renderEditor(
        { questionId: QUESTION.id },
        { listQuestions: createPage([{ ...QUESTION, retired: true }]) }
    );
    await pressControl('Restore');

    expect(api.getRequests('setQuestionRetired')[0].body).toEqual({ retired: false });
});

test('reports a question that does not exist', async () => {
    await renderEditor({ questionId: QUESTION.id }, { listQuestions: createPage([]) });

    expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
});
