import { apiRoutes } from '@nookwell/contract';
import { openManageEntry } from './support/administration.ts';
import { getTextbox, openTab, pressButtons, pressExactButton } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';

async function openTable(openApp, owner, employee, headings) {
    const markdown = [headings, headings.map(() => '---'), headings.map(() => 'Every year')]
        .map(cells => `| ${cells.join(' | ')} |`)
        .join('\n');
    await owner.callApi(apiRoutes.createInfoPage, { body: { title: 'Allowances', markdown } });
    const page = await openApp(employee);
    await openTab(page, 'Information');
    await pressButtons(page, 'Allowances');
    await expect(page.getByText(headings[0], { exact: true })).toBeInViewport({ ratio: 1 });
    return page;
}

test('a five-column table scrolls to its last column', async ({ openApp, owner, employee }) => {
    const page = await openTable(openApp, owner, employee, ['Item', 'Limit', 'Approver', 'Supplier', 'Renewal']);
    await expect(page.getByText('Renewal')).not.toBeInViewport();

    await page.getByText('Limit').hover();
    await page.mouse.wheel(1000, 0);

    await expect(page.getByText('Renewal')).toBeInViewport({ ratio: 1 });
});

test('a three-column table fits the screen', async ({ openApp, owner, employee }) => {
    const page = await openTable(openApp, owner, employee, ['Item', 'Limit', 'Renewal']);

    await expect(page.getByText('Renewal')).toBeInViewport({ ratio: 1 });
});

test('the editor names the links that will not open, until they are corrected', async ({ openApp, owner }) => {
    const page = await openApp(owner);
    await openManageEntry(page, 'Information pages');
    await pressExactButton(page, 'Write a page');

    await getTextbox(page, 'Page text').fill('See www.example.com, [the form](http://example.com/form).');
    await expect(page.getByRole('alert')).toContainText(
        /These links won't open\s*www\.example\.com\s+http:\/\/example\.com\/form/
    );

    await getTextbox(page, 'Page text').fill('See https://www.example.com, [the form](https://example.com/form).');
    await expect(page.getByRole('alert')).toBeHidden();
});
