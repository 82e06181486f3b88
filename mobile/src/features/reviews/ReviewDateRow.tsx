import { addCalendarDays, getCalendarDate, type Person } from '@nookwell/contract';
import { hasErrorCode } from '@shared/api/errors';
import { useDeviceServices } from '@shared/context/device-services';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useReviewDate, useSetReviewDate } from '@shared/hooks/reviews/use-reviews';
import { useMe } from '@shared/hooks/session';
import { Banner, ErrorNotice, FormSheet, Hint, Row, RowGroup, showToast, SwitchRow, Text } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

const DEFAULT_DAY_COUNT = 28;

interface ReviewDateSheetProps {
    person: Person;
    storedDate: string | null;
    onClose: () => void;
}

function ReviewDateSheet({ person, storedDate, onClose }: ReviewDateSheetProps) {
    const { t } = useTranslation('reviews');
    const { DateTimeInput } = useDeviceServices();
    const { formatDate } = useFormatters();
    const today = getCalendarDate(new Date(), useMe().organisation.checkInSchedule.timezone);
    const initialDate = storedDate ?? addCalendarDays(today, DEFAULT_DAY_COUNT);
    const [date, setDate] = useState<string | null>(initialDate);
    const { mutate, error, isPending } = useSetReviewDate(person.id);
    const isConflict = hasErrorCode(error, 'edit_conflict');
    const isPast = date !== null && date !== storedDate && date <= today;

    function handleSuccess() {
        showToast(t(date ? 'reviewDate.saved' : 'reviewDate.removed'));
        onClose();
    }

    return (
        <FormSheet
            title={t('reviewDate.title')}
            submitLabel={t('reviewDate.save')}
            isDirty={date !== initialDate}
            isPending={isPending}
            error={isConflict ? null : error}
            onSubmit={() => !isPast && mutate({ date, previousDate: storedDate }, { onSuccess: handleSuccess })}
            onClose={onClose}
        >
            <Text tone="muted" className="px-1">
                {t('reviewDate.message', { name: person.displayName })}
            </Text>
            <RowGroup>
                <SwitchRow
                    title={t('reviewDate.isSet')}
                    value={date !== null}
                    onValueChange={isSet => setDate(isSet ? initialDate : null)}
                />
                {date !== null && (
                    <Row
                        title={t('reviewDate.date')}
                        trailing={
                            <DateTimeInput mode="date" label={t('reviewDate.date')} value={date} onChange={setDate} />
                        }
                    />
                )}
            </RowGroup>
            {isPast && <Banner isAlert tone="danger" icon="calendar" title={t('reviewDate.past')} />}
            {isConflict && (
                <Banner
                    isAlert
                    tone="warning"
                    icon="users"
                    title={t('reviewDate.conflict', {
                        date: storedDate ? formatDate(storedDate) : t('reviewDate.none'),
                    })}
                />
            )}
            <Hint text={t('reviewDate.noReason')} />
        </FormSheet>
    );
}

/** Requires the `workstation` scope and an active person. */
export function ReviewDateRow({ person }: { person: Person }) {
    const { t } = useTranslation('reviews');
    const { formatDate } = useFormatters();
    const { data, error, refetch } = useReviewDate(person.id);
    const [isOpen, setIsOpen] = useState(false);
    if (!data && error) return <ErrorNotice error={error} onRetry={refetch} />;
    return (
        <>
            <RowGroup>
                <Row
                    icon="calendar"
                    title={t('reviewDate.title')}
                    value={data && (data.date ? formatDate(data.date) : t('reviewDate.none'))}
                    disabled={!data}
                    onPress={() => setIsOpen(true)}
                />
            </RowGroup>
            {isOpen && data && (
                <ReviewDateSheet person={person} storedDate={data.date} onClose={() => setIsOpen(false)} />
            )}
        </>
    );
}
