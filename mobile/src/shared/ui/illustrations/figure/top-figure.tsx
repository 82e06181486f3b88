import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { Placement, type ScaledPartProps } from '../parts/placement';
import { Limb } from './limb';

/** The person of `SideFigure` from above, typing and facing up. `x` and `y` locate the middle of the shoulders. */
export function TopFigure({ x, y, scale, rightHandX = 14, colours }: ScaledPartProps & { rightHandX?: number }) {
    const handXs = [-14, rightHandX];
    return (
        <Placement x={x} y={y} scale={scale}>
            <Rect x={-22} y={-30} width={44} height={44} rx={10} fill={colours.background} />
            <Path d="M0-30v20" />
            <Path d="M-27 17q27 12 54 0" strokeWidth={6} />
            {handXs.map(handX => {
                const side = Math.sign(handX);
                const wristX = (handX * 3 + side * 29) / 4;
                return (
                    <G key={side}>
                        <Limb
                            chains={[
                                [
                                    [wristX, -42, 3],
                                    [handX, -52, 5],
                                    [handX - side, -60, 3.5],
                                ],
                                [
                                    [wristX, -44, 2],
                                    [handX - side * 8, -52, 1.5],
                                ],
                            ]}
                            fill={colours.background}
                            scale={scale}
                        />
                        <Limb
                            scale={scale}
                            chains={[
                                [
                                    [side * 24, 0, 7],
                                    [side * 28, -10, 5.5],
                                    [wristX, -39, 3.5],
                                ],
                            ]}
                            fill={colours.muted}
                        />
                    </G>
                );
            })}
            <Path d="M-31 1c0-16 62-16 62 0 0 17-62 17-62 0z" fill={colours.muted} />
            <Path d="M-3-17l3-5 3 5z" fill={colours.background} />
            <Ellipse cx={0} cy={-4} rx={11} ry={13} fill={colours.foreground} />
            <Circle cx={0} cy={11} r={4} fill={colours.foreground} />
        </Placement>
    );
}
