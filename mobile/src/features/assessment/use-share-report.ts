import { apiRoutes, getCalendarDate, type Assessment } from '@nookwell/contract';
import { downloadFile } from '@shared/api/http-client';
import { useDeviceServices } from '@shared/context/device-services';
import { useErrorMessage } from '@shared/hooks/errors/use-error-message';
import { useMe } from '@shared/hooks/session';
import { showToast } from '@shared/ui';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

/** Returns the header action that passes the PDF of `assessment` to the share sheet. */
export function useShareReport(assessment: Assessment | null | undefined) {
    const { t } = useTranslation('assessment');
    const { files } = useDeviceServices();
    const { timezone } = useMe().organisation.checkInSchedule;
    const getErrorMessage = useErrorMessage();

    const { mutate, isPending } = useMutation({
        async mutationFn({ id, submittedAt, startedAt }: Assessment) {
            const route = apiRoutes.downloadAssessmentReport;
            const bytes = await downloadFile(route, { params: { id } });
            const name = `assessment-${getCalendarDate(submittedAt ?? startedAt, timezone)}.pdf`;
            await files.shareFile({ name, mimeType: route.fileType, bytes });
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
