import { ComparisonCard } from '@entities/assessment/ComparisonCard';
import { NextStepCard } from '@entities/assessment/NextStepCard';
import { ResultCard } from '@entities/assessment/ResultCard';
import { ResultSkeleton } from '@entities/assessment/ResultSkeleton';
import { SignOffCard } from '@entities/assessment/SignOffCard';
import { NotAssessedState } from '@features/assessment/AssessmentEmptyStates';
import { DueBanner } from '@features/assessment/DueBanner';
import { UnsubmittedChangesBanner } from '@features/assessment/UnsubmittedChangesBanner';
import { useShareReport } from '@features/assessment/use-share-report';
import { sortWorkplaceItems, type RiskItem } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { useLatestAssessment } from '@shared/hooks/assessment/use-assessment-state';
import { FadeIn, QueryList, Screen, Text } from '@shared/ui';
import { Illustration } from '@shared/ui/illustrations';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AssessmentLinks } from './AssessmentLinks';
import { EarlierActions } from './EarlierActions';
import { OwnRiskCard } from './OwnRiskCard';

/** Items that were resolved before the screen opened come last. One resolved on the screen does not move. */
function useOrderedRiskItems<Item extends RiskItem>(riskItems: readonly Item[]): Item[] {
    const [resolvedIds] = useState(() => riskItems.filter(({ status }) => status === 'resolved').map(({ id }) => id));
    const getRank = ({ id }: Item) => Number(resolvedIds.includes(id));
    return sortWorkplaceItems(riskItems).sort((first, second) => getRank(first) - getRank(second));
}

export function RiskAssessmentView() {
    const { t } = useTranslation('assessment');
    const navigation = useNavigation();
    const { query, assessment, dueReason } = useLatestAssessment();
    const shareAction = useShareReport(assessment);
    const riskItems = useOrderedRiskItems(assessment?.riskItems ?? []);
    const isConfidential = ({ questionId }: RiskItem) =>
        assessment?.answers.find(answer => answer.questionId === questionId)?.isConfidential === true;

    const worstRiskItem = sortWorkplaceItems(riskItems).find(({ status }) => status === 'open');

    const header = assessment && (
        <>
            <UnsubmittedChangesBanner onPress={() => navigation.navigate('Assessment')} />
            <DueBanner dueReason={dueReason} />
            {worstRiskItem && (
                <FadeIn>
                    <NextStepCard
                        riskItem={worstRiskItem}
                        onPress={() => navigation.navigate('RiskItem', { riskItemId: worstRiskItem.id })}
                    />
                </FadeIn>
            )}
            <FadeIn index={1}>
                <ResultCard assessment={assessment} />
            </FadeIn>
            {assessment.signOff && <SignOffCard signOff={assessment.signOff} />}
            <ComparisonCard assessment={assessment} />
        </>
    );
    const footer = assessment && (
        <>
            <EarlierActions state={query.data} />
            <AssessmentLinks assessment={assessment} isDue={dueReason !== null} />
        </>
    );
    const noRisksNotice = (
        <View className="gap-4 px-4 py-4">
            <Illustration name="allClear" height={140} />
            <Text tone="muted" className="text-center">
                {t('result.noRisksMessage')}
            </Text>
        </View>
    );

    return (
        <Screen body="fixed" title={t('result.title')} action={shareAction}>
            <QueryList
                key={assessment?.id}
                layout="cards"
                query={query}
                items={riskItems}
                renderItem={riskItem => <OwnRiskCard riskItem={riskItem} isConfidential={isConfidential(riskItem)} />}
                header={header}
                footer={footer}
                skeleton={<ResultSkeleton />}
                empty={assessment ? noRisksNotice : <NotAssessedState />}
            />
        </Screen>
    );
}
