import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { PottedPlant } from '../drawing-parts';
import type { DrawingProps } from '../drawing-props';
import { TYPING_POSE, type Pose } from '../figure/poses';
import { SideFigure } from '../figure/side-figure';
import { Placement } from './placement';

// Side views, at the scale of `SideFigure`.

interface OfficeChairProps extends DrawingProps {
    /** Raises the seat and the backrest from the position that fits `TYPING_POSE`. */
    seatLift?: number;
    backrestLift?: number;
    hasBackrest?: boolean;
}

export function OfficeChair({ seatLift = 0, backrestLift = 0, hasBackrest = true, colours }: OfficeChairProps) {
    return (
        <>
            <Path d={`M115 ${124 - seatLift}V148`} strokeWidth={3.5} />
            <Rect x={112} y={137} width={6} height={12} rx={2} fill={colours.muted} />
            <Path d="M91 154l24-5 24 5M115 149v5" strokeWidth={2.5} />
            <Circle cx={91} cy={158} r={3} fill={colours.background} />
            <Circle cx={115} cy={158} r={3} fill={colours.background} />
            <Circle cx={139} cy={158} r={3} fill={colours.background} />
            <Placement x={0} y={-seatLift}>
                {hasBackrest && <Path d="M88 76c-3 30-3 51 11 51h12" strokeWidth={2.5} />}
                {hasBackrest && (
                    <Path
                        d="M87 63c2-1 4 0 4 3 1 11 6 17 6 26 0 6-.5 11-.5 17 0 5-6 5-6 0C90.5 90 84 80 84 68c0-3 1-4 3-5z"
                        fill={colours.foreground}
                        transform={`translate(0 ${-backrestLift})`}
                    />
                )}
                <Rect x={95} y={119} width={42} height={5} rx={2.5} fill={colours.foreground} />
                <Path d="M110 127h11l7 3h5" />
            </Placement>
        </>
    );
}

/** Its seat is where the seat of `OfficeChair` is. */
export function DiningChair({ colours }: DrawingProps) {
    return (
        <>
            <Path d="M88 66l6 54-4 42M135 123l2 39M93 144h43" strokeWidth={3} />
            <Rect x={92} y={118} width={47} height={5} rx={2} fill={colours.muted} />
        </>
    );
}

/** `lift` raises the top from the height that fits `TYPING_POSE`. Its `children` stand on the top. */
export function Desk({ lift = 0, colours, children }: DrawingProps & { lift?: number; children?: ReactNode }) {
    return (
        <>
            <Rect x={219} y={98 - lift} width={6} height={62 + lift} rx={1} fill={colours.muted} />
            <Path d="M208 160.5h28" strokeWidth={3} />
            <Placement x={0} y={-lift}>
                <Path d="M219 110l-22-11" />
                <Rect x={128} y={95} width={108} height={4} rx={2} fill={colours.background} />
                {children}
            </Placement>
        </>
    );
}

/** On `Desk`, under the fingers of `TYPING_POSE` unless `offsetX` moves it away. */
export function DeskKeyboard({ offsetX = 0, colours }: DrawingProps & { offsetX?: number }) {
    return (
        <Placement x={142 + offsetX} y={95}>
            <Path d="M1.5-3l17-.6" strokeDasharray="2.4 1.2" strokeLinecap="butt" />
            <Path d="M0-.5v-1.6l20-.8v2.4z" fill={colours.mutedInverse} strokeWidth={1.2} />
        </Placement>
    );
}

/** On `Desk`, at an arm's length and with its top at eye level for `TYPING_POSE`, unless `offsetX` or `lift` moves it. */
export function DeskMonitor({ offsetX = 0, lift = 0, colours }: DrawingProps & { offsetX?: number; lift?: number }) {
    return (
        <Placement x={177 + offsetX} y={95}>
            <Path d={`M2-1h22M15-1V${-34 - lift}H4`} strokeWidth={2.5} />
            <Rect
                x={0}
                y={-56 - lift}
                width={4}
                height={36}
                rx={1.5}
                fill={colours.foreground}
                transform={`rotate(5 2 ${-38 - lift})`}
            />
        </Placement>
    );
}

interface EquippedDeskProps extends DrawingProps {
    deskLift?: number;
    keyboardOffsetX?: number;
    screenOffsetX?: number;
    screenLift?: number;
}

export function EquippedDesk({ deskLift, keyboardOffsetX, screenOffsetX, screenLift, colours }: EquippedDeskProps) {
    return (
        <Desk lift={deskLift} colours={colours}>
            <DeskMonitor offsetX={screenOffsetX} lift={screenLift} colours={colours} />
            <DeskKeyboard offsetX={keyboardOffsetX} colours={colours} />
            <PottedPlant x={223} y={95} colours={colours} />
        </Desk>
    );
}

export function Workstation({ pose = TYPING_POSE, ...props }: EquippedDeskProps & OfficeChairProps & { pose?: Pose }) {
    return (
        <>
            <EquippedDesk {...props} />
            <OfficeChair {...props} />
            <SideFigure pose={pose} colours={props.colours} />
        </>
    );
}

/** Under the foot of `FOOTREST_POSE` unless `offsetX` moves it away. */
export function Footrest({ offsetX = 0, colours }: DrawingProps & { offsetX?: number }) {
    return <Path d={`M${147 + offsetX} 162v-6l32-5.5V162z`} fill={colours.muted} />;
}
