import { calendarDateSchema, incidentInputSchema, incidentKindSchema, TEXT_LIMITS } from '@nookwell/contract';
import { useSchemaForm } from '@shared/hooks/forms/use-schema-form';
import { Choice, ChoiceGroup, FieldError, FormTextField, RowGroup } from '@shared/ui';
import { isFuture } from 'date-fns/isFuture';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { DateTimeRow } from './DateTimeRow';
import { ReportStepScreen } from './ReportStepScreen';

/** `date` and `time` are in the phone's time zone. */
export function getOccurrenceTime({ date, time }: { date: string; time: string }): Date {
    return parseISO(`${date}T${time}`);
}

const circumstancesSchema = incidentInputSchema
    .pick({ kind: true, location: true })
    .extend({ date: calendarDateSchema, time: z.string() })
    .refine(values => !isFuture(getOccurrenceTime(values)), { path: ['date'] });
export type Circumstances = z.output<typeof circumstancesSchema>;

interface CircumstancesStepProps {
    title: string;
    /** Undefined on the first visit. */
    values: Circumstances | undefined;
    hasOtherInput: boolean;
    onNext: (values: Circumstances) => void;
}

export function CircumstancesStep({ title, values, hasOtherInput, onNext }: CircumstancesStepProps) {
    const { t } = useTranslation('incidents');
    const now = new Date();
    const { control, handleSubmit, formState, trigger } = useSchemaForm(
        circumstancesSchema,
        values ?? { location: '', date: lightFormat(now, 'yyyy-MM-dd'), time: lightFormat(now, 'HH:mm') }
    );
    const { field: kind } = useController({ control, name: 'kind' });
    const { field: date } = useController({ control, name: 'date' });
    const { field: time } = useController({ control, name: 'time' });

    function changeTime(value: string) {
        time.onChange(value);
        if (formState.isSubmitted) void trigger('date');
    }

    return (
        <ReportStepScreen
            title={title}
            heading={t('report.circumstances')}
            stepNumber={1}
            isDirty={hasOtherInput || Object.keys(formState.dirtyFields).length > 0}
            onNext={() => handleSubmit(onNext)()}
        >
            <ChoiceGroup label={t('report.circumstances')}>
                {incidentKindSchema.options.map(option => (
                    <Choice
                        key={option}
                        label={t(`kind.${option}`)}
                        description={t(`kindDescription.${option}`)}
                        isSelected={kind.value === option}
                        onPress={() => kind.onChange(option)}
                    />
                ))}
            </ChoiceGroup>
            <FieldError message={formState.errors.kind && t('report.kindRequired')} />
            <RowGroup>
                <DateTimeRow mode="date" label={t('fields.date')} value={date.value} onChange={date.onChange} />
                <DateTimeRow mode="time" label={t('fields.time')} value={time.value} onChange={changeTime} />
            </RowGroup>
            <FieldError message={formState.errors.date && t('report.invalidTime')} />
            <FormTextField
                control={control}
                name="location"
                label={t('report.location')}
                maxCharacters={TEXT_LIMITS.title}
            />
        </ReportStepScreen>
    );
}
