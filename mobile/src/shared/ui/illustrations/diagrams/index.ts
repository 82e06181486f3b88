import type { DiagramName } from '@nookwell/contract';
import type { ComponentType } from 'react';

import type { DrawingProps } from '../drawing-props';
import {
    BackSupportDiagram,
    BodyChecksDiagram,
    ChairCushionsDiagram,
    ChairHeightDiagram,
    FootSupportDiagram,
} from './chair-diagrams';
import {
    ForearmSupportDiagram,
    KeyboardAndMouseDiagram,
    LaptopStandDiagram,
    LegroomDiagram,
    MouseGripDiagram,
    WristsDiagram,
} from './desk-diagrams';
import {
    CableRouteDiagram,
    EyeRestDiagram,
    LampPositionDiagram,
    QuietRoomDiagram,
    RoomClimateDiagram,
    WindowPositionDiagram,
} from './room-diagrams';
import {
    ExtensionLeadsDiagram,
    FirstAidDiagram,
    HeaterDistanceDiagram,
    PlugCheckDiagram,
    SafeChargingDiagram,
    SmokeAlarmsDiagram,
    WayOutDiagram,
} from './safety-diagrams';
import {
    HourlyBreakDiagram,
    ScreenDistanceDiagram,
    ScreenHeightDiagram,
    ScreenSettingsDiagram,
} from './screen-diagrams';
import {
    ConversationDiagram,
    EndOfDayDiagram,
    RegularContactDiagram,
    SupportSourcesDiagram,
} from './wellbeing-diagrams';

/** The letters of a diagram's markers are the keys of its `labels` in the `drawings` namespace. */
export const DIAGRAMS: Record<DiagramName, ComponentType<DrawingProps>> = {
    chairHeight: ChairHeightDiagram,
    footSupport: FootSupportDiagram,
    backSupport: BackSupportDiagram,
    chairCushions: ChairCushionsDiagram,
    bodyChecks: BodyChecksDiagram,
    legroom: LegroomDiagram,
    keyboardAndMouse: KeyboardAndMouseDiagram,
    wrists: WristsDiagram,
    forearmSupport: ForearmSupportDiagram,
    mouseGrip: MouseGripDiagram,
    laptopStand: LaptopStandDiagram,
    windowPosition: WindowPositionDiagram,
    lampPosition: LampPositionDiagram,
    eyeRest: EyeRestDiagram,
    cableRoute: CableRouteDiagram,
    roomClimate: RoomClimateDiagram,
    quietRoom: QuietRoomDiagram,
    plugCheck: PlugCheckDiagram,
    extensionLeads: ExtensionLeadsDiagram,
    safeCharging: SafeChargingDiagram,
    smokeAlarms: SmokeAlarmsDiagram,
    wayOut: WayOutDiagram,
    heaterDistance: HeaterDistanceDiagram,
    firstAid: FirstAidDiagram,
    screenDistance: ScreenDistanceDiagram,
    screenHeight: ScreenHeightDiagram,
    screenSettings: ScreenSettingsDiagram,
    hourlyBreak: HourlyBreakDiagram,
    endOfDay: EndOfDayDiagram,
    conversation: ConversationDiagram,
    regularContact: RegularContactDiagram,
    supportSources: SupportSourcesDiagram,
};

/** Close-ups and views from above. */
export const FLOORLESS_DIAGRAM_NAMES: readonly DiagramName[] = [
    'keyboardAndMouse',
    'wrists',
    'mouseGrip',
    'windowPosition',
    'plugCheck',
    'extensionLeads',
    'wayOut',
];
