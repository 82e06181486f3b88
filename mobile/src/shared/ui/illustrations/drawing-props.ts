import type { ColourTable } from '@shared/constants/colours';

/** A drawing uses a 300 × 170 view box with the floor at y = 162, and inherits a 2-unit `foreground` stroke. */
export interface DrawingProps {
    colours: ColourTable;
}

/** One frame of an animation that repeats. */
export interface SceneProps extends DrawingProps {
    /** The elapsed fraction of the cycle, from 0 to 1. */
    phase: number;
    /** How far the movement has gone, from 0 to 1. */
    progress: number;
}
