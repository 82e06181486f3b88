import { Circle, Path, Rect } from 'react-native-svg';

import { BookStack, FloorPlant, Mug, PottedPlant } from './drawing-parts';
import type { DrawingProps } from './drawing-props';

export function QuestionsDrawing({ colours }: DrawingProps) {
    return (
        <>
            {/* Clipboard */}
            <Rect x={102} y={26} width={92} height={136} rx={8} fill={colours.muted} />
            <Rect x={110} y={38} width={76} height={116} rx={3} fill={colours.background} />
            <Rect x={130} y={19} width={36} height={16} rx={5} fill={colours.foreground} />
            <Path d="M120 54h54M120 63h32" />
            <Circle cx={125} cy={86} r={5} />
            <Circle cx={125} cy={109} r={5} stroke={colours.accent} fill={colours.accent} />
            <Circle cx={125} cy={132} r={5} />
            <Path d="M139 86h34M139 109h26M139 132h30" />
            {/* Pencil */}
            <Path d="M206 146V66h12v80l-6 15z" fill={colours.background} transform="rotate(14 212 161)" />
            <Path
                d="M206 66v-6a6 6 0 0 1 12 0v6zM209.5 155h5l-2.5 6z"
                fill={colours.foreground}
                transform="rotate(14 212 161)"
            />
            <Path d="M206 146h12M212 72v68" transform="rotate(14 212 161)" />
            <FloorPlant x={60} y={162} colours={colours} />
        </>
    );
}

export function WorkplaceDrawing({ colours }: DrawingProps) {
    return (
        <>
            {/* House */}
            <Path d="M184 50V26h14v36z" fill={colours.muted} />
            <Path d="M88 162V74l62-50 62 50v88z" fill={colours.background} />
            <Path d="M76 83l74-60 74 60" strokeWidth={4} />
            <Circle cx={150} cy={60} r={10} fill={colours.muted} />
            <Path d="M150 50v20M140 60h20" />
            {/* Workstation */}
            <Path d="M138 128h62M144 128v34M194 128v34M172 116v12" />
            <Rect x={155} y={93} width={34} height={23} rx={3} fill={colours.foreground} />
            <Path d="M104 108l3 24" strokeWidth={5} />
            <Path d="M108 138h22" strokeWidth={5} />
            <Path d="M119 140v16M108 161l11-5 11 5" />
            <FloorPlant x={248} y={162} colours={colours} />
            <Path d="M52 116c-12-14-14-19-14-25a14 14 0 0 1 28 0c0 6-2 11-14 25z" stroke={colours.accent} />
            <Circle cx={52} cy={91} r={4} stroke={colours.accent} />
            <Path d="M52 126v28" stroke={colours.accent} strokeDasharray="2 7" />
        </>
    );
}

export function TrainingDrawing({ colours }: DrawingProps) {
    return (
        <>
            {/* Laptop playing a video */}
            <Rect x={84} y={64} width={128} height={88} rx={7} fill={colours.foreground} />
            <Rect x={90} y={70} width={116} height={76} rx={3} fill={colours.background} />
            <Circle cx={148} cy={102} r={18} fill={colours.muted} />
            <Path d="M143 93l15 9-15 9z" fill={colours.foreground} />
            <Path d="M102 134h92" />
            <Path d="M102 134h34" stroke={colours.accent} strokeWidth={3} />
            <Circle cx={138} cy={134} r={3.5} stroke={colours.accent} fill={colours.accent} />
            <Path d="M70 152h156v3a7 7 0 0 1-7 7H77a7 7 0 0 1-7-7z" fill={colours.muted} />
            {/* Graduation cap */}
            <Path d="M182 46v14c8 8 32 8 40 0V46z" fill={colours.muted} transform="rotate(14 202 50)" />
            <Path d="M168 42l34-13 34 13-34 13z" fill={colours.background} transform="rotate(14 202 50)" />
            <Path d="M204 42l26 13v18" />
            <Path d="M230 73v6" strokeWidth={4} />
            <BookStack x={256} y={162} colours={colours} />
            <PottedPlant x={46} y={162} colours={colours} />
        </>
    );
}

export function InformationDrawing({ colours }: DrawingProps) {
    return (
        <>
            {/* Notice board */}
            <Path d="M104 126l-8 36M196 126l8 36M100 146h100" />
            <Rect x={76} y={30} width={148} height={96} rx={6} fill={colours.muted} />
            <Rect x={88} y={44} width={54} height={68} rx={2} fill={colours.background} transform="rotate(-3 115 78)" />
            <Circle cx={115} cy={70} r={11} stroke={colours.accent} />
            <Path d="M115 70v6M115 64.5v.1" stroke={colours.accent} strokeWidth={2.5} />
            <Path d="M99 92l33-2M99 101l22-1" />
            <Rect x={156} y={42} width={54} height={32} rx={2} fill={colours.background} transform="rotate(4 183 58)" />
            <Path d="M165 56l34 2M165 64l20 1" />
            <Rect
                x={160}
                y={84}
                width={40}
                height={32}
                rx={2}
                fill={colours.background}
                transform="rotate(-4 180 100)"
            />
            <Path d="M169 100l22-2M169 107l14-1" />
            <Circle cx={113} cy={45} r={3} fill={colours.foreground} />
            <Circle cx={184} cy={43} r={3} fill={colours.foreground} />
            <Circle cx={179} cy={85} r={3} fill={colours.foreground} />
            <FloorPlant x={252} y={162} colours={colours} />
            <BookStack x={54} y={162} colours={colours} />
        </>
    );
}

