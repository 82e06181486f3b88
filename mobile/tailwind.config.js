const path = require('node:path');
const defaultTheme = require('tailwindcss/defaultTheme');
const { COLOURS, getColourName } = require('./src/shared/constants/colours.ts');
const { FONT_FAMILIES } = require('./src/shared/constants/font-families.ts');
const { TYPE_SCALE } = require('./src/shared/constants/type-scale.ts');

// ThemeScope sets the variables for the active scheme, so no class needs a `dark:` variant.
const colourNames = Object.keys(COLOURS.light).map(getColourName);
const colors = Object.fromEntries(colourNames.map(name => [name, `var(--${name})`]));

const spacingSteps = [...Object.keys(defaultTheme.spacing).filter(step => step !== 'px'), 4.5, 13];
const spacing = Object.fromEntries(spacingSteps.map(step => [step, `${step * 4}px`]));

const fontSize = Object.fromEntries(
    Object.entries(TYPE_SCALE).map(([name, style]) => [
        name,
        [`${style.fontSize / 16}rem`, `${style.lineHeight / 16}rem`],
    ])
);

/** @type {import('tailwindcss').Config} */
module.exports = {
    content: [path.join(__dirname, '{app,src}/**/*.{ts,tsx}')],
    presets: [require('nativewind/preset')],
    darkMode: 'class',
    corePlugins: { fontWeight: false },
    theme: {
        colors: { transparent: 'transparent', ...colors },
        spacing: { px: '1px', ...spacing },
        fontSize,
        extend: {
            fontFamily: FONT_FAMILIES,
            borderRadius: { card: '24px', input: '18px' },
        },
    },
};
