import { Circle, G, Path, Rect } from 'react-native-svg';

import { Mug, PottedPlant } from '../drawing-parts';
import type { DrawingProps } from '../drawing-props';
import { SEATED_POSE } from '../figure/poses';
import { SideFigure } from '../figure/side-figure';
import { Arrow, QuestionMark } from '../parts/annotations';
import { Monitor } from '../parts/equipment';
import { Clock } from '../parts/household';
import { Placement } from '../parts/placement';
import { Desk, DeskKeyboard, DeskMonitor, OfficeChair } from '../parts/workstation';

export function ScreenPositionDrawing({ colours }: DrawingProps) {
    return (
        <>
            <OfficeChair colours={colours} />
            <SideFigure pose={SEATED_POSE} colours={colours} />
            {/* The screen floats, so that it shows no height or distance */}
            <Placement x={214} y={112} scale={0.42}>
                <Rect x={-64} y={-108} width={128} height={82} rx={8} fill={colours.foreground} />
                <Rect x={-58} y={-102} width={116} height={70} rx={3} fill={colours.background} stroke="none" />
            </Placement>
            <QuestionMark x={214} y={84} colours={colours} />
            <Arrow start={[214, 58]} end={[214, 36]} colours={colours} />
            <Arrow start={[214, 110]} end={[214, 132]} colours={colours} />
            <Arrow start={[179, 84]} end={[157, 84]} colours={colours} />
            <Arrow start={[249, 84]} end={[271, 84]} colours={colours} />
        </>
    );
}

export function ScreenTextDrawing({ colours }: DrawingProps) {
    return (
        <>
            <Monitor x={144} y={162} scale={1.2} colours={colours}>
                <Path d="M-48-90h50M-48-79h36M-48-68h42M-48-57h30M-48-46h48" />
            </Monitor>
            <Path d="M206 104l24 26" strokeWidth={8} />
            <Circle cx={186} cy={82} r={30} fill={colours.background} />
            <Path
                d="M168 94l10-26 10 26M172 86h12M204 80v14M204 87a6.5 6.5 0 1 0 0 .1"
                stroke={colours.accent}
                strokeWidth={2.5}
            />
        </>
    );
}

export function ScreenControlsDrawing({ colours }: DrawingProps) {
    return (
        <>
            <Monitor x={150} y={162} scale={1.15} colours={colours}>
                <Circle cx={-36} cy={-82} r={5} />
                <Path d="M-36-91v-1M-36-73v1M-45-82h-1M-27-82h1M-42-88l-1-1M-30-76l1 1M-30-88l1-1M-42-76l-1 1" />
                <Circle cx={-36} cy={-54} r={8} />
                <Path d="M-36-62a8 8 0 0 1 0 16z" fill={colours.foreground} />
                {/* The sliders have no handles, because working controls are the green answer */}
                <Path d="M-18-82h40M-18-54h40" strokeDasharray="2 5" />
                <QuestionMark x={38} y={-83} colours={colours} />
                <QuestionMark x={38} y={-55} colours={colours} />
            </Monitor>
            <Path d="M236 56q14 28 0 56M235 64l1-8 7 3M235 104l1 8 7-3" stroke={colours.accent} />
            <QuestionMark x={260} y={84} colours={colours} />
        </>
    );
}

export function SoftwareDrawing({ colours }: DrawingProps) {
    return (
        <>
            <Monitor x={150} y={162} scale={1.25} colours={colours}>
                <Rect x={-52} y={-97} width={66} height={46} rx={3} fill={colours.muted} />
                <Path d="M-52-87h66M-46-92h.1M-41-92h.1M-44-77h26M-44-68h16" />
                <Rect x={-12} y={-78} width={62} height={40} rx={3} fill={colours.background} />
                <Path d="M-12-68h62M-4-59h30" />
                <Rect x={-4} y={-52} width={24} height={8} rx={4} fill={colours.muted} />
                <Path d="M26-56v17l4-4 3 7 4-2-3-6h6z" fill={colours.accent} stroke={colours.accent} />
            </Monitor>
            <Mug x={212} y={162} colours={colours} />
            <PottedPlant x={52} y={162} colours={colours} />
        </>
    );
}

export function BreaksDrawing({ colours }: DrawingProps) {
    return (
        <>
            <G transform="translate(-34 0)">
                <Desk colours={colours}>
                    <DeskMonitor colours={colours} />
                    <DeskKeyboard colours={colours} />
                </Desk>
            </G>
            <G transform="translate(-50 0)">
                <OfficeChair colours={colours} />
            </G>
            <Clock x={228} y={52} scale={1.3} colours={colours} />
            <Mug x={188} y={95} colours={colours} />
            <Path d="M185 74c-4-5 4-7 0-12M191 74c-4-5 4-7 0-12" strokeWidth={1.5} />
            <Path d="M228 16a36 36 0 0 1 36 36M259 47l5 6 5-6" stroke={colours.accent} />
        </>
    );
}

export function EyeTestDrawing({ colours }: DrawingProps) {
    return (
        <>
            <G transform="translate(-16 0)">
                <Rect x={84} y={20} width={84} height={126} rx={5} fill={colours.background} />
                <Path d="M134 34h-16v22h16M118 45h13" strokeWidth={4} />
                <Path d="M114 70h-9v14M105 77h7M134 70h11l-11 14h11" strokeWidth={2.5} />
                <Path d="M101 97v9h6M121 97h8M125 97v9M143 97v9M150 97v9M143 101.5h7M100 119h.1M113 119h.1M126 119h.1M139 119h.1M152 119h.1M100 132h52M104 146l-4 16M148 146l4 16" />
            </G>
            {/* Glasses */}
            <Path d="M164 140l14-26q3-4 8-2M246 140l10-26q3-4 8-2M200 142q5-5 10 0" strokeWidth={2.5} />
            <Circle cx={182} cy={144} r={17} fill={colours.background} strokeWidth={2.5} />
            <Circle cx={228} cy={144} r={17} fill={colours.background} strokeWidth={2.5} />
            <Path d="M175 142l7-7M221 142l7-7" stroke={colours.accent} />
        </>
    );
}