export function ReviewDrawing({ colours }: DrawingProps) {
    return (
        <>
            {/* Signed report */}
            <Rect x={92} y={34} width={76} height={120} rx={4} fill={colours.muted} transform="rotate(-7 136 94)" />
            <Path
                d="M108 30h62l22 22v106a4 4 0 0 1-4 4h-80a4 4 0 0 1-4-4V34a4 4 0 0 1 4-4z"
                fill={colours.background}
            />
            <Path d="M170 30v22h22z" fill={colours.muted} />
            <Path d="M117 50h34" strokeWidth={4} />
            <Path d="M117 72l3 3 6-7M117 90l3 3 6-7M117 108l3 3 6-7M134 72h42M134 90h32M134 108h38M117 148h60" />
            <Path
                d="M119 141c10-8 14-19 9-18-6 2-4 22 3 17 6-5 6-8 8-4s6 3 10-1c3 6 12 4 20 2"
                stroke={colours.accent}
            />
            {/* Stamp */}
            <Path d="M222 142c3-10 2-16-1-22h16c-3 6-4 12-1 22z" fill={colours.muted} />
            <Circle cx={229} cy={113} r={11} fill={colours.foreground} />
            <Path d="M208 156v-8a6 6 0 0 1 6-6h30a6 6 0 0 1 6 6v8z" fill={colours.background} />
            <Rect x={211} y={156} width={36} height={6} rx={1} fill={colours.foreground} />
            <PottedPlant x={56} y={162} colours={colours} />
        </>
    );
}

export function ActionsDrawing({ colours }: DrawingProps) {
    return (
        <>
            {/* Spanner, screwdriver and ruler */}
            <Path
                d="M120 112V72c-13-6-13-26-1-32v14l6 4 6-4V40c12 6 12 26-1 32v40z"
                fill={colours.background}
                transform="rotate(-14 125 110)"
            />
            <Path d="M152 82V42M152 44l-2-6 2-6 2 6z" strokeWidth={3} />
            <Rect x={145} y={74} width={14} height={42} rx={6} fill={colours.foreground} />
            <Rect
                x={174}
                y={52}
                width={16}
                height={66}
                rx={2}
                fill={colours.background}
                transform="rotate(14 182 110)"
            />
            <Path d="M174 62h7M174 72h4M174 82h7M174 92h4" transform="rotate(14 182 110)" />
            {/* Toolbox */}
            <Rect x={94} y={110} width={116} height={52} rx={6} fill={colours.muted} />
            <Rect x={89} y={104} width={126} height={14} rx={4} fill={colours.background} />
            <Rect x={136} y={130} width={32} height={14} rx={7} fill={colours.background} />
            <Path d="M214 50l6 6 12-14" stroke={colours.accent} strokeWidth={3} />
            <Mug x={238} y={162} colours={colours} />
            <PottedPlant x={54} y={162} colours={colours} />
        </>
    );
}

export function HistoryDrawing({ colours }: DrawingProps) {
    return (
        <>
            {/* Filing cabinet */}
            <Rect x={88} y={50} width={70} height={106} rx={4} fill={colours.background} />
            <Rect x={96} y={58} width={54} height={26} rx={2} fill={colours.muted} />
            <Rect x={96} y={122} width={54} height={26} rx={2} fill={colours.muted} />
            <Path d="M116 69h14M116 133h14M96 156v6M150 156v6" />
            <Path d="M98 100V86h16l4 5h30v9z" fill={colours.background} />
            <Rect x={91} y={97} width={64} height={23} rx={2} fill={colours.foreground} />
            <Path d="M116 107h14" stroke={colours.background} />
            <PottedPlant x={122} y={50} colours={colours} />
            {/* Clock */}
            <Circle cx={204} cy={92} r={28} fill={colours.background} />
            <Path d="M204 74v18l12 8" strokeWidth={3} />
            <Path d="M204 113v2M181 92h2M225 92h2" />
            <Path d="M194 54a39 39 0 0 1 38 66" stroke={colours.accent} strokeDasharray="2 7" />
            <Path d="M198 47l-8 8 10 5" stroke={colours.accent} />
            <BookStack x={204} y={162} colours={colours} />
        </>
    );
}
