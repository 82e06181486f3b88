import { Circle, Path, Rect } from 'react-native-svg';

import { Cat, FloorPlant, Mug, PottedPlant } from './drawing-parts';
import type { DrawingProps } from './drawing-props';

export function WelcomeDrawing({ colours }: DrawingProps) {
    return (
        <>
            {/* Arched alcove with a round window */}
            <Path d="M96 162V74a54 54 0 0 1 108 0v88z" fill={colours.background} />
            <Circle cx={150} cy={60} r={22} fill={colours.muted} />
            <Circle cx={159} cy={51} r={4} stroke={colours.accent} fill={colours.accent} />
            <Path d="M150 38v44M128 60h44" />
            {/* Desk */}
            <Path d="M108 122h84" strokeWidth={4} />
            <Path d="M116 122l-3 40M184 122l3 40" />
            <Path d="M126 118l-2-23h34l-2 23z" fill={colours.foreground} />
            <Circle cx={141} cy={106} r={1.5} fill={colours.background} stroke={colours.background} />
            <Mug x={175} y={120} colours={colours} />
            <Path d="M136 142h28" strokeWidth={5} />
            <Path d="M141 143l-3 19M159 143l3 19" />
            <FloorPlant x={58} y={162} colours={colours} />
            <Cat x={238} y={162} colours={colours} />
        </>
    );
}

export function MailSentDrawing({ colours }: DrawingProps) {
    return (
        <>
            {/* Open envelope with a code */}
            <Path d="M88 96l54-42 54 42z" fill={colours.muted} />
            <Rect x={102} y={52} width={80} height={90} rx={4} fill={colours.background} />
            <Path d="M114 66h30" />
            <Path d="M117 84h.1M127 84h.1M137 84h.1M147 84h.1M157 84h.1M167 84h.1" strokeWidth={6} />
            <Path d="M88 96l54 36 54-36v60a6 6 0 0 1-6 6H94a6 6 0 0 1-6-6z" fill={colours.background} />
            <Path d="M90 160l42-34M194 160l-42-34" />
            {/* Paper plane */}
            <Path d="M206 128c22-6 30-34 27-64" stroke={colours.accent} strokeDasharray="2 7" />
            <Path d="M218 36l52-20-14 42-14-12-7 9-2-14z" fill={colours.background} />
            <Path d="M233 41l37-25-28 30-7 9z" fill={colours.muted} />
            <PottedPlant x={54} y={162} colours={colours} />
        </>
    );
}

export function OrganisationDrawing({ colours }: DrawingProps) {
    return (
        <>
            {/* Office */}
            <Rect x={132} y={24} width={36} height={10} rx={2} fill={colours.foreground} />
            <Rect x={116} y={34} width={68} height={128} rx={3} fill={colours.background} />
            <Rect x={127} y={46} width={16} height={14} rx={2} fill={colours.muted} />
            <Rect x={157} y={46} width={16} height={14} rx={2} fill={colours.muted} />
            <Rect x={127} y={70} width={16} height={14} rx={2} fill={colours.foreground} />
            <Rect x={157} y={70} width={16} height={14} rx={2} fill={colours.muted} />
            <Rect x={127} y={94} width={16} height={14} rx={2} fill={colours.muted} />
            <Rect x={157} y={94} width={16} height={14} rx={2} fill={colours.muted} />
            <Path d="M138 162v-24a12 12 0 0 1 24 0v24z" fill={colours.foreground} />
            <Circle cx={150} cy={139} r={3.5} fill={colours.background} stroke={colours.background} />
            {/* Homes */}
            <Path d="M40 162v-38l25-22 25 22v38z" fill={colours.muted} />
            <Path d="M34 129l31-27 31 27" strokeWidth={3} />
            <Path d="M58 162v-14a7 7 0 0 1 14 0v14z" fill={colours.background} />
            <Circle cx={65} cy={126} r={5} fill={colours.background} />
            <Path d="M210 162v-44l25-22 25 22v44z" fill={colours.muted} />
            <Path d="M204 123l31-27 31 27" strokeWidth={3} />
            <Rect x={224} y={126} width={22} height={20} rx={2} fill={colours.background} />
            <Path d="M235 126v20M224 136h22" />
            <Path d="M66 90c2-22 18-34 40-34M234 84c-2-20-18-30-40-30" stroke={colours.accent} strokeDasharray="2 7" />
        </>
    );
}

export function PrivacyDrawing({ colours }: DrawingProps) {
    return (
        <>
            {/* Folder */}
            <Rect x={86} y={50} width={84} height={70} rx={3} fill={colours.background} transform="rotate(-6 128 85)" />
            <Path d="M98 66l40-4M99 75l56-6" />
            <Path
                d="M70 84a5 5 0 0 1 5-5h30l9 10h72a5 5 0 0 1 5 5v63a5 5 0 0 1-5 5H75a5 5 0 0 1-5-5z"
                fill={colours.muted}
            />
            <Path d="M84 138h28M84 147h18" />
            {/* Padlock */}
            <Path d="M164 100V78a24 24 0 0 1 48 0v22h-10V78a14 14 0 0 0-28 0v22z" fill={colours.background} />
            <Rect x={152} y={98} width={72} height={64} rx={12} fill={colours.foreground} />
            <Circle cx={188} cy={124} r={6} fill={colours.background} stroke={colours.background} />
            <Path d="M188 126v16" strokeWidth={5} stroke={colours.background} />
            <Path d="M216 46l6-9M226 58l10-5M230 73h10" stroke={colours.accent} />
            <PottedPlant x={254} y={162} colours={colours} />
        </>
    );
}
