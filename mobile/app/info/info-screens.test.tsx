import { screen } from '@testing-library/react-native';
import { createPage } from '../../test/fake-api';
import { createTestId } from '../../test/fake-session';
import { renderScreen } from '../../test/render-screen';
import { pressButton } from '../../test/user-actions';
import { InformationScreen } from '../tabs/InformationScreen';
import { InfoPageScreen } from './InfoPageScreen';

const PAGE = {
    id: createTestId(1),
    orgId: createTestId(9000),
    title: 'Accidents',
    markdown: '## First steps',
    position: 0,
};
const responses = { listInfoPages: createPage([PAGE]) };

test('opens a page from the list', async () => {
    const { navigatedRoutes } = await renderScreen(InformationScreen, { responses });

    await pressButton('Accidents');

    expect(navigatedRoutes).toEqual([{ name: 'InfoPage', params: { pageId: PAGE.id } }]);
});

test.each([
    ['employee', 0],
    ['admin', 0],
    ['owner', 1],
])('shows the %s of an empty list %i create buttons', async (role, expectedCount) => {
    await renderScreen(InformationScreen, { role, responses: { listInfoPages: createPage([]) } });

    expect(screen.getByText('No information yet')).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: 'Write a page' })).toHaveLength(expectedCount);
});

test('renders the Markdown of a page', async () => {
    await renderScreen(InfoPageScreen, { params: { pageId: PAGE.id }, responses });

    expect(screen.getByRole('heading', { name: 'First steps' })).toBeOnTheScreen();
});

test('shows a notice for a deleted page', async () => {
    await renderScreen(InfoPageScreen, { params: { pageId: createTestId(2) }, responses });

    expect(screen.getByText('This page has been removed')).toBeOnTheScreen();
});
