import type { FieldDescriptions } from '@features/editors/ConflictChoices';
import { EditorScreen } from '@features/editors/EditorScreen';
import {
    addCalendarDays,
    countDaysOff,
    findInvalidFollowUpDate,
    getCalendarDate,
    getIncidentTime,
    incidentFollowUpSchema,
    incidentKindSchema,
    incidentReportStatusSchema,
    TEXT_LIMITS,
    type Incident,
    type IncidentFollowUp,
    type IncidentReportStatus,
} from '@nookwell/contract';
import { useScreenEditor } from '@shared/hooks/editors/use-screen-editor';
import { followUpApi } from '@shared/hooks/incidents/use-incidents';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useCurrentTime } from '@shared/hooks/use-current-time';
import {
    FieldError,
    FormTextField,
    Hint,
    Row,
    RowGroup,
    SectionHeading,
    SegmentedControl,
    SwitchRow,
    Text,
} from '@shared/ui';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeRow } from './DateTimeRow';

type DateField = 'calendarDate' | 'firstDayOff' | 'lastDayOff' | 'reportedOn';

function createFormSchema(incident: Incident) {
    return incidentFollowUpSchema
        .required({ kind: true, calendarDate: true, time: true })
        .transform(values =>
            // The form hides these fields for another status.
            values.reportStatus === 'reported'
                ? values
                : { ...values, reportedOn: null, reportMethod: null, reportReference: null }
        )
        .superRefine((values, context) => {
            const field = findInvalidFollowUpDate(incident, values);
            if (field) context.addIssue({ code: 'custom', path: [field], message: `${field} is out of order` });
        });
}

function getFormValues(incident: Incident) {
    const { kind, calendarDate, firstDayOff, lastDayOff, reportStatus, reportedOn } = incident;
    return {
        kind,
        calendarDate,
        time: getIncidentTime(incident),
        firstDayOff,
        lastDayOff,
        cause: incident.cause ?? '',
        actionTaken: incident.actionTaken ?? '',
        reportStatus,
        reportedOn,
        reportMethod: incident.reportMethod ?? '',
        reportReference: incident.reportReference ?? '',
    };
}

