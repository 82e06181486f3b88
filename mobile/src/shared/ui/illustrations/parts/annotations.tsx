import { Circle, G, Path } from 'react-native-svg';

import type { ColourTable } from '@shared/constants/colours';

import type { PartProps } from '../drawing-parts';
import type { DrawingProps } from '../drawing-props';
import { getAngle, movePoint, type Point } from '../figure/geometry';
import { Placement } from './placement';

// The `x` and `y` of an annotation locate its centre.

/** Drawn as strokes, so that a picture contains no text. */
const LETTER_PATHS = {
    A: 'M-3.3 3.8L0-4.2l3.3 8M-2.2 1.6h4.4',
    B: 'M-2.5-4v8h3a2.1 2.1 0 0 0 0-4.2h-3 2.6a1.9 1.9 0 0 0 0-3.8z',
    C: 'M3-2.5a3.7 4.1 0 1 0 0 5',
    D: 'M-2.7-4v8h2a4 4 0 0 0 0-8z',
};

function getArrowheadPath(tip: Point, tail: Point): string {
    const angle = getAngle(tip, tail);
    return `M${movePoint(tip, 6, angle - 40).join(' ')}L${tip.join(' ')}L${movePoint(tip, 6, angle + 40).join(' ')}`;
}

export function Arrow({
    start,
    end,
    isTwoWay,
    colours,
}: DrawingProps & { start: Point; end: Point; isTwoWay?: boolean }) {
    return (
        <G stroke={colours.accent}>
            <Path d={`M${start.join(' ')}L${end.join(' ')}${getArrowheadPath(end, start)}`} />
            {isTwoWay && <Path d={getArrowheadPath(start, end)} />}
        </G>
    );
}

interface MarkerProps extends PartProps {
    letter: keyof typeof LETTER_PATHS;
    target?: Point;
    /** Draws a ring round a `target` that a dot would hide. */
    ringRadius?: number;
}

function Leader({ x, y, target, ringRadius, colours }: MarkerProps & { target: Point }) {
    const [cx, cy] = target;
    const end = movePoint(target, ringRadius ?? 0, getAngle(target, [x, y]));
    return (
        <>
            <Path d={`M${x} ${y}L${end}`} stroke={colours.accent} strokeWidth={1.2} />
            {ringRadius ? (
                <Focus x={cx} y={cy} radius={ringRadius} colours={colours} />
            ) : (
                <Circle cx={cx} cy={cy} r={2.4} fill={colours.accent} stroke={colours.background} strokeWidth={1} />
            )}
        </>
    );
}

/** The letter of a label in a diagram's legend, with a leader line to `target`. */
export function Marker(props: MarkerProps) {
    const { x, y, letter, target, colours } = props;
    return (
        <>
            {target && <Leader {...props} target={target} />}
            <Circle cx={x} cy={y} r={9} fill={colours.accent} stroke="none" />
            <Path
                testID={`marker-${letter}`}
                d={LETTER_PATHS[letter]}
                transform={`translate(${x} ${y})`}
                stroke={colours.background}
                strokeWidth={1.6}
            />
        </>
    );
}

export function QuestionMark({ x, y, colours }: PartProps) {
    return (
        <Placement x={x} y={y}>
            <Path d="M-5-5c0-7 10-7 10-.5C5-1 0-2 0 3M0 8v.1" stroke={colours.accent} strokeWidth={2.5} />
        </Placement>
    );
}

export function Tick({ x, y, colours }: PartProps) {
    return (
        <Placement x={x} y={y}>
            <Circle r={9} fill={colours.success} stroke="none" />
            <Path d="M-4 0l3 3 5-6" stroke={colours.background} />
        </Placement>
    );
}

export function Cross({ x, y, colours }: PartProps) {
    return (
        <Placement x={x} y={y}>
            <Circle r={9} fill={colours.danger} stroke="none" />
            <Path d="M-3-3l6 6M3-3l-6 6" stroke={colours.background} />
        </Placement>
    );
}

/** For a shape that highlights a part without showing whether it is correct. */
export function getHighlightProps({ accent }: ColourTable) {
    return { fill: accent, fillOpacity: 0.16, stroke: accent, strokeWidth: 1.2 };
}

export function Focus({ x, y, radius, colours }: PartProps & { radius: number }) {
    return <Circle cx={x} cy={y} r={radius} {...getHighlightProps(colours)} />;
}
