import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import type { PartProps } from '../drawing-parts';
import { Placement, type ScaledPartProps } from './placement';

/** `x` and `y` locate its centre. */
export function Sun({ x, y, colours }: PartProps) {
    return (
        <Placement x={x} y={y}>
            <Circle cx={0} cy={0} r={8} fill={colours.background} />
            <Path d="M0-13v-4M0 13v4M13 0h4M-13 0h-4M9-9l3-3M-9 9l-3 3M9 9l3 3M-9-9l-3-3" />
        </Placement>
    );
}

/** `x` and `y` locate its centre. */
export function Moon({ x, y, colours }: PartProps) {
    return (
        <Placement x={x} y={y}>
            <Path d="M2-10A10 10 0 1 0 10 4 9 9 0 0 1 2-10z" fill={colours.background} />
        </Placement>
    );
}

/** `x` and `y` locate its centre. Its radius is 20. */
export function Clock({ x, y, scale, colours, children }: ScaledPartProps & { children?: ReactNode }) {
    return (
        <Placement x={x} y={y} scale={scale}>
            <Circle cx={0} cy={0} r={20} fill={colours.background} />
            {children}
            <Path d="M0-17v2M0 17v-2M17 0h-2M-17 0h2M0-11V0l7 5" />
        </Placement>
    );
}

export function Thermometer({ x, y, colours }: PartProps) {
    return (
        <Placement x={x} y={y}>
            <Path d="M-6-20v-46a6 6 0 0 1 12 0v46a11 11 0 1 1-12 0z" fill={colours.background} />
            <Path d="M11-62h5M11-52h3M11-42h5M11-32h3" />
            <Path d="M0-12v-32" strokeWidth={3} />
            <Circle cx={0} cy={-11} r={5} fill={colours.foreground} />
        </Placement>
    );
}

/** `x` and `y` locate the centre of its top edge. */
export function SmokeAlarm({ x, y, scale, colours }: ScaledPartProps) {
    return (
        <Placement x={x} y={y} scale={scale}>
            <Path d="M-18 12h36l-4 10h-28z" fill={colours.muted} />
            <Path d="M-28 0h56v6a6 6 0 0 1-6 6h-44a6 6 0 0 1-6-6z" fill={colours.background} />
            <Path d="M-6 16v2M0 16v2M6 16v2" />
        </Placement>
    );
}

export function Heater({ x, y, colours }: PartProps) {
    return (
        <Placement x={x} y={y}>
            <Path d="M-14-6v6M14-6v6" strokeWidth={4} />
            <Rect x={-22} y={-52} width={44} height={46} rx={6} fill={colours.background} />
            <Rect x={-15} y={-39} width={30} height={26} rx={2} fill={colours.muted} />
            <Path d="M-15-32.5h30M-15-26h30M-15-19.5h30M-14-46h10" />
            <Circle cx={13} cy={-46} r={1.5} fill={colours.foreground} />
        </Placement>
    );
}

export function FirstAidKit({ x, y, scale, colours }: ScaledPartProps) {
    return (
        <Placement x={x} y={y} scale={scale}>
            <Path d="M-10-38v-5q0-3 3-3H7q3 0 3 3v5" />
            <Rect x={-28} y={-38} width={56} height={38} rx={6} fill={colours.muted} />
            <Path d="M-3-29h6v7h7v6H3v7h-6v-7h-7v-6h7z" fill={colours.background} />
        </Placement>
    );
}

export function StorageBox({ x, y, scale, colours }: ScaledPartProps) {
    return (
        <Placement x={x} y={y} scale={scale}>
            <Rect x={-20} y={-28} width={40} height={28} rx={2} fill={colours.muted} />
            <Rect x={-22} y={-33} width={44} height={7} rx={2} fill={colours.background} />
            <Path d="M-5-18H5" />
        </Placement>
    );
}

export function Key({ x, y, colours }: PartProps) {
    return (
        <Placement x={x} y={y}>
            <Path d="M0-16V0h5M0-6h4" strokeWidth={2.5} />
            <Circle cx={0} cy={-21} r={5.5} fill={colours.muted} />
        </Placement>
    );
}

/** `x` and `y` locate its centre, which is the origin of `children`. */
export function SpeechBubble({
    x,
    y,
    isMirrored,
    colours,
    children,
}: PartProps & { isMirrored?: boolean; children?: ReactNode }) {
    return (
        <Placement x={x} y={y} isMirrored={isMirrored}>
            <Path
                d="M-12-14h24a8 8 0 0 1 8 8V6a8 8 0 0 1-8 8H-5l-9 7v-7a8 8 0 0 1-6-8V-6a8 8 0 0 1 8-8z"
                fill={colours.background}
            />
            {children ?? <Path d="M-11-4h22M-11 4H3" />}
        </Placement>
    );
}
