import { RETENTION_KINDS, usePeriodFormatter } from '@entities/privacy/retention-periods';
import { PickerRow } from '@entities/settings/PickerRow';
import type { FieldDescriptions } from '@features/editors/ConflictChoices';
import { ConflictScreen } from '@features/editors/ConflictScreen';
import { SaveFooter } from '@features/editors/SaveFooter';
import { retentionPeriodsSchema, type RetentionPeriods, type RetentionPolicy } from '@nookwell/contract';
import { useScreenEditor } from '@shared/hooks/editors/use-screen-editor';
import { retentionApi, useRetentionPreview } from '@shared/hooks/privacy/use-retention';
import { useConfirmation } from '@shared/hooks/use-confirmation';
import { Row, RowGroup, Screen, SectionHeading } from '@shared/ui';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RetentionPreviewRows } from './RetentionPreviewRows';

const MONTH_OPTIONS = {
    checkIns: [null, 3, 6, 12, 24, 36],
    closedRequests: [null, 6, 12, 24, 36, 72],
    leavers: [null, 6, 12, 36, 72, 120],
};

function hasShorterPeriod(periods: RetentionPeriods, storedPeriods: RetentionPeriods): boolean {
    return RETENTION_KINDS.some(({ field }) => (periods[field] ?? Infinity) < (storedPeriods[field] ?? Infinity));
}

export function RetentionForm({ policy }: { policy: RetentionPolicy }) {
    const { t } = useTranslation('privacy');
    const formatPeriod = usePeriodFormatter();
    const confirm = useConfirmation();
    const editor = useScreenEditor({
        record: policy,
        api: retentionApi,
        schema: retentionPeriodsSchema,
        getValues: record => retentionPeriodsSchema.parse(record),
        savedMessage: t('retention.saved'),
    });
    const { control, setValue } = editor.form;
    const periods = retentionPeriodsSchema.parse(useWatch({ control }));
    const previewQuery = useRetentionPreview(periods);
    const isDeletingMore = hasShorterPeriod(periods, policy);

    if (editor.conflict) {
        const fields: FieldDescriptions<RetentionPeriods> = {
            checkInMonths: { label: t('retention.checkIns.title'), format: formatPeriod },
            closedRequestMonths: { label: t('retention.closedRequests.title'), format: formatPeriod },
            leaverMonths: { label: t('retention.leavers.title'), format: formatPeriod },
        };
        return <ConflictScreen editor={editor} fields={fields} />;
    }

    async function confirmAndSave() {
        const isConfirmed =
            !isDeletingMore ||
            (await confirm({
                title: t('retention.confirmTitle'),
                message: t('retention.confirmMessage'),
                confirmLabel: t('retention.confirm'),
                isDestructive: true,
            }));
        if (isConfirmed) await editor.saveEdits();
    }

    return (
        <Screen
            title={t('retention.title')}
            footer={
                <SaveFooter
                    editor={{ ...editor, saveEdits: confirmAndSave }}
                    disabled={isDeletingMore && !previewQuery.data}
                />
            }
        >
            <RowGroup title={t('retention.periodsHeading')} footer={t('retention.periodsFooter')}>
                {RETENTION_KINDS.map(({ name, field, icon }) => (
                    <PickerRow
                        key={name}
                        icon={icon}
                        title={t(`retention.${name}.title`)}
                        description={t(`retention.${name}.description`)}
                        options={MONTH_OPTIONS[name]}
                        value={periods[field]}
                        getLabel={formatPeriod}
                        onChange={monthCount => setValue(field, monthCount, { shouldDirty: true })}
                    />
                ))}
            </RowGroup>
            <SectionHeading title={t('retention.previewHeading')} />
            <RetentionPreviewRows query={previewQuery} />
            <RowGroup>
                <Row icon="archive" title={t('retention.keptTitle')} subtitle={t('retention.kept')} />
            </RowGroup>
        </Screen>
    );
}
