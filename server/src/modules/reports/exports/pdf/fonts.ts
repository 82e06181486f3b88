import { readFileSync } from 'node:fs';
import { create, type Font } from 'fontkit';
import type { FontWeight } from './theme.ts';

const PRIMARY_FONT_PATHS: Record<FontWeight, string> = {
    medium: '@expo-google-fonts/manrope/500Medium/Manrope_500Medium.ttf',
    bold: '@expo-google-fonts/manrope/700Bold/Manrope_700Bold.ttf',
};

// Tried in order, and read on first use, so the large fonts come last. Noto Sans includes Devanagari, and
// Noto Sans SC includes traditional Chinese and Japanese.
const FALLBACK_FONT_PATHS = [
    '@expo-google-fonts/noto-sans/500Medium/NotoSans_500Medium.ttf',
    '@expo-google-fonts/noto-sans-arabic/500Medium/NotoSansArabic_500Medium.ttf',
    '@expo-google-fonts/noto-sans-hebrew/500Medium/NotoSansHebrew_500Medium.ttf',
    '@expo-google-fonts/noto-sans-bengali/500Medium/NotoSansBengali_500Medium.ttf',
    '@expo-google-fonts/noto-sans-tamil/500Medium/NotoSansTamil_500Medium.ttf',
    '@expo-google-fonts/noto-sans-thai/500Medium/NotoSansThai_500Medium.ttf',
    '@expo-google-fonts/noto-emoji/500Medium/NotoEmoji_500Medium.ttf',
    '@expo-google-fonts/noto-sans-sc/500Medium/NotoSansSC_500Medium.ttf',
    '@expo-google-fonts/noto-sans-kr/500Medium/NotoSansKR_500Medium.ttf',
];

// Manrope's ligatures change users' text, such as (c) to ©, and triple the time of shaping.
// pdfkit hands `features` to fontkit, which also takes an object that switches features off.
const PRIMARY_FONT_OPTIONS = { features: { liga: false, calt: false } } as object;

const PRINTABLE_ASCII = /^[ -~]$/;

export type LoadedFont = { bytes: Buffer; face: Font; options: PDFKit.Mixins.TextOptions };

const loadedFonts = new Map<string, LoadedFont>();

function loadFont(path: string): LoadedFont {
    let font = loadedFonts.get(path);
    if (!font) {
        const bytes = readFileSync(new URL(import.meta.resolve(path)));
        const options = FALLBACK_FONT_PATHS.includes(path) ? {} : PRIMARY_FONT_OPTIONS;
        font = { bytes, face: create(bytes) as Font, options };
        loadedFonts.set(path, font);
    }
    return font;
}

/** The first font with a glyph for every visible code point of `grapheme`. */
export function findFont(grapheme: string, weight: FontWeight): LoadedFont | undefined {
    if (PRINTABLE_ASCII.test(grapheme)) return getPrimaryFont(weight);
    const visibleText = grapheme.replace(/\p{Default_Ignorable_Code_Point}/gu, '');
    const codePoints = Array.from(visibleText, character => character.codePointAt(0)!);
    const path = [PRIMARY_FONT_PATHS[weight], ...FALLBACK_FONT_PATHS].find(fontPath =>
        codePoints.every(codePoint => loadFont(fontPath).face.hasGlyphForCodePoint(codePoint))
    );
    return path === undefined ? undefined : loadFont(path);
}

export function getPrimaryFont(weight: FontWeight): LoadedFont {
    return loadFont(PRIMARY_FONT_PATHS[weight]);
}
