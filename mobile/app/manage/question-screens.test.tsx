import { screen } from '@testing-library/react-native';
import { createEditorQuestion } from '../../test/editor-fixtures';
import { createApiError, createPage } from '../../test/fake-api';
import { createTestId } from '../../test/fake-session';
import { renderScreen } from '../../test/render-screen';
import { pressButton, pressChoice } from '../../test/user-actions';
import { QuestionOrderScreen } from './QuestionOrderScreen';
import { QuestionsScreen } from './QuestionsScreen';

const QUESTIONS = [
    createEditorQuestion(1, { section: 'desk' }),
    createEditorQuestion(2, { section: 'fire' }),
    createEditorQuestion(3, { section: 'desk' }),
    createEditorQuestion(4, { section: 'desk', retired: true }),
];

const createListResponse =
    questions =>
    ({ query }) =>
        createPage(questions.filter(({ retired }) => query.includeRetired || !retired));

function renderQuestionScreen(Screen, questions, options = {}) {
    return renderScreen(Screen, {
        role: 'admin',
        responses: { listQuestions: createListResponse(questions), reorderQuestions: ({ body }) => body },
        ...options,
    });
}

const getQuestionTexts = () => screen.getAllByText(/^Question \d/).map(element => element.props.children);

describe('QuestionsScreen', () => {
    test('lists the active questions in assessment order', async () => {
        await renderQuestionScreen(QuestionsScreen, QUESTIONS);

        expect(getQuestionTexts()).toEqual(['Question 1', 'Question 3', 'Question 2']);
    });

    test('lists the retired questions under their filter', async () => {
        await renderQuestionScreen(QuestionsScreen, QUESTIONS);
        await pressChoice('radio', 'Retired 1');

        expect(getQuestionTexts()).toEqual(['Question 4']);
    });

    test('imports the starter set from the empty state', async () => {
        const { api } = await renderQuestionScreen(QuestionsScreen, []);
        api.setResponses({
            importStarterSet: { questionCount: 3, trainingCount: 2 },
            listQuestions: createPage(QUESTIONS),
        });
        await pressButton('Use the starter set');

        expect(getQuestionTexts()).toHaveLength(3);
    });

    test('does not offer the starter set after its import', async () => {
        await renderQuestionScreen(QuestionsScreen, QUESTIONS, { organisation: { isStarterSetImported: true } });

        expect(screen.queryByText('Use the starter set')).toBeNull();
        expect(getQuestionTexts()).toHaveLength(3);
    });
});

describe('QuestionOrderScreen', () => {
    test('moves a section with all its active questions', async () => {
        const { api } = await renderQuestionScreen(QuestionOrderScreen, QUESTIONS);
        await pressButton('Move down: Desk');
        await pressButton('Save order');

        expect(api.getRequests('reorderQuestions')[0].body.ids).toEqual([2, 1, 3].map(createTestId));
    });

    test('moves a question within its section', async () => {
        const { api } = await renderQuestionScreen(QuestionOrderScreen, QUESTIONS);
        await pressChoice('radio', 'Desk');
        await pressButton('Move up: Question 3');
        await pressButton('Save order');

        expect(api.getRequests('reorderQuestions')[0].body.ids).toEqual([3, 1, 2].map(createTestId));
    });

    test('keeps the unsaved order and adds the new question after order_outdated', async () => {
        const { api } = await renderQuestionScreen(QuestionOrderScreen, QUESTIONS);
        await pressButton('Move down: Desk');
        api.setResponses({
            reorderQuestions: createApiError('order_outdated'),
            listQuestions: createListResponse([...QUESTIONS, createEditorQuestion(5, { section: 'chair' })]),
        });
        await pressButton('Save order');

        expect(api.getRequests('reorderQuestions')[1].body.ids).toEqual([2, 1, 3, 5].map(createTestId));
    });
});
