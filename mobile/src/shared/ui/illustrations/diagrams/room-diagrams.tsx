import { Circle, Path, Rect } from 'react-native-svg';

import { DistantGazeScene } from '../activities/movement-scenes';
import { PottedPlant } from '../drawing-parts';
import type { DrawingProps } from '../drawing-props';
import { TopFigure } from '../figure/top-figure';
import { Arrow, Marker } from '../parts/annotations';
import { DeskLamp, Laptop, Monitor, Socket } from '../parts/equipment';
import { Curtain, Door, Table } from '../parts/furniture';
import { Sun, Thermometer } from '../parts/household';
import { Placement } from '../parts/placement';
import { TopDesk } from '../parts/plans';
import { Workstation } from '../parts/workstation';

export function WindowPositionDiagram({ colours }: DrawingProps) {
    return (
        <>
            <Rect x={70} y={10} width={190} height={152} rx={3} fill={colours.card} />
            <Rect x={65} y={46} width={10} height={76} rx={2} fill={colours.background} />
            <Path d="M70 46v76" />
            <Path d="M82 32q7 3 0 6t0 6 0 6 0 6M82 112q7 3 0 6t0 6 0 6 0 6" strokeWidth={2.5} />
            <Sun x={30} y={84} colours={colours} />
            <Arrow start={[82, 72]} end={[108, 72]} colours={colours} />
            <Arrow start={[82, 96]} end={[108, 96]} colours={colours} />
            <TopDesk x={180} y={116} scale={1.3} colours={colours} />
            <TopFigure x={180} y={119} scale={0.8} colours={colours} />
            <Marker x={40} y={134} letter="A" target={[67, 116]} colours={colours} />
            <Marker x={106} y={24} letter="B" target={[87, 41]} colours={colours} />
            <Marker x={240} y={22} letter="C" target={[202, 46]} colours={colours} />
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
            <Path d="M150 38v7M139 37l-4 6M161 37l4 6" stroke={colours.accent} />
            <Marker x={186} y={18} letter="A" target={[158, 26]} colours={colours} />
            <Marker x={166} y={142} letter="B" target={[182, 114]} colours={colours} />
        </>
    );
}

export function EyeRestDiagram({ colours }: DrawingProps) {
    return (
        <>
            <DistantGazeScene phase={1} progress={1} colours={colours} />
            <Marker x={140} y={24} letter="A" colours={colours} />
            <Marker x={120} y={66} letter="B" target={[80, 39]} ringRadius={5} colours={colours} />
        </>
    );
}

export function CableRouteDiagram({ colours }: DrawingProps) {
    return (
        <>
            {/* Skirting board */}
            <Rect x={22} y={148} width={256} height={14} fill={colours.muted} strokeWidth={1.2} />
            <Table x={84} y={162} width={96} height={62} colours={colours} />
            <Laptop x={80} y={100} colours={colours} />
            <Path d="M111 97h18q7 0 7 7v34q0 6 6 6h94q6 0 6-6v-10" />
            <Socket x={242} y={128} scale={0.8} hasPlug colours={colours} />
            <Path d="M156 141v6M186 141v6M216 141v6M133 122h6" stroke={colours.accent} strokeWidth={3} />
            <Rect x={158} y={30} width={56} height={8} rx={3} fill={colours.background} />
            <Path d="M176 58c0-32 20-32 20 0" />
            <Path d="M168 56h36l3 34h-42z" fill={colours.muted} />
            <Circle cx={186} cy={34} r={2} fill={colours.foreground} />
            <Marker x={168} y={118} letter="A" target={[186, 144]} ringRadius={7} colours={colours} />
            <Marker x={232} y={66} letter="B" target={[196, 74]} colours={colours} />
        </>
    );
}

export function RoomClimateDiagram({ colours }: DrawingProps) {
    return (
        <>
            <Thermometer x={66} y={116} colours={colours} />
            {/* Window, with its right casement open */}
            <Rect x={138} y={38} width={72} height={78} rx={2} fill={colours.muted} />
            <Path d="M138 38h36v78h-36zM210 38l22-10v98l-22-10z" fill={colours.background} />
            <Path d="M138 77h36M210 77h22M227 84v8" />
            <Path d="M134 117h76" strokeWidth={4} />
            <Path
                d="M200 58c-30 0-40 6-78 6-10 0-10-12-2-12M202 92c-30 0-50-4-94-4M200 104c-30 0-44-2-76-2-10 0-10 12-2 12"
                stroke={colours.accent}
            />
            <PottedPlant x={254} y={162} colours={colours} />
            <Marker x={36} y={70} letter="A" target={[66, 74]} colours={colours} />
            <Marker x={258} y={44} letter="B" target={[222, 56]} colours={colours} />
        </>
    );
}

export function QuietRoomDiagram({ colours }: DrawingProps) {
    return (
        <>
            <Door x={52} y={162} scale={1.3} colours={colours} />
            <Curtain x={262} y={162} colours={colours} />
            <Placement x={30} y={32.4} scale={0.8}>
                <Workstation colours={colours} />
                {/* Headset */}
                <Path d="M106 38V27M108 44q3 6 11 5" stroke={colours.accent} strokeWidth={2.5} />
                <Rect
                    x={102}
                    y={36}
                    width={8}
                    height={11}
                    rx={4}
                    fill={colours.accent}
                    stroke={colours.background}
                    strokeWidth={1}
                />
            </Placement>
            <Marker x={104} y={22} letter="A" target={[80, 36]} colours={colours} />
            <Marker x={150} y={38} letter="B" target={[116, 64]} ringRadius={15} colours={colours} />
            <Marker x={220} y={44} letter="C" target={[251, 58]} colours={colours} />
        </>
    );
}
