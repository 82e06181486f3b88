import { DateTimeRow } from '@features/incidents/DateTimeRow';
import { getCalendarDate } from '@nookwell/contract';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import type { ExportMutation } from '@shared/hooks/exports/use-export';
import { useMe } from '@shared/hooks/session';
import { getPresetPeriod, PERIOD_PRESETS, type Period, type PeriodPreset } from '@shared/lib/exports/periods';
import { Chips, Row, RowGroup, SectionHeading } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportButton } from './ExportButton';

export function SummaryExport({ mutation }: { mutation: ExportMutation }) {
    const { t } = useTranslation('exports');
    const { formatDateWithYear } = useFormatters();
    const today = getCalendarDate(new Date(), useMe().organisation.checkInSchedule.timezone);
    const [selection, setSelection] = useState<PeriodPreset | Period>('last12Months');
    const isPreset = typeof selection === 'string';
    const period = isPreset ? getPresetPeriod(selection, today) : selection;

    /** Moves the other end with it, so that the period is never reversed or in the future. */
    function setDate(key: keyof Period, pickedDate: string) {
        const date = pickedDate < today ? pickedDate : today;
        const nextPeriod = { ...period, [key]: date };
        setSelection(nextPeriod.from <= nextPeriod.to ? nextPeriod : { from: date, to: date });
    }

    return (
        <>
            <SectionHeading title={t('summary.heading')} />
            <Chips<PeriodPreset | 'custom'>
                label={t('summary.period')}
                options={[...PERIOD_PRESETS, 'custom' as const].map(value => ({ value, label: t(`period.${value}`) }))}
                value={isPreset ? selection : 'custom'}
                onChange={value => setSelection(value === 'custom' ? period : value)}
            />
            <RowGroup footer={t('summary.footer')}>
                {!isPreset &&
                    (['from', 'to'] as const).map(key => (
                        <DateTimeRow
                            key={key}
                            mode="date"
                            label={t(`period.${key}`)}
                            value={period[key]}
                            onChange={date => setDate(key, date)}
                        />
                    ))}
                <Row
                    icon="file-text"
                    title={t('summary.title')}
                    subtitle={`${formatDateWithYear(period.from)} – ${formatDateWithYear(period.to)}`}
                    accessory={
                        <ExportButton
                            title={t('summary.title')}
                            mutation={mutation}
                            request={{ name: 'compliance-summary', period }}
                        />
                    }
                />
            </RowGroup>
        </>
    );
}
