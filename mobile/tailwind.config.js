const path = require('node:path');
const defaultTheme = require('tailwindcss/defaultTheme');
const { COLOURS, getColourName } = require('./src/shared/constants/colours.ts');
const { FONT_FAMILIES } = require('./src/shared/constants/font-families.ts');

// ThemeScope sets the variables for the active scheme, so no class needs a `dark:` variant.
const colourNames = Object.keys(COLOURS.light).map(getColourName);
const colors = Object.fromEntries(colourNames.map(name => [name, `var(--${name})`]));

// Spacing is in px and type in rem: the text size setting scales the type only.
const spacingSteps = [...Object.keys(defaultTheme.spacing).filter(step => step !== 'px'), 4.5, 13];
const spacing = Object.fromEntries(spacingSteps.map(step => [step, `${step * 4}px`]));

function createFontSize(sizePx, lineHeightPx) {
    return [`${sizePx / 16}rem`, `${lineHeightPx / 16}rem`];
}

/** @type {import('tailwindcss').Config} */
module.exports = {
    content: [path.join(__dirname, '{app,src}/**/*.{ts,tsx}')],
    presets: [require('nativewind/preset')],
    darkMode: 'class',
    corePlugins: { fontWeight: false },
    theme: {
        colors: { transparent: 'transparent', ...colors },
        spacing: { px: '1px', ...spacing },
        fontSize: {
            figure: createFontSize(32, 40),
            heading: createFontSize(28, 34),
            subheading: createFontSize(24, 31),
            header: createFontSize(20, 26),
            title: createFontSize(17, 23),
            body: createFontSize(16, 22),
            label: createFontSize(15, 20),
            caption: createFontSize(14, 20),
            footnote: createFontSize(13, 18),
        },
        extend: {
            fontFamily: FONT_FAMILIES,
            borderRadius: { card: '24px', input: '18px' },
        },
    },
};
