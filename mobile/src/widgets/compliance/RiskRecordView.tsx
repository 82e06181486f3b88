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

function RiskRecordBody({ record }: { record: RiskRecord }) {
    const { t } = useTranslation(['compliance', 'assessment', 'dashboard']);
    const navigation = useNavigation();
    const { user } = useMe();
    const { title, person, action, assessmentId, isSuperseded, isPersonRemoved } = record;
    return (
        <>
            <RiskRating riskItem={record} isCurrent={!isSuperseded && !isPersonRemoved} />
            <Text variant="subheading">{title}</Text>
            {isSuperseded && <Banner icon="archive" title={t('assessment:detail.superseded')} />}
            <RowGroup>
                <AnswerRow questionText={record.questionText} answerText={record.optionLabel} />
                {person.id !== user.id && (
                    <Row
                        leading={<Avatar name={person.displayName} />}
                        title={
                            isPersonRemoved
                                ? t('dashboard:removedPerson', { name: person.displayName })
                                : person.displayName
                        }
                        subtitle={t('editor.openAssessment')}
                        onPress={() => navigation.navigate('AssessmentDetail', { assessmentId }, { pop: true })}
                    />
                )}
            </RowGroup>
            <SectionHeading title={t('timeline.title')} />
            <RiskTimeline events={record.timeline} />
            {action?.completedAt === null && (
                <Card>
                    <ActionProgress action={action} />
                </Card>
            )}
        </>
    );
}

/** One risk item with its answer and timeline. An administrator adds an action to it, and confirms or reopens it. */
export function RiskRecordView({ riskItemId }: { riskItemId: string }) {
    const { t } = useTranslation(['compliance', 'assessment']);
    const { user } = useMe();
    const query = useRiskRecord(riskItemId);
    const record = query.data;
    const [sheet, setSheet] = useState<'addAction' | 'editAction' | 'reopen' | null>(null);
    const closeSheet = () => setSheet(null);

    function getActionButton() {
        if (record?.action?.completedAt === null && !record.isPersonRemoved && hasScope(user, record.scope)) {
            return { icon: 'edit-2', label: t('editor.open'), onPress: () => setSheet('editAction') } as const;
        }
        if (!record?.canManage) return undefined;
        return { icon: 'plus', label: t('editor.add'), onPress: () => setSheet('addAction') } as const;
    }

    const actionButton = getActionButton();
    const checkButtons = record?.canManage && record.resolvedAt && (
        <RiskCheckButtons record={record} resolvedAt={record.resolvedAt} onReopen={() => setSheet('reopen')} />
    );
    return (
        <Screen
            title={t('assessment:risk.title')}
            action={checkButtons ? actionButton : undefined}
            footer={checkButtons || (actionButton && <Button {...actionButton} />)}
            onRefresh={query.refetch}
        >
            <QueryView query={query} skeleton={<ResultSkeleton />}>
                {data => <RiskRecordBody record={data} />}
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
