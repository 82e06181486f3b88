import { ActionProgress } from '@entities/action/ActionProgress';
import { AnswerRow } from '@entities/assessment/AnswerRow';
import { ResultSkeleton } from '@entities/assessment/ResultSkeleton';
import { ReopeningNotice } from '@entities/risk/ReopeningNotice';
import { ResolutionNote } from '@entities/risk/ResolutionNote';
import { RiskRating } from '@entities/risk/RiskRating';
import { TrainingRow } from '@entities/training/TrainingRow';
import { CompleteActionButton } from '@features/risk/CompleteActionButton';
import { RiskButtons } from '@features/risk/RiskButtons';
import { findDrawingName, type RecordedAnswer } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { useLatestAssessment } from '@shared/hooks/assessment/use-assessment-state';
import { useQuestions } from '@shared/hooks/assessment/use-questions';
import { useSectionName } from '@shared/hooks/assessment/use-section-name';
import { useLinkedTraining } from '@shared/hooks/training/use-training';
import type { LocalRiskItem } from '@shared/lib/assessment/apply-pending-changes';
import { Button, Card, EmptyState, QueryView, Row, RowGroup, Screen, Text } from '@shared/ui';
import { getSectionIllustration, Illustration } from '@shared/ui/illustrations';
import { useTranslation } from 'react-i18next';

function RiskItemBody({ riskItem, answer }: { riskItem: LocalRiskItem; answer: RecordedAnswer | undefined }) {
    const { t } = useTranslation(['assessment', 'compliance']);
    const navigation = useNavigation();
    const trainingItems = useLinkedTraining(riskItem.trainingIds);
    const { section, title, advice, status, action } = riskItem;
    const question = useQuestions().data?.find(({ id }) => id === riskItem.questionId);

    return (
        <>
            <Illustration name={findDrawingName(question?.drawing) ?? getSectionIllustration(section)} height={130} />
            <RiskRating riskItem={riskItem} />
            <Text variant="subheading">{title}</Text>
            <ReopeningNotice riskItem={riskItem} />
            {advice !== '' && <Text>{advice}</Text>}
            {status === 'resolved' || riskItem.isUpdateQueued ? (
                <Card>
                    <ResolutionNote riskItem={riskItem} />
                </Card>
            ) : null}
            {action && (
                <Card className="gap-3">
                    <ActionProgress action={action} isQueued={riskItem.isActionQueued} />
                    <CompleteActionButton
                        action={action}
                        riskTitle={title}
                        isConfidential={answer?.isConfidential === true}
                        riskItem={riskItem}
                    />
                </Card>
            )}
            {trainingItems.length > 0 && (
                <RowGroup title={t('risk.training')}>
                    {trainingItems.map(item => (
                        <TrainingRow
                            key={item.id}
                            item={item}
                            onPress={() => navigation.navigate('TrainingItem', { trainingId: item.id })}
                        />
                    ))}
                </RowGroup>
            )}
            {(section === 'wellbeing' || answer?.isConfidential) && (
                <RowGroup>
                    {!(answer?.isConfidential && status === 'open') && (
                        <Row
                            icon="life-buoy"
                            title={t('risk.support')}
                            onPress={() => navigation.navigate('SupportForm')}
                        />
                    )}
                    <Row
                        icon="phone"
                        title={t('risk.crisisLines')}
                        onPress={() => navigation.navigate('CrisisLines')}
                    />
                </RowGroup>
            )}
            {answer && (
                <RowGroup title={t('risk.yourAnswer')}>
                    <AnswerRow questionText={answer.questionText} answerText={answer.optionLabel} />
                </RowGroup>
            )}
            <RowGroup>
                <Row
                    icon="list"
                    title={t('compliance:timeline.title')}
                    onPress={() => navigation.navigate('RiskRecord', { riskItemId: riskItem.id })}
                />
            </RowGroup>
        </>
    );
}

export function RiskItemView({ riskItemId }: { riskItemId: string }) {
    const { t } = useTranslation('assessment');
    const navigation = useNavigation();
    const getSectionName = useSectionName();
    const { query, assessment } = useLatestAssessment();
    const riskItem = assessment?.riskItems.find(({ id }) => id === riskItemId);
    const answer = assessment?.answers.find(({ questionId }) => questionId === riskItem?.questionId);

    const footer = riskItem && <RiskButtons riskItem={riskItem} isConfidential={answer?.isConfidential === true} />;
    const content = riskItem ? (
        <RiskItemBody riskItem={riskItem} answer={answer} />
    ) : (
        <EmptyState illustration="history" title={t('risk.missingTitle')} message={t('risk.missingMessage')}>
            <Button label={t('history.title')} onPress={() => navigation.navigate('AssessmentHistory')} />
        </EmptyState>
    );

    return (
        <Screen
            title={riskItem ? getSectionName(riskItem.section) : t('risk.title')}
            footer={footer}
            onRefresh={query.refetch}
        >
            <QueryView query={query} skeleton={<ResultSkeleton />}>
                {() => content}
            </QueryView>
        </Screen>
    );
}
