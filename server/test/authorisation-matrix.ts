import { createTestEmail } from './test-server.ts';
import { GUIDE_INPUT, QUESTION_INPUT } from './personal-records.ts';

/** The columns of the matrix. A request targets the employee's records, except that of `administratorOnOwnRecord`. */
export const CALLER_NAMES = [
    'anonymous',
    'employee',
    'otherEmployee',
    'administrator',
    'administratorOnOwnRecord',
    'owner',
    'otherOrganisationOwner',
    'removedAdministrator',
] as const;

const allowAnyone = (status: number) => Array(CALLER_NAMES.length).fill(status);
const allowMembers = (status: number) => [401, status, status, status, status, status, status, 401];
const allowAdministrators = (status: number) => [401, 403, 403, status, status, status, status, 401];
const allowOwners = (status: number) => [401, 403, 403, 403, 403, status, status, 401];
// For a record that the request names by id.
const allowItsMembers = (status: number) => [401, status, status, status, status, status, 404, 401];
const allowItsAdministrators = (status: number) => [401, 403, 403, status, status, status, 404, 401];
const allowItsOwner = (status: number) => [401, 403, 403, 403, 403, status, 404, 401];
const allowAuthor = (status: number) => [401, status, 404, 404, status, 404, 404, 401];
const allowAuthorAndAdministrators = (status: number) => [401, status, 404, status, status, status, 404, 401];
const allowOtherAdministrators = (status: number) => [401, 403, 403, status, 403, status, 404, 401];

const createBodyRequest = (body: object) => () => ({ body });
const createRecordRequest = (recordName: string, body?: object) => records => ({
    params: { id: records[recordName].id },
    body,
});
const createDateRequest = () => ({ params: { date: '2027-01-13' } });
const createAnswersRequest = ({ answers }) => ({ body: { localId: 'new', answers } });

const INFO_PAGE_INPUT = { title: 'Page', markdown: 'Text' };

