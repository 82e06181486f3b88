import { randomUUID } from 'node:crypto';
import { apiRoutes } from '@nookwell/contract';
import { createAnswer, submitAnswers } from './assessment-fixtures.ts';

export function createCheckInBody(fields = {}) {
    return { localId: randomUUID(), mood: 4, source: 'manual', ...fields };
}

export function createCheckIn(member, fields = {}) {
    return member.callApi(apiRoutes.createCheckIn, { body: createCheckInBody(fields) });
}

export function createSupportBody(fields = {}) {
    return { localId: randomUUID(), category: 'workload', urgency: 'normal', ...fields };
}

export function createSupportRequest(member, fields = {}) {
    return member.callApi(apiRoutes.createSupportRequest, { body: createSupportBody(fields) });
}

export function updateSupportRequest(administrator, request, body) {
    return administrator.callApi(apiRoutes.updateSupportRequest, { params: { id: request.id }, body });
}

export function removePerson(administrator, member) {
    return administrator.callApi(apiRoutes.removePerson, { params: { id: member.user.id } });
}

export function changeRole(administrator, member, role) {
    return administrator.callApi(apiRoutes.changeRole, { params: { id: member.user.id }, body: { role } });
}

/** Adds an optional question with a green, an amber and a red option. Its risks are titled `<section> <colour>`. */
export function createRatedQuestion(administrator, section = 'desk', severity = 3) {
    const options = ['green', 'amber', 'red'].map(riskColour => ({
        label: riskColour,
        riskColour,
        severity,
        riskTitle: `${section} ${riskColour}`,
    }));
    return administrator.callApi(apiRoutes.createQuestion, {
        body: { section, text: section, required: false, options },
    });
}

/** Each choice is `[question, colour]`, for a question from `createRatedQuestion`. */
export function submitColours(member, ...choices) {
    const answers = choices.map(([question, colour]) => createAnswer(question, colour));
    return submitAnswers(member, answers);
}

export function setRiskStatus(member, riskItem, status) {
    return member.callApi(apiRoutes.updateRiskItem, { params: { id: riskItem.id }, body: { status } });
}
