import { Circle, Path, Rect } from 'react-native-svg';

import { DistantGazeScene } from '../activities/movement-scenes';
import { FloorPlant } from '../drawing-parts';
import type { DrawingProps } from '../drawing-props';
import { FrontFigure } from '../figure/front-figure';
import { TopFigure } from '../figure/top-figure';
import { Arrow, Marker } from '../parts/annotations';
import { DeskLamp, Headset, Laptop, Monitor, Socket } from '../parts/equipment';
import { Curtain, Door, Table, WindowFrame } from '../parts/furniture';
import { Sun, Thermometer } from '../parts/household';
import { TopDesk } from '../parts/plans';

export function WindowPositionDiagram({ colours }: DrawingProps) {
    return (
        <>
            <Rect x={70} y={10} width={190} height={152} rx={3} fill={colours.card} />
            <Rect x={65} y={46} width={10} height={76} rx={2} fill={colours.background} />
            <Path d="M70 46v76" />
            <Path d="M81 46v76" strokeWidth={3} />
            <Sun x={30} y={84} colours={colours} />
            <Arrow start={[90, 64]} end={[110, 64]} colours={colours} />
            <Arrow start={[90, 104]} end={[110, 104]} colours={colours} />
            <TopDesk x={180} y={116} scale={1.3} colours={colours} />
            <TopFigure x={180} y={132} scale={0.8} colours={colours} />
            <Marker x={40} y={134} letter="A" target={[67, 116]} colours={colours} />
            <Marker x={100} y={26} letter="B" target={[81, 50]} colours={colours} />
            <Marker x={240} y={22} letter="C" target={[204, 49]} colours={colours} />
        </>
    );
}

export function LampPositionDiagram({ colours }: DrawingProps) {
    return (
        <>
            <Table x={150} y={162} width={220} height={44} colours={colours} />
            <Monitor x={92} y={118} scale={0.6} colours={colours} />
            <Path d="M166 117v-5c8-3 15-3 22 1 7-4 14-4 22-1v5z" fill={colours.background} />
            <DeskLamp x={236} y={118} colours={colours} />
            <Path d="M194 76l-20 30M210 86l-2 20" stroke={colours.accent} strokeDasharray="2 5" />
            <Path d="M150 4v14" />
            <Path d="M136 32c0-19 28-19 28 0z" fill={colours.muted} />
            <Marker x={186} y={22} letter="A" target={[162, 26]} colours={colours} />
            <Marker x={160} y={76} letter="B" target={[186, 106]} colours={colours} />
        </>
    );
}

export function EyeRestDiagram({ colours }: DrawingProps) {
    return (
        <>
            <DistantGazeScene phase={1} progress={1} colours={colours} />
            <Marker x={140} y={24} letter="A" colours={colours} />
            <Marker x={120} y={66} letter="B" target={[87, 45]} colours={colours} />
        </>
    );
}

export function CableRouteDiagram({ colours }: DrawingProps) {
    return (
        <>
            <Table x={84} y={162} width={96} height={62} colours={colours} />
            <Laptop x={80} y={100} colours={colours} />
            <Path d="M111 98h18v54h100v-22" strokeWidth={2.5} />
            <Socket x={229} y={132} scale={0.8} colours={colours} />
            <Circle cx={229} cy={119} r={5} fill={colours.foreground} />
            <Path d="M156 148v8M182 148v8M208 148v8M125 126h8" stroke={colours.accent} strokeWidth={3} />
            <Rect x={166} y={38} width={56} height={8} rx={3} fill={colours.background} />
            <Path d="M184 66c0-30 20-30 20 0" />
            <Path d="M176 64h36l3 34h-42z" fill={colours.muted} />
            <Circle cx={194} cy={42} r={2} fill={colours.foreground} />
            <Marker x={168} y={124} letter="A" target={[182, 150]} colours={colours} />
            <Marker x={236} y={82} letter="B" target={[204, 82]} colours={colours} />
        </>
    );
}

export function RoomClimateDiagram({ colours }: DrawingProps) {
    return (
        <>
            <Thermometer x={66} y={116} colours={colours} />
            <WindowFrame x={176} y={116} scale={1.3} blindHeight={12} colours={colours} />
            <Path d="M176 54l26 8v62l-26-8z" fill={colours.background} />
            <Path d="M142 70h-22c-10 0-10-12-2-12M142 84h-34M142 98h-20c-10 0-10 12-2 12" stroke={colours.accent} />
            <FloorPlant x={252} y={162} colours={colours} />
            <Marker x={36} y={70} letter="A" target={[66, 74]} colours={colours} />
            <Marker x={232} y={56} letter="B" target={[192, 74]} colours={colours} />
        </>
    );
}

export function QuietRoomDiagram({ colours }: DrawingProps) {
    return (
        <>
            <Door x={62} y={162} colours={colours} />
            <FrontFigure x={160} y={162} colours={colours} />
            <Headset x={160} y={88} scale={1.25} colours={colours} />
            <Curtain x={246} y={162} colours={colours} />
            <Marker x={104} y={40} letter="A" target={[80, 62]} colours={colours} />
            <Marker x={200} y={40} letter="B" target={[183, 68]} colours={colours} />
            <Marker x={280} y={84} letter="C" target={[256, 90]} colours={colours} />
        </>
    );
}
