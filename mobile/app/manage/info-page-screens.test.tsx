import { screen } from '@testing-library/react-native';
import { createEditorPage } from '../../test/editor-fixtures';
import { createPage } from '../../test/fake-api';
import { renderScreen } from '../../test/render-screen';
import { fillField, pressButton } from '../../test/user-actions';
import { InfoPageEditorScreen } from './InfoPageEditorScreen';
import { InfoPageOrderScreen } from './InfoPageOrderScreen';
import { InfoPagesScreen } from './InfoPagesScreen';

const PAGES = [createEditorPage(1), createEditorPage(2)];

function renderPageScreen(Screen, pages, params?) {
    return renderScreen(Screen, {
        role: 'owner',
        params,
        responses: {
            listInfoPages: createPage(pages),
            updateInfoPage: PAGES[0],
            deleteInfoPage: undefined,
            reorderInfoPages: ({ body }) => body,
        },
    });
}

test('opens the editor from the empty state', async () => {
    const { navigatedRoutes } = await renderPageScreen(InfoPagesScreen, []);
    await pressButton('Write a page');

    expect(navigatedRoutes).toEqual([{ name: 'InfoPageEditor' }]);
});

test('opens the editor of a listed page', async () => {
    const { navigatedRoutes } = await renderPageScreen(InfoPagesScreen, PAGES);
    await pressButton(/Page 2/);

    expect(navigatedRoutes).toEqual([{ name: 'InfoPageEditor', params: { pageId: PAGES[1].id } }]);
});

test('saves the text that the toolbar formatted', async () => {
    const { api } = await renderPageScreen(InfoPageEditorScreen, PAGES, { pageId: PAGES[0].id });
    await pressButton('Heading');
    await pressButton('Save');

    expect(api.getRequests('updateInfoPage')[0].body).toEqual({ title: 'Page 1', markdown: '## Text', version: 1 });
});

test('rejects text over the limit without truncating it', async () => {
    const { api } = await renderPageScreen(InfoPageEditorScreen, PAGES, { pageId: PAGES[0].id });
    await fillField('Page text', 'a'.repeat(20_001));
    await pressButton('Save');

    expect(screen.getByText('20,001 / 20,000')).toBeOnTheScreen();
    expect(api.getRequests('updateInfoPage')).toEqual([]);
});

test('closes the editor after deleting its page', async () => {
    const { api, isScreenOpen } = await renderPageScreen(InfoPageEditorScreen, PAGES, { pageId: PAGES[0].id });
    api.setResponses({ listInfoPages: createPage([PAGES[1]]) });
    await pressButton('Delete page');

    expect(api.getRequests('deleteInfoPage')).toHaveLength(1);
    expect(isScreenOpen()).toBe(false);
});

test('saves a new page order', async () => {
    const { api } = await renderPageScreen(InfoPageOrderScreen, PAGES);
    await pressButton('Move down: Page 1');
    await pressButton('Save order');

    expect(api.getRequests('reorderInfoPages')[0].body.ids).toEqual([PAGES[1].id, PAGES[0].id]);
});

describe('a new page whose first save fails', () => {
    async function renderFailedSave() {
        const { api } = await renderPageScreen(InfoPageEditorScreen, []);
        await fillField('Title', 'Page 1');
        await fillField('Page text', 'Text');
        await pressButton('Save');
        api.setResponses({ createInfoPage: PAGES[0] });
        return api;
    }

    test('repeats the localId', async () => {
        const api = await renderFailedSave();

        await pressButton('Save');

        const [firstRequest, secondRequest] = api.getRequests('createInfoPage');
        expect(firstRequest.body.localId).toEqual(expect.any(String));
        expect(secondRequest.body).toEqual(firstRequest.body);
        expect(api.getRequests('updateInfoPage')).toEqual([]);
    });

    test('applies a later edit to the record that the server returns', async () => {
        const api = await renderFailedSave();

        await fillField('Title', 'Edited');
        await pressButton('Save');

        expect(api.getRequests('updateInfoPage')).toMatchObject([
            { params: { id: PAGES[0].id }, body: { title: 'Edited' } },
        ]);
    });
});
