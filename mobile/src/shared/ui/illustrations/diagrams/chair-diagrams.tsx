import { Circle, G, Path, Rect } from 'react-native-svg';

import type { DrawingProps } from '../drawing-props';
import { SEATED_POSE, TYPING_POSE } from '../figure/poses';
import { SideFigure } from '../figure/side-figure';
import { Arrow, Marker } from '../parts/annotations';
import { DiningChair, OfficeChair, SideMonitor, Workstation } from '../parts/furniture';

/** On a seat that has been raised to suit a high desk. */
const FOOTREST_POSE = { ...TYPING_POSE, hipY: 100, wristY: 81.5, ankleX: 156, ankleY: 146.5, footAngle: -10 };

export function ChairHeightDiagram({ colours }: DrawingProps) {
    return (
        <>
            <Workstation colours={colours} />
            <Path d="M54 93h30" stroke={colours.accent} strokeDasharray="2 5" />
            <Arrow start={[76, 120]} end={[76, 150]} isTwoWay colours={colours} />
            <Marker x={70} y={42} letter="A" target={[104, 58]} colours={colours} />
            <Marker x={42} y={93} letter="B" colours={colours} />
            <Marker x={56} y={135} letter="C" colours={colours} />
        </>
    );
}

export function FootSupportDiagram({ colours }: DrawingProps) {
    return (
        <>
            <Path d="M146 162v-6l36-6v12z" fill={colours.muted} />
            <Path d="M226 91l4 71" />
            <Rect x={128} y={87} width={108} height={4} rx={2} fill={colours.background} />
            <SideMonitor x={177} y={87} colours={colours} />
            <Path d="M142 85h18" strokeWidth={3} />
            <OfficeChair seatLift={8} colours={colours} />
            <SideFigure pose={FOOTREST_POSE} colours={colours} />
            <Marker x={204} y={140} letter="A" target={[178, 156]} colours={colours} />
            <Marker x={132} y={138} letter="B" target={[143, 116]} colours={colours} />
        </>
    );
}

export function BackSupportDiagram({ colours }: DrawingProps) {
    return (
        <>
            <Workstation colours={colours} />
            <Marker x={56} y={122} letter="A" target={[98, 110]} colours={colours} />
            <Marker x={56} y={92} letter="B" target={[98, 92]} colours={colours} />
            <Marker x={56} y={60} letter="C" target={[88, 68]} colours={colours} />
        </>
    );
}

export function ChairCushionsDiagram({ colours }: DrawingProps) {
    return (
        <G transform="translate(24 0)">
            <DiningChair colours={colours} />
            <Rect x={96} y={112} width={41} height={6} rx={3} fill={colours.foreground} />
            <Rect x={142} y={154} width={34} height={8} rx={1} fill={colours.muted} />
            <Circle cx={97} cy={87} r={5} fill={colours.background} />
            <Path d="M97 87h.1" />
            <SideFigure
                pose={{ ...SEATED_POSE, hipX: 111, hipY: 102, wristX: 132, wristY: 92, ankleX: 154, ankleY: 146 }}
                colours={colours}
            />
            <Marker x={58} y={120} letter="A" target={[100, 115]} colours={colours} />
            <Marker x={58} y={84} letter="B" target={[90, 87]} colours={colours} />
            <Marker x={206} y={144} letter="C" target={[173, 158]} colours={colours} />
        </G>
    );
}

export function BodyChecksDiagram({ colours }: DrawingProps) {
    return (
        <>
            <Workstation colours={colours} />
            <Marker x={66} y={40} letter="A" target={[104, 55]} colours={colours} />
            <Marker x={150} y={62} letter="B" target={[134, 89]} colours={colours} />
            <Marker x={58} y={100} letter="C" target={[101, 96]} colours={colours} />
            <Marker x={178} y={128} letter="D" target={[150, 120]} colours={colours} />
        </>
    );
}
