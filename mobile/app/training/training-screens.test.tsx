import { screen } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';
import { Linking } from 'react-native';
import { createAssessment, createAssessmentResponses, createRiskItem, GUIDE } from '../../test/assessment-fixtures';
import { createApiError, neverRespond } from '../../test/fake-api';
import { createTestId } from '../../test/fake-session';
import { renderScreen } from '../../test/render-screen';
import { pressButton } from '../../test/user-actions';
import { TrainingScreen } from '../tabs/TrainingScreen';
import { TrainingItemScreen } from './TrainingItemScreen';

let mockIsFocused = true;
jest.mock('@react-navigation/native', () => ({
    ...jest.requireActual('@react-navigation/native'),
    useIsFocused: () => mockIsFocused,
}));
jest.mock('expo-video', () => {
    const expoVideo = jest.requireActual('expo-video');
    return { ...expoVideo, useVideoPlayer: jest.fn(expoVideo.useVideoPlayer) };
});

const VIDEO = {
    ...GUIDE,
    id: createTestId(501),
    type: 'video',
    title: 'Cables',
    videoUrl: 'https://example.com/cables.mp4',
    markdown: null,
};

function renderItem(item, responses = {}) {
    return renderScreen(TrainingItemScreen, {
        params: { trainingId: item.id },
        responses: { ...createAssessmentResponses({ training: [item] }), ...responses },
    });
}

beforeEach(() => {
    mockIsFocused = true;
});

test('lists the training of open risks first', async () => {
    const latest = createAssessment([createRiskItem(1, { trainingIds: [VIDEO.id] })]);
    await renderScreen(TrainingScreen, { responses: createAssessmentResponses({ latest, training: [GUIDE, VIDEO] }) });

    const texts = screen
        .getAllByText(/^(For your open risks|Cables|Library|Fire safety)$/)
        .map(text => text.props.children);
    expect(texts).toEqual(['For your open risks', 'Cables', 'Library', 'Fire safety']);
});

test('suggests only other items that are not completed', async () => {
    const completedItem = {
        ...GUIDE,
        id: createTestId(502),
        title: 'Lighting',
        completedAt: '2026-01-05T09:00:00.000Z',
    };
    await renderItem(VIDEO, createAssessmentResponses({ training: [GUIDE, VIDEO, completedItem] }));

    expect(screen.getByRole('button', { name: /Fire safety/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Cables|Lighting/ })).toBeNull();
});

test.each([
    ['employee', 0],
    ['admin', 1],
])('shows the %s of an empty library %i create buttons', async (role, expectedCount) => {
    await renderScreen(TrainingScreen, { role, responses: createAssessmentResponses({ training: [] }) });

    expect(screen.getByText('No training yet')).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: 'Add training' })).toHaveLength(expectedCount);
});

test('renders a guide', async () => {
    await renderItem(GUIDE);

    expect(screen.getByText('Test the alarm monthly.')).toBeOnTheScreen();
});

test('links a guide to the open risk that it helps with', async () => {
    const riskItem = createRiskItem(1, { trainingIds: [GUIDE.id] });
    const { navigatedRoutes } = await renderItem(
        GUIDE,
        createAssessmentResponses({ latest: createAssessment([riskItem]) })
    );

    await pressButton(/^1, Risk 1/);

    expect(navigatedRoutes).toEqual([{ name: 'RiskItem', params: { riskItemId: riskItem.id } }]);
});

test('numbers a linked risk by its rank among all open risks', async () => {
    const riskItems = [createRiskItem(1), createRiskItem(2, { severity: 4, trainingIds: [GUIDE.id] })];
    await renderItem(GUIDE, createAssessmentResponses({ latest: createAssessment(riskItems) }));

    expect(screen.getByRole('button', { name: /^2, Risk 2/ })).toBeOnTheScreen();
});

test('shows an item as completed before the server replies', async () => {
    await renderItem(GUIDE, { setTrainingCompletion: neverRespond });

    await pressButton('Mark as completed');

    expect(screen.getByText(/^Completed \d/)).toBeOnTheScreen();
});

test('shows a notice for a deleted item', async () => {
    await renderItem(GUIDE, { getTrainingItem: createApiError('not_found') });

    expect(screen.getByText('This training has been removed')).toBeOnTheScreen();
});

test('opens a video that is a web page in the browser', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    await renderItem({ ...VIDEO, videoUrl: 'https://example.com/watch?v=1' });

    await pressButton('Open in browser');

    expect(openUrl).toHaveBeenCalledWith('https://example.com/watch?v=1');
});

test('pauses a video when its screen loses focus', async () => {
    await renderItem(VIDEO);
    const player = useVideoPlayer.mock.results.at(-1).value;
    player.play();

    // The mocked focus is read at the next render, which the press causes.
    mockIsFocused = false;
    await pressButton('Mark as completed');

    expect(player.playing).toBe(false);
});
