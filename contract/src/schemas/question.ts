import * as z from 'zod';
import { COUNT_LIMITS, TEXT_LIMITS } from '../limits.ts';
import { idSchema, localIdSchema, riskColourSchema, timestampSchema } from './common.ts';
import { drawingInputSchema, storedNameSchema } from './drawing.ts';
import { allowBlank, createLineSchema, createParagraphSchema } from './text.ts';
import { versionInputSchema, versionSchema } from './version.ts';

const WORKSTATION_SECTIONS = ['desk', 'chair', 'screen', 'lighting', 'electrical', 'fire'] as const;

/** An organisation may also name sections of its own. */
export const STANDARD_SECTIONS = [...WORKSTATION_SECTIONS, 'wellbeing'] as const;
export type StandardSection = (typeof STANDARD_SECTIONS)[number];

export function isStandardSection(section: string): section is StandardSection {
    return (STANDARD_SECTIONS as readonly string[]).includes(section);
}

/** The default of `isConfidential` for a question in `section`. */
export function isConfidentialByDefault(section: string): boolean {
    return !(WORKSTATION_SECTIONS as readonly string[]).includes(section);
}

export const sectionSchema = createLineSchema(TEXT_LIMITS.section)
    .min(1)
    .overwrite(section => (isStandardSection(section.toLowerCase()) ? section.toLowerCase() : section));

const optionSchema = z.object({
    id: z.string(),
    label: z.string(),
    riskColour: riskColourSchema,
    severity: z.int(),
    riskTitle: z.string().nullable(),
    advice: z.string().nullable(),
    trainingIds: z.array(z.string()),
});
export type Option = z.infer<typeof optionSchema>;

export const questionSchema = z.object({
    id: z.string(),
    orgId: z.string(),
    section: z.string(),
    text: z.string(),
    order: z.int(),
    required: z.boolean(),
    retired: z.boolean(),
    /** Exports only count its answers, except for an access request. A cached copy without it promises nothing. */
    isConfidential: z.boolean().default(false),
    /** A `DrawingName`, or null for the drawing of `section`. */
    drawing: storedNameSchema,
    options: z.array(optionSchema),
    createdAt: timestampSchema,
    version: versionSchema,
});
export type Question = z.infer<typeof questionSchema>;

const optionInputSchema = z
    .object({
        /** Set for an existing option, so that drafts that chose it stay valid. */
        id: idSchema.optional(),
        label: createLineSchema(TEXT_LIMITS.optionLabel).min(1),
        riskColour: riskColourSchema,
        severity: z.int().min(1).max(5),
        riskTitle: allowBlank(createLineSchema(TEXT_LIMITS.title)),
        advice: allowBlank(createParagraphSchema(TEXT_LIMITS.advice)),
        trainingIds: z.array(idSchema).max(COUNT_LIMITS.trainingItemsPerOption).default([]),
    })
    .refine(option => option.riskColour === 'green' || option.riskTitle !== null, {
        path: ['riskTitle'],
        message: 'riskTitle is required when riskColour is amber or red',
    });

export const questionInputSchema = z.object({
    section: sectionSchema,
    text: createLineSchema(TEXT_LIMITS.questionText).min(1),
    required: z.boolean(),
    /** If omitted: the default of `section`, but a confidential question stays confidential. */
    isConfidential: z.boolean().optional(),
    drawing: drawingInputSchema,
    options: z.array(optionInputSchema).min(2).max(COUNT_LIMITS.optionsPerQuestion),
});
export type QuestionInput = z.input<typeof questionInputSchema>;

export const questionCreationSchema = questionInputSchema.extend({ localId: localIdSchema.optional() });
export const questionUpdateSchema = questionInputSchema.extend({ version: versionInputSchema });
