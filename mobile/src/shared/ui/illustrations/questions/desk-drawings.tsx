import { Circle, G, Path, Rect } from 'react-native-svg';

import { Cat, FloorPlant, Mug, PottedPlant } from '../drawing-parts';
import type { DrawingProps } from '../drawing-props';
import { FrontFigure } from '../figure/front-figure';
import { TYPING_POSE } from '../figure/poses';
import { SideFigure } from '../figure/side-figure';
import { Arrow, getHighlightProps, QuestionMark } from '../parts/annotations';
import { Laptop, TopKeyboard, TopMouse } from '../parts/equipment';
import { Door, Sofa, Table, WindowFrame } from '../parts/furniture';
import { SpeechBubble, StorageBox, Thermometer } from '../parts/household';
import { Placement } from '../parts/placement';
import { OfficeChair } from '../parts/workstation';

export function WorkLocationDrawing({ colours }: DrawingProps) {
    return (
        <>
            <Sofa x={62} y={162} scale={0.95} colours={colours} />
            {/* Kitchen counter */}
            <Rect x={122} y={106} width={56} height={56} rx={2} fill={colours.muted} />
            <Path d="M150 106v56M144 118v10M156 118v10" />
            <Rect x={118} y={101} width={64} height={6} rx={2} fill={colours.background} />
            <Table x={236} y={162} width={78} height={50} colours={colours} />
            <Laptop x={150} y={56} colours={colours} />
            <Arrow start={[112, 58]} end={[80, 100]} colours={colours} />
            <Arrow start={[150, 68]} end={[150, 90]} colours={colours} />
            <Arrow start={[188, 58]} end={[220, 100]} colours={colours} />
        </>
    );
}

export function LegroomDrawing({ colours }: DrawingProps) {
    return (
        <>
            <Table x={150} y={162} width={176} height={82} colours={colours} />
            <Laptop x={150} y={80} scale={1.2} colours={colours} />
            <Mug x={98} y={80} colours={colours} />
            <PottedPlant x={210} y={80} colours={colours} />
            <Rect x={86} y={94} width={128} height={60} rx={12} {...getHighlightProps(colours)} />
            <QuestionMark x={150} y={124} colours={colours} />
        </>
    );
}

export function InputDevicesDrawing({ colours }: DrawingProps) {
    return (
        <>
            {/* Laptop */}
            <Rect x={40} y={52} width={88} height={58} rx={5} fill={colours.foreground} />
            <Rect x={44} y={56} width={80} height={50} rx={2} fill={colours.background} stroke="none" />
            <Path d="M40 110h88l10 44H30z" fill={colours.muted} />
            <Path d="M47 117h75M47 123h75M47 129h75" strokeWidth={3.4} strokeDasharray="4.4 2" strokeLinecap="butt" />
            <Rect x={70} y={136} width={28} height={13} rx={2} fill={colours.background} />
            <TopKeyboard x={202} y={154} scale={1.15} colours={colours} />
            <TopMouse x={266} y={154} scale={1.3} colours={colours} />
            <Path d="M202 119c0-24 26-14 26-40M266 125c0-24-22-20-24-46" />
            <QuestionMark x={164} y={66} colours={colours} />
        </>
    );
}

export function KeyboardDrawing({ colours }: DrawingProps) {
    return (
        <>
            <TopKeyboard x={150} y={88} scale={2} colours={colours} />
            <Placement x={84} y={161} scale={1.8}>
                <Path d="M54-8l2 8" strokeWidth={2} />
                <G transform="rotate(-7)">
                    <Path d="M5-7h54" strokeWidth={5} strokeDasharray="8 3" strokeLinecap="butt" />
                    <Rect x={0} y={-6} width={62} height={6} rx={2} fill={colours.muted} />
                </G>
            </Placement>
            <Arrow start={[212, 122]} end={[212, 154]} isTwoWay colours={colours} />
            <QuestionMark x={232} y={138} colours={colours} />
        </>
    );
}

