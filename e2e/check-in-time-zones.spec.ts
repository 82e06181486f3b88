import { openPerson } from './support/administration.ts';
import { pressButtons } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';
import { createCheckIn } from './support/wellbeing.ts';

// Monday 09:30 in Sydney is Sunday 22:30 in London, where the organisation is.
const CHECK_IN_TIME = '2026-01-11T22:30:00Z';
const SYDNEY_PHONE = {
    timezoneId: 'Australia/Sydney',
    beforeLoad: page => page.clock.install({ time: CHECK_IN_TIME }),
};

test.beforeEach(({ employee }) => createCheckIn(employee, { createdAt: CHECK_IN_TIME }));

test("shows the organisation's day on Home in Sydney", async ({ openApp, employee }) => {
    const page = await openApp(employee, SYDNEY_PHONE);

    await expect(page.getByText('You checked in at 22:30 (London time)')).toBeVisible();
    await expect(page.getByText('Days follow London time')).toBeVisible();
    await expect(page.getByRole('img', { name: 'Sunday: Good' })).toBeVisible();
});

test("shows the organisation's day in the history in Sydney", async ({ openApp, employee }) => {
    const page = await openApp(employee, SYDNEY_PHONE);

    await pressButtons(page, 'Your week', '11 January: Good');

    await expect(page.getByText('Sun 11 Jan, 22:30 (London time)')).toBeVisible();
});

test("shows the organisation's day in the review in Sydney", async ({ openApp, owner }) => {
    const page = await openApp(owner, SYDNEY_PHONE);

    await pressButtons(page, 'Checked in today', 'Show names');

    await expect(page.getByLabel('Day', { exact: true })).toHaveValue('2026-01-11');
    await expect(page.getByText('Good · 22:30 (London time)')).toBeVisible();
});

test("shows the organisation's day on a person's record in Sydney", async ({ openApp, owner }) => {
    const page = await openApp(owner, SYDNEY_PHONE);

    await openPerson(page, 'Employee 1');
    await page.getByRole('button', { name: /^Check-ins.*Checked in Sun 11 Jan \(London time\)/ }).click();

    await expect(page.getByText('Sun 11 Jan', { exact: true })).toBeVisible();
    await expect(page.getByText('Good · 22:30 (London time)')).toBeVisible();
});
