import { trainingInputSchema, type TrainingInput, type TrainingItem } from '@nookwell/contract';
import { parseIntegerInput } from '@shared/lib/parse-integer-input';
import * as z from 'zod';

/** Includes the fields of both types, so that a change of `type` preserves their values. */
export function createTrainingValues(item: TrainingItem | undefined) {
    return {
        type: item?.type ?? 'guide',
        title: item?.title ?? '',
        videoUrl: item?.videoUrl ?? '',
        markdown: item?.markdown ?? '',
        durationMin: String(item?.durationMin ?? ''),
    };
}

export const trainingFormSchema = z
    .custom<ReturnType<typeof createTrainingValues>>()
    .transform((values): TrainingInput => ({ ...values, durationMin: parseIntegerInput(values.durationMin) }))
    .pipe(trainingInputSchema);
