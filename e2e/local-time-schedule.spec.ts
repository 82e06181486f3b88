import { apiRoutes } from '@nookwell/contract';
import { openManageEntry, openPerson } from './support/administration.ts';
import { pressButtons } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';
import { createDeviceOptions, listPromptTimes } from './support/prompts.ts';
import { createCheckIn, setSchedule, submitCheckIn } from './support/wellbeing.ts';

const LOS_ANGELES = 'America/Los_Angeles';
const SYDNEY = 'Australia/Sydney';

test.describe('a schedule at 09:00 in local time', () => {
    test('is switched on in the editor', async ({ openApp, owner }) => {
        await setSchedule(owner);
        const page = await openApp(owner);
        await openManageEntry(page, 'Daily check-in');
        await expect(page.getByText(/learns of a change when the app is next opened/)).toBeVisible();

        await page.getByRole('switch', { name: /^Each person's local time/ }).click();
        await pressButtons(page, 'Save');

        await expect(page.getByText('Schedule saved')).toBeVisible();
        expect((await owner.callApi(apiRoutes.getMe)).organisation.checkInSchedule.isLocalTime).toBe(true);
    });

    for (const [timezone, expectedTime] of [
        [LOS_ANGELES, '2026-01-12T17:00:00.000Z'],
        [SYDNEY, '2026-01-12T22:00:00.000Z'],
    ]) {
        test(`prompts ${timezone} at ${expectedTime}`, async ({ openApp, owner, employee }) => {
            await setSchedule(owner, { isLocalTime: true });
            const page = await openApp(employee, createDeviceOptions(timezone, '2026-01-12T08:30:00Z'));
            await expect.poll(async () => (await listPromptTimes(page))[0]).toBe(expectedTime);
        });
    }

    // In London, it is Tuesday and Sunday.
    for (const [timezone, time, expectedTime] of [
        [LOS_ANGELES, '2026-01-13T01:00:00Z', '17:00'],
        [SYDNEY, '2026-01-11T22:30:00Z', '09:30'],
    ]) {
        test(`counts Monday ${expectedTime} in ${timezone} for Monday`, async ({ openApp, owner, employee }) => {
            await setSchedule(owner, { isLocalTime: true });
            const page = await openApp(employee, createDeviceOptions(timezone, time));
            await expect(page.getByText('Your 09:00 check-in is waiting')).toBeVisible();

            await submitCheckIn(page, 'Good');
            await expect(page.getByText('Sent', { exact: true })).toBeVisible();
            await pressButtons(page, 'Done');

            await expect(page.getByText(`You checked in at ${expectedTime}`, { exact: true })).toBeVisible();
            await expect(page.getByRole('img', { name: 'Monday: Good' })).toBeVisible();
            await expect(page.getByText(/check-in is waiting/)).toHaveCount(0);
            const day = await owner.callApi(apiRoutes.getCheckInDay, { params: { date: '2026-01-12' } });
            expect(day.checkedInCount).toBe(1);
        });
    }

    test.describe("Sydney's Monday, while it is Sunday in London", () => {
        const LONDON_OPTIONS = createDeviceOptions('Europe/London', '2026-01-11T23:00:00Z');

        test.beforeEach(async ({ owner, employee }) => {
            await setSchedule(owner, { isLocalTime: true });
            await createCheckIn(employee, { mood: 2, createdAt: '2026-01-11T22:30:00Z', timezone: SYDNEY });
        });

        test('can be reviewed', async ({ openApp, owner }) => {
            const page = await openApp(owner, LONDON_OPTIONS);
            await pressButtons(page, 'Checked in today', 'Next day');

            await expect(page.getByText(/^Monday/)).toBeVisible();
            await expect(page.getByText(/09:30 \(Sydney time\)/)).toBeVisible();
        });

        test("is on the person's record", async ({ openApp, owner }) => {
            const page = await openApp(owner, LONDON_OPTIONS);
            await openPerson(page, 'Employee 1');
            await pressButtons(page, /^Check-ins.*Checked in Mon 12 Jan \(Sydney time\)/);

            await expect(page.getByText('Mon 12 Jan', { exact: true })).toBeVisible();
        });
    });
});
