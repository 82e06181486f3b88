import { act, screen } from '@testing-library/react-native';
import { chooseOption, createAssessmentResponses, createQuestion } from '../../test/assessment-fixtures';
import { renderScreen } from '../../test/render-screen';
import { pressButton } from '../../test/user-actions';
import { AssessmentScreen } from './AssessmentScreen';

const QUESTIONS = [1, 2, 3].map(questionNumber => createQuestion(questionNumber));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderFlow(questions = QUESTIONS) {
    return renderScreen(AssessmentScreen, { responses: createAssessmentResponses({ questions }) });
}

function advanceTime(durationMs = 1000) {
    return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

test('shows the answer as chosen, then advances', async () => {
    await renderFlow();

    await chooseOption('No 1');
    expect(screen.getByRole('radio', { name: 'No 1' })).toBeChecked();
    await advanceTime();

    expect(screen.getByText('Question 2 of 3')).toBeOnTheScreen();
});

test('stays under a screen reader', async () => {
    const { services } = await renderFlow();
    services.isScreenReaderEnabled.mockResolvedValue(true);

    await chooseOption('Yes 1');
    await advanceTime();

    expect(screen.getByText('Question 1 of 3')).toBeOnTheScreen();
});

test('stays on the offer of support, also when it replaces an answer that would advance', async () => {
    await renderFlow([createQuestion(1, { isConfidential: true }), createQuestion(2)]);

    await chooseOption('Yes 1');
    await chooseOption('No 1');
    await advanceTime();

    expect(screen.getByText('You can get help now')).toBeOnTheScreen();
});

test('advances once when Next is pressed before the delay ends', async () => {
    await renderFlow();

    await chooseOption('Yes 1');
    await pressButton('Next');
    await advanceTime();

    expect(screen.getByText('Question 2 of 3')).toBeOnTheScreen();
});

test('ignores Next just after advancing', async () => {
    await renderFlow();
    await chooseOption('Yes 1');
    await advanceTime(400);

    await pressButton('Next');

    expect(screen.getByText('Question 2 of 3')).toBeOnTheScreen();
});

test('does not advance after Next and Back', async () => {
    await renderFlow();

    await chooseOption('Yes 1');
    await pressButton('Next');
    await pressButton('Previous question');
    await advanceTime();

    expect(screen.getByText('Question 1 of 3')).toBeOnTheScreen();
});
