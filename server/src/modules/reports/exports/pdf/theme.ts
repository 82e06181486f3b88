import type { RiskColour } from '@nookwell/contract';

// Lengths are in points. The colours are those of the app's light scheme.

export const PAGE = { width: 595.28, height: 841.89, margin: 48, bottomMargin: 64 };
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;

export const COLOURS = { foreground: '#1F2021', mutedForeground: '#62615E', card: '#F4F3F0', rule: '#E6E2DB' };

export const STATUS_COLOURS: Record<RiskColour, { text: string; surface: string }> = {
    red: { text: '#B8291F', surface: '#FBE9E6' },
    amber: { text: '#8A5200', surface: '#FCEFD6' },
    green: { text: '#1B6E41', surface: '#E2F2E7' },
};

export type FontWeight = 'medium' | 'bold';
export type TextStyle = { size: number; lineHeight: number; weight: FontWeight; colour: string };

export const TEXT_STYLES = {
    title: { size: 24, lineHeight: 31, weight: 'bold', colour: COLOURS.foreground },
    subtitle: { size: 16, lineHeight: 24, weight: 'medium', colour: COLOURS.mutedForeground },
    heading: { size: 15, lineHeight: 21, weight: 'bold', colour: COLOURS.foreground },
    subheading: { size: 11.5, lineHeight: 17, weight: 'bold', colour: COLOURS.foreground },
    body: { size: 9.5, lineHeight: 14.5, weight: 'medium', colour: COLOURS.foreground },
    label: { size: 9.5, lineHeight: 14.5, weight: 'medium', colour: COLOURS.mutedForeground },
    caption: { size: 8, lineHeight: 13, weight: 'medium', colour: COLOURS.mutedForeground },
    badge: { size: 8, lineHeight: 17, weight: 'bold', colour: COLOURS.foreground },
} satisfies Record<string, TextStyle>;
