import { Path, Rect } from 'react-native-svg';

import type { DrawingProps } from '../drawing-props';
import { Forearm } from '../figure/hands';
import { TYPING_POSE } from '../figure/poses';
import { SideFigure } from '../figure/side-figure';
import { TopFigure } from '../figure/top-figure';
import { Arrow, Cross, Marker, Tick } from '../parts/annotations';
import { SideKeyboard, TopKeyboard, TopMouse } from '../parts/equipment';
import { Desk, OfficeChair, Workstation } from '../parts/furniture';
import { Placement } from '../parts/placement';

export function LegroomDiagram({ colours }: DrawingProps) {
    return (
        <>
            <Workstation pose={{ ...TYPING_POSE, ankleX: 165, ankleY: 154 }} colours={colours} />
            <Arrow start={[172, 138]} end={[204, 138]} isTwoWay colours={colours} />
            <Marker x={184} y={114} letter="A" target={[156, 103]} colours={colours} />
            <Marker x={244} y={138} letter="B" target={[208, 138]} colours={colours} />
        </>
    );
}

export function KeyboardAndMouseDiagram({ colours }: DrawingProps) {
    return (
        <>
            <Rect x={56} y={8} width={188} height={100} rx={5} fill={colours.background} />
            <Rect x={106} y={20} width={88} height={5} rx={2} fill={colours.foreground} />
            <TopKeyboard x={150} y={84} scale={0.8} colours={colours} />
            <TopMouse x={194} y={80} scale={1.1} colours={colours} />
            <Path d="M150 32v20M150 88v26" stroke={colours.accent} strokeDasharray="2 5" />
            <TopFigure x={150} y={138} rightHandX={42} colours={colours} />
            <Marker x={124} y={40} letter="A" target={[150, 40]} colours={colours} />
            <Marker x={222} y={46} letter="B" target={[198, 62]} colours={colours} />
            <Arrow start={[106, 86]} end={[106, 105]} isTwoWay colours={colours} />
            <Marker x={88} y={95} letter="C" colours={colours} />
        </>
    );
}

export function WristsDiagram({ colours }: DrawingProps) {
    return (
        <>
            <Path d="M60 76h172M60 156h172" />
            <SideKeyboard x={160} y={75} colours={colours} />
            <Forearm x={132} y={50} colours={colours} />
            <Path d="M58 28h116" stroke={colours.accent} strokeDasharray="2 5" />
            <Tick x={256} y={54} colours={colours} />
            <SideKeyboard x={158} y={155} tiltAngle={14} colours={colours} />
            <Forearm x={132} y={143} wristAngle={-23} colours={colours} />
            <Cross x={256} y={134} colours={colours} />
            <Marker x={40} y={28} letter="A" colours={colours} />
            <Marker x={104} y={108} letter="B" target={[132, 133]} colours={colours} />
        </>
    );
}

export function ForearmSupportDiagram({ colours }: DrawingProps) {
    return (
        <>
            <Workstation colours={colours} />
            <Path d="M114 118l2-21" strokeWidth={2.5} />
            <Path d="M104 96h18" strokeWidth={4} />
            <Marker x={66} y={50} letter="A" target={[104, 60]} colours={colours} />
            <Marker x={62} y={108} letter="B" target={[110, 96]} colours={colours} />
            <Marker x={150} y={66} letter="C" target={[133, 95]} colours={colours} />
        </>
    );
}

export function MouseGripDiagram({ colours }: DrawingProps) {
    return (
        <>
            <Path d="M30 132h240" />
            <Placement x={138} y={106} scale={1.3}>
                <Path d="M14 19c0-14 10-20 24-20s24 10 26 20z" fill={colours.foreground} />
                <Forearm x={0} y={5} wristAngle={-4} colours={colours} />
            </Placement>
            <Path d="M56 80h120" stroke={colours.accent} strokeDasharray="2 5" />
            <Marker x={116} y={62} letter="A" colours={colours} />
            <Marker x={232} y={68} letter="B" target={[204, 104]} colours={colours} />
            <Marker x={76} y={150} letter="C" target={[76, 130]} colours={colours} />
        </>
    );
}

export function LaptopStandDiagram({ colours }: DrawingProps) {
    return (
        <>
            <Desk colours={colours} />
            <Rect x={170} y={86} width={40} height={9} rx={2} fill={colours.muted} />
            <Rect x={173} y={77} width={34} height={9} rx={2} fill={colours.background} />
            <Rect x={171} y={68} width={38} height={9} rx={2} fill={colours.muted} />
            <Path d="M170 65h28l6-26M142 93h18" strokeWidth={3.5} />
            <OfficeChair colours={colours} />
            <SideFigure pose={TYPING_POSE} colours={colours} />
            <Path d="M130 40h68" stroke={colours.accent} strokeDasharray="2 5" />
            <Marker x={164} y={24} letter="A" colours={colours} />
            <Marker x={240} y={72} letter="B" target={[206, 80]} colours={colours} />
            <Marker x={176} y={122} letter="C" target={[157, 94]} colours={colours} />
        </>
    );
}
