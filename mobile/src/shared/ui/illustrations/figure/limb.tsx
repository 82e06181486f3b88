import { Path } from 'react-native-svg';

import { getLimbPath, type Joint } from './geometry';

interface LimbProps {
    chains: readonly (readonly Joint[])[];
    fill: string;
    /** Of the enclosing `Placement`, for which the outline compensates. */
    scale?: number;
}

/** Tapered segments through each of `chains`, with one outline. The second path covers the strokes inside it. */
export function Limb({ chains, fill, scale = 1 }: LimbProps) {
    const path = chains.map(getLimbPath).join('');
    return (
        <>
            <Path d={path} strokeWidth={3.6 / scale} />
            <Path d={path} fill={fill} stroke="none" />
        </>
    );
}
