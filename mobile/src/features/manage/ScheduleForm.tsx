import { EditorScreen } from '@features/editors/EditorScreen';
import { checkInScheduleInputSchema } from '@nookwell/contract';
import { useDeviceServices } from '@shared/context/device-services';
import { useCloseEditor } from '@shared/hooks/editors/use-close-editor';
import { useEditorForm } from '@shared/hooks/editors/use-editor-form';
import { useLanguage } from '@shared/hooks/locale/use-language';
import { useSaveSchedule } from '@shared/hooks/manage/use-organisation-mutations';
import { useMe } from '@shared/hooks/session';
import { getTimeZoneCity } from '@shared/lib/time-zones';
import { FieldError, Row, RowGroup, SectionHeading, SwitchRow } from '@shared/ui';
import { Illustration } from '@shared/ui/illustrations';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PromptPreview } from './PromptPreview';
import { TimeZoneSheet } from './TimeZoneSheet';
import { WeekdayPicker } from './WeekdayPicker';

const EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

export function ScheduleForm() {
    const { t } = useTranslation('manage');
    const language = useLanguage();
    const { DateTimeInput } = useDeviceServices();
    const { checkInSchedule } = useMe().organisation;
    const form = useEditorForm(checkInScheduleInputSchema, checkInSchedule, {
        weekdays: t('schedule.noWeekdays'),
        timezone: t('timeZone.unsupported'),
    });
    const {
        control,
        setValue,
        formState: { errors, isDirty },
    } = form;
    const closeEditor = useCloseEditor(isDirty);
    const saveMutation = useSaveSchedule();
    const [enabled, time, weekdays, timezone] = useWatch({
        control,
        name: ['enabled', 'time', 'weekdays', 'timezone'],
    });
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    return (
        <EditorScreen
            title={t('schedule.title')}
            form={form}
            saveMutation={saveMutation}
            onSaved={() => closeEditor(t('schedule.saved'))}
        >
            <Illustration name="checkIns" height={120} />
            <RowGroup>
                <SwitchRow
                    title={t('schedule.enabled')}
                    subtitle={t('schedule.enabledHint')}
                    value={enabled}
                    onValueChange={value => setValue('enabled', value, EDIT_OPTIONS)}
                />
                {enabled && (
                    <Row
                        title={t('schedule.time')}
                        trailing={
                            <DateTimeInput
                                mode="time"
                                label={t('schedule.time')}
                                value={time}
                                onChange={value => setValue('time', value, EDIT_OPTIONS)}
                            />
                        }
                    />
                )}
                <Row
                    title={t('schedule.timeZone')}
                    value={getTimeZoneCity(timezone, language)}
                    onPress={() => setIsSheetOpen(true)}
                />
            </RowGroup>
            <FieldError message={errors.timezone?.message ?? errors.time?.message} />
            {enabled && (
                <>
                    <SectionHeading title={t('schedule.weekdays')} />
                    <WeekdayPicker
                        label={t('schedule.weekdays')}
                        weekdays={weekdays}
                        onChange={value => setValue('weekdays', value, EDIT_OPTIONS)}
                    />
                    <FieldError message={errors.weekdays?.message} />
                    <PromptPreview schedule={{ enabled, time, weekdays, timezone }} />
                </>
            )}
            <TimeZoneSheet
                isOpen={isSheetOpen}
                value={timezone}
                onSelect={value => setValue('timezone', value, EDIT_OPTIONS)}
                onClose={() => setIsSheetOpen(false)}
            />
        </EditorScreen>
    );
}
