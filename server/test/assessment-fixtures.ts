import { randomUUID } from 'node:crypto';
import { apiRoutes, type Question, type RiskColour } from '@nookwell/contract';

/** A required question with a green, an amber (severity 2) and a red (severity 4) option, titled "<topic> red". */
export function createQuestionInput(topic: string, { trainingIds = [], ...fields } = {}) {
    return {
        section: 'desk',
        text: `${topic}?`,
        required: true,
        options: [
            { label: 'Fine', riskColour: 'green', severity: 1 },
            { label: 'Poor', riskColour: 'amber', severity: 2, riskTitle: `${topic} amber`, advice: `Adjust ${topic}` },
            { label: 'Unsafe', riskColour: 'red', severity: 4, riskTitle: `${topic} red`, trainingIds },
        ],
        ...fields,
    };
}

export function addQuestion(administrator, topic: string, fields?: object): Promise<Question> {
    return administrator.callApi(apiRoutes.createQuestion, { body: createQuestionInput(topic, fields) });
}

/** Inserts the first questions of an organisation with one statement, for tests of the count limit. */
export async function insertQuestions(server, orgId: string, questionCount: number) {
    const { options, ...fields } = createQuestionInput('Desk');
    const rows = Array.from({ length: questionCount }, (_, order) => ({
        ...fields,
        orgId,
        order,
        options: JSON.stringify(options),
    }));
    await server.database.insertInto('questions').values(rows).execute();
}

export function addGuide(administrator, title = 'Guide') {
    return administrator.callApi(apiRoutes.createTrainingItem, { body: { type: 'guide', title, markdown: 'Text' } });
}

export function addInfoPage(owner, title: string) {
    return owner.callApi(apiRoutes.createInfoPage, { body: { title, markdown: 'Text' } });
}

export function createAnswer(question: Question, colour: RiskColour) {
    return { questionId: question.id, optionId: question.options.find(option => option.riskColour === colour).id };
}

export function submitAnswers(client, answers: ReturnType<typeof createAnswer>[], localId: string = randomUUID()) {
    return client.callApi(apiRoutes.submitAssessment, { body: { localId, answers } });
}

export function resolveRisk(employee, { id }, resolvedNote: string) {
    return employee.callApi(apiRoutes.updateRiskItem, { params: { id }, body: { status: 'resolved', resolvedNote } });
}

/** An organisation with an owner, an employee and the required question "Desk?". */
export async function createOrganisationWithQuestion(server) {
    const organisation = await server.createOrganisation();
    const question = await addQuestion(organisation.owner, 'Desk');
    return { ...organisation, question, employee: await organisation.addEmployee() };
}

/** `createOrganisationWithQuestion` after the employee has submitted the red answer. */
export async function createOrganisationWithRisk(server) {
    const fixture = await createOrganisationWithQuestion(server);
    const assessment = await submitAnswers(fixture.employee, [createAnswer(fixture.question, 'red')]);
    return { ...fixture, assessment, riskItem: assessment.riskItems[0] };
}

/** Oldest first. */
export async function listAuditEvents(administrator) {
    return (await administrator.callApi(apiRoutes.listAuditEvents)).items.toReversed();
}
