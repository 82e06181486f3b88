import { AssessmentNoteCard } from '@entities/assessment/AssessmentNoteCard';
import { ComparisonCard } from '@entities/assessment/ComparisonCard';
import { ResultCard } from '@entities/assessment/ResultCard';
import { SignOffCard } from '@entities/assessment/SignOffCard';
import { ScopeNotice } from '@entities/scopes/ScopeNotice';
import { useShareReport } from '@features/assessment/use-share-report';
import { ActionSheet, type EditableAction } from '@features/compliance/ActionSheet';
import { SignOffButton } from '@features/compliance/SignOffButton';
import { SignOffSheet } from '@features/compliance/SignOffSheet';
import type { Action, RiskItem } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { useAssessmentDetail } from '@shared/hooks/assessment/use-assessment-detail';
import { useNextReview } from '@shared/hooks/reviews/use-reviews';
import { useHasScope, useMe } from '@shared/hooks/session';
import { Avatar, Banner, Row, RowGroup, Screen, SegmentedControl } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AssessmentRecordList } from './AssessmentRecordList';

const VIEWS = ['risks', 'answers'] as const;

interface AssessmentDetailViewProps {
    assessmentId: string;
    initialView?: (typeof VIEWS)[number];
    /** Makes a sign-off open the next assessment of the review queue. */
    onOpenNext?: (assessmentId: string) => void;
}

/** The record of one assessment. An administrator can also sign it off and manage its actions. */
export function AssessmentDetailView({ assessmentId, initialView = 'risks', onOpenNext }: AssessmentDetailViewProps) {
    const { t } = useTranslation(['assessment', 'compliance']);
    const navigation = useNavigation();
    const { user } = useMe();
    const hasWorkstationScope = useHasScope('workstation');
    const hasFullScope = useHasScope('all');
    const query = useAssessmentDetail(assessmentId);
    const assessment = query.data;
    const nextReview = useNextReview(assessmentId, onOpenNext !== undefined);
    const shareAction = useShareReport(assessment);
    const [view, setView] = useState(initialView);
    const [isSignOffOpen, setIsSignOffOpen] = useState(false);
    const [editedAction, setEditedAction] = useState<EditableAction | null>(null);
    const isAwaitingSignOff = assessment?.status === 'submitted' && !assessment.signOff;

    function openAction(action: Action, { title }: RiskItem) {
        if (assessment) setEditedAction({ ...action, person: assessment.person, riskTitle: title });
    }

    const isOwnAssessment = assessment?.userId === user.id;
    const header = assessment && (view === 'risks' || !isOwnAssessment) && (
        <>
            {!isOwnAssessment && (
                <RowGroup>
                    <Row
                        leading={<Avatar name={assessment.person.displayName} />}
                        title={assessment.person.displayName}
                        subtitle={isAwaitingSignOff ? t('compliance:signOff.awaiting') : undefined}
                        onPress={() => navigation.navigate('Person', { userId: assessment.userId })}
                    />
                </RowGroup>
            )}
            {!isOwnAssessment && <ScopeNotice />}
            {assessment.status === 'superseded' && <Banner icon="archive" title={t('detail.superseded')} />}
            {view === 'risks' && (
                <>
                    <ResultCard assessment={assessment} isRecord />
                    <AssessmentNoteCard note={assessment.note} />
                    {assessment.signOff && <SignOffCard signOff={assessment.signOff} />}
                    <ComparisonCard assessment={assessment} />
                </>
            )}
        </>
    );
    const viewControl = assessment && (
        <SegmentedControl
            label={t('detail.view')}
            options={VIEWS.map(value => ({ value, label: t(`detail.${value}`) }))}
            value={view}
            onChange={setView}
        />
    );
    const canManageActions = isOwnAssessment ? hasFullScope : hasWorkstationScope;
    const footer = hasWorkstationScope && isAwaitingSignOff && (
        <SignOffButton assessment={assessment} onPress={() => setIsSignOffOpen(true)} />
    );

    return (
        <Screen
            body="fixed"
            title={t('detail.title')}
            action={isOwnAssessment || hasWorkstationScope ? shareAction : undefined}
            subheader={viewControl}
            footer={footer}
        >
            <AssessmentRecordList
                key={view}
                query={query}
                view={view}
                header={header}
                onManageAction={canManageActions ? openAction : undefined}
            />
            {isSignOffOpen && assessment && (
                <SignOffSheet
                    assessment={assessment}
                    nextName={nextReview?.person.displayName}
                    onSignedOff={() => nextReview && onOpenNext?.(nextReview.id)}
                    onClose={() => setIsSignOffOpen(false)}
                />
            )}
            {editedAction && <ActionSheet action={editedAction} onClose={() => setEditedAction(null)} />}
        </Screen>
    );
}
