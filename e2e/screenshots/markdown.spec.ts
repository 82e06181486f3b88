import { apiRoutes } from '@nookwell/contract';
import { openManageEntry } from '../support/administration.ts';
import { captureScreen } from '../support/capture-screen.ts';
import { openTab, pressButtons } from '../support/controls.ts';
import { test } from '../support/fixtures.ts';

const PAGE = {
    title: 'Allowances',
    markdown: [
        '**Claim within a month.  \nKeep the receipt.** Use [the claim form](http://intranet.example.com/claims), or see www.example.com.',
        '| Item | Limit | Approver | Supplier | Renewal |\n| - | - | - | - | - |\n| Screen and keyboard | £200 | Your manager | Any | Every four years |',
        '| Item | Limit |\n| - | - |\n| Chair | £250 |',
    ].join('\n\n'),
};

test('a wide table and links that do not open', async ({ openApp, owner, employee }) => {
    await owner.callApi(apiRoutes.createInfoPage, { body: PAGE });
    const page = await openApp(employee);
    await openTab(page, 'Information');
    await pressButtons(page, PAGE.title);
    await captureScreen(page, 'info/wide-table');
});

test("the editor's note on links", async ({ openApp, owner }) => {
    await owner.callApi(apiRoutes.createInfoPage, { body: PAGE });
    const page = await openApp(owner);
    await openManageEntry(page, 'Information pages');
    await pressButtons(page, /^Allowances/);
    await page.getByText("These links won't open").waitFor();
    await captureScreen(page, 'editors/unopenable-links', { height: 1100 });
});
