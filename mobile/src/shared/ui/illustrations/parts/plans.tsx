import { Path, Rect } from 'react-native-svg';

import { Placement, type ScaledPartProps } from './placement';

/** A desk from above, with its screen and keyboard. It fits a `TopFigure` at 0.62 times its scale, 2 below `y`. */
export function TopDesk({ x, y, scale, colours }: ScaledPartProps) {
    return (
        <Placement x={x} y={y} scale={scale}>
            <Rect x={-48} y={-62} width={96} height={48} rx={3} fill={colours.background} />
            <Rect x={-22} y={-56} width={44} height={4} rx={1.5} fill={colours.foreground} />
            <Path d="M-6-58H6" strokeWidth={3} />
            <Rect x={-19} y={-43} width={38} height={13} rx={2} fill={colours.muted} />
        </Placement>
    );
}
