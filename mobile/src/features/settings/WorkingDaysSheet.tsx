import { WeekdayPicker } from '@features/manage/WeekdayPicker';
import { useDeviceTimeZone } from '@shared/hooks/prompts/use-own-time-zone';
import { useEnqueueChange } from '@shared/hooks/use-enqueue-change';
import { FieldError, FormSheet, showToast, Text } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

/** Mounted only while it is open, so that it starts from `savedWeekdays`. */
export function WorkingDaysSheet({ savedWeekdays, onClose }: { savedWeekdays: number[]; onClose: () => void }) {
    const { t } = useTranslation(['settings', 'common']);
    const timezone = useDeviceTimeZone();
    const enqueueChange = useEnqueueChange();
    const [weekdays, setWeekdays] = useState(savedWeekdays);
    const isEmpty = weekdays.length === 0;

    function saveWeekdays() {
        if (isEmpty) return;
        void enqueueChange('workingWeekdays', { body: { weekdays, timezone } });
        showToast(t('workingDays.saved'));
        onClose();
    }

    return (
        <FormSheet
            title={t('workingDays.weekdays')}
            submitLabel={t('common:actions.save')}
            isDirty={weekdays.join() !== savedWeekdays.join()}
            onSubmit={saveWeekdays}
            onClose={onClose}
        >
            <Text tone="muted" className="px-1">
                {t('workingDays.weekdaysHint')}
            </Text>
            <WeekdayPicker label={t('workingDays.weekdays')} weekdays={weekdays} onChange={setWeekdays} />
            <FieldError message={isEmpty ? t('workingDays.noWeekdays') : undefined} />
        </FormSheet>
    );
}
