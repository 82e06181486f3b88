import { MailSentDrawing, OrganisationDrawing, PrivacyDrawing, WelcomeDrawing } from './account-drawings';
import {
    ActionsDrawing,
    HistoryDrawing,
    InformationDrawing,
    QuestionsDrawing,
    ReviewDrawing,
    TrainingDrawing,
    WorkplaceDrawing,
} from './content-drawings';
import { StretchDrawing, VideoCallDrawing, WorkloadDrawing, WorkstationDrawing } from './cover-drawings';
import { CheckInsDrawing, InsightsDrawing, PeopleDrawing, SupportDrawing } from './people-drawings';
import {
    AchesDrawing,
    AdjustmentsDrawing,
    LegsAndFeetDrawing,
    LowerBackDrawing,
    SeatsDrawing,
} from './questions/chair-drawings';
import {
    AirDrawing,
    FloorDrawing,
    ForearmsDrawing,
    InputDevicesDrawing,
    KeyboardDrawing,
    LegroomDrawing,
    MouseDrawing,
    NoiseDrawing,
    WorkLocationDrawing,
} from './questions/desk-drawings';
import { CablesDrawing, ChargingDrawing, LiquidsDrawing, SocketsDrawing } from './questions/electrical-drawings';
import { ExitDrawing, HeatSourcesDrawing, InjuryDrawing, SmokeAlarmDrawing } from './questions/fire-drawings';
import { EveningDrawing, GlareDrawing, WindowsDrawing } from './questions/lighting-drawings';
import {
    BreaksDrawing,
    EyeTestDrawing,
    ScreenControlsDrawing,
    ScreenPositionDrawing,
    ScreenTextDrawing,
    SoftwareDrawing,
} from './questions/screen-drawings';
import {
    ChairDrawing,
    DeskDrawing,
    ElectricalDrawing,
    FireDrawing,
    GenericSectionDrawing,
    LightingDrawing,
    ScreenDrawing,
    WellbeingDrawing,
} from './section-drawings';
import { AllClearDrawing, ErrorDrawing, OfflineDrawing, SearchDrawing } from './status-drawings';

const SECTION_DRAWINGS = {
    desk: DeskDrawing,
    chair: ChairDrawing,
    screen: ScreenDrawing,
    lighting: LightingDrawing,
    electrical: ElectricalDrawing,
    fire: FireDrawing,
    wellbeing: WellbeingDrawing,
};

/** What a question asks about or a guide covers. None shows which answer is green. */
const SUBJECT_DRAWINGS = {
    seats: SeatsDrawing,
    lowerBack: LowerBackDrawing,
    legsAndFeet: LegsAndFeetDrawing,
    aches: AchesDrawing,
    adjustments: AdjustmentsDrawing,
    workLocation: WorkLocationDrawing,
    legroom: LegroomDrawing,
    inputDevices: InputDevicesDrawing,
    keyboard: KeyboardDrawing,
    mouse: MouseDrawing,
    forearms: ForearmsDrawing,
    floor: FloorDrawing,
    air: AirDrawing,
    noise: NoiseDrawing,
    cables: CablesDrawing,
    sockets: SocketsDrawing,
    charging: ChargingDrawing,
    liquids: LiquidsDrawing,
    smokeAlarm: SmokeAlarmDrawing,
    exit: ExitDrawing,
    heatSources: HeatSourcesDrawing,
    injury: InjuryDrawing,
    evening: EveningDrawing,
    glare: GlareDrawing,
    windows: WindowsDrawing,
    screenPosition: ScreenPositionDrawing,
    screenText: ScreenTextDrawing,
    screenControls: ScreenControlsDrawing,
    software: SoftwareDrawing,
    breaks: BreaksDrawing,
    eyeTest: EyeTestDrawing,
    workload: WorkloadDrawing,
    videoCall: VideoCallDrawing,
    workstation: WorkstationDrawing,
    stretch: StretchDrawing,
};

export const DRAWINGS = {
    ...SECTION_DRAWINGS,
    ...SUBJECT_DRAWINGS,
    section: GenericSectionDrawing,
    welcome: WelcomeDrawing,
    mailSent: MailSentDrawing,
    organisation: OrganisationDrawing,
    privacy: PrivacyDrawing,
    questions: QuestionsDrawing,
    workplace: WorkplaceDrawing,
    training: TrainingDrawing,
    information: InformationDrawing,
    checkIns: CheckInsDrawing,
    support: SupportDrawing,
    people: PeopleDrawing,
    search: SearchDrawing,
    review: ReviewDrawing,
    actions: ActionsDrawing,
    insights: InsightsDrawing,
    history: HistoryDrawing,
    allClear: AllClearDrawing,
    offline: OfflineDrawing,
    error: ErrorDrawing,
};

export type IllustrationName = keyof typeof DRAWINGS;

/** Views from above. */
export const FLOORLESS_DRAWING_NAMES: readonly IllustrationName[] = ['inputDevices', 'mouse', 'windows'];

function hasSectionDrawing(section: string): section is keyof typeof SECTION_DRAWINGS {
    return Object.hasOwn(SECTION_DRAWINGS, section);
}

/** Returns the drawing of a built-in section, or the generic one for a section that the organisation named. */
export function getSectionIllustration(section: string): IllustrationName {
    return hasSectionDrawing(section) ? section : 'section';
}
