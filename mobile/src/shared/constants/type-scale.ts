export const MAX_FONT_SCALE = 2;

/**
 * Sizes in points. As in the platforms' own type scales, large styles grow less than body text with the phone's
 * text size: `maxScale` is the limit.
 */
export const TYPE_SCALE = {
    figure: { fontSize: 32, lineHeight: 40, maxScale: 1.5 },
    heading: { fontSize: 28, lineHeight: 34, maxScale: 1.5 },
    subheading: { fontSize: 24, lineHeight: 31, maxScale: 1.6 },
    header: { fontSize: 20, lineHeight: 26, maxScale: 1.8 },
    navigation: { fontSize: 20, lineHeight: 26, maxScale: 1.4 },
    title: { fontSize: 17, lineHeight: 23, maxScale: MAX_FONT_SCALE },
    body: { fontSize: 16, lineHeight: 22, maxScale: MAX_FONT_SCALE },
    label: { fontSize: 15, lineHeight: 20, maxScale: MAX_FONT_SCALE },
    caption: { fontSize: 14, lineHeight: 20, maxScale: MAX_FONT_SCALE },
    footnote: { fontSize: 13, lineHeight: 18, maxScale: MAX_FONT_SCALE },
    indicator: { fontSize: 13, lineHeight: 18, maxScale: 1.5 },
} as const;
