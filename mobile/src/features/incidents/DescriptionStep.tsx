import { incidentInputSchema, TEXT_LIMITS, type IncidentKind } from '@nookwell/contract';
import { useSchemaForm } from '@shared/hooks/forms/use-schema-form';
import { FormNoteField, FormTextField, Hint } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { ReportStepScreen } from './ReportStepScreen';

const descriptionSchema = incidentInputSchema.pick({ description: true, injury: true, equipment: true });
export type DescriptionValues = z.input<typeof descriptionSchema>;

interface DescriptionStepProps {
    title: string;
    kind: IncidentKind;
    values: DescriptionValues;
    /** Receives the values unvalidated, so that going back loses no text. */
    onBack: (values: DescriptionValues) => void;
    onNext: (values: DescriptionValues) => void;
}

export function DescriptionStep({ title, kind, values, onBack, onNext }: DescriptionStepProps) {
    const { t } = useTranslation('incidents');
    const { control, handleSubmit, getValues } = useSchemaForm(descriptionSchema, values);
    // An injury that was typed before the kind changed stays visible, since it is still sent.
    const hasInjuryField = kind === 'injury' || Boolean(values.injury);

    return (
        <ReportStepScreen
            title={title}
            heading={t('report.description')}
            stepNumber={2}
            onBack={() => onBack(getValues())}
            onNext={() => handleSubmit(onNext)()}
        >
            <Hint icon="file-text" text={t('report.exportNotice')} />
            <FormNoteField control={control} name="description" label={t('fields.description')} />
            {hasInjuryField && <FormNoteField control={control} name="injury" label={t('report.injury')} />}
            <FormTextField
                control={control}
                name="equipment"
                label={t('report.equipment')}
                maxCharacters={TEXT_LIMITS.title}
            />
        </ReportStepScreen>
    );
}