export function FollowUpForm({ incident }: { incident: Incident }) {
    const { t } = useTranslation('incidents');
    const { formatDate, formatClockTime } = useFormatters();
    const [isCorrecting, setIsCorrecting] = useState(false);
    const { timezone } = incident;
    const now = useCurrentTime();
    const today = getCalendarDate(now, timezone);
    const editor = useScreenEditor({
        record: incident,
        api: followUpApi,
        schema: createFormSchema(incident),
        getValues: getFormValues,
        savedMessage: t('followUp.saved'),
    });
    const { control, setValue, trigger, formState } = editor.form;
    const [kind, calendarDate, time, firstDayOff = null, lastDayOff = null, reportStatus, reportedOn] = useWatch({
        control,
        name: ['kind', 'calendarDate', 'time', 'firstDayOff', 'lastDayOff', 'reportStatus', 'reportedOn'],
    });

    const formatOptionalDate = (date: string | null) => (date ? formatDate(date) : '');
    const fields: FieldDescriptions<Required<IncidentFollowUp>> = {
        kind: { label: t('fields.kind'), format: value => t(`kind.${value}`) },
        calendarDate: { label: t('fields.occurredOn'), format: formatDate },
        time: { label: t('fields.occurredAt'), format: formatClockTime },
        firstDayOff: { label: t('fields.firstDayOff'), format: formatOptionalDate },
        lastDayOff: { label: t('fields.lastDayOff'), format: formatOptionalDate },
        cause: { label: t('fields.cause') },
        actionTaken: { label: t('fields.actionTaken') },
        reportStatus: { label: t('fields.reportStatus'), format: status => t(`reportStatus.${status}`) },
        reportedOn: { label: t('fields.reportedOn'), format: formatOptionalDate },
        reportMethod: { label: t('fields.reportMethod') },
        reportReference: { label: t('fields.reportReference') },
    };

    function setDate(name: DateField | 'time', value: string | null) {
        setValue(name, value, { shouldDirty: true });
        if (formState.isSubmitted) void trigger();
    }

    function toggleAbsence(hasAbsence: boolean) {
        setDate('firstDayOff', hasAbsence ? calendarDate : null);
        setDate('lastDayOff', null);
    }

    function toggleReturn(hasReturned: boolean) {
        const yesterday = addCalendarDays(today, -1);
        const defaultDate = firstDayOff && firstDayOff > yesterday ? firstDayOff : yesterday;
        setDate('lastDayOff', hasReturned ? defaultDate : null);
    }

    function setReportStatus(status: IncidentReportStatus) {
        setValue('reportStatus', status, { shouldDirty: true });
        if (status === 'reported' && !reportedOn) setDate('reportedOn', today);
    }

    const renderDateRow = (name: DateField, value: string, minimum?: string) => (
        <DateTimeRow
            mode="date"
            label={fields[name].label}
            value={value}
            minimum={minimum}
            onChange={date => setDate(name, date)}
        />
    );
    const renderDateError = (name: DateField) => (
        <FieldError message={formState.errors[name] && t(`followUp.invalid.${name}`)} />
    );
    const renderTextField = (name: keyof IncidentFollowUp, isMultiline: boolean) => (
        <FormTextField
            control={control}
            name={name}
            label={fields[name].label}
            multiline={isMultiline}
            maxCharacters={isMultiline ? TEXT_LIMITS.note : TEXT_LIMITS.title}
        />
    );
    const count = countDaysOff({ calendarDate, timezone, firstDayOff, lastDayOff }, now);

    return (
        <EditorScreen title={t('followUp.title')} editor={editor} fields={fields}>
            <Text variant="subheading">{incident.personName}</Text>
            <Hint icon="file-text" text={t('followUp.exportNotice')} />
            {isCorrecting ? (
                <>
                    <SegmentedControl
                        label={fields.kind.label}
                        options={incidentKindSchema.options.map(value => ({ value, label: t(`kind.${value}`) }))}
                        value={kind}
                        onChange={value => setValue('kind', value, { shouldDirty: true })}
                    />
                    <RowGroup footer={t('followUp.correctionHint', { timezone })}>
                        {renderDateRow('calendarDate', calendarDate)}
                        <DateTimeRow
                            mode="time"
                            label={fields.time.label}
                            value={time}
                            onChange={value => setDate('time', value)}
                        />
                    </RowGroup>
                </>
            ) : (
                <RowGroup>
                    <Row
                        title={`${t(`kind.${kind}`)} · ${formatDate(calendarDate)}`}
                        subtitle={t('followUp.correct')}
                        onPress={() => setIsCorrecting(true)}
                    />
                </RowGroup>
            )}
            {renderDateError('calendarDate')}
            <RowGroup footer={firstDayOff ? t('followUp.counted', { days: t('dayCount', { count }) }) : undefined}>
                <SwitchRow
                    title={t('followUp.hasAbsence')}
                    value={Boolean(firstDayOff)}
                    onValueChange={toggleAbsence}
                />
                {firstDayOff ? renderDateRow('firstDayOff', firstDayOff, calendarDate) : null}
                {firstDayOff ? (
                    <SwitchRow
                        title={t('followUp.hasReturned')}
                        value={Boolean(lastDayOff)}
                        onValueChange={toggleReturn}
                    />
                ) : null}
                {lastDayOff ? renderDateRow('lastDayOff', lastDayOff, firstDayOff ?? calendarDate) : null}
            </RowGroup>
            {renderDateError('firstDayOff')}
            {renderDateError('lastDayOff')}
            {renderTextField('cause', true)}
            {renderTextField('actionTaken', true)}
            <SectionHeading title={t('fields.reportStatus')} />
            <SegmentedControl
                label={fields.reportStatus.label}
                options={incidentReportStatusSchema.options.map(value => ({
                    value,
                    label: t(`reportStatus.${value}`),
                }))}
                value={reportStatus}
                onChange={setReportStatus}
            />
            {reportStatus === 'reported' && (
                <>
                    <RowGroup>{renderDateRow('reportedOn', reportedOn ?? today, calendarDate)}</RowGroup>
                    {renderDateError('reportedOn')}
                    {renderTextField('reportMethod', false)}
                    {renderTextField('reportReference', false)}
                </>
            )}
        </EditorScreen>
    );
}
