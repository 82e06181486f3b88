import type { FieldDescriptions } from '@features/editors/ConflictChoices';
import { EditorScreen } from '@features/editors/EditorScreen';
import {
    countDaysOff,
    findInvalidFollowUpDate,
    incidentFollowUpSchema,
    incidentReportStatusSchema,
    TEXT_LIMITS,
    type Incident,
    type IncidentFollowUp,
    type IncidentReportStatus,
} from '@nookwell/contract';
import { useScreenEditor } from '@shared/hooks/editors/use-screen-editor';
import { followUpApi, useIncidentToday } from '@shared/hooks/incidents/use-incidents';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import {
    Choice,
    ChoiceGroup,
    FieldError,
    FormTextField,
    Hint,
    RowGroup,
    SectionHeading,
    SwitchRow,
    Text,
} from '@shared/ui';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeRow } from './DateTimeRow';

type DateField = 'firstDayOff' | 'lastDayOff' | 'reportedOn';

function createFormSchema({ calendarDate }: Incident) {
    return incidentFollowUpSchema
        .transform(values =>
            // The form hides these fields for another status.
            values.reportStatus === 'reported'
                ? values
                : { ...values, reportedOn: null, reportMethod: null, reportReference: null }
        )
        .superRefine((values, context) => {
            const field = findInvalidFollowUpDate(values, calendarDate);
            if (field) context.addIssue({ code: 'custom', path: [field], message: `${field} is out of order` });
        });
}

function getFormValues(incident: Incident) {
    const { firstDayOff, lastDayOff, reportStatus, reportedOn } = incident;
    return {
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
    const { formatDate } = useFormatters();
    const today = useIncidentToday(incident);
    const { calendarDate } = incident;
    const editor = useScreenEditor({
        record: incident,
        api: followUpApi,
        schema: createFormSchema(incident),
        getValues: getFormValues,
        savedMessage: t('followUp.saved'),
    });
    const { control, setValue, trigger, formState } = editor.form;
    const [firstDayOff = null, lastDayOff = null, reportStatus, reportedOn] = useWatch({
        control,
        name: ['firstDayOff', 'lastDayOff', 'reportStatus', 'reportedOn'],
    });

    const formatOptionalDate = (date: string | null) => (date ? formatDate(date) : '');
    const fields: FieldDescriptions<IncidentFollowUp> = {
        firstDayOff: { label: t('fields.firstDayOff'), format: formatOptionalDate },
        lastDayOff: { label: t('fields.lastDayOff'), format: formatOptionalDate },
        cause: { label: t('fields.cause') },
        actionTaken: { label: t('fields.actionTaken') },
        reportStatus: { label: t('fields.reportStatus'), format: status => t(`reportStatus.${status}`) },
        reportedOn: { label: t('fields.reportedOn'), format: formatOptionalDate },
        reportMethod: { label: t('fields.reportMethod') },
        reportReference: { label: t('fields.reportReference') },
    };

    function setDate(name: DateField, date: string | null) {
        setValue(name, date, { shouldDirty: true });
        if (formState.isSubmitted) void trigger();
    }

    function toggleAbsence(hasAbsence: boolean) {
        setDate('firstDayOff', hasAbsence ? calendarDate : null);
        setDate('lastDayOff', null);
    }

    function setReportStatus(status: IncidentReportStatus) {
        setValue('reportStatus', status, { shouldDirty: true });
        if (status === 'reported' && !reportedOn) setDate('reportedOn', today);
    }

    const renderDateRow = (name: DateField, value: string, minimum: string) => (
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
    const count = countDaysOff({ calendarDate, firstDayOff, lastDayOff }, today);

    return (
        <EditorScreen title={t('followUp.title')} editor={editor} fields={fields}>
            <Text variant="heading">{incident.personName}</Text>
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
                        onValueChange={hasReturned => setDate('lastDayOff', hasReturned ? today : null)}
                    />
                ) : null}
                {lastDayOff ? renderDateRow('lastDayOff', lastDayOff, firstDayOff ?? calendarDate) : null}
            </RowGroup>
            {renderDateError('firstDayOff')}
            {renderDateError('lastDayOff')}
            {renderTextField('cause', true)}
            {renderTextField('actionTaken', true)}
            <Hint icon="file-text" text={t('followUp.exportNotice')} />
            <SectionHeading title={t('fields.reportStatus')} />
            <ChoiceGroup label={t('fields.reportStatus')}>
                {incidentReportStatusSchema.options.map(status => (
                    <Choice
                        key={status}
                        label={t(`reportStatus.${status}`)}
                        isSelected={status === reportStatus}
                        onPress={() => setReportStatus(status)}
                    />
                ))}
            </ChoiceGroup>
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
