import { apiRoutes } from '@nookwell/contract';
import { NetworkError } from '@shared/api/errors';
import { queryClient } from '@shared/api/queries';
import { restoreSession } from '@shared/lib/session/session';
import { cleanup, fireEvent, screen } from '@testing-library/react-native';

import { createAssessment, createAssessmentResponses, createRiskItem, GUIDE } from '../test/assessment-fixtures';
import { createPage } from '../test/fake-api';
import { createTestId } from '../test/fake-session';
import { advanceTime, launchApp, renderApp } from '../test/render-app';
import { renderScreen } from '../test/render-screen';
import { AssessmentDetailScreen } from './assessment/AssessmentDetailScreen';

jest.mock('expo-video', () => ({}));

const LARGE_LIBRARY = Array.from({ length: 30 }, (_, index) => ({ ...GUIDE, id: createTestId(500 + index) }));

const getFetchedGuideIds = api => api.getRequests('getTrainingItem').map(({ params }) => params.id);

async function pressControl(control) {
    await fireEvent.press(control);
    await advanceTime(1000);
}

test('opens an unread guide without a connection', async () => {
    const { api } = await renderApp({ responses: createAssessmentResponses({ training: [GUIDE] }) });
    api.setResponses({ getTrainingItem: new NetworkError() });

    await pressControl(screen.getByLabelText('Training'));
    await pressControl(screen.getByText('Fire safety'));

    expect(screen.getByText(GUIDE.markdown)).toBeOnTheScreen();
});

test('prefetches only 20 guides of a large library', async () => {
    const { api } = await renderApp({ responses: createAssessmentResponses({ training: LARGE_LIBRARY }) });

    expect(getFetchedGuideIds(api)).toEqual(LARGE_LIBRARY.slice(0, 20).map(({ id }) => id));
});

test('prefetches the guide of an open risk from the end of a large library', async () => {
    const lastGuideId = LARGE_LIBRARY.at(-1).id;
    const latest = createAssessment([createRiskItem(1, { trainingIds: [lastGuideId] })]);

    const { api } = await renderApp({ responses: createAssessmentResponses({ latest, training: LARGE_LIBRARY }) });

    expect(getFetchedGuideIds(api)).toContain(lastGuideId);
});

test('does not prefetch a cached guide again after a restart', async () => {
    const { api, services } = await renderApp({ responses: createAssessmentResponses({ training: [GUIDE] }) });
    await advanceTime(1000);
    await cleanup();

    await restoreSession(services.secureStorage);
    await launchApp(services);

    expect(getFetchedGuideIds(api)).toEqual([GUIDE.id]);
});

test('lists past assessments on a first visit without a connection', async () => {
    const latest = createAssessment();
    const responses = { ...createAssessmentResponses({ latest }), listAssessments: createPage([latest]) };
    const { api } = await renderApp({ responses });
    api.setResponses({ listAssessments: new NetworkError() });

    await pressControl(screen.getByLabelText('My Workplace'));
    await pressControl(screen.getByText('Past assessments'));

    expect(screen.getByRole('button', { name: /1 red/ })).toBeOnTheScreen();
});

test('opens an earlier assessment on a first visit without a connection', async () => {
    const latest = createAssessment();
    const earlierAssessment = createAssessment([], { id: createTestId(401), status: 'superseded', redCount: 0 });
    const historyResponses = {
        listAssessments: createPage([latest, earlierAssessment]),
        getAssessment: earlierAssessment,
    };
    const { api } = await renderApp({ responses: { ...createAssessmentResponses({ latest }), ...historyResponses } });
    api.setResponses({ getAssessment: new NetworkError() });

    await pressControl(screen.getByLabelText('My Workplace'));
    await pressControl(screen.getByText('Past assessments'));
    await pressControl(screen.getByText('No risks'));

    expect(screen.getByText('A newer assessment has replaced this one.')).toBeOnTheScreen();
});

test.each([
    ["stores an administrator's own assessment", [createAssessment()], 1],
    ["does not store another person's assessment", [], 0],
])('%s', async (_title, ownAssessments, expectedCount) => {
    const assessment = createAssessment();
    const { services } = await renderScreen(AssessmentDetailScreen, {
        role: 'admin',
        params: { assessmentId: assessment.id },
        responses: {
            ...createAssessmentResponses(),
            listAssessments: createPage(ownAssessments),
            getAssessment: assessment,
        },
    });
    await advanceTime(1000);
    await cleanup();

    await restoreSession(services.secureStorage);

    expect(queryClient.getQueriesData({ queryKey: [apiRoutes.getAssessment.path] })).toHaveLength(expectedCount);
});

describe('the access history', () => {
    const event = {
        id: '1',
        administratorName: 'Administrator 1',
        recordType: 'check_ins',
        accessType: 'opened',
        createdAt: '2026-01-05T09:00:00.000Z',
    };

    async function openAccessHistory() {
        await pressControl(screen.getByLabelText('Settings'));
        await pressControl(screen.getByText('Access history'));
    }

    it('opens on a first visit without a connection', async () => {
        const { api } = await renderApp({ responses: { listAccessEvents: createPage([event]) } });
        api.setResponses({ listAccessEvents: new NetworkError() });

        await openAccessHistory();

        expect(screen.getByText('Opened your check-ins')).toBeOnTheScreen();
    });

    it('shows an access that is newer than the cache', async () => {
        const { api } = await renderApp({ responses: { listAccessEvents: createPage([]) } });
        api.setResponses({ listAccessEvents: createPage([event]) });

        await openAccessHistory();

        expect(screen.getByText('Opened your check-ins')).toBeOnTheScreen();
    });
});
