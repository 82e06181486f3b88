import { Circle, Path, Rect } from 'react-native-svg';

import type { DrawingProps } from '../drawing-props';
import { Arrow, Cross, Marker, Tick } from '../parts/annotations';
import { Laptop, Phone, Plug, PowerStrip, Socket } from '../parts/equipment';
import { Curtain, House, Sofa, Table } from '../parts/furniture';
import { FirstAidKit, Heater, Key, SmokeAlarm } from '../parts/household';
import { TopDesk } from '../parts/plans';

export function PlugCheckDiagram({ colours }: DrawingProps) {
    return (
        <>
            <Path d="M142 104c0 40-26 44-46 40M76 138c-14-6-24-16-40-14" strokeWidth={6} />
            <Path d="M96 144l-20-6M94 141l-14-8M92 147l-16-3" strokeWidth={1.2} />
            <Plug x={142} y={106} scale={1.8} colours={colours} />
            <Path d="M134 58l6 8-6 5 6 9" strokeWidth={1.5} />
            <Socket x={228} y={122} scale={1.9} colours={colours} />
            <Path
                d="M236 78c-2-8 4-8 4-14 6 4 4 8 8 8s6 8 2 12 2 10-4 12-6-4-10-6 2-8 0-12z"
                fill={colours.warning}
                stroke="none"
            />
            <Marker x={70} y={106} letter="A" target={[84, 134]} colours={colours} />
            <Marker x={96} y={52} letter="B" target={[130, 68]} colours={colours} />
            <Marker x={262} y={40} letter="C" target={[248, 68]} colours={colours} />
        </>
    );
}

export function ExtensionLeadsDiagram({ colours }: DrawingProps) {
    return (
        <>
            <Path
                d="M62 46c30 0 20 4 52 4M62 126c14 0 12 4 24 4M128 130c0-30 44-24 42-8 0 6 2 8 8 8"
                strokeWidth={2.5}
            />
            <Socket x={62} y={62} colours={colours} />
            <Circle cx={62} cy={46} r={6} fill={colours.foreground} />
            <PowerStrip x={148} y={58} colours={colours} />
            <Tick x={266} y={50} colours={colours} />
            <Socket x={62} y={142} colours={colours} />
            <Circle cx={62} cy={126} r={6} fill={colours.foreground} />
            <PowerStrip x={120} y={138} colours={colours} />
            <PowerStrip x={212} y={138} colours={colours} />
            <Circle cx={128} cy={130} r={5} fill={colours.foreground} />
            <Path d="M128 130c0-30 44-24 42-8" strokeWidth={2.5} />
            <Cross x={266} y={130} colours={colours} />
            <Marker x={26} y={46} letter="A" colours={colours} />
            <Marker x={26} y={126} letter="B" colours={colours} />
        </>
    );
}

export function SafeChargingDiagram({ colours }: DrawingProps) {
    return (
        <>
            <Table x={84} y={162} width={96} height={56} colours={colours} />
            <Laptop x={84} y={106} colours={colours} />
            <Path d="M86 78l-6 8h8l-6 8" stroke={colours.accent} />
            <Tick x={98} y={44} colours={colours} />
            <Sofa x={214} y={162} scale={1.1} colours={colours} />
            <Laptop x={214} y={136} scale={0.8} colours={colours} />
            <Path d="M204 98c-4-6 4-8 0-14M214 98c-4-6 4-8 0-14M224 98c-4-6 4-8 0-14" stroke={colours.accent} />
            <Cross x={228} y={60} colours={colours} />
            <Marker x={72} y={44} letter="A" colours={colours} />
            <Marker x={202} y={60} letter="B" colours={colours} />
        </>
    );
}

export function SmokeAlarmsDiagram({ colours }: DrawingProps) {
    return (
        <>
            <House colours={colours} />
            <SmokeAlarm x={156} y={57} scale={0.42} colours={colours} />
            <SmokeAlarm x={136} y={109} scale={0.42} colours={colours} />
            <Path d="M150 72q6 4 12 0M146 77q10 6 20 0M130 124q6 4 12 0M126 129q10 6 20 0" stroke={colours.accent} />
            <Marker x={250} y={70} letter="A" target={[168, 61]} colours={colours} />
            <Marker x={48} y={112} letter="B" target={[124, 114]} colours={colours} />
        </>
    );
}

export function WayOutDiagram({ colours }: DrawingProps) {
    return (
        <>
            {/* Floor plan */}
            <Rect x={72} y={14} width={176} height={142} rx={2} fill={colours.background} />
            <Path d="M72 62h34M126 62h58M208 62h40M152 14v48M72 106h108M204 106h44M140 106v50" />
            <Rect x={80} y={22} width={44} height={26} rx={4} fill={colours.muted} />
            <Rect x={80} y={136} width={50} height={13} rx={4} fill={colours.muted} />
            <TopDesk x={222} y={49} scale={0.45} colours={colours} />
            {/* Front and back doors */}
            <Path d="M72 72v24M248 122v24" stroke={colours.background} strokeWidth={4} />
            <Path d="M72 96H54M248 146h18" strokeWidth={3} />
            <Path d="M196 46v28q0 10-10 10H60" stroke={colours.accent} strokeWidth={2.5} />
            <Arrow start={[62, 84]} end={[48, 84]} colours={colours} />
            <Path d="M192 92v32q0 10 10 10h58" stroke={colours.accent} strokeDasharray="2 5" />
            <Arrow start={[260, 134]} end={[270, 134]} colours={colours} />
            <Key x={88} y={132} colours={colours} />
            <Marker x={144} y={84} letter="A" colours={colours} />
            <Marker x={222} y={134} letter="B" colours={colours} />
            <Marker x={110} y={120} letter="C" colours={colours} />
            <Marker x={32} y={84} letter="D" colours={colours} />
        </>
    );
}

export function HeaterDistanceDiagram({ colours }: DrawingProps) {
    return (
        <>
            <Curtain x={62} y={162} colours={colours} />
            <Path d="M214 150c20 0 34 4 34-22" />
            <Socket x={248} y={138} scale={0.8} colours={colours} />
            <Circle cx={248} cy={125} r={5} fill={colours.foreground} />
            <Heater x={196} y={162} colours={colours} />
            <Arrow start={[86, 134]} end={[168, 134]} isTwoWay colours={colours} />
            <Marker x={127} y={116} letter="A" colours={colours} />
            <Marker x={248} y={88} letter="B" target={[248, 112]} colours={colours} />
        </>
    );
}

export function FirstAidDiagram({ colours }: DrawingProps) {
    return (
        <>
            <Phone x={72} y={162} scale={1.6} colours={colours}>
                <Rect x={-8} y={-30} width={14} height={8} rx={1.5} fill={colours.foreground} />
                <Path d="M8-27v2" />
            </Phone>
            <FirstAidKit x={150} y={162} scale={1.2} colours={colours} />
            <Rect x={202} y={106} width={52} height={56} rx={4} fill={colours.background} />
            <Circle cx={228} cy={124} r={6} fill={colours.muted} />
            <Path d="M217 142q11-14 22 0zM214 152h28" fill={colours.muted} />
            <Marker x={72} y={58} letter="A" colours={colours} />
            <Marker x={150} y={86} letter="B" colours={colours} />
            <Marker x={228} y={86} letter="C" colours={colours} />
        </>
    );
}
