const SHARED_COLOURS = {
    dangerSolid: '#B8291F',
    onDangerSolid: '#FFFFFF',
    chartRed: '#DB4437',
    chartAmber: '#E9A123',
    chartGreen: '#35A066',
};

const LIGHT_COLOURS = {
    background: '#FFFFFF',
    card: '#F4F3F0',
    muted: '#E6E2DB',
    foreground: '#1F2021',
    mutedForeground: '#62615E',
    /** Secondary text on a `foreground` surface. */
    mutedInverse: '#CFCDC8',
    accent: '#0A66A8',
    danger: '#B8291F',
    dangerSurface: '#FBE9E6',
    warning: '#8A5200',
    warningSurface: '#FCEFD6',
    success: '#1B6E41',
    successSurface: '#E2F2E7',
    scrim: '#00000066',
    ...SHARED_COLOURS,
};

export type ColourToken = keyof typeof LIGHT_COLOURS;
export type ColourTable = Record<ColourToken, string>;
export type ColourScheme = 'light' | 'dark';

const DARK_COLOURS: ColourTable = {
    background: '#000000',
    card: '#1C1C1B',
    muted: '#2E2D2B',
    foreground: '#F7F6F3',
    mutedForeground: '#A6A49F',
    mutedInverse: '#4A4947',
    accent: '#6CB8F0',
    danger: '#FF8F82',
    dangerSurface: '#3B1714',
    warning: '#F4BC5C',
    warningSurface: '#382809',
    success: '#72D39A',
    successSurface: '#11301E',
    scrim: '#3A3937B3',
    ...SHARED_COLOURS,
};

export const COLOURS: Record<ColourScheme, ColourTable> = { light: LIGHT_COLOURS, dark: DARK_COLOURS };

/** Converts a token to its Tailwind and CSS variable name: `mutedForeground` to `muted-foreground`. */
export function getColourName(token: string): string {
    return token.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);
}
