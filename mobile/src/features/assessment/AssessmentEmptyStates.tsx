import { useNavigation } from '@react-navigation/native';
import { useAssessmentDraft } from '@shared/hooks/assessment/use-assessment-draft';
import { useQuestions } from '@shared/hooks/assessment/use-questions';
import { useHasScope } from '@shared/hooks/session';
import { Button, EmptyState } from '@shared/ui';
import type { IllustrationName } from '@shared/ui/illustrations';
import { useTranslation } from 'react-i18next';

export function NoQuestionsState() {
    const { t } = useTranslation('assessment');
    const navigation = useNavigation();
    const canEditQuestions = useHasScope('workstation');
    return (
        <EmptyState illustration="questions" title={t('notSetUp.title')} message={t('notSetUp.message')}>
            {canEditQuestions && (
                <Button icon="plus" label={t('notSetUp.action')} onPress={() => navigation.navigate('Questions')} />
            )}
        </EmptyState>
    );
}

interface NotAssessedStateProps {
    illustration?: IllustrationName;
    title?: string;
    message?: string;
}

/** The empty state without a submitted assessment. Its button opens a new or existing draft. */
export function NotAssessedState({ illustration = 'workplace', title, message }: NotAssessedStateProps) {
    const { t } = useTranslation('assessment');
    const navigation = useNavigation();
    const questions = useQuestions().data;
    const { draft } = useAssessmentDraft();
    if (questions?.length === 0) return <NoQuestionsState />;
    return (
        <EmptyState
            illustration={illustration}
            title={title ?? t('notAssessed.title')}
            message={message ?? t('notAssessed.message')}
        >
            <Button label={draft ? t('continue') : t('start')} onPress={() => navigation.navigate('Assessment')} />
        </EmptyState>
    );
}
