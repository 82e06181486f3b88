import * as z from 'zod';

/** The drawings that a question or a guide's cover can have. They are part of the app, so records store the name. */
export const DRAWING_NAMES = [
    'desk',
    'workLocation',
    'legroom',
    'inputDevices',
    'keyboard',
    'mouse',
    'forearms',
    'floor',
    'air',
    'noise',
    'chair',
    'seats',
    'lowerBack',
    'legsAndFeet',
    'aches',
    'adjustments',
    'screen',
    'screenPosition',
    'screenText',
    'screenControls',
    'software',
    'breaks',
    'eyeTest',
    'lighting',
    'evening',
    'glare',
    'windows',
    'electrical',
    'cables',
    'sockets',
    'charging',
    'liquids',
    'fire',
    'smokeAlarm',
    'exit',
    'heatSources',
    'injury',
    'wellbeing',
    'workload',
    'videoCall',
    'support',
    'workstation',
    'stretch',
] as const;
export type DrawingName = (typeof DRAWING_NAMES)[number];

/** The labelled drawings. Markdown includes one as an image: `![](drawing:chairHeight)`. */
export const DIAGRAM_NAMES = [
    'legroom',
    'keyboardAndMouse',
    'wrists',
    'forearmSupport',
    'mouseGrip',
    'laptopStand',
    'chairHeight',
    'footSupport',
    'backSupport',
    'chairCushions',
    'bodyChecks',
    'screenDistance',
    'screenHeight',
    'screenSettings',
    'windowPosition',
    'lampPosition',
    'eyeRest',
    'cableRoute',
    'roomClimate',
    'quietRoom',
    'plugCheck',
    'extensionLeads',
    'safeCharging',
    'smokeAlarms',
    'wayOut',
    'heaterDistance',
    'firstAid',
    'hourlyBreak',
    'endOfDay',
    'conversation',
    'regularContact',
    'supportSources',
] as const;
export type DiagramName = (typeof DIAGRAM_NAMES)[number];

export const DIAGRAM_URL_PREFIX = 'drawing:';

/** The guided activities that a guide can start. */
export const ACTIVITY_NAMES = ['deskSetup', 'movementBreak'] as const;
export type ActivityName = (typeof ACTIVITY_NAMES)[number];

/** In a request. An update that omits it keeps the stored name. */
export const drawingInputSchema = z.enum(DRAWING_NAMES).nullable().optional();

/** In a response. It is any string, because a newer server can name one that an installed app does not have. */
export const storedNameSchema = z.string().nullable().default(null);

export function findDrawingName(name: string | null | undefined): DrawingName | undefined {
    return DRAWING_NAMES.find(drawingName => drawingName === name);
}

export function findActivityName(name: string | null | undefined): ActivityName | undefined {
    return ACTIVITY_NAMES.find(activityName => activityName === name);
}

/** The diagram that the `url` of a Markdown image names. */
export function findDiagramName(url: string): DiagramName | undefined {
    return DIAGRAM_NAMES.find(name => DIAGRAM_URL_PREFIX + name === url);
}
