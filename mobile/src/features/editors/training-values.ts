import {
    findActivityName,
    findDrawingName,
    trainingInputSchema,
    type TrainingInput,
    type TrainingItem,
} from '@nookwell/contract';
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
        // An unknown name becomes undefined, which a save leaves as it is.
        cover: !item || item.cover === null ? null : findDrawingName(item.cover),
        activity: !item || item.activity === null ? null : findActivityName(item.activity),
    };
}

export const trainingFormSchema = z
    .custom<ReturnType<typeof createTrainingValues>>()
    .transform((values): TrainingInput => ({ ...values, durationMin: parseIntegerInput(values.durationMin) }))
    .pipe(trainingInputSchema);
