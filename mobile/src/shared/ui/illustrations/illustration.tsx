import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useIsLargeText } from '@shared/hooks/theme/use-is-large-text';
import { useTheme } from '@shared/hooks/theme/use-theme';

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
import { CheckInsDrawing, InsightsDrawing, PeopleDrawing, SupportDrawing } from './people-drawings';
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

const VIEW_BOX_WIDTH = 300;
const VIEW_BOX_HEIGHT = 170;
/** Replaces `height` with large text, to leave more of the viewport to the text. */
const LARGE_TEXT_HEIGHT = 96;

const SECTION_DRAWINGS = {
    desk: DeskDrawing,
    chair: ChairDrawing,
    screen: ScreenDrawing,
    lighting: LightingDrawing,
    electrical: ElectricalDrawing,
    fire: FireDrawing,
    wellbeing: WellbeingDrawing,
};

export const DRAWINGS = {
    ...SECTION_DRAWINGS,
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

function hasSectionDrawing(section: string): section is keyof typeof SECTION_DRAWINGS {
    return Object.hasOwn(SECTION_DRAWINGS, section);
}

/** Returns the drawing of a built-in section, or the generic one for a section that the organisation named. */
export function getSectionIllustration(section: string): IllustrationName {
    return hasSectionDrawing(section) ? section : 'section';
}

interface IllustrationProps {
    name: IllustrationName;
    height?: number;
}

/** A decorative line drawing, centred in its container and scaled down when the container is narrower. */
export const Illustration = memo(function Illustration({ name, height = VIEW_BOX_HEIGHT }: IllustrationProps) {
    const { colours } = useTheme();
    const Drawing = DRAWINGS[name];
    const drawingHeight = useIsLargeText() ? LARGE_TEXT_HEIGHT : height;

    return (
        <View
            aria-hidden
            className="max-w-full self-center"
            style={{ height: drawingHeight, width: (drawingHeight * VIEW_BOX_WIDTH) / VIEW_BOX_HEIGHT }}
        >
            <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}>
                <Circle cx={150} cy={88} r={74} fill={colours.card} />
                <G fill="none" stroke={colours.foreground} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
                    <Path d="M18 162h264" />
                    <Drawing colours={colours} />
                </G>
            </Svg>
        </View>
    );
});
