import { G, Path, Rect } from 'react-native-svg';

import type { DrawingProps } from './drawing-props';

/** `x` and `y` locate the centre of the part's bottom edge in the view box. */
export interface PartProps extends DrawingProps {
    x: number;
    y: number;
}

export function PottedPlant({ x, y, colours }: PartProps) {
    return (
        <G transform={`translate(${x} ${y})`}>
            <Path d="M0-15v-17" />
            <Path
                d="M0-22c-9-1-12-8-12-14 8 0 12 7 12 14zM0-28c8-2 11-9 10-16-7 1-10 9-10 16z"
                fill={colours.background}
            />
            <Path d="M-7 0l-2-15h18L7 0z" fill={colours.muted} />
        </G>
    );
}

export function FloorPlant({ x, y, colours }: PartProps) {
    return (
        <G transform={`translate(${x} ${y})`}>
            <Path d="M0-24v-30M0-24c0-8-3-14-8-20M0-24c0-7 3-12 8-16" />
            <Path d="M0-52c-8-7-7-19 1-27 7 9 7 20-1 27z" fill={colours.background} />
            <Path d="M-8-44c-10-1-16-9-16-20 11 2 17 10 16 20z" fill={colours.foreground} />
            <Path d="M8-40c0-11 6-18 17-20 0 11-7 19-17 20z" fill={colours.background} />
            <Path d="M-9 0l-3-24h24L9 0z" fill={colours.muted} />
            <Path d="M-11-18h22" />
        </G>
    );
}

export function Mug({ x, y, colours }: PartProps) {
    return (
        <G transform={`translate(${x} ${y})`}>
            <Path d="M6-12h2.5a4 4 0 0 1 0 8H6" />
            <Path d="M-7-15H6v11a4 4 0 0 1-4 4h-5a4 4 0 0 1-4-4z" fill={colours.background} />
        </G>
    );
}

export function BookStack({ x, y, colours }: PartProps) {
    return (
        <G transform={`translate(${x} ${y})`}>
            <Rect x={-22} y={-9} width={44} height={9} rx={2} fill={colours.muted} />
            <Rect x={-18} y={-17} width={38} height={8} rx={2} fill={colours.foreground} />
            <Rect x={-20} y={-26} width={35} height={9} rx={2} fill={colours.background} />
            <Path d="M14-9v9M-13-26v9" />
        </G>
    );
}

export function Cat({ x, y, colours }: PartProps) {
    return (
        <G transform={`translate(${x} ${y})`}>
            <Path d="M11-2c13 2 19-4 15-15" strokeWidth={4} />
            <Path d="M-10 0c-3-9-3-18 1-26h9c9 5 15 15 12 26z" fill={colours.foreground} />
            <Path d="M-14-32v-11l6 4h6l6-4v11c0 5-4 8-9 8s-9-3-9-8z" fill={colours.foreground} />
            <Path d="M-9-33v1M-1-33v1" stroke={colours.background} />
        </G>
    );
}
