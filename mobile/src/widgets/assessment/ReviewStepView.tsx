import { AnswerRow } from '@entities/assessment/AnswerRow';
import { useQuestions } from '@shared/hooks/assessment/use-questions';
import { useSectionName } from '@shared/hooks/assessment/use-section-name';
import { useInitialFocus } from '@shared/hooks/use-initial-focus';
import type { QuestionStep } from '@shared/lib/assessment/question-steps';
import { Banner, Hint, Icon, QueryList, SectionHeading, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';

function ReviewRow({ step: { question, option, changeReason }, onPress }: { step: QuestionStep; onPress: () => void }) {
    const { t } = useTranslation('assessment');
    const status = changeReason ?? (question.required ? 'missing' : 'skipped');
    const unansweredTone = question.required ? 'warning' : 'muted';
    return (
        <AnswerRow
            questionText={question.text}
            answerText={option?.label ?? t(`review.status.${status}`)}
            answerTone={option ? 'default' : unansweredTone}
            trailing={<Icon name="chevron-right" tone="muted" />}
            onPress={onPress}
        />
    );
}

interface ReviewStepViewProps {
    steps: readonly QuestionStep[];
    retiredAnswerCount: number;
    onOpenStep: (index: number) => void;
}

export function ReviewStepView({ steps, retiredAnswerCount, onOpenStep }: ReviewStepViewProps) {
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
            {missingIndexes.length === 0 && hasAnswer ? (
                <Text tone="muted">{t('review.ready')}</Text>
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
        </>
    );

    return (
        <QueryList
            query={questionsQuery}
            items={steps}
            header={header}
            footer={<Hint text={t('flow.privacy')} />}
            empty={null}
            keyExtractor={({ question }) => question.id}
            getSectionKey={({ question }) => question.section}
            renderSectionHeader={({ question }) => <SectionHeading title={getSectionName(question.section)} />}
            renderItem={(step, index) => <ReviewRow step={step} onPress={() => onOpenStep(index)} />}
        />
    );
}
