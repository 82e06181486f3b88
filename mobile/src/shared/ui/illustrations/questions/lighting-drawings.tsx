import { Path, Rect } from 'react-native-svg';

import type { DrawingProps } from '../drawing-props';
import { TopFigure } from '../figure/top-figure';
import { QuestionMark } from '../parts/annotations';
import { Laptop, Monitor } from '../parts/equipment';
import { Table } from '../parts/furniture';
import { Moon, Sun } from '../parts/household';
import { TopDesk } from '../parts/plans';

export function EveningDrawing({ colours }: DrawingProps) {
    return (
        <>
            <Rect x={66} y={34} width={64} height={66} rx={3} fill={colours.muted} />
            <Moon x={94} y={64} colours={colours} />
            <Path d="M116 48h.1M118 80h.1M78 88h.1" strokeWidth={3} />
            <Path d="M62 101h72" strokeWidth={4} />
            <Table x={184} y={162} width={140} height={44} colours={colours} />
            <Path d="M144 117v-6c9-3 17-3 24 1 8-4 16-4 24-1v6z" fill={colours.background} />
            <Laptop x={222} y={118} scale={0.8} colours={colours} />
            <Path d="M176 10v22" />
            <Path d="M162 46c0-19 28-19 28 0z" fill={colours.muted} />
            <QuestionMark x={174} y={78} colours={colours} />
        </>
    );
}

export function GlareDrawing({ colours }: DrawingProps) {
    return (
        <>
            <Sun x={56} y={34} colours={colours} />
            <Monitor x={164} y={162} scale={1.1} colours={colours}>
                <Path d="M-48-90h40M-48-79h28M-48-46h60" />
            </Monitor>
            <Path d="M74 46l76 44-88 34" stroke={colours.accent} strokeDasharray="2 5" />
            <QuestionMark x={186} y={86} colours={colours} />
        </>
    );
}

export function WindowsDrawing({ colours }: DrawingProps) {
    return (
        <>
            <Rect x={68} y={14} width={164} height={148} rx={3} fill={colours.card} />
            <TopDesk x={150} y={112} colours={colours} />
            <TopFigure x={150} y={114} scale={0.62} colours={colours} />
            {/* A possible window in each wall, all drawn alike */}
            <Path
                d="M120 9h60v10h-60zM120 157h60v10h-60zM63 56h10v60H63zM227 56h10v60h-10z"
                fill={colours.background}
                stroke={colours.accent}
            />
            <Path d="M120 14h60M120 162h60M68 56v60M232 56v60" stroke={colours.accent} strokeWidth={1.2} />
            <QuestionMark x={150} y={34} colours={colours} />
            <QuestionMark x={86} y={86} colours={colours} />
            <QuestionMark x={214} y={86} colours={colours} />
            <QuestionMark x={150} y={143} colours={colours} />
            <Sun x={264} y={30} colours={colours} />
        </>
    );
}
