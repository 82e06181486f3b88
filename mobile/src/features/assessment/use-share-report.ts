import { apiRoutes, getCalendarDate, type AssessmentDetail } from '@nookwell/contract';
import { useErrorMessage } from '@shared/hooks/errors/use-error-message';
import { useShareDownload } from '@shared/hooks/exports/use-share-download';
import { useMe } from '@shared/hooks/session';
import { createFileName } from '@shared/lib/exports/file-name';
import { showToast } from '@shared/ui';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

/** The start of the id distinguishes people with the same name, and assessments of the same day. */
function getFileName({ id, person, submittedAt, startedAt }: AssessmentDetail, timezone: string): string {
    const date = getCalendarDate(submittedAt ?? startedAt, timezone);
    return createFileName(['assessment', person.displayName, date, id.slice(0, 8)], 'pdf');
}

/** Returns the header action that passes the PDF of `assessment` to the share sheet. */
export function useShareReport(assessment: AssessmentDetail | null | undefined) {
    const { t } = useTranslation('assessment');
    const shareDownload = useShareDownload();
    const { timezone } = useMe().organisation.checkInSchedule;
    const getErrorMessage = useErrorMessage();

    const { mutate, isPending } = useMutation({
        mutationFn: (report: AssessmentDetail) =>
            shareDownload(getFileName(report, timezone), apiRoutes.downloadAssessmentReport, {
                params: { id: report.id },
            }),
        onError: error => showToast(getErrorMessage(error), 'danger'),
    });

    if (!assessment) return undefined;
    return {
        icon: 'share',
        label: t('result.sharePdf'),
        isLoading: isPending,
        onPress: () => mutate(assessment),
    } as const;
}
