import { OrderScreen } from '@features/editors/OrderScreen';
import { ReorderList } from '@features/editors/ReorderList';
import { groupQuestionsBySection, type Question } from '@nookwell/contract';
import { useSectionName } from '@shared/hooks/assessment/use-section-name';
import { usePendingOrder } from '@shared/hooks/editors/use-pending-order';
import { useReorderQuestions } from '@shared/hooks/editors/use-question-mutations';
import { Chips } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reorderItems } from 'react-native-reorderable-list';

type SectionGroup = { section: string; questions: Question[] };

function flattenGroups(groups: SectionGroup[]): Question[] {
    return groups.flatMap(group => group.questions);
}

/** The assessment asks one section at a time, so this orders either the sections or the questions within one. */
export function QuestionOrder({ questions }: { questions: Question[] }) {
    const { t } = useTranslation('editors');
    const getSectionName = useSectionName();
    const reorderMutation = useReorderQuestions();
    const savedGroups = groupQuestionsBySection(questions.filter(question => !question.retired));
    const { items, isDirty, setItems } = usePendingOrder(flattenGroups(savedGroups));
    const [selectedSection, setSelectedSection] = useState<string | null>(null);

    const groups = groupQuestionsBySection(items);
    const selectedGroup = groups.length === 1 ? groups[0] : groups.find(group => group.section === selectedSection);

    function moveSection(fromIndex: number, toIndex: number) {
        setItems(flattenGroups(reorderItems(groups, fromIndex, toIndex)));
    }

    function moveQuestion(fromIndex: number, toIndex: number) {
        setItems(
            groups.flatMap(group =>
                group === selectedGroup ? reorderItems(group.questions, fromIndex, toIndex) : group.questions
            )
        );
    }

    return (
        <OrderScreen
            ids={items.map(question => question.id)}
            isDirty={isDirty}
            reorderMutation={reorderMutation}
            subheader={
                groups.length > 1 && (
                    <Chips
                        label={t('order.scope')}
                        options={[
                            { value: null, label: t('order.sections') },
                            ...groups.map(({ section }) => ({ value: section, label: getSectionName(section) })),
                        ]}
                        value={selectedGroup?.section ?? null}
                        onChange={setSelectedSection}
                    />
                )
            }
        >
            {selectedGroup ? (
                <ReorderList
                    key={selectedGroup.section}
                    items={selectedGroup.questions.map(({ id, text }) => ({ id, title: text }))}
                    onMove={moveQuestion}
                />
            ) : (
                <ReorderList
                    items={groups.map(group => ({
                        id: group.section,
                        title: getSectionName(group.section),
                        subtitle: t('questions.count', { count: group.questions.length }),
                    }))}
                    onMove={moveSection}
                />
            )}
        </OrderScreen>
    );
}
