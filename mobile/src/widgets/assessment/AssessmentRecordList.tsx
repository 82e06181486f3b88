import { ActionProgress } from '@entities/action/ActionProgress';
import { AnswerRow } from '@entities/assessment/AnswerRow';
import { ResultSkeleton } from '@entities/assessment/ResultSkeleton';
import { RiskColourBadge } from '@entities/risk/RiskBadges';
import { RiskCard } from '@entities/risk/RiskCard';
import { RiskRating } from '@entities/risk/RiskRating';
import { groupQuestionsBySection, sortWorkplaceItems, type Action, type RiskItem } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import type { LocalAssessment } from '@shared/hooks/assessment/use-assessment-state';
import { useSectionName } from '@shared/hooks/assessment/use-section-name';
import { useMe } from '@shared/hooks/session';
import type { LocalRiskItem } from '@shared/lib/assessment/apply-pending-changes';
import { Button, EmptyState, QueryList, SectionHeading } from '@shared/ui';
import type { QueryState } from '@shared/ui/query-view';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface AssessmentRecordListProps {
    query: QueryState<LocalAssessment>;
    view: 'risks' | 'answers';
    header: ReactNode;
    /** Absent for a user who cannot manage actions. */
    onManageAction?: (action: Action, riskItem: RiskItem) => void;
}

/** The risk items or the answers of one assessment, read-only. */
export function AssessmentRecordList({ query, view, header, onManageAction }: AssessmentRecordListProps) {
    const { t } = useTranslation(['assessment', 'compliance']);
    const navigation = useNavigation();
    const { user } = useMe();
    const getSectionName = useSectionName();

    /** The advice is written for the employee, so an administrator gets the answer in its place. */
    function getCaption({ userId, questionId, status, advice }: RiskItem): string {
        if (userId === user.id) return status === 'open' ? advice : '';
        const answer = query.data?.answers.find(candidate => candidate.questionId === questionId);
        return answer ? `${answer.questionText}\n${answer.optionLabel}` : '';
    }

    function renderRiskItem(riskItem: LocalRiskItem) {
        const { action, isActionQueued, title } = riskItem;
        return (
            <RiskCard
                riskItem={riskItem}
                badges={<RiskRating riskItem={riskItem} isCurrent={query.data?.status === 'submitted'} />}
                caption={getCaption(riskItem)}
                onPress={() => navigation.navigate('RiskRecord', { riskItemId: riskItem.id }, { pop: true })}
            >
                {action && (
                    <View className="gap-3 rounded-input bg-background p-4.5">
                        <ActionProgress action={action} isQueued={isActionQueued} />
                        {onManageAction && !isActionQueued && (
                            <Button
                                size="small"
                                variant="secondary"
                                label={t('compliance:editor.open')}
                                accessibilityLabel={`${t('compliance:editor.open')}: ${title}`}
                                onPress={() => onManageAction(action, riskItem)}
                            />
                        )}
                    </View>
                )}
            </RiskCard>
        );
    }

    if (view === 'risks') {
        return (
            <QueryList
                layout="cards"
                query={query}
                items={sortWorkplaceItems(query.data?.riskItems ?? [])}
                renderItem={renderRiskItem}
                header={header}
                skeleton={<ResultSkeleton />}
                empty={<EmptyState illustration="allClear" title={t('detail.allGreen')} />}
            />
        );
    }
    return (
        <QueryList
            query={query}
            items={groupQuestionsBySection(query.data?.answers ?? []).flatMap(({ questions }) => questions)}
            keyExtractor={({ questionId }) => questionId}
            getSectionKey={({ section }) => section}
            renderSectionHeader={({ section }) => <SectionHeading title={getSectionName(section)} />}
            renderItem={({ questionText, optionLabel, colour }) => (
                <AnswerRow
                    questionText={questionText}
                    answerText={optionLabel}
                    badge={<RiskColourBadge colour={colour} />}
                />
            )}
            header={header}
            skeleton={<ResultSkeleton />}
            empty={null}
        />
    );
}
