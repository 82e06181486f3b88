import { apiRoutes } from '@nookwell/contract';
import { createQuestion, submitOptions } from './assessment.ts';
import { pressButtons, pressExactButton } from './controls.ts';
import { failRoute } from './network.ts';
import { setSchedule } from './wellbeing.ts';

export const SMALL_VIEWPORT = { width: 320, height: 568 };

export async function resolveRisks(employee, titles) {
    const { items } = await employee.callApi(apiRoutes.listRiskItems);
    for (const { id } of items.filter(({ title }) => titles.includes(title))) {
        await employee.callApi(apiRoutes.updateRiskItem, { params: { id }, body: { status: 'resolved' } });
    }
}

/** Opens Home with all that can precede its tiles: a due prompt, an unsent item, a due assessment and a long next step. */
export async function openFullestHome({ openApp, owner, employee }) {
    const riskTitle = 'The extension lead under the desk is overloaded, and its cable runs across the doorway';
    const options = [
        { label: 'Overloaded', riskColour: 'amber', severity: 3, riskTitle },
        { label: 'Fine', riskColour: 'green', severity: 1 },
    ];
    for (const text of ['How is the first socket?', 'How is the second socket?']) {
        await createQuestion(owner, 'electrical', text, options);
    }
    const { riskItems } = await submitOptions(employee, ([option]) => option);
    await employee.callApi(apiRoutes.updateRiskItem, { params: riskItems[0], body: { status: 'resolved' } });
    await owner.callApi(apiRoutes.requestReassessment, { params: { id: employee.user.id } });
    await setSchedule(owner, { time: '00:00' });

    const page = await openApp(employee);
    await failRoute(page, apiRoutes.createCheckIn, 400, 'invalid_request');
    await pressButtons(page, 'Mood: Good', /^Check in$/);
    await page.getByRole('heading', { name: 'Check-in not sent' }).waitFor();
    await pressExactButton(page, 'Close');
    await page.getByRole('button', { name: /could not be sent/ }).waitFor();
    await page.getByRole('button', { name: /check-in is waiting/ }).waitFor();
    return page;
}

/** Sets the display name in Settings, which shows a toast. */
export async function saveDisplayName(page, displayName) {
    await page.getByRole('button', { name: 'Change your name' }).click();
    await page.getByRole('textbox').fill(displayName);
    await page.getByRole('button', { name: 'Save' }).click();
}

/** The number of taps that the page receives during `runSteps`. */
export async function countTaps(page, runSteps) {
    const counter = await page.evaluateHandle(() => {
        const state = { tapCount: 0 };
        globalThis.addEventListener('pointerup', () => (state.tapCount += 1), { capture: true });
        return state;
    });
    await runSteps();
    return counter.evaluate(state => state.tapCount);
}
