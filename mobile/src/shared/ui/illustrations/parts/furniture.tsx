import { Circle, Path, Rect } from 'react-native-svg';

import { PottedPlant, type PartProps } from '../drawing-parts';
import type { DrawingProps } from '../drawing-props';
import { TYPING_POSE, type Pose } from '../figure/poses';
import { SideFigure } from '../figure/side-figure';
import { Placement, type ScaledPartProps } from './placement';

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
                {hasBackrest && <Path d="M89 90c-3 18-3 37 10 37h22" strokeWidth={2.5} />}
                {hasBackrest && (
                    <Path
                        d="M87 63c2-1 4 0 4 3 1 11 6 17 6 26 0 5-1 10-4 10s-4-2-4-6c0-11-5-19-5-28 0-3 1-4 3-5z"
                        fill={colours.foreground}
                        transform={`translate(0 ${-backrestLift})`}
                    />
                )}
                <Rect x={95} y={119} width={44} height={5} rx={2.5} fill={colours.foreground} />
                <Path d="M120 127l8 3h5" />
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

export function Desk({ colours }: DrawingProps) {
    return (
        <>
            <Rect x={211} y={98} width={6} height={62} rx={1} fill={colours.muted} />
            <Path d="M196 160.5h36" strokeWidth={3} />
            <Rect x={128} y={95} width={108} height={4} rx={2} fill={colours.background} />
        </>
    );
}

/** `x` is the front of the screen, whose top is at eye level for `TYPING_POSE` when it stands on `Desk`. */
export function SideMonitor({ x, y, lift = 0, colours }: PartProps & { lift?: number }) {
    return (
        <Placement x={x} y={y}>
            <Path d={`M2-1h22M15-1V${-34 - lift}H6`} strokeWidth={2.5} />
            <Rect
                x={0}
                y={-56 - lift}
                width={4}
                height={36}
                rx={1.5}
                fill={colours.foreground}
                transform="rotate(5 2 -38)"
            />
        </Placement>
    );
}

interface WorkstationProps extends OfficeChairProps {
    pose?: Pose;
    screenLift?: number;
}

export function Workstation({ pose = TYPING_POSE, screenLift, colours, ...chairProps }: WorkstationProps) {
    return (
        <>
            <Desk colours={colours} />
            <SideMonitor x={177} y={95} lift={screenLift} colours={colours} />
            <Path d="M142 93h18" strokeWidth={3} />
            <PottedPlant x={221} y={95} colours={colours} />
            <OfficeChair {...chairProps} colours={colours} />
            <SideFigure pose={pose} colours={colours} />
        </>
    );
}

export function Sofa({ x, y, scale, colours }: ScaledPartProps) {
    return (
        <Placement x={x} y={y} scale={scale}>
            <Path d="M-34-6v6M34-6v6" strokeWidth={3} />
            <Rect x={-36} y={-50} width={72} height={34} rx={9} fill={colours.muted} />
            <Rect x={-36} y={-24} width={72} height={18} rx={3} fill={colours.background} />
            <Path d="M0-50v44" />
            <Rect x={-44} y={-34} width={12} height={28} rx={5} fill={colours.muted} />
            <Rect x={32} y={-34} width={12} height={28} rx={5} fill={colours.muted} />
        </Placement>
    );
}

export function Door({ x, y, scale, colours }: ScaledPartProps) {
    return (
        <Placement x={x} y={y} scale={scale}>
            <Rect x={-26} y={-110} width={52} height={110} rx={2} fill={colours.background} />
            <Rect x={-17} y={-100} width={34} height={42} rx={2} fill={colours.muted} />
            <Rect x={-17} y={-40} width={34} height={30} rx={2} />
            <Circle cx={19} cy={-49} r={2} fill={colours.foreground} />
        </Placement>
    );
}

export function WindowFrame({ x, y, scale, blindHeight = 0, colours }: ScaledPartProps & { blindHeight?: number }) {
    return (
        <Placement x={x} y={y} scale={scale}>
            <Rect x={-26} y={-60} width={52} height={60} rx={2} fill={colours.background} />
            <Path d="M0-60v60M-26-30h52" />
            {blindHeight > 0 && <Rect x={-26} y={-60} width={52} height={blindHeight} fill={colours.muted} />}
            <Path d="M-30 0h60" strokeWidth={4} />
        </Placement>
    );
}

export function Curtain({ x, y, colours }: PartProps) {
    return (
        <Placement x={x} y={y}>
            <Path
                d="M-16-130h32c2 40 0 90 2 124-6 4-8-2-12 1s-8-2-12 0-8-2-12-1c3-40 0-84 2-124z"
                fill={colours.muted}
            />
            <Path d="M-6-122v104M6-122v104" strokeWidth={1.2} />
            <Path d="M-24-131h48" strokeWidth={3} />
        </Placement>
    );
}

export function Table({ x, y, width, height, colours }: PartProps & { width: number; height: number }) {
    return (
        <Placement x={x} y={y}>
            <Path d={`M${10 - width / 2} ${-height}l-4 ${height}M${width / 2 - 10} ${-height}l4 ${height}`} />
            <Rect x={-width / 2} y={-height} width={width} height={5} rx={2} fill={colours.background} />
        </Placement>
    );
}

/** A section through two floors. */
export function House({ colours }: DrawingProps) {
    return (
        <>
            <Path d="M76 162V52l74-42 74 42v110z" fill={colours.background} />
            <Path d="M66 57l84-48 84 48" strokeWidth={4} />
            <Path d="M76 56h148M76 108h88M208 108h16" />
            <Path d="M154 162v-9h9v-9h9v-9h9v-9h9v-9h9v-9h9v54z" fill={colours.muted} />
            <Rect x={90} y={124} width={22} height={38} rx={2} fill={colours.muted} />
            <Path d="M107 144h.1" strokeWidth={3} />
            <Path d="M86 108V82M86 101h44v7" />
            <Rect x={86} y={92} width={44} height={9} rx={3} fill={colours.muted} />
            <Rect x={89} y={86} width={14} height={6} rx={3} fill={colours.background} />
            <Rect x={184} y={76} width={24} height={22} rx={2} fill={colours.muted} />
            <Path d="M196 76v22" />
        </>
    );
}
