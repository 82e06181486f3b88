import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import type { DrawingProps } from '../drawing-props';
import { Arrow, Cross, Marker, Tick } from '../parts/annotations';
import { Laptop, Phone, Plug, PowerStrip, Socket } from '../parts/equipment';
import { Curtain, Sofa, Table } from '../parts/furniture';
import { FirstAidKit, Heater, Key, SmokeAlarm } from '../parts/household';
import { TopDesk } from '../parts/plans';

export function PlugCheckDiagram({ colours }: DrawingProps) {
    return (
        <>
            <Path
                d="M102 143c-10-5-18-7-28-6M102 144c-10 2-18 0-28-6M102 143l-17-12M74 139l14 10"
                stroke={colours.warning}
                strokeWidth={1.5}
            />
            <Path d="M142 104c0 36-22 42-40 40M74 137c-14-6-22-15-38-13" strokeWidth={6} />
            <Plug x={142} y={106} scale={1.8} colours={colours} />
            <Path d="M134 58l6 8-6 5 6 9M140 66l7 1" strokeWidth={1.5} />
            <Socket x={228} y={122} scale={1.9} colours={colours} />
            {/* Scorch mark */}
            <G fill={colours.warning} fillOpacity={0.3} stroke="none">
                <Ellipse cx={238} cy={84} rx={14} ry={19} />
                <Ellipse cx={237} cy={87} rx={10} ry={14} />
                <Ellipse cx={236} cy={90} rx={7} ry={9} />
            </G>
            <Marker x={70} y={102} letter="A" target={[88, 140]} ringRadius={17} colours={colours} />
            <Marker x={96} y={52} letter="B" target={[138, 69]} ringRadius={13} colours={colours} />
            <Marker x={264} y={42} letter="C" target={[242, 74]} colours={colours} />
        </>
    );
}

export function ExtensionLeadsDiagram({ colours }: DrawingProps) {
    return (
        <>
            <Path d="M62 54c0 26 26 2 52 2M62 128c0 14 10 12 24 12" strokeWidth={2.5} />
            <Socket x={62} y={54} hasPlug colours={colours} />
            <PowerStrip x={148} y={64} colours={colours} />
            <Tick x={266} y={50} colours={colours} />
            <Socket x={62} y={128} hasPlug colours={colours} />
            <PowerStrip x={120} y={148} colours={colours} />
            <PowerStrip x={212} y={148} colours={colours} />
            <Circle cx={128} cy={140} r={5} fill={colours.foreground} />
            <Path d="M128 140c0-36 36-30 36-10 0 8 6 10 14 10" strokeWidth={2.5} />
            <Cross x={266} y={134} colours={colours} />
            <Marker x={26} y={38} letter="A" target={[48, 38]} colours={colours} />
            <Marker x={108} y={102} letter="B" target={[128, 139]} ringRadius={12} colours={colours} />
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
            {/* A section through two floors */}
            <Path d="M72 162V42l78-37 78 37v120z" fill={colours.background} />
            <Path d="M62 47l88-42 88 42" strokeWidth={4} />
            <Path d="M72 50h156M72 106h102M210 106h18M132 50v56" />
            <Path d="M156 162v-9h9v-9h9v-10h9v-9h9v-10h9v-9h27v56z" fill={colours.muted} />
            <Rect x={84} y={122} width={22} height={40} rx={2} fill={colours.muted} />
            <Path d="M101 144h.1" strokeWidth={3} />
            {/* Bed */}
            <Path d="M80 106V80M122 99v7" />
            <Rect x={80} y={90} width={42} height={9} rx={3} fill={colours.muted} />
            <Rect x={83} y={84} width={14} height={6} rx={3} fill={colours.background} />
            <SmokeAlarm x={172} y={50} scale={0.5} colours={colours} />
            <SmokeAlarm x={136} y={106} scale={0.5} colours={colours} />
            <Path d="M166 68q6 4 12 0M162 73q10 6 20 0M130 124q6 4 12 0M126 129q10 6 20 0" stroke={colours.accent} />
            <Marker x={252} y={72} letter="A" target={[187, 56]} colours={colours} />
            <Marker x={48} y={120} letter="B" target={[121, 112]} colours={colours} />
        </>
    );
}

export function WayOutDiagram({ colours }: DrawingProps) {
    return (
        <>
            {/* Floor plan */}
            <Rect x={72} y={12} width={176} height={152} rx={2} fill={colours.background} />
            <Path d="M72 60h48M140 60h36M200 60h48M148 12v48M72 112h108M204 112h44" />
            {/* Bed, sofa and desk */}
            <Rect x={78} y={18} width={46} height={30} rx={3} fill={colours.muted} />
            <Path d="M82 23h8v20h-8zM96 18v30" fill={colours.background} />
            <Rect x={84} y={140} width={56} height={18} rx={4} fill={colours.muted} />
            <Path d="M91 140v12h42v-12M112 140v12" />
            <TopDesk x={220} y={46} scale={0.45} colours={colours} />
            {/* Front and back doors */}
            <Path d="M72 68v20M248 126v20" stroke={colours.background} strokeWidth={4} strokeLinecap="butt" />
            <Path d="M72 88l-15 12M248 146l15 12" strokeWidth={3} />
            <Path d="M212 48h-14q-10 0-10 10v10q0 10-10 10H62" stroke={colours.accent} />
            <Arrow start={[62, 78]} end={[46, 78]} colours={colours} />
            <Path d="M188 70v56q0 10 10 10h62" stroke={colours.accent} strokeDasharray="2 5" />
            <Arrow start={[260, 136]} end={[270, 136]} colours={colours} />
            <G transform="rotate(-90 108 101)">
                <Key x={108} y={101} colours={colours} />
            </G>
            {/* Tree */}
            <Circle cx={26} cy={68} r={14} fill={colours.muted} />
            <Path d="M26 98V70M26 77l6-6M18 98h16" />
            <Marker x={148} y={78} letter="A" colours={colours} />
            <Marker x={222} y={136} letter="B" colours={colours} />
            <Marker x={122} y={99} letter="C" colours={colours} />
            <Marker x={26} y={114} letter="D" colours={colours} />
        </>
    );
}

export function HeaterDistanceDiagram({ colours }: DrawingProps) {
    return (
        <>
            <Curtain x={62} y={162} colours={colours} />
            <Path d="M214 150c20 0 34 6 34-12" />
            <Socket x={248} y={138} scale={0.8} hasPlug colours={colours} />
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
