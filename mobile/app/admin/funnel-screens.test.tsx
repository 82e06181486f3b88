import { FunnelCard } from '@features/funnel/FunnelCard';
import { PersonReminder } from '@features/reminders/PersonReminder';
import { fireEvent, screen } from '@testing-library/react-native';
import { createInvite, createPerson, getMinutesAgo } from '../../test/administration-fixtures';
import { createApiError, createPage, neverRespond } from '../../test/fake-api';
import { flushPendingUpdates, renderScreen } from '../../test/render-screen';
import { pressButton } from '../../test/user-actions';
import { FunnelScreen } from './FunnelScreen';
import { TeamRankingScreen } from './TeamRankingScreen';

const getFunnel = {
    invited: 790,
    joined: 37,
    assessed: 31,
    signed_off: 9,
    outstanding: 759,
    not_joined: 753,
    not_assessed: 6,
};

function renderFunnel(responses = {}, role = 'owner', params = {}) {
    return renderScreen(FunnelScreen, {
        role,
        params: { filter: 'outstanding', ...params },
        responses: {
            getFunnel,
            listFunnelEntries: createPage([{ ...createInvite(1), type: 'invite' }]),
            getReminderReach: { recipientCount: 750, excludedCounts: { recently_mailed: 8, day_off: 1 } },
            sendReminders: { recipientCount: 749 },
            getReminderSettings: { isAutomatic: true },
            ...responses,
        },
    });
}

describe('the funnel card', () => {
    it.each([
        ['Invited 790', 'invited'],
        ['Joined 37', 'joined'],
        ['Assessed 31', 'assessed'],
        ['Signed off 9', 'signed_off'],
        ['759 outstanding', 'outstanding'],
    ])('opens the people of %s', async (name, filter) => {
        const { navigatedRoutes } = await renderScreen(FunnelCard, { role: 'admin', responses: { getFunnel } });

        await pressButton(name);

        expect(navigatedRoutes).toEqual([{ name: 'Funnel', params: { filter } }]);
    });

    it('offers a retry when its figures fail to load', async () => {
        const { api } = await renderScreen(FunnelCard, { role: 'admin' });
        api.setResponses({ getFunnel });

        await pressButton("Couldn't load the rollout figures");

        expect(screen.getByRole('button', { name: 'Joined 37' })).toBeOnTheScreen();
    });
});

describe('the people without a team', () => {
    it('open from the ranking', async () => {
        const responses = { listTeamFunnels: createPage([{ team: null, funnel: getFunnel }]) };
        const { navigatedRoutes } = await renderScreen(TeamRankingScreen, { role: 'admin', responses });

        await pressButton(/^No team/);

        expect(navigatedRoutes).toEqual([{ name: 'Funnel', params: { filter: 'outstanding', isWithoutTeam: true } }]);
    });

    it('are the only ones whom their list reminds', async () => {
        const { api } = await renderFunnel({}, 'admin', { isWithoutTeam: true });

        await pressButton('Remind all');

        expect(api.getRequests('sendReminders')).toMatchObject([{ body: { teamId: 'none' } }]);
    });
});

describe('Remind all', () => {
    it('says how many it reaches, and why it leaves out the others', async () => {
        await renderFunnel();

        expect(screen.getByText('Reaches 750 people')).toBeOnTheScreen();
        expect(screen.getByText('8 people were e-mailed in the last 24 hours.')).toBeOnTheScreen();
        expect(screen.getByText("1 person isn't working today.")).toBeOnTheScreen();
    });

    it('reports the number that the server reached', async () => {
        await renderFunnel();

        await pressButton('Remind all');

        expect(screen.getByText('749 reminders are on their way')).toBeOnTheScreen();
    });

    it('shows the error when nothing was sent', async () => {
        await renderFunnel({ sendReminders: createApiError('internal_error') });

        await pressButton('Remind all');

        expect(await screen.findByText(/went wrong/)).toBeOnTheScreen();
    });

    it('shows no error when only the response was lost', async () => {
        const { api } = await renderFunnel({ sendReminders: new Error('Network Error') });
        api.setResponses({ getReminderReach: { recipientCount: 0, excludedCounts: { pending: 750 } } });

        await pressButton('Remind all');
        await flushPendingUpdates();

        expect(screen.getByText('750 e-mails are still being sent.')).toBeOnTheScreen();
        expect(screen.queryByText(/connection/i)).toBeNull();
    });

    it('sends nothing when the confirmation is cancelled', async () => {
        const { api, services } = await renderFunnel();
        services.dialog.confirm.mockResolvedValue(false);

        await pressButton('Remind all');

        expect(api.getRequests('sendReminders')).toEqual([]);
    });

    it('is disabled until the reach of a new search has loaded', async () => {
        jest.useFakeTimers();
        const { api } = await renderFunnel();
        api.setResponses({ getReminderReach: neverRespond });

        await fireEvent.changeText(screen.getByLabelText('Search 759 people'), 'invited');

        expect(await screen.findByRole('button', { name: 'Remind all', disabled: true })).toBeOnTheScreen();
    });

    it('sends the search with the filter', async () => {
        jest.useFakeTimers();
        const { api } = await renderFunnel({
            getReminderReach: ({ query }) => ({ recipientCount: query.search ? 1 : 750, excludedCounts: {} }),
        });
        await fireEvent.changeText(screen.getByLabelText('Search 759 people'), 'invited');
        await screen.findByText('Reaches 1 person');

        await pressButton('Remind all');

        expect(api.getRequests('sendReminders')).toMatchObject([
            { body: { filter: 'outstanding', search: 'invited' } },
        ]);
    });
});

describe('the automatic reminders switch', () => {
    it('is disabled for an administrator who is not the owner', async () => {
        await renderFunnel({}, 'admin');

        await pressButton('E-mail reminders');

        expect(screen.getByRole('switch')).toBeDisabled();
    });

    it('stays on and shows the error when saving fails', async () => {
        await renderFunnel();
        await pressButton('E-mail reminders');

        await fireEvent.press(screen.getByRole('switch'));
        await flushPendingUpdates();

        expect(screen.getByRole('switch')).toBeChecked();
        expect(screen.getByText(/connection/i)).toBeOnTheScreen();
    });
});

describe("a person's reminder", () => {
    const DuePersonReminder = () => <PersonReminder person={createPerson(1, { isAssessmentDue: true })} />;

    it('explains why a person on a day off cannot be reminded', async () => {
        const getPersonReminder = { status: 'day_off', remindedAt: null };

        await renderScreen(DuePersonReminder, { role: 'admin', responses: { getPersonReminder } });

        expect(screen.getByText("They aren't working today, so no reminder is sent.")).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Remind' })).toBeNull();
    });

    it('shows the reminder and no error after a lost response', async () => {
        const getPersonReminder = { status: 'available', remindedAt: null };
        const { api } = await renderScreen(DuePersonReminder, { role: 'admin', responses: { getPersonReminder } });
        api.setResponses({ getPersonReminder: { status: 'recently_mailed', remindedAt: getMinutesAgo(0) } });

        await pressButton('Remind');

        expect(screen.getByText(/^Today, /)).toBeOnTheScreen();
        expect(screen.queryByText(/connection/i)).toBeNull();
    });
});
