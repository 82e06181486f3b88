import { Circle, Path, Rect } from 'react-native-svg';

import { Cat, FloorPlant, Mug, PottedPlant } from './drawing-parts';
import type { DrawingProps } from './drawing-props';
import { UpperBodyFigure } from './figure/front-figure';
import { DeskLamp, Laptop, Monitor, Plug, Socket } from './parts/equipment';
import { Door, Table } from './parts/furniture';
import { SmokeAlarm } from './parts/household';

export function DeskDrawing({ colours }: DrawingProps) {
    return (
        <>
            {/* Monitor */}
            <Path d="M145 82l-2 18h14l-2-18" fill={colours.muted} />
            <Rect x={112} y={32} width={76} height={50} rx={5} fill={colours.background} />
            <Path d="M112 73h76v4a5 5 0 0 1-5 5h-66a5 5 0 0 1-5-5z" fill={colours.foreground} />
            <Path d="M123 45h28M123 53h42M123 61h20" />
            <Mug x={88} y={100} colours={colours} />
            <PottedPlant x={224} y={100} colours={colours} />
            {/* Desk and drawers */}
            <Rect x={196} y={107} width={44} height={48} rx={2} fill={colours.muted} />
            <Path d="M196 123h44M196 139h44M214 115h8M214 131h8M214 147h8M201 155v7M235 155v7" />
            <Path d="M70 107l-6 55" />
            <Rect x={56} y={100} width={190} height={7} rx={3} fill={colours.background} />
            {/* Legroom */}
            <Path d="M94 136h76" stroke={colours.accent} strokeDasharray="2 7" />
            <Path d="M92 130l-6 6 6 6M174 130l6 6-6 6" stroke={colours.accent} />
        </>
    );
}

export function ChairDrawing({ colours }: DrawingProps) {
    return (
        <>
            <FloorPlant x={52} y={162} colours={colours} />
            {/* Base */}
            <Path d="M146 112v34" strokeWidth={4} />
            <Rect x={142} y={128} width={8} height={18} rx={2} fill={colours.muted} />
            <Path d="M114 153l32-7 32 7M146 146v7" strokeWidth={3} />
            <Circle cx={114} cy={158} r={4} fill={colours.background} />
            <Circle cx={146} cy={158} r={4} fill={colours.background} />
            <Circle cx={178} cy={158} r={4} fill={colours.background} />
            <Path d="M146 114h10l12 6h8" />
            {/* Backrest, seat and armrest */}
            <Path d="M111 68l-6 3c-2 24 0 43 18 43h26" strokeWidth={3} />
            <Path
                d="M104 26c6-3 12 0 13 6 1 14 11 27 10 42 0 7-3 13-8 15-5 1-9-2-9-8 0-16-10-32-10-47 0-4 1-7 4-8z"
                fill={colours.muted}
            />
            <Path d="M120 104c0-5 4-7 9-7h52c6 0 9 3 9 7s-3 7-9 7h-54c-4 0-7-3-7-7z" fill={colours.foreground} />
            <Path d="M150 97l4-21" />
            <Path d="M142 75h30" strokeWidth={5} />
            {/* Footrest and height adjustment */}
            <Path d="M212 162l36-14v14z" fill={colours.muted} />
            <Path d="M214 76v46" stroke={colours.accent} strokeDasharray="2 7" />
            <Path d="M208 74l6-6 6 6M208 122l6 6 6-6" stroke={colours.accent} />
        </>
    );
}

export function ScreenDrawing({ colours }: DrawingProps) {
    return (
        <>
            <Monitor x={132} y={162} scale={1.15} colours={colours}>
                <Rect x={-50} y={-94} width={38} height={52} rx={3} fill={colours.muted} />
                <Path d="M-2-90h44" stroke={colours.accent} strokeWidth={3} />
                <Path d="M-2-76h50M-2-65h38M-2-54h46" />
            </Monitor>
            <Laptop x={228} y={162} scale={1.2} colours={colours} />
            <PottedPlant x={44} y={162} colours={colours} />
        </>
    );
}

export function LightingDrawing({ colours }: DrawingProps) {
    return (
        <>
            {/* Window with a blind */}
            <Rect x={52} y={24} width={70} height={76} rx={3} fill={colours.background} />
            <Path d="M87 54v46M52 78h70" />
            <Path d="M52 26h70v28H52z" fill={colours.muted} />
            <Path d="M52 35h70M52 44h70M128 26v34" />
            <Path d="M48 24h78M47 101h80" strokeWidth={4} />
            <Circle cx={128} cy={63} r={2.5} fill={colours.foreground} />
            <DeskLamp x={232} y={120} scale={1.4} colours={colours} />
            <Path d="M172 62l-22 42M184 70l-16 36M196 76l-8 30" stroke={colours.accent} strokeDasharray="2 7" />
            <Table x={187} y={162} width={150} height={42} colours={colours} />
            <Path d="M144 120v-5c8-3 15-3 22 1 7-4 14-4 22-1v5z" fill={colours.background} />
        </>
    );
}

