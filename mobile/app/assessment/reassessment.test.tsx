import { screen } from '@testing-library/react-native';
import {
    chooseOption,
    createAnswer,
    createAssessment,
    createAssessmentResponses,
    createQuestion,
} from '../../test/assessment-fixtures';
import { renderScreen } from '../../test/render-screen';
import { pressButton } from '../../test/user-actions';
import { AssessmentScreen } from './AssessmentScreen';

const QUESTIONS = [createQuestion(1), createQuestion(2), createQuestion(3, { section: 'chair' })];
const ANSWERS = [1, 2, 3].map(questionNumber => createAnswer(questionNumber));

/** Saves get no response, so they stay queued as they do offline. */
function renderFlow({ questions = QUESTIONS, answers = ANSWERS } = {}) {
    return renderScreen(AssessmentScreen, {
        responses: createAssessmentResponses({ questions, latest: createAssessment([], { answers }) }),
    });
}

function getSavedLabels(api) {
    return api
        .getRequests('saveDraft')
        .at(-1)
        .body.answers.map(answer => answer.optionLabel);
}

test('saves only the section that was confirmed', async () => {
    const { api } = await renderFlow();

    await pressButton('Confirm');

    expect(getSavedLabels(api)).toEqual(['Yes 1', 'Yes 2']);
    expect(screen.getByRole('button', { name: 'Question 3? Yes 3' })).toBeOnTheScreen();
});

test('heads an earlier answer with its title, and a changed one with its question', async () => {
    const [greenOption, redOption] = QUESTIONS[0].options;
    await renderFlow({
        questions: [createQuestion(1, { options: [{ ...greenOption, riskTitle: 'Title 1' }, redOption] })],
    });

    await pressButton('Title 1 Yes 1');
    await chooseOption('No 1');

    expect(screen.getByRole('button', { name: 'Question 1? No 1 Last time: Yes 1' })).toBeOnTheScreen();
});

test('saves a changed answer without confirming the others', async () => {
    const { api } = await renderFlow();

    await pressButton('Question 2? Yes 2');
    await chooseOption('No 2');

    expect(getSavedLabels(api)).toEqual(['No 2']);
    expect(screen.getByText('Last time: Yes 2')).toBeOnTheScreen();
});

test('keeps a changed answer when its section is confirmed', async () => {
    await renderFlow();
    await pressButton('Question 2? Yes 2');
    await chooseOption('No 2');

    await pressButton('Confirm');
    await pressButton('Confirm');

    expect(screen.getByRole('button', { name: 'Question 2? No 2' })).toBeOnTheScreen();
    expect(screen.getByText('3 of 3 answered')).toBeOnTheScreen();
});

test('does not confirm an optional answer that was cleared', async () => {
    await renderFlow({ questions: [QUESTIONS[0], createQuestion(2, { required: false })] });
    await pressButton('Question 2? Yes 2');
    await pressButton('Clear my answer');

    await pressButton('Confirm');

    expect(screen.getByText('1 of 2 answered')).toBeOnTheScreen();
});

test('disables Submit while a section is unconfirmed', async () => {
    await renderFlow();
    await pressButton('Confirm');

    await pressButton('All questions');

    expect(screen.getByRole('button', { name: 'Question 3? Not confirmed yet' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
});

test.each([
    ['a risk', {}, [createAnswer(1, { colour: 'amber' })]],
    ['a confidential question', { isConfidential: true }, [createAnswer(1)]],
    ['a question that was confidential', {}, [createAnswer(1, { isConfidential: true })]],
    ['a reworded question', { text: 'Other?' }, [createAnswer(1)]],
    ['a question whose option was reworded', {}, [createAnswer(1, { optionLabel: 'Other' })]],
    ['a new question', {}, []],
])('asks %s afresh, after the rest of its section', async (_case, questionFields, firstAnswers) => {
    await renderFlow({
        questions: [createQuestion(1, questionFields), QUESTIONS[1]],
        answers: [...firstAnswers, ANSWERS[1]],
    });

    await pressButton('Confirm');

    expect(screen.getByRole('radio', { name: 'Yes 1' })).not.toBeChecked();
});
