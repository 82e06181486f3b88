import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import type { PartProps } from '../drawing-parts';
import { Placement, type ScaledPartProps } from './placement';

/** The picture spans -60 to 60 and -104 to -32 in the coordinates of `children`. */
export function Monitor({ x, y, scale, colours, children }: ScaledPartProps & { children?: ReactNode }) {
    return (
        <Placement x={x} y={y} scale={scale}>
            <Path d="M-8-28l-3 25h22l-3-25z" fill={colours.muted} />
            <Path d="M-26-2h52" strokeWidth={4} />
            <Rect x={-64} y={-108} width={128} height={82} rx={6} fill={colours.foreground} />
            <Rect x={-60} y={-104} width={120} height={72} rx={3} fill={colours.background} />
            {children}
        </Placement>
    );
}

export function Laptop({ x, y, scale, colours }: ScaledPartProps) {
    return (
        <Placement x={x} y={y} scale={scale}>
            <Rect x={-25} y={-37} width={50} height={33} rx={3} fill={colours.foreground} />
            <Rect x={-22} y={-34} width={44} height={27} rx={1} fill={colours.background} stroke="none" />
            <Path d="M-31-4h62q0 4-4 4h-54q-4 0-4-4z" fill={colours.muted} />
        </Placement>
    );
}

export function TopKeyboard({ x, y, scale, colours }: ScaledPartProps) {
    return (
        <Placement x={x} y={y} scale={scale}>
            <Rect x={-40} y={-30} width={80} height={30} rx={4} fill={colours.background} />
            <Path d="M-34-23h69M-34-17.5h69M-34-12h69" strokeWidth={3.4} strokeDasharray="4.4 2" strokeLinecap="butt" />
            <Path d="M-34-6.5h11M-21-6.5h40M21-6.5h13" strokeWidth={3.4} strokeLinecap="butt" />
        </Placement>
    );
}

export function TopMouse({ x, y, scale, colours }: ScaledPartProps) {
    return (
        <Placement x={x} y={y} scale={scale}>
            <Rect x={-7} y={-22} width={14} height={22} rx={7} fill={colours.muted} />
            <Path d="M0-22v8M-7-13H7" />
        </Placement>
    );
}

/** At the scale of `Forearm`. `x` is its front edge. */
export function SideKeyboard({ x, y, tiltAngle = 0, colours }: PartProps & { tiltAngle?: number }) {
    return (
        <Placement x={x} y={y}>
            <G transform={`rotate(${-tiltAngle})`}>
                {tiltAngle > 0 && <Path d={`M54 0l2 ${tiltAngle}`} strokeWidth={3} />}
                <Path d="M5-8h54" strokeWidth={6} strokeDasharray="8 3" strokeLinecap="butt" />
                <Rect x={0} y={-7} width={62} height={7} rx={2} fill={colours.muted} />
            </G>
        </Placement>
    );
}

/** With `hasPlug`, the cable continues from `x` and `y`. */
export function Socket({ x, y, scale, hasPlug, colours }: ScaledPartProps & { hasPlug?: boolean }) {
    return (
        <Placement x={x} y={y} scale={scale}>
            <Rect x={-16} y={-32} width={32} height={32} rx={7} fill={colours.background} />
            <Circle cx={0} cy={-16} r={10} fill={colours.muted} />
            <Path d="M-4-16h.1M4-16h.1" strokeWidth={3.5} />
            {hasPlug && <Path d="M-2.5-3v-6.5a7 7 0 1 1 5 0V-3zM0-3v4" fill={colours.foreground} />}
        </Placement>
    );
}

export function Plug({ x, y, scale, colours }: ScaledPartProps) {
    return (
        <Placement x={x} y={y} scale={scale}>
            <Path d="M-6-32v-10M6-32v-10" strokeWidth={3} />
            <Rect x={-3} y={-8} width={6} height={8} rx={1} fill={colours.foreground} />
            <Path d="M-12-28h24v8c0 8-5 13-12 13s-12-5-12-13z" fill={colours.muted} />
            <Rect x={-15} y={-33} width={30} height={6} rx={2} fill={colours.background} />
        </Placement>
    );
}

export function PowerStrip({ x, y, colours }: PartProps) {
    return (
        <Placement x={x} y={y}>
            <Rect x={-34} y={-16} width={68} height={16} rx={6} fill={colours.background} />
            <Circle cx={-20} cy={-8} r={4} fill={colours.muted} />
            <Circle cx={-6} cy={-8} r={4} fill={colours.muted} />
            <Circle cx={8} cy={-8} r={4} fill={colours.muted} />
            <Rect x={19} y={-10} width={8} height={4} rx={2} fill={colours.foreground} />
        </Placement>
    );
}

export function Phone({ x, y, scale, colours, children }: ScaledPartProps & { children?: ReactNode }) {
    return (
        <Placement x={x} y={y} scale={scale}>
            <Rect x={-14} y={-52} width={28} height={52} rx={5} fill={colours.background} />
            <Path d="M-3-47h6" />
            {children}
        </Placement>
    );
}

/** It shines to the left of `x`. */
export function DeskLamp({ x, y, scale, colours }: ScaledPartProps) {
    return (
        <Placement x={x} y={y} scale={scale}>
            <Path d="M0-4l8-30-24-22" strokeWidth={2.5} />
            <Circle cx={8} cy={-34} r={3} fill={colours.background} />
            <Circle cx={-31} cy={-46} r={4.5} fill={colours.background} />
            <Path d="M-44-53c6-10 17-13 25-8s9 15 2 24z" fill={colours.foreground} />
            <Path d="M-11 0c0-7 22-7 22 0z" fill={colours.muted} />
        </Placement>
    );
}

export function Headset({ x, y, scale, colours }: ScaledPartProps) {
    return (
        <Placement x={x} y={y} scale={scale}>
            <Path d="M-17-16c-3-30 37-30 34 0" strokeWidth={3} />
            <Rect x={-21} y={-20} width={8} height={17} rx={4} fill={colours.foreground} />
            <Rect x={13} y={-20} width={8} height={17} rx={4} fill={colours.foreground} />
            <Path d="M17-4q0 4-12 3" />
        </Placement>
    );
}
