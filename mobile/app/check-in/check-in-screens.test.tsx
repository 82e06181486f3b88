import { flushOfflineQueue } from '@shared/lib/offline-queue/offline-queue';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createApiError, createPage, neverRespond } from '../../test/fake-api';
import { flushPendingUpdates, renderScreen } from '../../test/render-screen';
import { acceptCheckIn, createCheckInRecord, enqueueCheckIn, getQueueStatuses } from '../../test/wellbeing-fixtures';
import { CheckInHistoryScreen } from './CheckInHistoryScreen';
import { CheckInScreen } from './CheckInScreen';

const renderCheckIn = createCheckIn =>
    renderScreen(CheckInScreen, { params: { source: 'scheduled' }, responses: createCheckIn && { createCheckIn } });

async function submitCheckIn({ mood, note }) {
    if (mood) await fireEvent.press(screen.getByRole('radio', { name: mood }));
    if (note) await fireEvent.changeText(screen.getByLabelText('Add a note (optional)'), note);
    await fireEvent.press(screen.getByRole('button', { name: 'Check in' }));
    await flushPendingUpdates();
}

describe('Check-In', () => {
    it('preselects no mood', async () => {
        await renderCheckIn();

        expect(screen.getByRole('radio', { name: 'Okay' })).toBeOnTheScreen();
        expect(screen.queryByRole('radio', { checked: true })).toBeNull();
    });

    it('rejects a check-in without a mood', async () => {
        await renderCheckIn();
        await submitCheckIn({});

        expect(screen.getByText('Choose the face that fits best.')).toBeOnTheScreen();
        expect(getQueueStatuses()).toEqual([]);
    });

    it('sends the answers with the source of the route', async () => {
        const { api } = await renderCheckIn(acceptCheckIn);
        await fireEvent.press(screen.getByRole('radio', { name: 'Yes' }));

        await submitCheckIn({ mood: 'Good', note: ' Fine ' });

        expect(api.getRequests('createCheckIn')).toMatchObject([
            { body: { mood: 4, workingSafely: true, note: 'Fine', source: 'scheduled' } },
        ]);
        expect(screen.getByText('Sent')).toBeOnTheScreen();
    });

    it('confirms before the network replies', async () => {
        await renderCheckIn(neverRespond);

        await submitCheckIn({ mood: 'Good' });

        expect(screen.getByText('Thanks for checking in')).toBeOnTheScreen();
        expect(screen.getByText('Sending…')).toBeOnTheScreen();
    });

    it('shows the queued status without a connection', async () => {
        await renderCheckIn();

        await submitCheckIn({ mood: 'Good' });

        expect(screen.getByText('Queued')).toBeOnTheScreen();
    });

    it('rejects a note of 501 characters and keeps it', async () => {
        await renderCheckIn();

        await submitCheckIn({ mood: 'Good', note: 'a'.repeat(501) });

        expect(getQueueStatuses()).toEqual([]);
        expect(screen.getByDisplayValue('a'.repeat(501))).toBeOnTheScreen();
    });

    it.each([
        ['Low', 'Yes', 1],
        ['Great', 'No', 1],
        ['Okay', 'Yes', 0],
    ])('for mood %s and working safely %s, offers support %i times', async (mood, workingSafely, expectedCount) => {
        await renderCheckIn(acceptCheckIn);
        await fireEvent.press(screen.getByRole('radio', { name: workingSafely }));

        await submitCheckIn({ mood });

        expect(screen.queryAllByRole('button', { name: 'I need support' })).toHaveLength(expectedCount);
    });

    it('returns to the form with the note after a rejection', async () => {
        await renderCheckIn(createApiError('invalid_request'));
        await submitCheckIn({ mood: 'Good', note: 'My note' });

        await fireEvent.press(screen.getByRole('button', { name: 'Edit and resend' }));

        expect(screen.getByDisplayValue('My note')).toBeOnTheScreen();
    });
});

describe('history', () => {
    it('shows the empty state', async () => {
        await renderScreen(CheckInHistoryScreen, { responses: { listCheckIns: createPage([]) } });

        expect(screen.getByText('No check-ins yet')).toBeOnTheScreen();
    });

    it('describes the chart with the last mood of each day', async () => {
        jest.useFakeTimers({ now: new Date('2027-03-10T18:00:00Z') });
        const records = [
            createCheckInRecord({ localId: 'c', mood: 5, createdAt: '2027-03-10T13:00:00Z' }),
            createCheckInRecord({ localId: 'b', mood: 1, createdAt: '2027-03-10T12:00:00Z' }),
            createCheckInRecord({ localId: 'a', mood: 2, createdAt: '2027-03-09T12:00:00Z' }),
        ];

        await renderScreen(CheckInHistoryScreen, { responses: { listCheckIns: createPage(records) } });

        expect(screen.getByLabelText('Mood, last 14 days. 9 Mar: Low. 10 Mar: Great')).toBeOnTheScreen();
    });

    it('keeps a sent check-in on screen while the list is being refetched', async () => {
        const { api } = await renderScreen(CheckInHistoryScreen, {
            responses: { listCheckIns: createPage([]) },
            beforeRender: async () => (await enqueueCheckIn({ note: 'From the train' })).firstAttempt,
        });
        api.setResponses({ createCheckIn: acceptCheckIn, listCheckIns: neverRespond });

        await act(flushOfflineQueue);
        await flushPendingUpdates();

        expect(screen.getByText('From the train')).toBeOnTheScreen();
        expect(screen.queryByText('Queued')).toBeNull();
    });

    it('shows a check-in once when its response was lost', async () => {
        await renderScreen(CheckInHistoryScreen, {
            responses: { listCheckIns: createPage([createCheckInRecord({ localId: 'one', note: 'Once' })]) },
            beforeRender: async () => (await enqueueCheckIn({ localId: 'one', note: 'Once' })).firstAttempt,
        });

        expect(screen.getAllByText('Once')).toHaveLength(1);
    });
});
