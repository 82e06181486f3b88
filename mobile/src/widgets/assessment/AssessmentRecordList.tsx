import { ActionProgress } from '@entities/action/ActionProgress';
import { AnswerRow } from '@entities/assessment/AnswerRow';
import { ResultSkeleton } from '@entities/assessment/ResultSkeleton';
import { RiskColourBadge } from '@entities/risk/RiskBadges';
import { RiskCard } from '@entities/risk/RiskCard';
import { groupQuestionsBySection, sortWorkplaceItems, type Action, type RiskItem } from '@nookwell/contract';
import type { LocalAssessment } from '@shared/hooks/assessment/use-assessment-state';
import { useSectionName } from '@shared/hooks/assessment/use-section-name';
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
    const getSectionName = useSectionName();

    function renderRiskItem(riskItem: LocalRiskItem) {
        const { action, isActionQueued, title } = riskItem;
        return (
            <RiskCard riskItem={riskItem}>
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
