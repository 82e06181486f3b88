import { INCIDENT_INPUT } from './incident-requests.ts';
import { createTestEmail } from './test-server.ts';
import { GUIDE_INPUT, QUESTION_INPUT } from './personal-records.ts';

/** The columns of the matrix. A request targets the employee's records, except that of `administratorOnOwnRecord`. */
export const CALLER_NAMES = [
    'anonymous',
    'employee',
    'otherEmployee',
    'administrator',
    'administratorOnOwnRecord',
    'wellbeingAdministrator',
    'workstationAdministrator',
    'excludedAdministrator',
    'owner',
    'otherOrganisationOwner',
    'removedAdministrator',
] as const;

// Each function returns the status per caller. `scope` is the route's `requiredScope`.
const allowAnyone = (status: number) => Object.fromEntries(CALLER_NAMES.map(callerName => [callerName, status]));
const allowMembers = (status: number) => ({ ...allowAnyone(status), anonymous: 401, removedAdministrator: 401 });
const rejectOtherScopes = (scope: string, status: number) => ({
    ...(!['any', 'wellbeing'].includes(scope) && { wellbeingAdministrator: status }),
    ...(!['any', 'workstation'].includes(scope) && { workstationAdministrator: status }),
});
const allowAdministrators = (status: number, scope = 'all') => ({
    ...allowMembers(status),
    employee: 403,
    otherEmployee: 403,
    ...rejectOtherScopes(scope, 403),
});
const allowOwners = (status: number) => ({ ...allowMembers(403), owner: status, otherOrganisationOwner: status });
// For a record that the request names by id.
const allowItsMembers = (status: number) => ({ ...allowMembers(status), otherOrganisationOwner: 404 });
const allowItsAdministrators = (status: number, scope = 'all') => ({
    ...allowAdministrators(status, scope),
    otherOrganisationOwner: 404,
});
const allowItsOwner = (status: number) => ({ ...allowOwners(status), otherOrganisationOwner: 404 });
const allowAuthor = (status: number) => ({ ...allowMembers(404), employee: status, administratorOnOwnRecord: status });
const allowAuthorAndAdministrators = (status: number, scope = 'all') => ({
    ...allowItsMembers(status),
    otherEmployee: 404,
    ...rejectOtherScopes(scope, 404),
});
const allowOtherAdministrators = (status: number, scope = 'all') => ({
    ...allowItsAdministrators(status, scope),
    administratorOnOwnRecord: 403,
});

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
    deleteAccount: [{ ...allowMembers(204), owner: 409, otherOrganisationOwner: 409 }],
    listReceivedInvites: [allowMembers(200)],
    setPushToken: [allowMembers(204), createBodyRequest({ token: 'token' })],
    getWorkingDays: [allowMembers(200)],
    updateWorkingDays: [allowMembers(200), createBodyRequest({ weekdays: [1, 2, 3] })],
    requestEmailChange: [allowMembers(204), () => ({ body: { email: createTestEmail() } })],
    changeEmail: [allowMembers(400), () => ({ body: { email: createTestEmail(), code: '000000' } })],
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
    deleteOrganisation: [
        { ...allowOwners(204), otherOrganisationOwner: 400 },
        createBodyRequest({ name: 'Example Ltd' }),
    ],
    listAdministrators: [allowMembers(200)],
    getRetentionPolicy: [allowMembers(200)],
    updateRetentionPolicy: [
        allowOwners(200),
        createBodyRequest({ checkInMonths: 12, closedRequestMonths: 12, leaverMonths: null, version: 1 }),
    ],
    previewRetention: [
        allowOwners(200),
        () => ({ query: { checkInMonths: 1, closedRequestMonths: 1, leaverMonths: 6 } }),
    ],

    listInvites: [allowAdministrators(200)],
    listLeavers: [allowAdministrators(200), () => ({ query: { email: 'invited@example.com' } })],
    createInvite: [allowAdministrators(201), createBodyRequest({ email: 'invited@example.com', role: 'admin' })],
    resendInvite: [allowItsAdministrators(200), createRecordRequest('invite')],
    revokeInvite: [allowItsAdministrators(204), createRecordRequest('invite')],
    acceptInvite: [allowMembers(410), ({ invite }) => ({ body: { inviteCode: invite.code, displayName: 'Name' } })],
    listImportColumns: [allowAdministrators(200), () => ({ bytes: 'invited@example.com' })],
    importInvites: [allowAdministrators(200), () => ({ bytes: 'invited@example.com' })],
    getInviteDelivery: [allowAdministrators(200)],

    listTeams: [allowAdministrators(200, 'any')],
    countTeamPeople: [allowAdministrators(200)],
    createTeam: [allowAdministrators(201), createBodyRequest({ name: 'New team' })],
    renameTeam: [allowItsAdministrators(200), createRecordRequest('team', { name: 'Renamed team', version: 1 })],
    mergeTeam: [
        allowItsAdministrators(200),
        ({ team, otherTeam }) => ({
            params: { id: team.id },
            body: { version: 1, targetId: otherTeam.id, targetVersion: 1 },
        }),
    ],
    deleteTeam: [allowItsAdministrators(204), createRecordRequest('team')],
    setPersonTeam: [
        allowItsAdministrators(204),
        ({ user, team }) => ({ params: { id: user.id }, body: { teamId: team.id, previousTeamId: null } }),
    ],

    listPeople: [allowAdministrators(200, 'any')],
    countPeople: [allowAdministrators(200, 'any')],
    getFunnel: [allowAdministrators(200, 'workstation')],
    listFunnelEntries: [allowAdministrators(200, 'workstation'), () => ({ query: { filter: 'invited' } })],
    listTeamFunnels: [allowAdministrators(200, 'workstation')],
    getReminderReach: [allowAdministrators(200, 'workstation'), () => ({ query: { filter: 'outstanding' } })],
    sendReminders: [allowAdministrators(200, 'workstation'), createBodyRequest({ filter: 'outstanding' })],
    getPersonReminder: [allowItsAdministrators(200, 'workstation'), createRecordRequest('user')],
    remindPerson: [allowItsAdministrators(200, 'workstation'), createRecordRequest('user')],
    getReminderSettings: [allowAdministrators(200, 'workstation')],
    updateReminderSettings: [allowOwners(200), createBodyRequest({ isAutomatic: false })],
    getPerson: [allowItsAdministrators(200, 'any'), createRecordRequest('user')],
    changeRole: [allowItsAdministrators(200), createRecordRequest('user', { role: 'admin' })],
    removePerson: [allowItsAdministrators(204), createRecordRequest('user')],
    deletePersonData: [allowItsAdministrators(204), createRecordRequest('removedUser')],
    exportPersonData: [allowOtherAdministrators(200, 'any'), createRecordRequest('user')],
    listPersonAssessments: [allowItsAdministrators(200, 'any'), createRecordRequest('user')],
    listPersonTraining: [allowItsAdministrators(200, 'workstation'), createRecordRequest('user')],
    listPersonCheckIns: [allowItsAdministrators(200, 'wellbeing'), createRecordRequest('user')],
    requestReassessment: [allowItsAdministrators(200, 'workstation'), createRecordRequest('user')],

    listQuestions: [allowMembers(200)],
    createQuestion: [allowAdministrators(201, 'workstation'), createBodyRequest(QUESTION_INPUT)],
    updateQuestion: [
        allowItsAdministrators(200, 'workstation'),
        createRecordRequest('question', { ...QUESTION_INPUT, version: 1 }),
    ],
    setQuestionRetired: [
        allowItsAdministrators(200, 'workstation'),
        createRecordRequest('question', { retired: true }),
    ],
    reorderQuestions: [
        { ...allowAdministrators(200, 'workstation'), otherOrganisationOwner: 409 },
        ({ questionIds }) => ({ body: { ids: questionIds, version: 1 } }),
    ],
    importStarterSet: [allowAdministrators(201, 'workstation')],
    listTraining: [allowMembers(200)],
    getTrainingItem: [allowItsMembers(200), createRecordRequest('guide')],
    createTrainingItem: [allowAdministrators(201, 'workstation'), createBodyRequest(GUIDE_INPUT)],
    updateTrainingItem: [
        allowItsAdministrators(200, 'workstation'),
        createRecordRequest('guide', { ...GUIDE_INPUT, version: 1 }),
    ],
    deleteTrainingItem: [allowItsAdministrators(204, 'workstation'), createRecordRequest('guide')],
    setTrainingCompletion: [allowItsMembers(200), createRecordRequest('guide', { isCompleted: true })],
    listInfoPages: [allowMembers(200)],
    createInfoPage: [allowOwners(201), createBodyRequest(INFO_PAGE_INPUT)],
    updateInfoPage: [allowItsOwner(200), createRecordRequest('infoPage', { ...INFO_PAGE_INPUT, version: 1 })],
    deleteInfoPage: [allowItsOwner(204), createRecordRequest('infoPage')],
    reorderInfoPages: [
        { ...allowOwners(200), otherOrganisationOwner: 409 },
        ({ infoPage }) => ({ body: { ids: [infoPage.id], version: 1 } }),
    ],

    getAssessmentState: [allowMembers(200)],
    saveDraft: [{ ...allowMembers(200), otherOrganisationOwner: 400 }, createAnswersRequest],
    submitAssessment: [{ ...allowMembers(201), otherOrganisationOwner: 400 }, createAnswersRequest],
    listAssessments: [allowMembers(200)],
    getAssessment: [allowAuthorAndAdministrators(200, 'any'), createRecordRequest('assessment')],
    downloadAssessmentReport: [
        { ...allowAuthorAndAdministrators(200, 'any'), wellbeingAdministrator: 403 },
        createRecordRequest('assessment'),
    ],
    reportWorkspaceChange: [allowMembers(200), createBodyRequest({})],
    listReviews: [allowAdministrators(200, 'workstation')],
    signOffAssessment: [allowOtherAdministrators(200, 'workstation'), createRecordRequest('assessment', {})],
    listLowRiskReviews: [allowAdministrators(200, 'workstation')],
    signOffLowRisk: [
        allowAdministrators(200, 'workstation'),
        ({ assessment }) => ({ body: { assessmentIds: [assessment.id] } }),
    ],
    getReviewDate: [allowItsAdministrators(200, 'workstation'), createRecordRequest('user')],
    setReviewDate: [
        allowItsAdministrators(204, 'workstation'),
        createRecordRequest('user', { date: '2099-01-01', previousDate: null }),
    ],
    listRiskItems: [allowMembers(200)],
    updateRiskItem: [allowAuthor(200), createRecordRequest('riskItem', { status: 'resolved' })],
    requestAction: [allowAuthor(200), createRecordRequest('riskItem', { kind: 'advice' })],
    getRiskRecord: [allowAuthorAndAdministrators(200, 'workstation'), createRecordRequest('riskItem')],
    listUncheckedRisks: [allowAdministrators(200, 'any')],
    getFollowUpCounts: [allowAdministrators(200, 'any')],
    // The risk item is open and has an unassigned action, so a permitted caller gets 409.
    confirmRisk: [
        { ...allowOtherAdministrators(409, 'any'), wellbeingAdministrator: 404 },
        createRecordRequest('riskItem', { resolvedAt: '2027-01-01T00:00:00Z' }),
    ],
    reopenRisk: [
        { ...allowOtherAdministrators(409, 'any'), wellbeingAdministrator: 404 },
        createRecordRequest('riskItem', { resolvedAt: '2027-01-01T00:00:00Z', comment: 'Not yet' }),
    ],
    assignAction: [
        { ...allowItsAdministrators(409, 'any'), wellbeingAdministrator: 404 },
        ({ riskItem, user }) => ({
            params: { id: riskItem.id },
            body: { instruction: 'Use a desk', assigneeId: user.id, dueDate: '2027-02-01' },
        }),
    ],
    completeAction: [allowAuthor(409), createRecordRequest('action', { version: 1 })],
    listActions: [allowAdministrators(200, 'any')],
    getAction: [{ ...allowItsAdministrators(200, 'any'), wellbeingAdministrator: 404 }, createRecordRequest('action')],
    updateAction: [
        { ...allowItsAdministrators(200, 'any'), wellbeingAdministrator: 404 },
        createRecordRequest('action', { assigneeId: null, dueDate: null, isCompleted: true, version: 1 }),
    ],

    createCheckIn: [allowMembers(201), createBodyRequest({ localId: 'new', mood: 3, source: 'manual' })],
    listCheckIns: [allowMembers(200)],
    getCheckInDay: [allowAdministrators(200, 'wellbeing'), createDateRequest],
    listDayCheckIns: [allowAdministrators(200, 'wellbeing'), createDateRequest],
    listDayAbsences: [allowAdministrators(200, 'wellbeing'), createDateRequest],
    createIncident: [allowMembers(201), createBodyRequest({ localId: 'new', ...INCIDENT_INPUT })],
    listIncidents: [allowMembers(200)],
    countIncidents: [allowAdministrators(200, 'workstation')],
    getIncident: [allowItsAdministrators(200, 'workstation'), createRecordRequest('incident')],
    updateIncident: [allowItsAdministrators(200, 'workstation'), createRecordRequest('incident', { version: 1 })],
    moveIncident: [
        allowItsAdministrators(200, 'workstation'),
        ({ recordedIncident, user }) => ({
            params: { id: recordedIncident.id },
            body: { userId: user.id, version: 1 },
        }),
    ],
    listSignals: [allowAdministrators(200, 'wellbeing')],
    getSignalEntry: [allowOtherAdministrators(200, 'wellbeing'), createRecordRequest('user')],
    recordContact: [
        allowOtherAdministrators(201, 'wellbeing'),
        createRecordRequest('user', { localId: 'new', note: 'Called', lastSignalId: 1_000_000 }),
    ],
    // Those who have used this localId get their own record back.
    createSupportRequest: [
        { ...allowMembers(201), employee: 200, administrator: 200, administratorOnOwnRecord: 200 },
        createBodyRequest({ localId: 'request', category: 'other', urgency: 'normal' }),
    ],
    listSupportRequests: [allowMembers(200)],
    getSupportRequest: [
        { ...allowAuthorAndAdministrators(200, 'wellbeing'), excludedAdministrator: 404 },
        createRecordRequest('supportRequest'),
    ],
    createSupportReply: [
        { ...allowAuthorAndAdministrators(201, 'wellbeing'), excludedAdministrator: 404 },
        createRecordRequest('supportRequest', { localId: 'new', text: 'Text' }),
    ],
    // The request still has readers.
    setSupportReaders: [
        allowAuthor(409),
        ({ supportRequest, user }) => ({ params: { id: supportRequest.id }, body: { readerIds: [user.id] } }),
    ],
    markSupportSeen: [allowAuthor(204), createRecordRequest('supportRequest', { updateCount: 1 })],
    updateSupportRequest: [
        { ...allowOtherAdministrators(200, 'wellbeing'), excludedAdministrator: 404 },
        createRecordRequest('supportRequest', { status: 'acknowledged' }),
    ],
    closeExcessRequests: [
        { ...allowItsAdministrators(204, 'wellbeing'), administratorOnOwnRecord: 404, excludedAdministrator: 404 },
        createRecordRequest('supportRequest'),
    ],

    getDashboard: [allowAdministrators(200, 'any')],
    listOpenRisks: [allowAdministrators(200, 'any')],
    getInsights: [allowAdministrators(200, 'any')],
    listAuditEvents: [allowAdministrators(200)],
    exportPeople: [allowAdministrators(200, 'workstation')],
    exportRisks: [allowAdministrators(200, 'workstation')],
    exportTraining: [allowAdministrators(200, 'workstation')],
    exportIncidents: [allowAdministrators(200, 'workstation')],
    exportPeopleWorkbook: [allowAdministrators(200, 'workstation')],
    exportRisksWorkbook: [allowAdministrators(200, 'workstation')],
    exportTrainingWorkbook: [allowAdministrators(200, 'workstation')],
    exportIncidentsWorkbook: [allowAdministrators(200, 'workstation')],
    exportAuditLog: [allowAdministrators(200)],
    exportAuditLogWorkbook: [allowAdministrators(200)],
    exportComplianceSummary: [
        allowAdministrators(200, 'workstation'),
        () => ({ query: { from: '2027-01-01', to: '2027-12-31' } }),
    ],
};
