import { apiRoutes } from '@nookwell/contract';
import { pressButtons } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';
import { createReviewQueue } from './support/reviews.ts';

test('drops a removed person from Reviews on returning to it', async ({ openApp, owner, addMember }) => {
    const [employee] = await createReviewQueue(owner, addMember);
    const page = await openApp(owner);
    await pressButtons(page, 'Awaiting sign-off 3', /^Employee 1/);
    await owner.callApi(apiRoutes.removePerson, { params: { id: employee.user.id } });

    await pressButtons(page, /^Back$/);

    await expect(page.getByRole('button', { name: /^Employee/ })).toHaveText([/Employee 2/, /Employee 3/]);
});