/** Per route: the status for each of `CALLER_NAMES`, and the function that builds the request from the records. */
export const AUTHORISATION_MATRIX = {
    getHealth: [allowAnyone(200)],
    requestCode: [allowAnyone(204), () => ({ body: { email: createTestEmail() } })],
    verifyCode: [allowAnyone(400), ({ user }) => ({ body: { email: user.email, code: '000000' } })],
    signOut: [allowMembers(204)],
    getMe: [allowMembers(200)],
    updateMe: [allowMembers(200), createBodyRequest({ muteReminder: true })],
    deleteAccount: [[401, 204, 204, 204, 204, 409, 409, 401]],
    listReceivedInvites: [allowMembers(200)],
    setPushToken: [allowMembers(204), createBodyRequest({ token: 'token' })],
    downloadMyData: [allowMembers(200)],
    deleteMyData: [allowMembers(204)],
    listAccessEvents: [allowMembers(200)],

    createOrganisation: [
        allowMembers(409),
        createBodyRequest({ name: 'Second Ltd', timezone: 'UTC', displayName: 'Owner' }),
    ],
    updateOrganisation: [
        allowAdministrators(200),
        createBodyRequest({ name: 'Renamed Ltd', assessmentValidityDays: 30, version: 1 }),
    ],
    updateSchedule: [
        allowAdministrators(200),
        createBodyRequest({ enabled: true, time: '09:00', weekdays: [1], timezone: 'UTC', version: 1 }),
    ],
    transferOwnership: [allowItsOwner(200), ({ user }) => ({ body: { userId: user.id } })],
    deleteOrganisation: [[401, 403, 403, 403, 403, 204, 400, 401], createBodyRequest({ name: 'Example Ltd' })],
    listAdministrators: [allowMembers(200)],

    listInvites: [allowAdministrators(200)],
    createInvite: [allowAdministrators(201), createBodyRequest({ email: 'invited@example.com', role: 'admin' })],
    resendInvite: [allowItsAdministrators(200), createRecordRequest('invite')],
    revokeInvite: [allowItsAdministrators(204), createRecordRequest('invite')],
    acceptInvite: [allowMembers(410), ({ invite }) => ({ body: { inviteCode: invite.code, displayName: 'Name' } })],
    importInvites: [allowAdministrators(200), () => ({ bytes: 'invited@example.com' })],
    getInviteDelivery: [allowAdministrators(200)],

    listPeople: [allowAdministrators(200)],
    countPeople: [allowAdministrators(200)],
    getPerson: [allowItsAdministrators(200), createRecordRequest('user')],
    changeRole: [allowItsAdministrators(200), createRecordRequest('user', { role: 'admin' })],
    removePerson: [allowItsAdministrators(204), createRecordRequest('user')],
    deletePersonData: [allowItsAdministrators(204), createRecordRequest('removedUser')],
    listPersonAssessments: [allowItsAdministrators(200), createRecordRequest('user')],
    listPersonTraining: [allowItsAdministrators(200), createRecordRequest('user')],
    listPersonCheckIns: [allowItsAdministrators(200), createRecordRequest('user')],
    requestReassessment: [allowItsAdministrators(200), createRecordRequest('user')],

    listQuestions: [allowMembers(200)],
    createQuestion: [allowAdministrators(201), createBodyRequest(QUESTION_INPUT)],
    updateQuestion: [allowItsAdministrators(200), createRecordRequest('question', { ...QUESTION_INPUT, version: 1 })],
    setQuestionRetired: [allowItsAdministrators(200), createRecordRequest('question', { retired: true })],
    reorderQuestions: [
        [401, 403, 403, 200, 200, 200, 409, 401],
        ({ questionIds }) => ({ body: { ids: questionIds, version: 1 } }),
    ],
    importStarterSet: [allowAdministrators(201)],
    listTraining: [allowMembers(200)],
    getTrainingItem: [allowItsMembers(200), createRecordRequest('guide')],
    createTrainingItem: [allowAdministrators(201), createBodyRequest(GUIDE_INPUT)],
    updateTrainingItem: [allowItsAdministrators(200), createRecordRequest('guide', { ...GUIDE_INPUT, version: 1 })],
    deleteTrainingItem: [allowItsAdministrators(204), createRecordRequest('guide')],
    setTrainingCompletion: [allowItsMembers(200), createRecordRequest('guide', { isCompleted: true })],
    listInfoPages: [allowMembers(200)],
    createInfoPage: [allowOwners(201), createBodyRequest(INFO_PAGE_INPUT)],
    updateInfoPage: [allowItsOwner(200), createRecordRequest('infoPage', { ...INFO_PAGE_INPUT, version: 1 })],
    deleteInfoPage: [allowItsOwner(204), createRecordRequest('infoPage')],
    reorderInfoPages: [
        [401, 403, 403, 403, 403, 200, 409, 401],
        ({ infoPage }) => ({ body: { ids: [infoPage.id], version: 1 } }),
    ],

    getAssessmentState: [allowMembers(200)],
    saveDraft: [[401, 200, 200, 200, 200, 200, 400, 401], createAnswersRequest],
    submitAssessment: [[401, 201, 201, 201, 201, 201, 400, 401], createAnswersRequest],
    listAssessments: [allowMembers(200)],
    getAssessment: [allowAuthorAndAdministrators(200), createRecordRequest('assessment')],
    downloadAssessmentReport: [allowAuthorAndAdministrators(200), createRecordRequest('assessment')],
    reportWorkspaceChange: [allowMembers(200), createBodyRequest({})],
    listReviews: [allowAdministrators(200)],
    signOffAssessment: [allowOtherAdministrators(200), createRecordRequest('assessment', {})],
    listRiskItems: [allowMembers(200)],
    updateRiskItem: [allowAuthor(200), createRecordRequest('riskItem', { status: 'resolved' })],
    requestAction: [allowAuthor(200), createRecordRequest('riskItem', { kind: 'advice' })],
    listActions: [allowAdministrators(200)],
    getAction: [allowItsAdministrators(200), createRecordRequest('action')],
    updateAction: [
        allowItsAdministrators(200),
        createRecordRequest('action', { assigneeId: null, dueDate: null, isCompleted: true, version: 1 }),
    ],

    createCheckIn: [allowMembers(201), createBodyRequest({ localId: 'new', mood: 3, source: 'manual' })],
    listCheckIns: [allowMembers(200)],
    getCheckInDay: [allowAdministrators(200), createDateRequest],
    listDayCheckIns: [allowAdministrators(200), createDateRequest],
    listDayAbsences: [allowAdministrators(200), createDateRequest],
    // Those who have used this localId get their own record back.
    createSupportRequest: [
        [401, 200, 201, 200, 200, 201, 201, 401],
        createBodyRequest({ localId: 'request', category: 'other', urgency: 'normal' }),
    ],
    listSupportRequests: [allowMembers(200)],
    getSupportRequest: [allowAuthorAndAdministrators(200), createRecordRequest('supportRequest')],
    updateSupportRequest: [
        allowOtherAdministrators(200),
        createRecordRequest('supportRequest', { status: 'acknowledged' }),
    ],
    closeExcessRequests: [[401, 403, 403, 204, 404, 204, 404, 401], createRecordRequest('supportRequest')],

    getDashboard: [allowAdministrators(200)],
    listOpenRisks: [allowAdministrators(200)],
    getInsights: [allowAdministrators(200)],
    listAuditEvents: [allowAdministrators(200)],
    exportPeople: [allowAdministrators(200)],
    exportRisks: [allowAdministrators(200)],
    exportTraining: [allowAdministrators(200)],
};
