import type {
    ActionFilter,
    ActivityName,
    CheckInSource,
    FunnelFilter,
    GrantableRole,
    PeopleFilter,
    PersonReference,
    RiskColour,
    SupportCategory,
    SupportStatus,
} from '@nookwell/contract';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type SupportFormParams = {
    message?: string;
    category?: SupportCategory;
    /** A rejected request, which the new one replaces in the queue. */
    editLocalId?: string;
    /** A request whose category, readers and contact choices the new one starts with. */
    previousRequestId?: string;
    /** A rejected reply, which the new request replaces in the queue. */
    replyLocalId?: string;
};

export type IncidentPerson = PersonReference & { email: string };

export type ReportIncidentParams = {
    /** Whom an administrator records it for. */
    person?: IncidentPerson;
    description?: string;
};

export type EmployeeTabParamList = {
    Home: undefined;
    MyWorkplace: undefined;
    Training: undefined;
    Information: undefined;
};

export type AdminTabParamList = {
    Dashboard: undefined;
    SupportQueue: { status?: SupportStatus } | undefined;
    People: { filter?: PeopleFilter | 'invited' } | undefined;
    Manage: undefined;
    MyHome: undefined;
};

export type RootStackParamList = {
    CrisisLines: undefined;
    SessionUnavailable: undefined;

    SignIn: undefined;
    CodeEntry: { email: string; invite?: { inviteCode: string; displayName: string } };
    InviteEntry: { inviteCode?: string } | undefined;
    ChooseOrganisation: undefined;
    Join: { inviteCode?: string } | undefined;
    CreateOrganisation: undefined;
    MemberInvite: { inviteCode: string };

    EmployeeTabs: NavigatorScreenParams<EmployeeTabParamList> | undefined;
    AdminTabs: NavigatorScreenParams<AdminTabParamList> | undefined;

    Settings: undefined;
    WhoSeesWhat: { isIntroduction?: boolean } | undefined;
    AccessHistory: undefined;
    DeleteData: undefined;
    DeleteAccount: undefined;
    ChangeEmail: undefined;
    ConfirmEmail: { email: string };

    CheckIn: { source: CheckInSource; mood?: number; editLocalId?: string; promptTappedAt?: number };
    CheckInHistory: undefined;
    SupportForm: SupportFormParams | undefined;
    SupportTracking: undefined;
    Outbox: undefined;
    ReportIncident: ReportIncidentParams | undefined;
    OwnIncidents: undefined;

    MyWorkplace: undefined;
    Training: undefined;
    Information: undefined;
    Assessment: undefined;
    RiskAssessment: undefined;
    RiskItem: { riskItemId: string };
    RiskRecord: { riskItemId: string };
    UncheckedRisks: undefined;
    AssessmentHistory: undefined;
    AssessmentDetail: { assessmentId: string; view?: 'risks' | 'answers'; isInQueue?: boolean };
    TrainingItem: { trainingId: string };
    Activity: { trainingId: string; activityName: ActivityName };
    InfoPage: { pageId: string };
    ReviewQueue: undefined;
    Actions: { status?: ActionFilter } | undefined;

    Questions: undefined;
    QuestionEditor: { questionId?: string } | undefined;
    QuestionOrder: undefined;
    TrainingList: undefined;
    TrainingEditor: { trainingId?: string } | undefined;
    InfoPages: undefined;
    InfoPageEditor: { pageId?: string } | undefined;
    InfoPageOrder: undefined;
    ScheduleEditor: undefined;
    OrganisationSettings: undefined;
    Retention: undefined;
    DeleteOrganisation: undefined;
    TransferOwnership: undefined;

    SupportRequest: { requestId: string };
    Person: { userId: string };
    PersonCheckIns: { userId: string };
    PersonTraining: { userId: string };
    InvitePerson: { role?: GrantableRole } | undefined;
    BulkInvite: undefined;
    Teams: undefined;
    CheckInReview: undefined;
    Signals: undefined;
    SignalEntry: { userId: string };
    Incidents: { filter?: 'all' | 'new' } | undefined;
    Incident: { incidentId: string };
    IncidentFollowUp: { incidentId: string };
    IncidentPerson: undefined;
    MoveIncident: { incidentId: string };
    OpenRisks: { colour?: Exclude<RiskColour, 'green'>; section?: string; title?: string } | undefined;
    Funnel: { filter: FunnelFilter; isWithoutTeam?: boolean };
    TeamRanking: undefined;
    Insights: undefined;
    Exports: undefined;
    AuditLog: undefined;
};

/** A tab is reachable by its name from its sibling tabs only; a stack screen goes through the tab navigator's route. */
type AppParamList = RootStackParamList & EmployeeTabParamList & AdminTabParamList;

export type ScreenProps<Name extends keyof AppParamList> = NativeStackScreenProps<AppParamList, Name>;

declare global {
    // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types useNavigation through it.
    namespace ReactNavigation {
        // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
        interface RootParamList extends AppParamList {}
    }
}
