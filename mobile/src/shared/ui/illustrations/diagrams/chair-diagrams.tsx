import { Circle, G, Path, Rect } from 'react-native-svg';

import type { DrawingProps } from '../drawing-props';
import { FOOTREST_LIFT, FOOTREST_POSE, SEATED_POSE } from '../figure/poses';
import { SideFigure } from '../figure/side-figure';
import { Arrow, Marker } from '../parts/annotations';
import { DiningChair, Footrest, Workstation } from '../parts/workstation';

export function ChairHeightDiagram({ colours }: DrawingProps) {
    return (
        <>
            <Workstation colours={colours} />
            <Arrow start={[74, 114]} end={[74, 146]} isTwoWay colours={colours} />
            <Marker x={70} y={42} letter="A" target={[105, 61]} colours={colours} />
            <Marker x={56} y={89} letter="B" target={[108, 89]} ringRadius={9} colours={colours} />
            <Marker x={56} y={130} letter="C" colours={colours} />
        </>
    );
}

export function FootSupportDiagram({ colours }: DrawingProps) {
    return (
        <>
            <Footrest colours={colours} />
            <Workstation deskLift={FOOTREST_LIFT} seatLift={FOOTREST_LIFT} pose={FOOTREST_POSE} colours={colours} />
            <Marker x={198} y={138} letter="A" target={[173, 157]} colours={colours} />
            <Marker x={180} y={110} letter="B" target={[141, 114]} ringRadius={8} colours={colours} />
        </>
    );
}

export function BackSupportDiagram({ colours }: DrawingProps) {
    return (
        <>
            <Workstation colours={colours} />
            <Marker x={56} y={122} letter="A" target={[98, 108]} ringRadius={7} colours={colours} />
            <Marker x={56} y={91} letter="B" target={[98, 91]} ringRadius={7} colours={colours} />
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
                pose={{ ...SEATED_POSE, hipX: 111, hipY: 102, wristX: 132, wristY: 91.5, ankleX: 154, ankleY: 146 }}
                colours={colours}
            />
            <Marker x={58} y={120} letter="A" target={[100, 115]} colours={colours} />
            <Marker x={58} y={84} letter="B" target={[97, 87]} ringRadius={8} colours={colours} />
            <Marker x={206} y={144} letter="C" target={[173, 158]} colours={colours} />
        </G>
    );
}

export function BodyChecksDiagram({ colours }: DrawingProps) {
    return (
        <>
            <Workstation colours={colours} />
            <Marker x={66} y={40} letter="A" target={[105, 56]} ringRadius={8} colours={colours} />
            <Marker x={150} y={62} letter="B" target={[134, 88]} ringRadius={7} colours={colours} />
            <Marker x={58} y={100} letter="C" target={[99, 96]} ringRadius={7} colours={colours} />
            <Marker x={182} y={128} letter="D" target={[146, 119]} ringRadius={9} colours={colours} />
        </>
    );
}
