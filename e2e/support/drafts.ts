import { apiRoutes } from '@nookwell/contract';
import { answerQuestions } from './assessment.ts';
import { pressButtons } from './controls.ts';
import { dropNextResponse, failRoute } from './network.ts';

/** The option labels of the member's draft on the server, sorted. */
export async function getDraftLabels(member) {
    const { draft } = await member.callApi(apiRoutes.getAssessmentState);
    return draft?.answers.map(answer => answer.optionLabel).sort();
}

/** Submits the green answers to `createThreeQuestions`, changes one to red before the app learns of it, and reconnects. */
export async function changeAnswerAfterLostResponse(page) {
    await pressButtons(page, /^Start assessment/);
    await answerQuestions(page, ['At eye level', 'On every floor', 'All day']);
    const restoreState = await failRoute(page, apiRoutes.getAssessmentState);
    await dropNextResponse(page, apiRoutes.submitAssessment);
    await pressButtons(page, /^Submit$/);
    await page.getByRole('alert').waitFor();

    await page.context().setOffline(true);
    await restoreState();
    await pressButtons(page, /^Do you have a smoke alarm/);
    await answerQuestions(page, ['There is none']);
    await page.context().setOffline(false);
}