export function MouseDrawing({ colours }: DrawingProps) {
    return (
        <>
            <Rect x={84} y={40} width={132} height={112} rx={12} fill={colours.muted} />
            <Path d="M150 62c0-34 40-20 56-44" />
            <Path d="M150 60c20 0 25 14 25 36s-7 38-25 38-25-16-25-38 5-36 25-36z" fill={colours.background} />
            <Path d="M150 60v32M125 90q25 6 50 0" />
            <Rect x={147} y={69} width={6} height={14} rx={3} fill={colours.foreground} />
            <Arrow start={[116, 98]} end={[96, 98]} colours={colours} />
            <Arrow start={[184, 98]} end={[204, 98]} colours={colours} />
        </>
    );
}

export function ForearmsDrawing({ colours }: DrawingProps) {
    return (
        <>
            {/* No desk is drawn, because its position would give the answer */}
            <G transform="translate(28 0)">
                <OfficeChair colours={colours} />
                <SideFigure pose={TYPING_POSE} colours={colours} />
                <Rect x={106} y={79} width={48} height={19} rx={9.5} {...getHighlightProps(colours)} />
                <QuestionMark x={174} y={88} colours={colours} />
            </G>
            <FloorPlant x={246} y={162} colours={colours} />
        </>
    );
}

export function FloorDrawing({ colours }: DrawingProps) {
    return (
        <>
            <Table x={62} y={162} width={76} height={64} colours={colours} />
            <Laptop x={62} y={98} colours={colours} />
            <Door x={252} y={162} colours={colours} />
            {/* What could lie there: a cable, a box or a rug */}
            <Path d="M108 72c14 4 24-6 18-14s-18 2-8 10 20 0 20-10" />
            <Rect x={134} y={48} width={8} height={10} rx={2} fill={colours.foreground} />
            <Path d="M136 48v-4M140 48v-4" strokeWidth={1.5} />
            <StorageBox x={164} y={52} scale={0.7} colours={colours} />
            <Path d="M190 58h26l-6 16h-30z" fill={colours.muted} />
            <Path d="M183 74l-1 4M191 74l-1 4M199 74l-1 4M207 74l-1 4" strokeWidth={1.5} />
            <QuestionMark x={160} y={100} colours={colours} />
            <Arrow start={[160, 120]} end={[160, 144]} colours={colours} />
            <Rect x={102} y={150} width={116} height={12} rx={3} {...getHighlightProps(colours)} />
        </>
    );
}

export function AirDrawing({ colours }: DrawingProps) {
    return (
        <>
            <WindowFrame x={104} y={104} scale={1.25} colours={colours} />
            <Thermometer x={208} y={108} colours={colours} />
            <Path d="M148 52h20c10 0 10-12 2-12M146 66h38M150 80h18c10 0 10 12 2 12" stroke={colours.accent} />
            {/* Radiator */}
            <Rect x={72} y={120} width={64} height={34} rx={5} fill={colours.muted} />
            <Path d="M85 126v22M98 126v22M110 126v22M123 126v22M80 154v8M128 154v8" />
            <FloorPlant x={252} y={162} colours={colours} />
        </>
    );
}

export function NoiseDrawing({ colours }: DrawingProps) {
    return (
        <>
            <FrontFigure x={150} y={162} scale={1.1} colours={colours} />
            <Path
                d="M112 56q-7 12 0 24M100 48q-11 20 0 40M188 56q7 12 0 24M200 48q11 20 0 40"
                stroke={colours.accent}
            />
            <SpeechBubble x={58} y={54} isMirrored colours={colours} />
            {/* Musical notes */}
            <Path d="M236 72V46l20-5v26M236 52l20-5" />
            <Circle cx={231} cy={72} r={5} fill={colours.foreground} />
            <Circle cx={251} cy={67} r={5} fill={colours.foreground} />
            <Cat x={238} y={162} colours={colours} />
            <PottedPlant x={62} y={162} colours={colours} />
        </>
    );
}
