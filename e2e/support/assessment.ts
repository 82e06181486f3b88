import { randomUUID } from 'node:crypto';
import { apiRoutes } from '@nookwell/contract';
import { openTab, pressButtons } from './controls.ts';

const VIDEO_URL = 'https://media.example.com/cables.webm';

export function createGuide(administrator, fields = {}) {
    const body = { type: 'guide', title: 'Fire safety at home', durationMin: 3, markdown: 'Test the alarm monthly.' };
    return administrator.callApi(apiRoutes.createTrainingItem, { body: { ...body, ...fields } });
}

export function createVideo(administrator, fields = {}) {
    const body = { type: 'video', title: 'Checking plugs and cables', durationMin: 2, videoUrl: VIDEO_URL };
    return administrator.callApi(apiRoutes.createTrainingItem, { body: { ...body, ...fields } });
}

export function createQuestion(administrator, section, text, options) {
    return administrator.callApi(apiRoutes.createQuestion, { body: { section, text, required: true, options } });
}

/** Three required questions. Their first options are green; their second are amber, red and amber. */
export async function createThreeQuestions(administrator) {
    const guide = await createGuide(administrator);
    const screen = await createQuestion(administrator, 'screen', 'Where is the top of your screen?', [
        { label: 'At eye level', riskColour: 'green', severity: 1, riskTitle: 'Screen at eye level' },
        { label: 'Well below', riskColour: 'amber', severity: 3, riskTitle: 'Screen too low', advice: 'Raise it.' },
        { label: 'Well above', riskColour: 'amber', severity: 2, riskTitle: 'Screen too high' },
    ]);
    const fire = await createQuestion(administrator, 'fire', 'Do you have a smoke alarm?', [
        { label: 'On every floor', riskColour: 'green', severity: 1, riskTitle: 'Smoke alarms fitted' },
        {
            label: 'There is none',
            riskColour: 'red',
            severity: 5,
            riskTitle: 'No smoke alarm',
            advice: 'Fit one on each floor.',
            trainingIds: [guide.id],
        },
    ]);
    const chair = await createQuestion(administrator, 'chair', 'Does your chair support your back?', [
        { label: 'All day', riskColour: 'green', severity: 1, riskTitle: 'Chair supports your back' },
        { label: 'Not really', riskColour: 'amber', severity: 2, riskTitle: 'Poor back support' },
    ]);
    return { guide, screen, fire, chair };
}

/** The labels that give one amber, one red and one green answer to `createThreeQuestions`. */
export const MIXED_LABELS = ['Well below', 'There is none', 'All day'];

/** Submits through the API the option of each question that `findOption` returns. */
export async function submitOptions(member, findOption) {
    const { items: questions } = await member.callApi(apiRoutes.listQuestions);
    const answers = questions.map((question, index) => ({
        questionId: question.id,
        optionId: findOption(question.options, index).id,
    }));
    return member.callApi(apiRoutes.submitAssessment, { body: { localId: randomUUID(), answers } });
}

export function submitLabels(member, labels = MIXED_LABELS) {
    return submitOptions(member, options => options.find(({ label }) => labels.includes(label)));
}

export function pressNext(page) {
    return page.getByRole('button', { name: /^(Next|Review)$/ }).click();
}

/** Taps `option`, and waits until its question has left the screen. */
export async function chooseOption(option) {
    const element = await option.elementHandle();
    await element.click();
    await element.waitForElementState('hidden');
}

export async function answerQuestions(page, labels) {
    for (const name of labels) await chooseOption(page.getByRole('radio', { name }));
}

export async function openRiskAssessment(page) {
    await openTab(page, 'My Workplace');
    await pressButtons(page, /^Risk assessment/);
}

export function getRiskCard(page, title) {
    return page.getByRole('group', { name: title });
}

/** Serves a clip of one second at `VIDEO_URL`. */
export function serveVideo(page) {
    const path = `${import.meta.dirname}/../fixtures/one-second.webm`;
    return page.route(VIDEO_URL, route => route.fulfill({ contentType: 'video/webm', path }));
}

export function createSmokeAlarmQuestion(administrator) {
    return createQuestion(administrator, 'fire', 'Do you have a working smoke alarm?', [
        { label: 'Yes, on every floor', riskColour: 'green', severity: 1 },
        {
            label: 'There is none',
            riskColour: 'red',
            severity: 5,
            riskTitle: 'No working smoke alarm',
            advice: 'Fit one today.',
        },
    ]);
}

export function submitRedAssessment(member, question) {
    const { id: optionId } = question.options.find(option => option.riskColour === 'red');
    return member.callApi(apiRoutes.submitAssessment, {
        body: { localId: randomUUID(), answers: [{ questionId: question.id, optionId }] },
    });
}
