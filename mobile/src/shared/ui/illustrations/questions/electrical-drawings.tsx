import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { Mug } from '../drawing-parts';
import type { DrawingProps } from '../drawing-props';
import { Arrow, QuestionMark } from '../parts/annotations';
import { Laptop, Phone, Plug, PowerStrip, Socket } from '../parts/equipment';
import { Table } from '../parts/furniture';
import { Placement } from '../parts/placement';

export function CablesDrawing({ colours }: DrawingProps) {
    return (
        <>
            <Path d="M84 100c0 50 44 56 66 26s60-30 74 8" strokeWidth={4} />
            <Plug x={84} y={102} scale={1.6} colours={colours} />
            <Rect x={208} y={132} width={46} height={29} rx={6} fill={colours.background} />
            <Path d="M218 146h12" />
            {/* Magnifier */}
            <Path d="M186 88l28-30" strokeWidth={8} />
            <Circle cx={166} cy={110} r={30} fill={colours.muted} />
            <Circle cx={166} cy={110} r={24} fill={colours.background} />
            <Path d="M149 104q3-9 11-12" strokeWidth={1.5} />
            <QuestionMark x={166} y={110} colours={colours} />
        </>
    );
}

export function SocketsDrawing({ colours }: DrawingProps) {
    return (
        <>
            <Socket x={150} y={72} scale={1.5} colours={colours} />
            <PowerStrip x={68} y={161} colours={colours} />
            <Plug x={228} y={161} colours={colours} />
            {/* Block adaptor */}
            <Rect x={128} y={123} width={44} height={38} rx={6} fill={colours.background} />
            <Path d="M142 123v-9M158 123v-9" strokeWidth={3} />
            <Circle cx={140} cy={142} r={6} fill={colours.muted} />
            <Circle cx={160} cy={142} r={6} fill={colours.muted} />
            <Path d="M120 72l-44 62M150 82v26M180 72l36 34" stroke={colours.accent} strokeDasharray="2 5" />
            <QuestionMark x={204} y={44} colours={colours} />
        </>
    );
}

export function ChargingDrawing({ colours }: DrawingProps) {
    return (
        <>
            {/* Cushion */}
            <Path d="M30 126q32 8 64 0-6 18 0 35-32-6-64 0 6-17 0-35z" fill={colours.muted} />
            <Table x={236} y={162} width={70} height={38} colours={colours} />
            {/* Bag */}
            <Path d="M138 132c0-20 24-20 24 0" />
            <Path d="M128 132h44l4 30h-52z" fill={colours.muted} />
            <Phone x={150} y={84} scale={1.25} colours={colours}>
                <Path d="M2-37l-8 13H6l-8 13" stroke={colours.accent} />
            </Phone>
            <Arrow start={[122, 76]} end={[78, 114]} colours={colours} />
            <Arrow start={[150, 92]} end={[150, 108]} colours={colours} />
            <Arrow start={[178, 76]} end={[222, 114]} colours={colours} />
        </>
    );
}

export function LiquidsDrawing({ colours }: DrawingProps) {
    return (
        <>
            <Table x={120} y={162} width={176} height={62} colours={colours} />
            <Laptop x={68} y={100} colours={colours} />
            {/* Vase */}
            <Path d="M122 66V44M122 58q10 0 11-9-10 0-11 9" />
            <Path d="M115 30l4 3 3-5 3 5 4-3c2 18-16 18-14 0z" fill={colours.muted} />
            <Path
                d="M117 66h10c-1 9 7 12 7 22 0 7-3 12-7 12h-10c-4 0-7-5-7-12 0-10 8-13 7-22z"
                fill={colours.background}
            />
            {/* Overturned mug */}
            <G transform="rotate(90 152 89)">
                <Placement x={152} y={89} scale={1.6} isMirrored>
                    <Mug x={0} y={0} colours={colours} />
                </Placement>
            </G>
            <Ellipse cx={176} cy={89.5} rx={4.5} ry={10.5} fill={colours.muted} />
            <Path
                d="M175 91c8 0 6 6 18 6h14q6 0 6 11c-3-6-2-8-7-8h-30zM213 116c-6 8-4 12 0 12s6-4 0-12z"
                stroke={colours.accent}
                fill={colours.accent}
            />
            <QuestionMark x={238} y={116} colours={colours} />
            <PowerStrip x={248} y={161} colours={colours} />
        </>
    );
}
