import { screen } from '@testing-library/react-native';
import { createPage } from '../../test/fake-api';
import { createTestId } from '../../test/fake-session';
import { renderScreen } from '../../test/render-screen';
import { pressButton } from '../../test/user-actions';
import { AccessHistoryScreen } from './AccessHistoryScreen';
import { WhoSeesWhatScreen } from './WhoSeesWhatScreen';

describe('WhoSeesWhat', () => {
    it('names the administrators', async () => {
        const listAdministrators = createPage([{ id: createTestId(1), displayName: 'Administrator 1' }]);
        await renderScreen(WhoSeesWhatScreen, { responses: { listAdministrators } });
        expect(screen.getByText('Administrator 1')).toBeOnTheScreen();
    });

    it.each([/three low days in seven/, /even if you delete your data or account/])(
        'states %s before any tap',
        async fact => {
            await renderScreen(WhoSeesWhatScreen);
            expect(screen.getByText(fact)).toBeOnTheScreen();
        }
    );

    it('expands a topic to its full text', async () => {
        await renderScreen(WhoSeesWhatScreen);
        await pressButton(/Your support requests/);
        expect(screen.getByRole('button', { name: /notes that you don't see/, expanded: true })).toBeOnTheScreen();
    });

    it('can be acknowledged when the administrators fail to load', async () => {
        const { isScreenOpen } = await renderScreen(WhoSeesWhatScreen, { params: { isIntroduction: true } });
        await pressButton('Got it');
        expect(isScreenOpen()).toBe(false);
    });
});

describe('AccessHistory', () => {
    const event = {
        id: '1',
        administratorName: 'Administrator 1',
        recordType: 'support_request',
        accessType: 'opened',
        createdAt: '2026-01-05T09:00:00.000Z',
    };
    const renderHistory = events =>
        renderScreen(AccessHistoryScreen, { responses: { listAccessEvents: createPage(events) } });

    it('shows who opened which record', async () => {
        await renderHistory([event]);
        expect(screen.getByText('Opened your support request')).toBeOnTheScreen();
        expect(screen.getByText(/Administrator 1/)).toBeOnTheScreen();
    });

    it('describes an administrator whose account is deleted', async () => {
        await renderHistory([{ ...event, administratorName: null }]);
        expect(screen.getByText(/A former administrator/)).toBeOnTheScreen();
    });

    it('shows the empty state', async () => {
        await renderHistory([]);
        expect(screen.getByText('Nothing opened yet')).toBeOnTheScreen();
    });
});
