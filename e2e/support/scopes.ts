import { apiRoutes } from '@nookwell/contract';
import { createQuestion, submitLabels } from './assessment.ts';
import { createCheckIn, createSupportRequest } from './wellbeing.ts';

export function setScope(owner, administrator, adminScope) {
    return owner.callApi(apiRoutes.changeRole, { params: { id: administrator.user.id }, body: { adminScope } });
}

/** Gives `employee` an amber workstation risk, a red confidential risk, a low check-in and an urgent request. */
export async function createRecordsOfBothScopes(owner, employee) {
    await createQuestion(owner, 'chair', 'Does your chair support your back?', [
        { label: 'All day', riskColour: 'green', severity: 1 },
        { label: 'Not really', riskColour: 'amber', severity: 2, riskTitle: 'Poor back support' },
    ]);
    await createQuestion(owner, 'wellbeing', 'How are you coping?', [
        { label: 'Well', riskColour: 'green', severity: 1 },
        { label: 'I am struggling', riskColour: 'red', severity: 5, riskTitle: 'Struggling to cope' },
    ]);
    await submitLabels(employee, ['Not really', 'I am struggling']);
    await createCheckIn(employee, { mood: 1, note: 'A hard day' });
    await createSupportRequest(employee, { message: 'Please call me' });
}
