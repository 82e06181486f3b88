import { ActionProgress } from '@entities/action/ActionProgress';
import { AnswerRow } from '@entities/assessment/AnswerRow';
import { ResultSkeleton } from '@entities/assessment/ResultSkeleton';
import { RiskRating } from '@entities/risk/RiskRating';
import { RiskTimeline } from '@entities/risk/RiskTimeline';
import { ActionSheet } from '@features/compliance/ActionSheet';
import { AddActionSheet } from '@features/compliance/AddActionSheet';
import { ReopenRiskSheet } from '@features/compliance/ReopenRiskSheet';
import { RiskCheckButtons } from '@features/compliance/RiskCheckButtons';
import { hasScope, type RiskRecord } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { useRiskRecord } from '@shared/hooks/compliance/use-risk-records';
import { useMe } from '@shared/hooks/session';
import { Avatar, Banner, Button, Card, QueryView, Row, RowGroup, Screen, SectionHeading, Text } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

function RiskRecordBody({ record, onEditAction }: { record: RiskRecord; onEditAction: () => void }) {
    const { t } = useTranslation(['compliance', 'assessment']);
    const navigation = useNavigation();
    const { user } = useMe();
    const { title, person, action, assessmentId, isSuperseded } = record;
    return (
        <>
            <RiskRating riskItem={record} isCurrent={!isSuperseded} />
            <Text variant="subheading">{title}</Text>
            {isSuperseded && <Banner icon="archive" title={t('assessment:detail.superseded')} />}
            <RowGroup>
                <AnswerRow questionText={record.questionText} answerText={record.optionLabel} />
                {person.id !== user.id && (
                    <Row
                        leading={<Avatar name={person.displayName} />}
                        title={person.displayName}
                        subtitle={t('editor.openAssessment')}
                        onPress={() => navigation.navigate('AssessmentDetail', { assessmentId }, { pop: true })}
                    />
                )}
            </RowGroup>
            <SectionHeading title={t('timeline.title')} />
            <RiskTimeline events={record.timeline} />
            {action && (
                <Card className="gap-3">
                    <ActionProgress action={action} />
                    {hasScope(user, record.scope) && (
                        <Button size="small" variant="surface" label={t('editor.open')} onPress={onEditAction} />
                    )}
                </Card>
            )}
        </>
    );
}

/** One risk item with its answer and timeline. An administrator adds an action to it, and confirms or reopens it. */
export function RiskRecordView({ riskItemId }: { riskItemId: string }) {
    const { t } = useTranslation(['compliance', 'assessment']);
    const query = useRiskRecord(riskItemId);
    const record = query.data;
    const [sheet, setSheet] = useState<'addAction' | 'editAction' | 'reopen' | null>(null);
    const closeSheet = () => setSheet(null);

    function renderFooter() {
        if (!record?.canManage) return undefined;
        const { resolvedAt, action } = record;
        if (resolvedAt)
            return <RiskCheckButtons record={record} resolvedAt={resolvedAt} onReopen={() => setSheet('reopen')} />;
        if (action && !action.completedAt) return undefined;
        return <Button icon="plus" label={t('editor.add')} onPress={() => setSheet('addAction')} />;
    }

    const canAddToResolved = record?.canManage && record.resolvedAt && record.action?.completedAt !== null;
    return (
        <Screen
            title={t('assessment:risk.title')}
            action={
                canAddToResolved
                    ? { icon: 'plus', label: t('editor.add'), onPress: () => setSheet('addAction') }
                    : undefined
            }
            footer={renderFooter()}
            onRefresh={query.refetch}
        >
            <QueryView query={query} skeleton={<ResultSkeleton />}>
                {data => <RiskRecordBody record={data} onEditAction={() => setSheet('editAction')} />}
            </QueryView>
            {sheet === 'addAction' && record && <AddActionSheet record={record} onClose={closeSheet} />}
            {sheet === 'reopen' && record && <ReopenRiskSheet record={record} onClose={closeSheet} />}
            {sheet === 'editAction' && record?.action && (
                <ActionSheet
                    action={{ ...record.action, person: record.person, riskTitle: record.title }}
                    onClose={closeSheet}
                />
            )}
        </Screen>
    );
}
