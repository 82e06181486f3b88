import {
    findDrawingName,
    type Question,
    type QuestionInput,
    type questionInputSchema,
    type RiskColour,
} from '@nookwell/contract';
import type { UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';

export type QuestionFormApi = UseFormReturn<QuestionInput, unknown, z.output<typeof questionInputSchema>>;
export type OptionValues = QuestionInput['options'][number];

export const DEFAULT_SEVERITIES: Record<RiskColour, number> = { green: 1, amber: 2, red: 4 };

export function createOptionValues(riskColour: RiskColour): OptionValues {
    return {
        label: '',
        riskColour,
        severity: DEFAULT_SEVERITIES[riskColour],
        riskTitle: '',
        advice: '',
        trainingIds: [],
    };
}

export function createQuestionValues(question: Question | undefined): QuestionInput {
    if (!question) {
        return {
            section: 'desk',
            text: '',
            required: true,
            isConfidential: false,
            drawing: null,
            options: [createOptionValues('green'), createOptionValues('amber')],
        };
    }
    const { section, text, required, isConfidential, options } = question;
    return {
        section,
        text,
        required,
        isConfidential,
        // An unknown name becomes undefined, which a save leaves as it is.
        drawing: question.drawing === null ? null : findDrawingName(question.drawing),
        options: options.map(option => ({ ...option, riskTitle: option.riskTitle ?? '', advice: option.advice ?? '' })),
    };
}
