import type { ColourTable } from '@shared/constants/colours';

/** A drawing uses a 300 × 170 view box with the floor at y = 162, and inherits a 2-unit `foreground` stroke. */
export interface DrawingProps {
    colours: ColourTable;
}
