import { flushOfflineQueue } from '@shared/lib/offline-queue/offline-queue';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createApiError, createPage, neverRespond } from '../../test/fake-api';
import { renderApp } from '../../test/render-app';
import { flushPendingUpdates, renderScreen } from '../../test/render-screen';
import { pressButton } from '../../test/user-actions';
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

    it.each([
        ['Good', 0],
        ['Low', 1],
    ])('for mood %s, leaves %i confirmations open after three seconds', async (mood, expectedCount) => {
        jest.useFakeTimers();
        await renderApp({ responses: { createCheckIn: acceptCheckIn } });
        await pressButton(`Mood: ${mood}`);
        await submitCheckIn({});

        await act(() => jest.advanceTimersByTimeAsync(3000));

        expect(screen.queryAllByRole('button', { name: 'Done' })).toHaveLength(expectedCount);
    });

    it('returns to the form with the note after a rejection', async () => {
        await renderCheckIn(createApiError('invalid_request'));
        await submitCheckIn({ mood: 'Good', note: 'My note' });

        await fireEvent.press(screen.getByRole('button', { name: 'Edit and resend' }));

        expect(screen.getByDisplayValue('My note')).toBeOnTheScreen();
    });
});

describe('history', () => {
    const createDayRecord = (date, mood) =>
        createCheckInRecord({ localId: date, mood, createdAt: `${date}T12:00:00Z` });

    it('loads the pages that an earlier month needs', async () => {
        jest.useFakeTimers({ now: new Date('2027-03-10T18:00:00Z') });
        const firstPage = { items: [createDayRecord('2027-02-20', 4)], nextCursor: 'next' };
        const lastPage = createPage([createDayRecord('2027-02-02', 5)]);
        await renderScreen(CheckInHistoryScreen, {
            responses: { listCheckIns: ({ query }) => (query.cursor ? lastPage : firstPage) },
        });

        await pressButton('Previous month');

        expect(screen.getByRole('button', { name: '2 February: Great' })).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
    });

    it.each([
        ['2027-03-04', 1],
        ['2027-03-03', 0],
    ])('after low days on 10 March, 8 March and %s, offers support %i times', async (date, expectedCount) => {
        jest.useFakeTimers({ now: new Date('2027-03-10T18:00:00Z') });
        const records = ['2027-03-10', '2027-03-08', date].map(lowDate => createDayRecord(lowDate, 2));

        await renderScreen(CheckInHistoryScreen, { responses: { listCheckIns: createPage(records) } });

        expect(screen.queryAllByRole('button', { name: 'I need support' })).toHaveLength(expectedCount);
    });

    it('shows a queued check-in without a connection', async () => {
        await renderScreen(CheckInHistoryScreen, { beforeRender: async () => (await enqueueCheckIn()).firstAttempt });

        expect(screen.getByText('Queued')).toBeOnTheScreen();
    });

    it('shows the empty state', async () => {
        await renderScreen(CheckInHistoryScreen, { responses: { listCheckIns: createPage([]) } });

        expect(screen.getByText('No check-ins yet')).toBeOnTheScreen();
    });

    it("describes the chart with the average of each day's last mood", async () => {
        jest.useFakeTimers({ now: new Date('2027-03-10T18:00:00Z') });
        const records = [
            createCheckInRecord({ localId: 'c', mood: 5, createdAt: '2027-03-10T13:00:00Z' }),
            createCheckInRecord({ localId: 'b', mood: 1, createdAt: '2027-03-10T12:00:00Z' }),
            createCheckInRecord({ localId: 'a', mood: 2, createdAt: '2027-03-09T12:00:00Z' }),
        ];

        await renderScreen(CheckInHistoryScreen, { responses: { listCheckIns: createPage(records) } });

        expect(screen.getByLabelText('Mood over the month. 9 Mar: Okay. 10 Mar: Good')).toBeOnTheScreen();
    });

    it('keeps a sent check-in on screen while the list is being refetched', async () => {
        const { api } = await renderScreen(CheckInHistoryScreen, {
            responses: { listCheckIns: createPage([]) },
            beforeRender: async () => (await enqueueCheckIn({ note: 'From the train' })).firstAttempt,
        });
        api.setResponses({ createCheckIn: acceptCheckIn, listCheckIns: neverRespond });

        await act(flushOfflineQueue);
        await flushPendingUpdates();

        await pressButton(/with a note/);

        expect(screen.getByText('From the train')).toBeOnTheScreen();
        expect(screen.queryByText('Queued')).toBeNull();
    });

    it('shows a check-in once when its response was lost', async () => {
        await renderScreen(CheckInHistoryScreen, {
            responses: { listCheckIns: createPage([createCheckInRecord({ localId: 'one', note: 'Once' })]) },
            beforeRender: async () => (await enqueueCheckIn({ localId: 'one', note: 'Once' })).firstAttempt,
        });

        await pressButton(/with a note/);

        expect(screen.getAllByText('Once')).toHaveLength(1);
    });
});
