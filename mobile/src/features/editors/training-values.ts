import { trainingInputSchema, type TrainingInput, type TrainingItem } from '@nookwell/contract';
import { parseIntegerInput } from '@shared/lib/parse-integer-input';
import * as z from 'zod';

/** Holds the fields of both types, so that switching the type loses no text. */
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
