import { Circle, G, Path, Rect } from 'react-native-svg';

import { Mug } from '../drawing-parts';
import type { DrawingProps } from '../drawing-props';
import { FrontFigure } from '../figure/front-figure';
import { SEATED_POSE, TYPING_POSE } from '../figure/poses';
import { SideFigure } from '../figure/side-figure';
import { Marker } from '../parts/annotations';
import { Monitor, Phone } from '../parts/equipment';
import { Table } from '../parts/furniture';
import { Moon, SpeechBubble, StorageBox } from '../parts/household';
import { Placement } from '../parts/placement';
import { DiningChair } from '../parts/workstation';

export function EndOfDayDiagram({ colours }: DrawingProps) {
    return (
        <>
            <Rect x={40} y={98} width={54} height={64} rx={4} fill={colours.background} />
            <Path d="M50 114l3 3 6-7M66 114h18M50 132h34M50 144h22" />
            <Phone x={138} y={162} scale={1.4} colours={colours}>
                <Path d="M1-33a7 7 0 1 0 6 10 6 6 0 0 1-6-10z" fill={colours.foreground} />
            </Phone>
            <Rect
                x={196}
                y={98}
                width={52}
                height={30}
                rx={3}
                fill={colours.foreground}
                transform="rotate(-8 222 120)"
            />
            <Circle cx={221} cy={105} r={2.5} fill={colours.background} stroke="none" />
            <StorageBox x={222} y={162} scale={1.5} colours={colours} />
            <Moon x={204} y={36} colours={colours} />
            <Marker x={67} y={78} letter="A" colours={colours} />
            <Marker x={138} y={70} letter="B" colours={colours} />
            <Marker x={222} y={76} letter="C" colours={colours} />
        </>
    );
}

export function ConversationDiagram({ colours }: DrawingProps) {
    return (
        <>
            <G transform="translate(-44 0)">
                <DiningChair colours={colours} />
                <SideFigure pose={{ ...TYPING_POSE, wristX: 133, wristY: 82, wristAngle: -12 }} colours={colours} />
            </G>
            <Placement x={344} y={0} isMirrored>
                <DiningChair colours={colours} />
                <SideFigure pose={SEATED_POSE} hasShortHair colours={colours} />
            </Placement>
            <Table x={150} y={162} width={44} height={44} colours={colours} />
            <Mug x={150} y={118} colours={colours} />
            <Path
                d="M110 18h78a10 10 0 0 1 10 10v18a10 10 0 0 1-10 10h-76l-18 4 6-12V28a10 10 0 0 1 10-10z"
                fill={colours.background}
            />
            <Marker x={123} y={37} letter="A" colours={colours} />
            <Marker x={149} y={37} letter="B" colours={colours} />
            <Marker x={175} y={37} letter="C" colours={colours} />
        </>
    );
}

export function RegularContactDiagram({ colours }: DrawingProps) {
    return (
        <>
            <Monitor x={74} y={162} scale={0.8} colours={colours}>
                <FrontFigure x={0} y={-32} scale={0.55} hasShortHair colours={colours} />
            </Monitor>
            <FrontFigure x={182} y={162} scale={0.7} headTurn={0.6} colours={colours} />
            <FrontFigure x={246} y={162} scale={0.7} headTurn={-0.6} hasShortHair colours={colours} />
            <SpeechBubble x={214} y={46} colours={colours} />
            <Marker x={74} y={56} letter="A" colours={colours} />
            <Marker x={256} y={46} letter="B" colours={colours} />
        </>
    );
}

export function SupportSourcesDiagram({ colours }: DrawingProps) {
    return (
        <>
            <Phone x={60} y={162} scale={1.6} colours={colours}>
                <Circle cx={0} cy={-25} r={9} fill={colours.muted} />
                <Circle cx={0} cy={-25} r={4} fill={colours.background} />
                <Path d="M-6-31l3 3M6-31l-3 3M-6-19l3-3M6-19l-3-3" />
            </Phone>
            <FrontFigure x={150} y={162} scale={0.75} hasShortHair colours={colours} />
            <Path d="M143 120c-6 4-7 10-7 16m-4 12c-4-16 12-16 8 0M157 120c6 4 7 10 7 20" strokeWidth={1.5} />
            <Circle cx={164} cy={143} r={3.5} fill={colours.background} />
            {/* Telephone receiver */}
            <Path
                d="M222 104l10-2 7 16-7 6c3 9 9 15 18 19l6-7 16 8-3 10c-2 6-8 7-14 5-20-7-33-22-37-42-1-6 0-11 4-13z"
                fill={colours.foreground}
            />
            <Path d="M248 106q14 2 16 16M250 96q22 4 24 24" />
            <Marker x={60} y={58} letter="A" colours={colours} />
            <Marker x={150} y={58} letter="B" colours={colours} />
            <Marker x={244} y={74} letter="C" colours={colours} />
        </>
    );
}
