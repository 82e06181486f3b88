import {
    addCalendarDays,
    getCalendarDate,
    hasScope,
    type ActionSummary,
    type PersonReference,
} from '@nookwell/contract';
import { useDeviceServices } from '@shared/context/device-services';
import { useMe } from '@shared/hooks/session';
import { useAdministrators } from '@shared/hooks/support/use-administrators';
import { Chips, ErrorNotice, Row, SectionHeading } from '@shared/ui';
import { useTranslation } from 'react-i18next';

const DEFAULT_DUE_DAY_COUNT = 7;

export function useDefaultDueDate(): string {
    const { timezone } = useMe().organisation.checkInSchedule;
    return addCalendarDays(getCalendarDate(new Date(), timezone), DEFAULT_DUE_DAY_COUNT);
}

interface AssigneeChipsProps {
    /** Listed ahead of the administrators whose scope covers `scope`. */
    leadingPeople: PersonReference[];
    scope: ActionSummary['scope'];
    isOptional: boolean;
    value: string | null;
    onChange: (assigneeId: string | null) => void;
}

export function AssigneeChips({ leadingPeople, scope, isOptional, value, onChange }: AssigneeChipsProps) {
    const { t } = useTranslation('compliance');
    const { data, error, refetch } = useAdministrators();
    const administrators = data?.items.filter(({ adminScope }) => hasScope({ role: 'admin', adminScope }, scope)) ?? [];
    const namesById = new Map([...leadingPeople, ...administrators].map(({ id, displayName }) => [id, displayName]));
    const options = Array.from(namesById, ([id, label]) => ({ value: id, label }));
    return (
        <>
            <SectionHeading title={t('editor.assignee')} />
            <Chips<string | null>
                label={t('editor.assignee')}
                options={isOptional ? [{ value: null, label: t('editor.nobody') }, ...options] : options}
                value={value}
                onChange={onChange}
            />
            {!data && <ErrorNotice error={error} onRetry={refetch} />}
        </>
    );
}

export function DueDateRow({ value, onChange }: { value: string; onChange: (dueDate: string) => void }) {
    const { t } = useTranslation('compliance');
    const { DateTimeInput } = useDeviceServices();
    const label = t('editor.dueDate');
    return (
        <Row title={label} trailing={<DateTimeInput mode="date" label={label} value={value} onChange={onChange} />} />
    );
}
