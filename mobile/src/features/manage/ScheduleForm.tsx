import type { FieldDescriptions } from '@features/editors/ConflictChoices';
import { EditorScreen } from '@features/editors/EditorScreen';
import { checkInScheduleInputSchema, type CheckInSchedule, type Organisation } from '@nookwell/contract';
import { useDeviceServices } from '@shared/context/device-services';
import { useScreenEditor } from '@shared/hooks/editors/use-screen-editor';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useLanguage } from '@shared/hooks/locale/use-language';
import { scheduleApi } from '@shared/hooks/manage/use-organisation-mutations';
import { findSupportedTimeZone, getTimeZoneCity } from '@shared/lib/time-zones';
import { FieldError, Hint, Row, RowGroup, SectionHeading, SwitchRow } from '@shared/ui';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PromptPreview } from './PromptPreview';
import { TimeZoneSheet } from './TimeZoneSheet';
import { WeekdayPicker } from './WeekdayPicker';

const EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

export function ScheduleForm({ organisation }: { organisation: Organisation }) {
    const { t } = useTranslation(['manage', 'prompts']);
    const language = useLanguage();
    const { DateTimeInput } = useDeviceServices();
    const { formatClockTime, formatWeekdays } = useFormatters();
    const editor = useScreenEditor({
        record: organisation,
        api: scheduleApi,
        schema: checkInScheduleInputSchema,
        getValues: ({ checkInSchedule }) => ({
            ...checkInSchedule,
            timezone: findSupportedTimeZone(checkInSchedule.timezone) ?? checkInSchedule.timezone,
        }),
        formatMessages: { weekdays: t('schedule.noWeekdays'), timezone: t('timeZone.unsupported') },
        savedMessage: t('schedule.saved'),
    });
    const {
        control,
        setValue,
        formState: { errors },
    } = editor.form;
    const fields: FieldDescriptions<CheckInSchedule> = {
        enabled: { label: t('schedule.enabled') },
        time: { label: t('schedule.time'), format: formatClockTime },
        weekdays: { label: t('schedule.weekdays'), format: formatWeekdays },
        timezone: { label: t('schedule.timeZone'), format: name => getTimeZoneCity(name, language) },
        isLocalTime: { label: t('prompts:localTime.title') },
    };
    const [enabled, time, weekdays, timezone, isLocalTime = false] = useWatch({
        control,
        name: ['enabled', 'time', 'weekdays', 'timezone', 'isLocalTime'],
    });
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    return (
        <EditorScreen title={t('schedule.title')} editor={editor} fields={fields}>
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
                <SwitchRow
                    title={t('prompts:localTime.title')}
                    subtitle={t(isLocalTime ? 'prompts:localTime.onHint' : 'prompts:localTime.offHint', {
                        city: getTimeZoneCity(timezone, language),
                    })}
                    value={isLocalTime}
                    onValueChange={value => setValue('isLocalTime', value, EDIT_OPTIONS)}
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
                    <PromptPreview schedule={{ enabled, time, weekdays, timezone, isLocalTime }} />
                </>
            )}
            <Hint icon="smartphone" text={t('prompts:updateHint')} />
            <TimeZoneSheet
                isOpen={isSheetOpen}
                value={timezone}
                onSelect={value => setValue('timezone', value, EDIT_OPTIONS)}
                onClose={() => setIsSheetOpen(false)}
            />
        </EditorScreen>
    );
}
