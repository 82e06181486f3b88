import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { createAssessmentResponses, GUIDE } from '../../test/assessment-fixtures';
import { flushPendingUpdates, renderScreen } from '../../test/render-screen';
import { pressButton } from '../../test/user-actions';
import { ActivityScreen } from './ActivityScreen';

let mockIsMotionReduced;
jest.mock('react-native-reanimated', () => ({
    __esModule: true,
    ...jest.requireActual('react-native-reanimated'),
    useReducedMotion: () => mockIsMotionReduced,
}));
jest.mock('expo-haptics', () => ({
    ...jest.requireActual('expo-haptics'),
    notificationAsync: jest.fn(async () => {}),
}));

function renderActivity(activityName) {
    const completion = { userId: 'user', trainingId: GUIDE.id, completedAt: '2026-01-05T09:00:00.000Z' };
    return renderScreen(ActivityScreen, {
        params: { trainingId: GUIDE.id, activityName },
        responses: { ...createAssessmentResponses({ training: [GUIDE] }), setTrainingCompletion: completion },
    });
}

async function advanceSeconds(secondCount) {
    for (let index = 0; index < secondCount; index += 1) await act(() => jest.advanceTimersByTime(1000));
    await flushPendingUpdates();
}

function getScenePaths() {
    return JSON.stringify(screen.toJSON()).match(/"d":"[^"]+"/g);
}

beforeEach(() => {
    jest.useFakeTimers();
    mockIsMotionReduced = true;
    notificationAsync.mockClear();
});

afterEach(() => {
    focusManager.setFocused(undefined);
    jest.useRealTimers();
});

test('vibrates and opens the next movement after 20 seconds', async () => {
    await renderActivity('movementBreak');
    await advanceSeconds(20);

    expect(screen.getByText('Turn your head')).toBeOnTheScreen();
    expect(notificationAsync).toHaveBeenCalledTimes(1);
});

test('completes the training item after two minutes', async () => {
    const { api } = await renderActivity('movementBreak');
    await advanceSeconds(119);
    expect(api.getRequests('setTrainingCompletion')).toEqual([]);

    await advanceSeconds(1);

    expect(api.getRequests('setTrainingCompletion')).toMatchObject([{ body: { isCompleted: true } }]);
});

test('waits on a step of the desk set-up when its time is up', async () => {
    await renderActivity('deskSetup');
    await advanceSeconds(35);

    expect(screen.getByText('Step 1 of 7')).toBeOnTheScreen();
    expect(screen.getByLabelText('0 seconds left')).toBeOnTheScreen();
});

test.each([
    ['Pause is pressed', () => pressButton('Pause')],
    ['the app leaves the foreground', () => act(() => focusManager.setFocused(false))],
])('stops the timer when %s', async (_title, pauseActivity) => {
    await renderActivity('movementBreak');
    await advanceSeconds(3);

    await pauseActivity();
    await advanceSeconds(5);

    expect(screen.getByLabelText('17 seconds left')).toBeOnTheScreen();
});

test('shows that it is paused when the app returns to the foreground', async () => {
    await renderActivity('movementBreak');

    await act(() => focusManager.setFocused(false));
    await act(() => focusManager.setFocused(true));

    expect(screen.getByText('Paused')).toBeOnTheScreen();
});

test('does not complete the training item when it is closed before the end', async () => {
    const { api } = await renderActivity('movementBreak');
    await advanceSeconds(110);

    await pressButton('Close');
    await advanceSeconds(20);

    expect(api.getRequests('setTrainingCompletion')).toEqual([]);
});

test('animates the drawing', async () => {
    mockIsMotionReduced = false;
    await renderActivity('movementBreak');
    const initialPaths = getScenePaths();

    await advanceSeconds(1);

    expect(getScenePaths()).not.toEqual(initialPaths);
});

test('does not animate the drawing with reduced motion', async () => {
    await renderActivity('movementBreak');
    const initialPaths = getScenePaths();

    await advanceSeconds(1);

    expect(getScenePaths()).toEqual(initialPaths);
});
