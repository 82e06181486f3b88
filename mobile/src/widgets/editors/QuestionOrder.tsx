import { OrderScreen } from '@features/editors/OrderScreen';
import { ReorderList } from '@features/editors/ReorderList';
import { useSectionName } from '@shared/hooks/assessment/use-section-name';
import { useOrderEditor, type OrderRecord } from '@shared/hooks/editors/use-order-editor';
import { questionOrderApi } from '@shared/hooks/editors/use-question-mutations';
import { Chips } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

/** The assessment asks one section at a time, so this orders either the sections or the questions within one. */
export function QuestionOrder({ order }: { order: OrderRecord }) {
    const { t } = useTranslation('editors');
    const getSectionName = useSectionName();
    const editor = useOrderEditor(order, questionOrderApi);
    const [selectedSection, setSelectedSection] = useState<string | null>(null);

    const { groups } = editor;
    const selectedGroup = groups.length === 1 ? groups[0] : groups.find(group => group.id === selectedSection);

    return (
        <OrderScreen
            editor={editor}
            getGroupName={getSectionName}
            subheader={
                groups.length > 1 && (
                    <Chips
                        label={t('order.scope')}
                        options={[
                            { value: null, label: t('order.sections') },
                            ...groups.map(({ id }) => ({ value: id, label: getSectionName(id) })),
                        ]}
                        value={selectedGroup?.id ?? null}
                        onChange={setSelectedSection}
                    />
                )
            }
        >
            {selectedGroup ? (
                <ReorderList
                    key={selectedGroup.id}
                    items={editor.getItems(selectedGroup.itemIds)}
                    onMove={(fromIndex, toIndex) => editor.moveItem(selectedGroup.id, fromIndex, toIndex)}
                />
            ) : (
                <ReorderList
                    items={groups.map(({ id, itemIds }) => ({
                        id,
                        title: getSectionName(id),
                        subtitle: t('questions.count', { count: itemIds.length }),
                    }))}
                    onMove={editor.moveGroup}
                />
            )}
        </OrderScreen>
    );
}
