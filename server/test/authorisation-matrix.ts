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

const withBody = (body: object) => () => ({ body });
const withId = (recordName: string, body?: object) => records => ({ params: { id: records[recordName].id }, body });
const withDate = () => ({ params: { date: '2027-01-13' } });
const withAnswers = ({ answers }) => ({ body: { localId: 'new', answers } });

const INFO_PAGE_INPUT = { title: 'Page', markdown: 'Text' };

/** Per route: the status for each of `CALLER_NAMES`, and the function that builds the request from the records. */
export const AUTHORISATION_MATRIX = {
    getHealth: [allowAnyone(200)],
    requestCode: [allowAnyone(204), () => ({ body: { email: createTestEmail() } })],
    verifyCode: [allowAnyone(400), ({ user }) => ({ body: { email: user.email, code: '000000' } })],
    signOut: [allowMembers(204)],
    getMe: [allowMembers(200)],
    updateMe: [allowMembers(200), withBody({ muteReminder: true })],
    deleteAccount: [[401, 204, 204, 204, 204, 409, 409, 401]],
    listReceivedInvites: [allowMembers(200)],
    setPushToken: [allowMembers(204), withBody({ token: 'token' })],
    downloadMyData: [allowMembers(200)],
    deleteMyData: [allowMembers(204)],
    listAccessEvents: [allowMembers(200)],

    createOrganisation: [allowMembers(409), withBody({ name: 'Second Ltd', timezone: 'UTC', displayName: 'Owner' })],
    updateOrganisation: [allowAdministrators(200), withBody({ name: 'Renamed Ltd', assessmentValidityDays: 30 })],
    updateSchedule: [
        allowAdministrators(200),
        withBody({ enabled: true, time: '09:00', weekdays: [1], timezone: 'UTC' }),
    ],
    transferOwnership: [allowItsOwner(200), ({ user }) => ({ body: { userId: user.id } })],
    deleteOrganisation: [[401, 403, 403, 403, 403, 204, 400, 401], withBody({ name: 'Example Ltd' })],
    listAdministrators: [allowMembers(200)],

    listInvites: [allowAdministrators(200)],
    createInvite: [allowAdministrators(201), withBody({ email: 'invited@example.com', role: 'admin' })],
    resendInvite: [allowItsAdministrators(200), withId('invite')],
    revokeInvite: [allowItsAdministrators(204), withId('invite')],
    acceptInvite: [allowMembers(410), ({ invite }) => ({ body: { inviteCode: invite.code, displayName: 'Name' } })],
    importInvites: [allowAdministrators(200), () => ({ bytes: 'invited@example.com' })],
    getInviteDelivery: [allowAdministrators(200)],

    listPeople: [allowAdministrators(200)],
    countPeople: [allowAdministrators(200)],
    getPerson: [allowItsAdministrators(200), withId('user')],
    changeRole: [allowItsAdministrators(200), withId('user', { role: 'admin' })],
    removePerson: [allowItsAdministrators(204), withId('user')],
    deletePersonData: [allowItsAdministrators(204), withId('removedUser')],
    listPersonAssessments: [allowItsAdministrators(200), withId('user')],
    listPersonTraining: [allowItsAdministrators(200), withId('user')],
    listPersonCheckIns: [allowItsAdministrators(200), withId('user')],
    requestReassessment: [allowItsAdministrators(200), withId('user')],

    listQuestions: [allowMembers(200)],
    createQuestion: [allowAdministrators(201), withBody(QUESTION_INPUT)],
    updateQuestion: [allowItsAdministrators(200), withId('question', QUESTION_INPUT)],
    setQuestionRetired: [allowItsAdministrators(200), withId('question', { retired: true })],
    reorderQuestions: [[401, 403, 403, 204, 204, 204, 409, 401], ({ questionIds }) => ({ body: { ids: questionIds } })],
    importStarterSet: [allowAdministrators(201)],
    listTraining: [allowMembers(200)],
    getTrainingItem: [allowItsMembers(200), withId('guide')],
    createTrainingItem: [allowAdministrators(201), withBody(GUIDE_INPUT)],
    updateTrainingItem: [allowItsAdministrators(200), withId('guide', GUIDE_INPUT)],
    deleteTrainingItem: [allowItsAdministrators(204), withId('guide')],
    setTrainingCompletion: [allowItsMembers(200), withId('guide', { isCompleted: true })],
    listInfoPages: [allowMembers(200)],
    createInfoPage: [allowOwners(201), withBody(INFO_PAGE_INPUT)],
    updateInfoPage: [allowItsOwner(200), withId('infoPage', INFO_PAGE_INPUT)],
    deleteInfoPage: [allowItsOwner(204), withId('infoPage')],
    reorderInfoPages: [[401, 403, 403, 403, 403, 204, 409, 401], ({ infoPage }) => ({ body: { ids: [infoPage.id] } })],

    getAssessmentState: [allowMembers(200)],
    saveDraft: [[401, 200, 200, 200, 200, 200, 400, 401], withAnswers],
    submitAssessment: [[401, 201, 201, 201, 201, 201, 400, 401], withAnswers],
    listAssessments: [allowMembers(200)],
    getAssessment: [allowAuthorAndAdministrators(200), withId('assessment')],
    downloadAssessmentReport: [allowAuthorAndAdministrators(200), withId('assessment')],
    reportWorkspaceChange: [allowMembers(200), withBody({})],
    listReviews: [allowAdministrators(200)],
    signOffAssessment: [allowOtherAdministrators(200), withId('assessment', {})],
    listRiskItems: [allowMembers(200)],
    updateRiskItem: [allowAuthor(200), withId('riskItem', { status: 'resolved' })],
    requestAction: [allowAuthor(200), withId('riskItem', { kind: 'advice' })],
    listActions: [allowAdministrators(200)],
    updateAction: [
        allowItsAdministrators(200),
        withId('action', { assigneeId: null, dueDate: null, isCompleted: true }),
    ],

    createCheckIn: [allowMembers(201), withBody({ localId: 'new', mood: 3, source: 'manual' })],
    listCheckIns: [allowMembers(200)],
    getCheckInDay: [allowAdministrators(200), withDate],
    listDayCheckIns: [allowAdministrators(200), withDate],
    listDayAbsences: [allowAdministrators(200), withDate],
    // Those who have used this localId get their own record back.
    createSupportRequest: [
        [401, 200, 201, 200, 200, 201, 201, 401],
        withBody({ localId: 'request', category: 'other', urgency: 'normal' }),
    ],
    listSupportRequests: [allowMembers(200)],
    getSupportRequest: [allowAuthorAndAdministrators(200), withId('supportRequest')],
    updateSupportRequest: [allowOtherAdministrators(200), withId('supportRequest', { status: 'acknowledged' })],

    getDashboard: [allowAdministrators(200)],
    listOpenRisks: [allowAdministrators(200)],
    getInsights: [allowAdministrators(200)],
    listAuditEvents: [allowAdministrators(200)],
    exportPeople: [allowAdministrators(200)],
    exportRisks: [allowAdministrators(200)],
    exportTraining: [allowAdministrators(200)],
};
