import { AnswerRow } from '@entities/assessment/AnswerRow';
import type { RecordedAnswer } from '@nookwell/contract';
import { useQuestions } from '@shared/hooks/assessment/use-questions';
import { useSectionName } from '@shared/hooks/assessment/use-section-name';
import { useInitialFocus } from '@shared/hooks/use-initial-focus';
import type { QuestionStep } from '@shared/lib/assessment/question-steps';
import { Banner, Hint, Icon, QueryList, SectionHeading, Text } from '@shared/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface ReviewRowProps {
    step: QuestionStep;
    submittedLabel: string | undefined;
    onPress: () => void;
}

function ReviewRow({
    step: { question, option, earlierOption, changeReason, isSkipped },
    submittedLabel,
    onPress,
}: ReviewRowProps) {
    const { t } = useTranslation('assessment');
    const unansweredStatus = question.required ? 'missing' : 'unseen';
    const pendingStatus = earlierOption ? 'unconfirmed' : unansweredStatus;
    const status = changeReason ?? (isSkipped ? 'skipped' : pendingStatus);
    const unansweredTone = question.required || changeReason ? 'warning' : 'muted';
    return (
        <AnswerRow
            questionText={question.text}
            answerText={option?.label ?? t(`review.status.${status}`)}
            answerTone={option ? 'default' : unansweredTone}
            note={submittedLabel && t('unsubmitted.submittedAnswer', { label: submittedLabel })}
            trailing={<Icon name="chevron-right" tone="muted" />}
            onPress={onPress}
        />
    );
}

interface ReviewStepViewProps {
    steps: readonly QuestionStep[];
    notices: ReactNode;
    noteRow: ReactNode;
    footer: ReactNode;
    /** An old draft is not called ready. */
    isOld: boolean;
    retiredAnswerCount: number;
    /** The answers of the latest submission that the draft changes. */
    submittedAnswers: readonly RecordedAnswer[] | undefined;
    onOpenStep: (index: number) => void;
}

export function ReviewStepView({
    steps,
    notices,
    noteRow,
    footer,
    isOld,
    retiredAnswerCount,
    submittedAnswers,
    onOpenStep,
}: ReviewStepViewProps) {
    const { t } = useTranslation('assessment');
    const questionsQuery = useQuestions();
    const getSectionName = useSectionName();
    const headingRef = useInitialFocus();
    const missingIndexes = steps.flatMap(({ question, option }, index) => (question.required && !option ? index : []));
    const hasAnswer = steps.some(({ option }) => option);

    const header = (
        <>
            <Text ref={headingRef} variant="subheading" className="pt-1">
                {t('review.title')}
            </Text>
            {notices}
            {missingIndexes.length === 0 && hasAnswer ? (
                <Text tone="muted">{t(isOld ? 'review.hint' : 'review.ready')}</Text>
            ) : (
                <Banner
                    tone="warning"
                    icon="alert-circle"
                    title={
                        missingIndexes.length > 0
                            ? t('review.missing', { count: missingIndexes.length })
                            : t('review.noAnswers')
                    }
                    onPress={() => onOpenStep(missingIndexes[0] ?? 0)}
                />
            )}
            {retiredAnswerCount > 0 && (
                <Banner icon="info" title={t('review.retired', { count: retiredAnswerCount })} />
            )}
            {noteRow}
        </>
    );

    return (
        <QueryList
            query={questionsQuery}
            items={steps}
            header={header}
            footer={
                <>
                    <Hint text={t('flow.privacy')} />
                    {footer}
                </>
            }
            empty={null}
            keyExtractor={({ question }) => question.id}
            getSectionKey={({ question }) => question.section}
            renderSectionHeader={({ question }) => <SectionHeading title={getSectionName(question.section)} />}
            renderItem={(step, index) => (
                <ReviewRow
                    step={step}
                    submittedLabel={
                        submittedAnswers?.find(({ questionId }) => questionId === step.question.id)?.optionLabel
                    }
                    onPress={() => onOpenStep(index)}
                />
            )}
        />
    );
}
