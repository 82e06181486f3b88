import { COLOURS } from './colours';

const NEUTRAL_SURFACES = ['background', 'card', 'muted'];
const TEXT_TOKENS = ['foreground', 'mutedForeground', 'accent', 'danger', 'warning', 'success'];
const TEXT_AND_SURFACE_PAIRS = [
    ...TEXT_TOKENS.flatMap(text => NEUTRAL_SURFACES.map(surface => [text, surface])),
    ...['danger', 'warning', 'success'].map(text => [text, `${text}Surface`]),
    ['background', 'foreground'],
    ['mutedInverse', 'foreground'],
    ['onDangerSolid', 'dangerSolid'],
];

function getLuminance(hexColour) {
    const [red, green, blue] = hexColour
        .match(/\w\w/g)
        .map(hex => parseInt(hex, 16) / 255)
        .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(['light', 'dark'])('the %s scheme', scheme => {
    it.each(TEXT_AND_SURFACE_PAIRS)('has a contrast of at least 4.5 for %s on %s', (text, surface) => {
        const luminances = [text, surface].map(token => getLuminance(COLOURS[scheme][token]) + 0.05);
        expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
    });
});
