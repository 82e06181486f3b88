import { StarterSetButton } from '@features/editors/StarterSetButton';
import { StarterSetOffer } from '@features/editors/StarterSetOffer';
import { groupQuestionsBySection, type Question } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { useSectionName } from '@shared/hooks/assessment/use-section-name';
import { useAllQuestions } from '@shared/hooks/editors/use-all-questions';
import { useMe } from '@shared/hooks/session';
import { Button, Card, Chip, EmptyState, QueryList, Row, Screen, SectionHeading, Text } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListToolbar } from './ListToolbar';

function QuestionRow({ question }: { question: Question }) {
    const { t } = useTranslation('editors');
    const navigation = useNavigation();
    const details = [
        t('questions.answerCount', { count: question.options.length }),
        !question.required && t('questions.optional'),
        question.isConfidential && t('question.confidential'),
    ];
    return (
        <Row
            title={question.text}
            subtitle={details.filter(Boolean).join(' · ')}
            onPress={() => navigation.navigate('QuestionEditor', { questionId: question.id })}
        />
    );
}

export function QuestionList() {
    const { t } = useTranslation('editors');
    const navigation = useNavigation();
    const getSectionName = useSectionName();
    const { isStarterSetImported } = useMe().organisation;
    const query = useAllQuestions();
    const [isRetiredSelected, setIsRetiredSelected] = useState(false);

    const questions = query.data ?? [];
    const activeQuestions = questions.filter(question => !question.retired);
    const retiredQuestions = questions.filter(question => question.retired);
    if (isRetiredSelected && retiredQuestions.length === 0) setIsRetiredSelected(false);
    const visibleQuestions = isRetiredSelected ? retiredQuestions : activeQuestions;
    const openQuestionEditor = () => navigation.navigate('QuestionEditor');

    return (
        <Screen
            title={t('questions.title')}
            body="fixed"
            action={
                questions.length > 0
                    ? { icon: 'plus', label: t('questions.add'), onPress: openQuestionEditor }
                    : undefined
            }
        >
            <QueryList
                query={query}
                items={groupQuestionsBySection(visibleQuestions).flatMap(group => group.questions)}
                renderItem={question => <QuestionRow question={question} />}
                getSectionKey={question => question.section}
                renderSectionHeader={question => <SectionHeading title={getSectionName(question.section)} />}
                header={
                    questions.length > 0 && (
                        <>
                            <StarterSetOffer />
                            <ListToolbar
                                onReorder={
                                    !isRetiredSelected && activeQuestions.length > 1
                                        ? () => navigation.navigate('QuestionOrder')
                                        : undefined
                                }
                            >
                                {retiredQuestions.length === 0 ? (
                                    <Text variant="title">
                                        {t('questions.count', { count: activeQuestions.length })}
                                    </Text>
                                ) : (
                                    <View
                                        role="radiogroup"
                                        aria-label={t('questions.filter')}
                                        className="shrink flex-row flex-wrap gap-x-1.5"
                                    >
                                        <Chip
                                            label={t('questions.active')}
                                            count={activeQuestions.length}
                                            isSelected={!isRetiredSelected}
                                            onPress={() => setIsRetiredSelected(false)}
                                        />
                                        <Chip
                                            label={t('questions.retired')}
                                            count={retiredQuestions.length}
                                            isSelected={isRetiredSelected}
                                            onPress={() => setIsRetiredSelected(true)}
                                        />
                                    </View>
                                )}
                            </ListToolbar>
                        </>
                    )
                }
                footer={
                    !isStarterSetImported &&
                    !isRetiredSelected &&
                    activeQuestions.length > 0 && (
                        <Card className="mt-3 gap-3">
                            <View className="gap-1">
                                <Text variant="title">{t('starterSet.title')}</Text>
                                <Text variant="caption" tone="muted">
                                    {t('starterSet.message')}
                                </Text>
                            </View>
                            <StarterSetButton variant="surface" />
                        </Card>
                    )
                }
                empty={
                    <EmptyState
                        illustration="questions"
                        title={t(questions.length > 0 ? 'questions.allRetiredTitle' : 'questions.emptyTitle')}
                        message={t(questions.length > 0 ? 'questions.allRetiredMessage' : 'questions.emptyMessage')}
                    >
                        {!isStarterSetImported && <StarterSetButton variant="primary" />}
                        <Button
                            variant={isStarterSetImported ? 'primary' : 'secondary'}
                            icon="plus"
                            label={t('questions.add')}
                            onPress={openQuestionEditor}
                        />
                    </EmptyState>
                }
            />
        </Screen>
    );
}
