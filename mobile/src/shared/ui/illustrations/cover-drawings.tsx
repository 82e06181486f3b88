import { Path, Rect } from 'react-native-svg';

import { BookStack, Mug, PottedPlant } from './drawing-parts';
import type { DrawingProps } from './drawing-props';
import { FrontFigure, UpperBodyFigure } from './figure/front-figure';
import { Monitor } from './parts/equipment';
import { Clock, SpeechBubble } from './parts/household';
import { Workstation } from './parts/workstation';

export function WorkloadDrawing({ colours }: DrawingProps) {
    return (
        <>
            <BookStack x={104} y={162} colours={colours} />
            <BookStack x={107} y={136} colours={colours} />
            <BookStack x={102} y={110} colours={colours} />
            <Rect x={142} y={82} width={64} height={80} rx={4} fill={colours.background} />
            <Path d="M152 100l3 3 6-7M152 118l3 3 6-7M168 100h28M168 118h20M168 138h26" />
            <Rect x={152} y={134} width={8} height={8} rx={2} />
            <Clock x={186} y={46} colours={colours} />
            <Path d="M212 30l6-5M216 46h8M160 30l-6-5" stroke={colours.accent} />
            <Mug x={230} y={162} colours={colours} />
        </>
    );
}

export function VideoCallDrawing({ colours }: DrawingProps) {
    return (
        <>
            <Monitor x={144} y={162} scale={1.25} colours={colours}>
                <Path d="M0-104v72" />
                <FrontFigure x={-30} y={-32} scale={0.52} colours={colours} />
                <FrontFigure x={30} y={-32} scale={0.52} hasShortHair colours={colours} />
            </Monitor>
            <SpeechBubble x={252} y={34} colours={colours}>
                <Path d="M-8 0h.1M0 0h.1M8 0h.1" stroke={colours.accent} strokeWidth={4} />
            </SpeechBubble>
            <Mug x={208} y={162} colours={colours} />
        </>
    );
}

export function WorkstationDrawing({ colours }: DrawingProps) {
    return (
        <>
            <Workstation colours={colours} />
            <Path d="M126 38.5h48" stroke={colours.accent} strokeDasharray="2 5" />
        </>
    );
}

export function StretchDrawing({ colours }: DrawingProps) {
    return (
        <>
            <UpperBodyFigure x={150} y={162} scale={0.8} armAngle={-58} elbowAngle={-12} colours={colours} />
            <Path d="M84 26l-8-5M82 42H72M216 26l8-5M218 42h10" stroke={colours.accent} />
            <PottedPlant x={76} y={162} colours={colours} />
            <Mug x={232} y={162} colours={colours} />
        </>
    );
}
