import { Circle, Path, Rect } from 'react-native-svg';

import { Cat, FloorPlant, PottedPlant } from './drawing-parts';
import type { DrawingProps } from './drawing-props';

export function SearchDrawing({ colours }: DrawingProps) {
    return (
        <>
            {/* Result cards */}
            <Rect x={70} y={40} width={130} height={32} rx={10} fill={colours.background} />
            <Circle cx={87} cy={56} r={7} fill={colours.muted} />
            <Path d="M102 52h52M102 61h30" />
            <Rect x={70} y={80} width={130} height={32} rx={10} fill={colours.background} />
            <Circle cx={87} cy={96} r={7} fill={colours.muted} />
            <Path d="M102 92h40M102 101h24" />
            <Rect x={70} y={120} width={130} height={32} rx={10} fill={colours.background} />
            <Circle cx={87} cy={136} r={7} fill={colours.muted} />
            <Path d="M102 132h46M102 141h34" />
            {/* Magnifier */}
            <Path d="M208 114l12 14" strokeWidth={4} />
            <Path d="M220 128l23 27" strokeWidth={11} />
            <Circle cx={186} cy={88} r={35} fill={colours.muted} />
            <Circle cx={186} cy={88} r={28} fill={colours.background} />
            <Circle cx={186} cy={88} r={14} stroke={colours.accent} strokeDasharray="2 7" />
        </>
    );
}

export function AllClearDrawing({ colours }: DrawingProps) {
    return (
        <>
            {/* Rosette */}
            <Path d="M128 108l-14 46 17-6 10 14 11-46zM172 108l14 46-17-6-10 14-11-46z" fill={colours.muted} />
            <Circle cx={150} cy={76} r={46} fill={colours.background} />
            <Circle cx={150} cy={76} r={35} fill={colours.foreground} />
            <Path d="M134 77l11 11 22-24" strokeWidth={6} stroke={colours.background} />
            <Path d="M222 34v14M215 41h14M84 36v10M79 41h10" stroke={colours.accent} />
            <FloorPlant x={58} y={162} colours={colours} />
            <Cat x={234} y={162} colours={colours} />
        </>
    );
}

export function OfflineDrawing({ colours }: DrawingProps) {
    return (
        <>
            {/* Cloud */}
            <Path d="M118 84a20 20 0 0 1-2-40 30 30 0 0 1 56-6 23 23 0 1 1 8 46z" fill={colours.background} />
            <Path d="M141 49l18 18M159 49l-18 18" strokeWidth={3} />
            <Path d="M130 110c11-11 29-11 40 0M138 118c7-6 17-6 24 0" stroke={colours.accent} strokeDasharray="2 7" />
            <Circle cx={150} cy={126} r={1.5} stroke={colours.accent} fill={colours.accent} />
            {/* Router */}
            <Path d="M112 138l-8-34M188 138l8-34" strokeWidth={4} />
            <Rect x={98} y={136} width={104} height={21} rx={7} fill={colours.muted} />
            <Path d="M112 160h8M180 160h8" strokeWidth={4} />
            <Path d="M112 146.5h.1M123 146.5h.1M134 146.5h.1" strokeWidth={4} />
            <Path d="M168 146.5h22M202 148c20-2 14 12 34 11" />
            <Rect x={236} y={154} width={11} height={8} rx={2} fill={colours.foreground} />
            <Path d="M247 156h5M247 160h5" />
            <PottedPlant x={58} y={162} colours={colours} />
        </>
    );
}

export function ErrorDrawing({ colours }: DrawingProps) {
    return (
        <>
            {/* Side table with a cat */}
            <Path d="M76 96h84" strokeWidth={5} />
            <Path d="M88 98l-6 64M148 98l6 64M85 134h66" />
            <Cat x={116} y={93} colours={colours} />
            {/* Fallen plant */}
            <Path d="M166 78c22 0 36 18 38 44" stroke={colours.accent} strokeDasharray="2 7" />
            <Path d="M206 144c10 2 12 14 26 18h-24z" fill={colours.foreground} />
            <Path d="M176 144l28-10 5 28h-30z" fill={colours.muted} />
            <Path d="M198 137l4 25M212 150c10-2 18-4 26-10M222 148l16 4" />
            <Path
                d="M236 141c0-10 7-16 17-17 0 10-7 16-17 17zM238 152c7-6 16-5 23 1-7 6-16 5-23-1z"
                fill={colours.background}
            />
            <Path d="M240 160h.1M168 160h.1" strokeWidth={3} />
        </>
    );
}