export function ElectricalDrawing({ colours }: DrawingProps) {
    return (
        <>
            <Socket x={123} y={96} scale={1.9} colours={colours} />
            <Path d="M204 108c0 22 42 4 46 26 3 16-22 22-30 12-7-10 8-18 14-8 6 12-16 17-54 17" strokeWidth={3} />
            <Plug x={204} y={109} scale={1.4} colours={colours} />
            <Path d="M172 26l-8 14h11l-8 14" stroke={colours.accent} />
            {/* Extension lead */}
            <Rect x={70} y={144} width={112} height={18} rx={7} fill={colours.background} />
            <Circle cx={108} cy={153} r={5} fill={colours.muted} />
            <Circle cx={128} cy={153} r={5} fill={colours.muted} />
            <Circle cx={148} cy={153} r={5} fill={colours.muted} />
            <Circle cx={168} cy={153} r={5} fill={colours.muted} />
            <Rect x={80} y={150} width={12} height={6} rx={3} fill={colours.foreground} />
        </>
    );
}

export function FireDrawing({ colours }: DrawingProps) {
    return (
        <>
            <Path d="M104 16h92" />
            <SmokeAlarm x={150} y={16} colours={colours} />
            <Path d="M139 47c7 5 15 5 22 0M133 55c10 8 24 8 34 0" stroke={colours.accent} />
            <Door x={87} y={162} colours={colours} />
            <Path d="M96 83H79M85 77l-6 6 6 6" />
            {/* Extinguisher */}
            <Path d="M196 80c-20 0-24 14-24 40" strokeWidth={3} />
            <Path d="M169 120h6l4 18h-14z" fill={colours.muted} />
            <Rect x={195} y={76} width={10} height={14} rx={2} fill={colours.background} />
            <Path d="M196 76l24-10M204 79h17" strokeWidth={3} />
            <Path d="M184 104c0-20 32-20 32 0v54a4 4 0 0 1-4 4h-24a4 4 0 0 1-4-4z" fill={colours.foreground} />
            <Rect x={189} y={110} width={22} height={32} rx={3} fill={colours.background} />
            <Path d="M200 116c1 6 6 8 6 14a6 6 0 0 1-12 0c0-3 2-4 3-6 2-1 3-4 3-8z" strokeWidth={1.5} />
            <PottedPlant x={246} y={162} colours={colours} />
        </>
    );
}

export function WellbeingDrawing({ colours }: DrawingProps) {
    return (
        <>
            <FloorPlant x={54} y={162} colours={colours} />
            {/* Person sitting cross-legged */}
            <Rect x={92} y={156} width={116} height={6} rx={3} fill={colours.foreground} />
            <Path
                d="M132 124c-16 2-42 8-40 19 2 12 40 12 58 12s56 0 58-12c2-11-24-17-40-19z"
                fill={colours.mutedInverse}
            />
            <Path d="M124 140c14 1 30 7 42 15M176 140c-8 1-17 4-26 7" />
            <UpperBodyFigure x={150} y={130} scale={0.66} armAngle={72} elbowAngle={-16} colours={colours} />
            <Path d="M200 62c-16-10-14-22-6-22 3 0 5 2 6 5 1-3 3-5 6-5 8 0 10 12-6 22z" stroke={colours.accent} />
            <Mug x={232} y={162} colours={colours} />
            <Path d="M229 140c-4-5 4-7 0-12M235 140c-4-5 4-7 0-12" strokeWidth={1.5} />
        </>
    );
}

export function GenericSectionDrawing({ colours }: DrawingProps) {
    return (
        <>
            {/* Shelving */}
            <Rect x={98} y={30} width={104} height={122} rx={4} fill={colours.background} />
            <Path d="M98 72h104M98 112h104M108 152v10M192 152v10" />
            <Rect x={108} y={44} width={9} height={28} rx={1} fill={colours.muted} />
            <Rect x={117} y={48} width={8} height={24} rx={1} fill={colours.foreground} />
            <Path d="M128 49l8-2 7 23-8 2z" fill={colours.background} />
            <Circle cx={176} cy={58} r={11} fill={colours.background} />
            <Path d="M176 52v6l4 3" stroke={colours.accent} />
            <Path d="M169 68l-2 4M183 68l2 4" />
            <Rect x={108} y={90} width={36} height={22} rx={2} fill={colours.muted} />
            <Path d="M121 98h10" />
            <Mug x={176} y={112} colours={colours} />
            <Path d="M98 112h104v36a4 4 0 0 1-4 4h-96a4 4 0 0 1-4-4z" fill={colours.muted} />
            <Path d="M150 112v40M143 128v8M157 128v8" />
            <FloorPlant x={238} y={162} colours={colours} />
            <Cat x={62} y={162} colours={colours} />
        </>
    );
}
