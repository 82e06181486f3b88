import { MAX_FONT_SCALE, TYPE_SCALE } from '@shared/constants/type-scale';
import { Dimensions } from 'react-native';

const SCALE_VARIABLE = '--font-scale';
const MAX_SCALES_BY_SELECTOR = new Map<string, number>(
    Object.entries(TYPE_SCALE).map(([name, { maxScale }]) => [`.text-${name}`, maxScale])
);

let fontScale = 1;

/** Multiplies each font size and line height in rem by `SCALE_VARIABLE`, up to its style's `maxScale`. */
function applyScaleVariable(): void {
    for (const rule of [...document.styleSheets].flatMap(sheet => [...sheet.cssRules])) {
        if (!(rule instanceof CSSStyleRule)) continue;
        const maxScale = MAX_SCALES_BY_SELECTOR.get(rule.selectorText) ?? MAX_FONT_SCALE;
        for (const property of ['font-size', 'line-height']) {
            const size = rule.style.getPropertyValue(property);
            if (!size.endsWith('rem')) continue;
            rule.style.setProperty(property, `calc(${size} * min(var(${SCALE_VARIABLE}), ${maxScale}))`);
        }
    }
}

// React Native Web always reports a fontScale of 1. This listener precedes those of the components.
Dimensions.addEventListener('change', (dimensions: { window: { fontScale: number } }) => {
    dimensions.window.fontScale = fontScale;
});

/** Simulates the system font scale: it scales text but not spacing, and `useWindowDimensions` reports it. */
export function setFontScale(nextFontScale: number): void {
    if (nextFontScale === fontScale) return;
    fontScale = nextFontScale;
    document.documentElement.style.setProperty(SCALE_VARIABLE, String(fontScale));
    applyScaleVariable();
    // A resize emits a change event only if the stored dimensions differ from the measured ones.
    Object.assign(Dimensions.get('window'), { fontScale: 0 });
    window.visualViewport?.dispatchEvent(new Event('resize'));
}
