import { apiRoutes } from '@nookwell/contract';

export const GUIDE_INPUT = { type: 'guide', title: 'Guide', markdown: 'Text' };

export const QUESTION_INPUT = {
    section: 'desk',
    text: 'Where do you work?',
    required: false,
    options: [
        { label: 'On the sofa', riskColour: 'red', severity: 4, riskTitle: 'No desk' },
        { label: 'At a desk', riskColour: 'green', severity: 1 },
    ],
};

/**
 * Gives `member` one record of every kind, through the API. Each text that they write is `text`, and
 * `administrator` adds the note `Private note on <text>` to their support request.
 */
export async function createPersonalRecords(member, administrator, text: string) {
    const guide = await administrator.callApi(apiRoutes.createTrainingItem, { body: GUIDE_INPUT });
    await member.callApi(apiRoutes.setTrainingCompletion, { params: { id: guide.id }, body: { isCompleted: true } });

    const question = await administrator.callApi(apiRoutes.createQuestion, { body: QUESTION_INPUT });
    const answers = [{ questionId: question.id, optionId: question.options[0].id }];
    const assessment = await member.callApi(apiRoutes.submitAssessment, { body: { localId: 'assessment', answers } });
    const draft = await member.callApi(apiRoutes.saveDraft, { body: { localId: 'draft', answers } });

    const [riskItem] = (await member.callApi(apiRoutes.listRiskItems)).items;
    await member.callApi(apiRoutes.requestAction, {
        params: { id: riskItem.id },
        body: { kind: 'equipment', note: text },
    });
    const [{ action }] = (await member.callApi(apiRoutes.listRiskItems)).items;

    const checkIn = await member.callApi(apiRoutes.createCheckIn, {
        body: { localId: 'check-in', mood: 2, workingSafely: false, source: 'manual', note: text },
    });
    const supportRequest = await member.callApi(apiRoutes.createSupportRequest, {
        body: { localId: 'request', category: 'workload', urgency: 'urgent', message: text },
    });
    await administrator.callApi(apiRoutes.updateSupportRequest, {
        params: { id: supportRequest.id },
        body: { adminNote: `Private note on ${text}` },
    });

    return {
        user: member.user,
        guide,
        question,
        answers,
        assessment,
        draft,
        riskItem,
        action,
        checkIn,
        supportRequest,
    };
}
