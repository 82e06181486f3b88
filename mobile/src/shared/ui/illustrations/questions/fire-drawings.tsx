import { G, Path, Rect } from 'react-native-svg';

import { FloorPlant, PottedPlant } from '../drawing-parts';
import type { DrawingProps } from '../drawing-props';
import { Arrow, QuestionMark } from '../parts/annotations';
import { Door } from '../parts/furniture';
import { Heater, SmokeAlarm } from '../parts/household';
import { OfficeChair } from '../parts/workstation';

export function SmokeAlarmDrawing({ colours }: DrawingProps) {
    return (
        <>
            <Path d="M84 26h132" />
            <SmokeAlarm x={150} y={26} scale={1.7} colours={colours} />
            <Path d="M136 74q14 9 28 0M126 84q24 15 48 0" stroke={colours.accent} />
            {/* Stairs */}
            <Path d="M176 162v-14h18v-14h18v-14h18v-14h18V92h18v70z" fill={colours.muted} />
            <QuestionMark x={150} y={124} colours={colours} />
            <FloorPlant x={70} y={162} colours={colours} />
        </>
    );
}

export function ExitDrawing({ colours }: DrawingProps) {
    return (
        <>
            <Door x={214} y={162} scale={1.1} colours={colours} />
            <Rect x={196} y={18} width={36} height={16} rx={3} fill={colours.foreground} />
            <Path d="M205 26h18M218 22l5 4-5 4" stroke={colours.background} />
            <G transform="translate(-56 0)">
                <OfficeChair colours={colours} />
            </G>
            <Path d="M94 144h72" stroke={colours.accent} strokeDasharray="2 5" />
            <Arrow start={[166, 144]} end={[176, 144]} colours={colours} />
            <QuestionMark x={134} y={122} colours={colours} />
            <Path d="M132 38c12 8 16 18 16 28a14 14 0 0 1-28 0c0-5 2-9 5-12l4 6c5-6 6-13 3-22z" fill={colours.muted} />
        </>
    );
}

export function HeatSourcesDrawing({ colours }: DrawingProps) {
    return (
        <>
            <Heater x={62} y={162} colours={colours} />
            {/* Fireplace */}
            <Rect x={108} y={84} width={84} height={78} rx={2} fill={colours.muted} />
            <Rect x={102} y={77} width={96} height={8} rx={2} fill={colours.background} />
            <Path d="M124 162v-36a26 26 0 0 1 52 0v36z" fill={colours.foreground} />
            <Path
                d="M148 116c12 8 16 18 16 28a14 14 0 0 1-28 0c0-5 2-9 5-12l4 6c5-6 6-13 3-22z"
                fill={colours.background}
            />
            {/* Candle */}
            <Rect x={228} y={120} width={16} height={37} rx={2} fill={colours.background} />
            <Path d="M220 159h32" strokeWidth={4} />
            <Path d="M236 98c-8 10-6 16 0 16s8-6 0-16zM236 114v6" fill={colours.muted} />
            <QuestionMark x={150} y={50} colours={colours} />
        </>
    );
}

export function InjuryDrawing({ colours }: DrawingProps) {
    return (
        <>
            {/* Sticking plaster */}
            <Rect x={62} y={64} width={112} height={36} rx={18} fill={colours.muted} transform="rotate(-35 118 82)" />
            <Rect
                x={101}
                y={64}
                width={34}
                height={36}
                rx={2}
                fill={colours.background}
                transform="rotate(-35 118 82)"
            />
            <Path d="M112 80h.1M120 75h.1M116 89h.1M124 84h.1" strokeWidth={2.5} />
            {/* Drawer with unknown contents */}
            <Rect x={176} y={104} width={76} height={52} rx={3} fill={colours.background} />
            <Rect x={184} y={112} width={60} height={16} rx={2} fill={colours.muted} />
            <Rect x={184} y={133} width={60} height={16} rx={2} fill={colours.muted} />
            <Path d="M208 120h12M208 141h12M184 156v6M244 156v6" />
            <QuestionMark x={214} y={80} colours={colours} />
            <PottedPlant x={56} y={162} colours={colours} />
        </>
    );
}
