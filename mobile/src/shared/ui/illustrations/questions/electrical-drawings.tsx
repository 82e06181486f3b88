import { Circle, Path, Rect } from 'react-native-svg';

import { Mug } from '../drawing-parts';
import type { DrawingProps } from '../drawing-props';
import { Arrow, QuestionMark } from '../parts/annotations';
import { Phone, Plug, PowerStrip, Socket } from '../parts/equipment';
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
            <Circle cx={166} cy={110} r={28} fill={colours.background} />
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
            <Table x={150} y={162} width={190} height={50} colours={colours} />
            <Placement x={92} y={112} scale={1.9}>
                <Mug x={0} y={0} colours={colours} />
            </Placement>
            {/* Vase */}
            <Path d="M146 74V46M146 64c8-2 12-8 12-14" />
            <Circle cx={146} cy={40} r={7} fill={colours.muted} />
            <Path
                d="M140 72h12c-1 10 8 14 8 26 0 8-4 14-8 14h-12c-4 0-8-6-8-14 0-12 9-16 8-26z"
                fill={colours.background}
            />
            {/* Watering can */}
            <Path d="M216 88c18-6 18 18 2 16M190 104l-16-24M170 82l8-6" strokeWidth={2.5} />
            <Path d="M190 82h26l3 30h-32z" fill={colours.muted} />
            <Path d="M96 40c-12 16-8 24 0 24s12-8 0-24z" stroke={colours.accent} />
            <QuestionMark x={206} y={52} colours={colours} />
        </>
    );
}
