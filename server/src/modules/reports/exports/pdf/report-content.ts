import type { Language, RiskColour } from '@nookwell/contract';

export type Badge = { text: string; colour: RiskColour };
export type Field = { label: string; value: string; isGroupStart?: boolean };
export type Tile = Field & { colour?: RiskColour };

export type CardBlock = { type: 'card'; title: string; caption: string; badge?: Badge; fields: Field[] };
export type RowBlock = { type: 'row'; text: string; value: string; badge?: Badge };
export type TableRowBlock = { type: 'tableHeader' | 'tableRow'; text: string; values: string[] };
/** `share` is the filled part of the bar, from 0 to 1. */
export type BarBlock = { type: 'bar'; text: string; share: number; values: string[] };

export type Block =
    | { type: 'heading' | 'subheading' | 'paragraph'; text: string }
    | { type: 'tiles'; tiles: Tile[] }
    | { type: 'fields'; fields: Field[] }
    | CardBlock
    | RowBlock
    | TableRowBlock
    | BarBlock;

/** Translated plain text, which is all that the worker thread receives. */
export type ReportContent = {
    language: Language;
    title: string;
    subtitle: string;
    blocks: Block[];
    footer: string;
};
