import { Circle, Path, Rect } from 'react-native-svg';

import { BookStack, FloorPlant, Mug, PottedPlant } from './drawing-parts';
import type { DrawingProps } from './drawing-props';

export function CheckInsDrawing({ colours }: DrawingProps) {
    return (
        <>
            {/* Desk calendar */}
            <Path d="M186 50l24 112h-40z" fill={colours.muted} />
            <Rect x={94} y={44} width={100} height={118} rx={8} fill={colours.background} />
            <Path d="M94 70V52a8 8 0 0 1 8-8h84a8 8 0 0 1 8 8v18z" fill={colours.foreground} />
            <Rect x={114} y={34} width={7} height={20} rx={3.5} fill={colours.background} />
            <Rect x={167} y={34} width={7} height={20} rx={3.5} fill={colours.background} />
            <Circle cx={144} cy={106} r={24} fill={colours.muted} />
            <Path d="M136 99v4M152 99v4M133 112c6 8 16 8 22 0" />
            <Path d="M116 146h.1M130 146h.1M144 146h.1" strokeWidth={6} />
            <Circle cx={158} cy={146} r={2.5} />
            <Circle cx={172} cy={146} r={2.5} />
            {/* Sun */}
            <Circle cx={232} cy={46} r={9} stroke={colours.accent} />
            <Path
                d="M232 28v3M232 61v3M214 46h3M247 46h3M219 33l2 2M243 57l2 2M245 33l-2 2M221 57l-2 2"
                stroke={colours.accent}
            />
            <Mug x={236} y={162} colours={colours} />
            <FloorPlant x={56} y={162} colours={colours} />
        </>
    );
}

export function SupportDrawing({ colours }: DrawingProps) {
    return (
        <>
            {/* Lifebuoy */}
            <Circle cx={140} cy={110} r={51} fill={colours.background} />
            <Path
                d="M123.5 61.7a51 51 0 0 1 33 0l-8 23.7a26 26 0 0 0-17 0zM123.5 158.3a51 51 0 0 0 33 0l-8-23.7a26 26 0 0 1-17 0zM91.7 93.5a51 51 0 0 0 0 33l23.7-8a26 26 0 0 1 0-17zM188.3 93.5a51 51 0 0 1 0 33l-23.7-8a26 26 0 0 0 0-17z"
                fill={colours.muted}
                transform="rotate(45 140 110)"
            />
            <Circle cx={140} cy={110} r={26} fill={colours.card} />
            <Path d="M188 128c18 2 14 26 36 26 18 0 22-16 12-18-12-2-12 22 24 24" />
            {/* Speech bubble */}
            <Path
                d="M200 22h38a12 12 0 0 1 12 12v20a12 12 0 0 1-12 12h-26l-14 12V66a12 12 0 0 1-10-12V34a12 12 0 0 1 12-12z"
                fill={colours.background}
            />
            <Path d="M219 55c-16-10-14-22-6-22 3 0 5 2 6 5 1-3 3-5 6-5 8 0 10 12-6 22z" stroke={colours.accent} />
            <PottedPlant x={54} y={162} colours={colours} />
        </>
    );
}

export function PeopleDrawing({ colours }: DrawingProps) {
    return (
        <>
            {/* Left */}
            <Path d="M62 162v-22c0-18 12-26 28-26s28 8 28 26v22z" fill={colours.background} />
            <Path d="M72 106c-6-42 42-42 36 0z" fill={colours.foreground} />
            <Path d="M85 104v11q5 5 10 0v-11z" fill={colours.background} />
            <Circle cx={90} cy={96} r={13} fill={colours.background} />
            <Path d="M77 94c0-17 26-17 26 0-6-1-11-4-13-7-2 3-7 6-13 7z" fill={colours.foreground} />
            <Path d="M75 142v20M87 103q3 2 6 0M85 97v1M95 97v1" />
            {/* Right */}
            <Path d="M182 162v-22c0-18 12-26 28-26s28 8 28 26v22z" fill={colours.background} />
            <Path d="M205 104v11q5 5 10 0v-11z" fill={colours.background} />
            <Circle cx={210} cy={76} r={6} fill={colours.foreground} />
            <Circle cx={210} cy={95} r={14} fill={colours.background} />
            <Path d="M196 94c-1-18 29-18 28 0-9 0-16-3-19-7-2 4-5 6-9 7z" fill={colours.foreground} />
            <Path d="M225 142v20M207 102q3 2 6 0M205 96v1M215 96v1" />
            {/* Centre */}
            <Path d="M112 162v-34c0-22 16-32 38-32s38 10 38 32v34z" fill={colours.muted} />
            <Path d="M128 130v32M172 130v32" />
            <Path d="M143 84v13l7 10 7-10V84z" fill={colours.background} />
            <Circle cx={150} cy={72} r={18} fill={colours.background} />
            <Path d="M132 70c-4-24 34-28 36-2-10 1-20-2-25-7-2 5-6 8-11 9z" fill={colours.foreground} />
            <Path d="M146 81q4 3 8 0M143 73v2M157 73v2" />
            <Path d="M196 36v16M188 44h16" stroke={colours.accent} strokeWidth={3} />
        </>
    );
}

export function InsightsDrawing({ colours }: DrawingProps) {
    return (
        <>
            {/* Flip chart */}
            <Path d="M118 122l-14 40M182 122l14 40M150 122v28M150 20v10M111 142h78" />
            <Rect x={88} y={30} width={124} height={90} rx={4} fill={colours.background} />
            <Path d="M82 121h136" strokeWidth={4} />
            <Rect x={104} y={92} width={15} height={18} rx={2} fill={colours.muted} />
            <Rect x={130} y={80} width={15} height={30} rx={2} fill={colours.muted} />
            <Rect x={156} y={86} width={15} height={24} rx={2} fill={colours.muted} />
            <Rect x={182} y={66} width={15} height={44} rx={2} fill={colours.foreground} />
            <Path d="M106 76c14-2 18-16 31-15s18 12 28 7 14-16 26-21" stroke={colours.accent} />
            <Circle cx={193} cy={46} r={3} stroke={colours.accent} fill={colours.accent} />
            <FloorPlant x={250} y={162} colours={colours} />
            <BookStack x={58} y={162} colours={colours} />
        </>
    );
}
