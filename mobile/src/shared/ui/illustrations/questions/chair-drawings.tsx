import { G, Path, Rect } from 'react-native-svg';

import { Cat, FloorPlant, PottedPlant } from '../drawing-parts';
import type { DrawingProps } from '../drawing-props';
import { SEATED_POSE, TYPING_POSE } from '../figure/poses';
import { SideFigure } from '../figure/side-figure';
import { Arrow, Focus, QuestionMark } from '../parts/annotations';
import { Headset, Monitor } from '../parts/equipment';
import { DiningChair, OfficeChair } from '../parts/workstation';

export function SeatsDrawing({ colours }: DrawingProps) {
    return (
        <>
            <G transform="translate(38 0)">
                <DiningChair colours={colours} />
            </G>
            <G transform="translate(-52 0)">
                <OfficeChair colours={colours} />
            </G>
            {/* Stool */}
            <Path d="M224 108l-8 54M250 108l8 54M220 140h34" strokeWidth={3} />
            <Rect x={217} y={102} width={40} height={7} rx={3.5} fill={colours.muted} />
            <QuestionMark x={156} y={44} colours={colours} />
        </>
    );
}

export function LowerBackDrawing({ colours }: DrawingProps) {
    return (
        <>
            <G transform="translate(36 0)">
                {/* The backrest is left out, because it would give the answer */}
                <OfficeChair hasBackrest={false} colours={colours} />
                <SideFigure pose={SEATED_POSE} colours={colours} />
                <Focus x={97} y={93} radius={13} colours={colours} />
                <QuestionMark x={66} y={86} colours={colours} />
            </G>
            <FloorPlant x={242} y={162} colours={colours} />
        </>
    );
}

export function LegsAndFeetDrawing({ colours }: DrawingProps) {
    return (
        <>
            <G transform="translate(22 0)">
                <OfficeChair colours={colours} />
                <SideFigure pose={{ ...SEATED_POSE, ankleX: 160, ankleY: 151, footAngle: -12 }} colours={colours} />
                <Focus x={143} y={120} radius={11} colours={colours} />
                <Focus x={167} y={152} radius={16} colours={colours} />
                <QuestionMark x={196} y={118} colours={colours} />
            </G>
            <FloorPlant x={58} y={162} colours={colours} />
        </>
    );
}

export function AchesDrawing({ colours }: DrawingProps) {
    return (
        <>
            <G transform="translate(32 0)">
                <DiningChair colours={colours} />
                <SideFigure pose={{ ...TYPING_POSE, leanAngle: 3, wristX: 134, wristY: 80 }} colours={colours} />
                <Focus x={106} y={56} radius={10} colours={colours} />
                <Focus x={100} y={97} radius={10} colours={colours} />
                <Focus x={136} y={79} radius={10} colours={colours} />
            </G>
            <PottedPlant x={238} y={162} colours={colours} />
            <Cat x={66} y={162} colours={colours} />
        </>
    );
}

export function AdjustmentsDrawing({ colours }: DrawingProps) {
    return (
        <>
            {/* Height-adjustable desk */}
            <Path d="M104 94v34M196 94v34" strokeWidth={3} />
            <Rect x={100} y={120} width={8} height={40} rx={1} fill={colours.muted} />
            <Rect x={192} y={120} width={8} height={40} rx={1} fill={colours.muted} />
            <Path d="M90 160.5h28M182 160.5h28" strokeWidth={3} />
            <Rect x={84} y={88} width={132} height={6} rx={2} fill={colours.background} />
            <Monitor x={136} y={88} scale={0.55} colours={colours} />
            <Headset x={194} y={88} scale={0.8} colours={colours} />
            <Path d="M130 162l40-14v14z" fill={colours.muted} />
            <Arrow start={[66, 76]} end={[66, 128]} isTwoWay colours={colours} />
            <Arrow start={[234, 76]} end={[234, 128]} isTwoWay colours={colours} />
        </>
    );
}
