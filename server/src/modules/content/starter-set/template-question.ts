import type { DrawingName } from '@nookwell/contract';
import type { GuideName } from './template-guides.ts';

type GreenOption = { label: string; riskColour: 'green'; riskTitle: string };

type RiskOption = {
    label: string;
    riskColour: 'amber' | 'red';
    severity: 1 | 2 | 3 | 4 | 5;
    riskTitle: string;
    advice: string;
    guideNames: GuideName[];
};

/**
 * The index of the green option varies between questions, so that the order does not reveal the colour. Each text is
 * also its own key in `translations/<language>/<section>.json`.
 */
export type TemplateQuestion = {
    text: string;
    drawing?: DrawingName;
    isOptional?: true;
    /** Release 1.1.0 did not have it. */
    isAddition?: true;
    options: (GreenOption | RiskOption)[];
};
