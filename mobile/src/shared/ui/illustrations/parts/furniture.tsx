import { Circle, Path, Rect } from 'react-native-svg';

import type { PartProps } from '../drawing-parts';
import { Placement, type ScaledPartProps } from './placement';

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

export function WindowFrame({ x, y, scale, colours }: ScaledPartProps) {
    return (
        <Placement x={x} y={y} scale={scale}>
            <Rect x={-26} y={-60} width={52} height={60} rx={2} fill={colours.background} />
            <Path d="M0-60v60M-26-30h52" />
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
            <Path
                d={`M${10 - width / 2} ${3 - height}L${6 - width / 2} 0M${width / 2 - 10} ${3 - height}L${width / 2 - 6} 0`}
            />
            <Rect x={-width / 2} y={-height} width={width} height={5} rx={2} fill={colours.background} />
        </Placement>
    );
}
