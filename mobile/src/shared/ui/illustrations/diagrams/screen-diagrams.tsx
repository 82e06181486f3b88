import { Circle, Path } from 'react-native-svg';

import { FloorPlant, Mug } from '../drawing-parts';
import type { DrawingProps } from '../drawing-props';
import { REACHING_POSE, STANDING_POSE } from '../figure/poses';
import { SideFigure } from '../figure/side-figure';
import { Arrow, Marker } from '../parts/annotations';
import { Monitor } from '../parts/equipment';
import { Clock } from '../parts/household';
import { Placement } from '../parts/placement';
import { Workstation } from '../parts/workstation';

export function ScreenDistanceDiagram({ colours }: DrawingProps) {
    return (
        <>
            <Workstation pose={REACHING_POSE} colours={colours} />
            <Arrow start={[124, 75]} end={[172, 75]} isTwoWay colours={colours} />
            <Marker x={58} y={72} letter="A" target={[95, 76]} colours={colours} />
            <Marker x={156} y={28} letter="B" target={[173, 62]} ringRadius={8} colours={colours} />
        </>
    );
}

export function ScreenHeightDiagram({ colours }: DrawingProps) {
    return (
        <>
            <Workstation colours={colours} />
            <Path d="M126 38.5h50" stroke={colours.accent} strokeDasharray="2 5" />
            <Marker x={152} y={24} letter="A" colours={colours} />
            <Marker x={68} y={40} letter="B" target={[107, 52]} ringRadius={7} colours={colours} />
            <Marker x={224} y={30} letter="C" target={[182, 50]} colours={colours} />
        </>
    );
}

export function ScreenSettingsDiagram({ colours }: DrawingProps) {
    return (
        <>
            <Monitor x={150} y={162} scale={1.15} colours={colours}>
                <Path
                    d="M-46-70l9-24 9 24M-42-78h10M-10-83v13M-10-76.5a6 6 0 1 0 0 .1M4-88h40M4-74h28"
                    strokeWidth={3}
                />
                <Circle cx={-38} cy={-50} r={4} />
                <Path d="M-38-58v-1M-38-42v1M-46-50h-1M-30-50h1M-20-50h64" />
                <Circle cx={14} cy={-50} r={4.5} fill={colours.muted} />
            </Monitor>
            <Path d="M236 56q14 28 0 56M235 64l1-8 7 3M235 104l1 8 7-3" stroke={colours.accent} />
            <Marker x={52} y={60} letter="A" target={[94, 66]} colours={colours} />
            <Marker x={52} y={106} letter="B" target={[92, 105]} colours={colours} />
            <Marker x={262} y={84} letter="C" colours={colours} />
        </>
    );
}

export function HourlyBreakDiagram({ colours }: DrawingProps) {
    return (
        <>
            <Clock x={104} y={66} scale={1.8} colours={colours}>
                <Path d="M0 0l-16.5-9.5A19 19 0 0 1 0-19z" fill={colours.accent} stroke="none" />
            </Clock>
            <Placement x={56} y={19.5} scale={0.88}>
                <SideFigure pose={{ ...STANDING_POSE, wristX: 174, wristY: 44 }} colours={colours} />
                <Placement x={193} y={47} scale={0.7} isMirrored>
                    <Mug x={0} y={0} colours={colours} />
                </Placement>
            </Placement>
            <FloorPlant x={252} y={162} colours={colours} />
            <Marker x={54} y={28} letter="A" target={[86, 42]} colours={colours} />
            <Marker x={148} y={122} letter="B" target={[186, 92]} colours={colours} />
        </>
    );
}
