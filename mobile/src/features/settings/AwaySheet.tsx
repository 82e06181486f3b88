import { calendarDateSchema } from '@nookwell/contract';
import { useDeviceServices } from '@shared/context/device-services';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useDeviceTimeZone } from '@shared/hooks/prompts/use-own-time-zone';
import { useEnqueueChange } from '@shared/hooks/use-enqueue-change';
import { Button, FieldError, FormSheet, Row, RowGroup, showToast, Text } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

interface AwaySheetProps {
    today: string;
    /** Null unless the user is away. */
    savedDate: string | null;
    onClose: () => void;
}

/** Mounted only while it is open, so that it starts from `savedDate`. */
export function AwaySheet({ today, savedDate, onClose }: AwaySheetProps) {
    const { t } = useTranslation(['settings', 'common']);
    const { DateTimeInput } = useDeviceServices();
    const { formatDate } = useFormatters();
    const timezone = useDeviceTimeZone();
    const enqueueChange = useEnqueueChange();
    const initialDate = savedDate ?? today;
    const [date, setDate] = useState(initialDate);
    const isValid = date >= today && calendarDateSchema.safeParse(date).success;

    function saveAwayUntil(awayUntil: string | null) {
        void enqueueChange('awayUntil', { body: { awayUntil, timezone } });
        showToast(awayUntil ? t('away.saved', { date: formatDate(awayUntil) }) : t('away.ended'));
        onClose();
    }

    return (
        <FormSheet
            title={t('away.title')}
            submitLabel={t('common:actions.save')}
            isDirty={date !== initialDate}
            onSubmit={() => isValid && saveAwayUntil(date)}
            onClose={onClose}
        >
            <Text tone="muted" className="px-1">
                {t('away.hint')}
            </Text>
            <RowGroup>
                <Row
                    title={t('away.lastDay')}
                    trailing={
                        <DateTimeInput
                            mode="date"
                            label={t('away.lastDay')}
                            value={date}
                            minimum={today}
                            onChange={setDate}
                        />
                    }
                />
            </RowGroup>
            <FieldError message={isValid ? undefined : t('away.invalidDate')} />
            {savedDate && <Button variant="secondary" label={t('away.end')} onPress={() => saveAwayUntil(null)} />}
        </FormSheet>
    );
}
