import { G, Path, Rect } from 'react-native-svg';

import { BookStack, PottedPlant } from '../drawing-parts';
import type { DrawingProps } from '../drawing-props';
import { Forearm } from '../figure/hands';
import { TYPING_POSE } from '../figure/poses';
import { SideFigure } from '../figure/side-figure';
import { TopFigure } from '../figure/top-figure';
import { Arrow, Cross, Marker, Tick } from '../parts/annotations';
import { SideKeyboard, TopKeyboard, TopMouse } from '../parts/equipment';
import { Placement } from '../parts/placement';
import { Desk, DeskKeyboard, OfficeChair, Workstation } from '../parts/workstation';

export function LegroomDiagram({ colours }: DrawingProps) {
    return (
        <>
            <Workstation pose={{ ...TYPING_POSE, ankleX: 160 }} colours={colours} />
            <Arrow start={[168, 144]} end={[213, 144]} isTwoWay colours={colours} />
            <Marker x={180} y={111} letter="A" target={[147, 103]} ringRadius={6} colours={colours} />
            <Marker x={198} y={131} letter="B" colours={colours} />
        </>
    );
}

export function KeyboardAndMouseDiagram({ colours }: DrawingProps) {
    return (
        <>
            <Rect x={56} y={8} width={188} height={102} rx={5} fill={colours.background} />
            <Rect x={138} y={14} width={24} height={10} rx={3} fill={colours.muted} />
            <Rect x={106} y={22} width={88} height={5} rx={2} fill={colours.foreground} />
            <TopKeyboard x={150} y={86} scale={0.85} colours={colours} />
            <TopMouse x={197} y={84} scale={1.25} colours={colours} />
            <Path d="M150 33v22M150 92v14" stroke={colours.accent} strokeDasharray="2 5" />
            <TopFigure x={150} y={136} rightWristX={41} colours={colours} />
            <Marker x={124} y={43} letter="A" target={[150, 43]} colours={colours} />
            <Marker x={224} y={42} letter="B" target={[202, 59]} colours={colours} />
            <Arrow start={[104, 87]} end={[104, 107]} isTwoWay colours={colours} />
            <Marker x={86} y={96} letter="C" colours={colours} />
        </>
    );
}

export function WristsDiagram({ colours }: DrawingProps) {
    return (
        <>
            <Path d="M60 76h172M60 156h172" />
            <SideKeyboard x={160} y={75} colours={colours} />
            <Forearm x={132} y={50} colours={colours} />
            <Path d="M104 50h58" stroke={colours.accent} strokeDasharray="2 5" />
            <Tick x={256} y={54} colours={colours} />
            <SideKeyboard x={158} y={155} tiltAngle={14} colours={colours} />
            <Forearm x={132} y={143} wristAngle={-21} colours={colours} />
            <Path d="M104 143h28l28-11" stroke={colours.accent} strokeDasharray="2 5" />
            <Cross x={256} y={134} colours={colours} />
            <Marker x={104} y={20} letter="A" target={[132, 42]} colours={colours} />
            <Marker x={104} y={108} letter="B" target={[131, 135]} colours={colours} />
        </>
    );
}

export function ForearmSupportDiagram({ colours }: DrawingProps) {
    return (
        <>
            <Workstation colours={colours} />
            <Path d="M112 126v-29" strokeWidth={3} />
            <Rect x={102} y={95} width={21} height={4} rx={2} fill={colours.background} />
            <Marker x={66} y={50} letter="A" target={[105, 61]} colours={colours} />
            <Marker x={62} y={112} letter="B" target={[106, 97]} colours={colours} />
            <Marker x={178} y={120} letter="C" target={[135, 95]} ringRadius={7} colours={colours} />
        </>
    );
}

export function MouseGripDiagram({ colours }: DrawingProps) {
    return (
        <>
            <Path d="M24 124h252" />
            <Path d="M226 119c16 0 12-18 26-18s10 18 22 18" />
            <Placement x={132} y={100} scale={1.35}>
                <Rect x={56} y={1} width={8} height={8} rx={4} fill={colours.foreground} />
                <Path d="M16 17C16 4 26-4 40-4s30 8 30 17q0 4-4 4z" fill={colours.mutedInverse} />
                <G transform="rotate(-5)">
                    <Forearm x={0} y={-2} colours={colours} />
                </G>
            </Placement>
            <Path d="M96 101l76-8" stroke={colours.accent} strokeDasharray="2 5" />
            <Marker x={112} y={56} letter="A" target={[132, 87]} colours={colours} />
            <Marker x={234} y={60} letter="B" target={[204, 88]} colours={colours} />
            <Marker x={70} y={146} letter="C" target={[52, 122]} colours={colours} />
        </>
    );
}

export function LaptopStandDiagram({ colours }: DrawingProps) {
    return (
        <>
            <Desk colours={colours}>
                <DeskKeyboard colours={colours} />
                <Placement x={184} y={95} scale={0.85}>
                    <BookStack x={0} y={0} colours={colours} />
                    <Rect x={-21} y={-34} width={40} height={8} rx={2} fill={colours.muted} />
                </Placement>
                <Path d="M166 63.5h21l3-24.5" strokeWidth={3} />
                <PottedPlant x={223} y={95} colours={colours} />
            </Desk>
            <OfficeChair colours={colours} />
            <SideFigure pose={TYPING_POSE} colours={colours} />
            <Path d="M126 38.5h60" stroke={colours.accent} strokeDasharray="2 5" />
            <Marker x={156} y={24} letter="A" colours={colours} />
            <Marker x={210} y={34} letter="B" target={[195, 70]} colours={colours} />
            <Marker x={182} y={120} letter="C" target={[156, 93]} ringRadius={7} colours={colours} />
        </>
    );
}
