import { hasErrorCode } from '@shared/api/errors';
import { isOutdatedQuestionsError, type DraftEditor } from '@shared/hooks/assessment/use-draft-editor';
import { useIsOnline } from '@shared/hooks/network';
import { Banner, Button, ErrorNotice, IconButton } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface SubmitFooterProps {
    editor: DraftEditor;
    canSubmit: boolean;
    onSubmit: () => void;
    onBack: () => void;
}

export function SubmitFooter({
    editor: { submitError, isSubmitting },
    canSubmit,
    onSubmit,
    onBack,
}: SubmitFooterProps) {
    const { t } = useTranslation('assessment');
    const isOnline = useIsOnline();

    function renderNotice() {
        if (!isOnline) return <Banner tone="warning" icon="wifi-off" title={t('review.offline')} />;
        if (hasErrorCode(submitError, 'edit_conflict'))
            return <Banner isAlert icon="info" title={t('review.answersChanged')} />;
        if (!isOutdatedQuestionsError(submitError)) return <ErrorNotice error={submitError} />;
        return <Banner isAlert icon="info" title={t('review.questionsChanged')} />;
    }

    // Submit stays enabled offline, because the connectivity probe can be wrong.
    return (
        <>
            {renderNotice()}
            <View className="flex-row items-center gap-3">
                <IconButton
                    size="large"
                    icon="arrow-left"
                    label={t('flow.previous')}
                    disabled={isSubmitting}
                    onPress={onBack}
                />
                <Button
                    className="flex-1"
                    label={t('review.submit')}
                    disabled={!canSubmit}
                    isLoading={isSubmitting}
                    onPress={onSubmit}
                />
            </View>
        </>
    );
}
