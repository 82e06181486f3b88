import { apiRoutes } from '@nookwell/contract';
import { createAnswer, submitAnswers } from './assessment-fixtures.ts';

function createQuestionInput(section: string, name: string) {
    return {
        section,
        text: `${name} question`,
        required: true,
        options: [
            { label: `${name} red`, riskColour: 'red', severity: 5, riskTitle: `${name} red risk` },
            { label: `${name} amber`, riskColour: 'amber', severity: 2, riskTitle: `${name} amber risk` },
            { label: `${name} green`, riskColour: 'green', severity: 1 },
        ],
    };
}

/** An organisation with one administrator of each narrowed scope, one employee and one question for each scope. */
export async function createScopedOrganisation(server) {
    const { owner, addEmployee, addAdministrator } = await server.createOrganisation();
    const createQuestion = body => owner.callApi(apiRoutes.createQuestion, { body });
    const questions = {
        workstation: await createQuestion(createQuestionInput('chair', 'Chair')),
        wellbeing: await createQuestion(createQuestionInput('wellbeing', 'Stress')),
    };
    const employee = await addEmployee({ displayName: 'Employee' });

    /** Submits the colour that `colours` gives for each question, and requests help with every risk. */
    async function submitAssessment(colours: { workstation: string; wellbeing: string }, author = employee) {
        const answers = Object.entries(questions).map(([scope, question]) => createAnswer(question, colours[scope]));
        const { id, riskItems } = await submitAnswers(author, answers);
        const actions = {};
        for (const riskItem of riskItems) {
            const scope = riskItem.questionId === questions.wellbeing.id ? 'wellbeing' : 'workstation';
            const request = { params: { id: riskItem.id }, body: { kind: 'advice' } };
            actions[scope] = await author.callApi(apiRoutes.requestAction, request);
        }
        return { id, actions };
    }

    return {
        owner,
        employee,
        wellbeing: await addAdministrator({ adminScope: 'wellbeing', displayName: 'Wellbeing' }),
        workstation: await addAdministrator({ adminScope: 'workstation', displayName: 'Workstation' }),
        questions,
        addEmployee,
        addAdministrator,
        submitAssessment,
    };
}
