import { apiRoutes, getCalendarDate, type AssessmentDetail } from '@nookwell/contract';
import { downloadFile } from '@shared/api/http-client';
import { useDeviceServices } from '@shared/context/device-services';
import { useErrorMessage } from '@shared/hooks/errors/use-error-message';
import { useMe } from '@shared/hooks/session';
import { showToast } from '@shared/ui';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

// File systems allow 255 bytes, and a character takes up to 4.
const MAX_NAME_LENGTH = 40;

/** The start of the id distinguishes people with the same name, and assessments of the same day. */
function getFileName({ id, person, submittedAt, startedAt }: AssessmentDetail, timezone: string): string {
    const nameStart = Array.from(person.displayName).slice(0, MAX_NAME_LENGTH).join('');
    const nameWords = nameStart.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
    const date = getCalendarDate(submittedAt ?? startedAt, timezone);
    return `${['assessment', ...nameWords, date, id.slice(0, 8)].join('-')}.pdf`;
}

/** Returns the header action that passes the PDF of `assessment` to the share sheet. */
export function useShareReport(assessment: AssessmentDetail | null | undefined) {
    const { t } = useTranslation('assessment');
    const { files } = useDeviceServices();
    const { timezone } = useMe().organisation.checkInSchedule;
    const getErrorMessage = useErrorMessage();

    const { mutate, isPending } = useMutation({
        async mutationFn(report: AssessmentDetail) {
            const route = apiRoutes.downloadAssessmentReport;
            const bytes = await downloadFile(route, { params: { id: report.id } });
            await files.shareFile({ name: getFileName(report, timezone), mimeType: route.fileType, bytes });
        },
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
