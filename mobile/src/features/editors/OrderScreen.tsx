import type { useOrderEditor } from '@shared/hooks/editors/use-order-editor';
import type { OrderGroup, OrderValues } from '@shared/lib/editors/order-values';
import { Screen } from '@shared/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumberedList, type FieldDescriptions } from './ConflictChoices';
import { ConflictScreen } from './ConflictScreen';
import { SaveFooter } from './SaveFooter';

interface OrderScreenProps {
    editor: ReturnType<typeof useOrderEditor>;
    getGroupName: (groupId: string) => string;
    subheader?: ReactNode;
    children: ReactNode;
}

export function OrderScreen({ editor, getGroupName, subheader, children }: OrderScreenProps) {
    const { t } = useTranslation('editors');
    const fields: FieldDescriptions<OrderValues & Omit<OrderGroup, 'id'>> = {
        groups: {
            label: t('order.sections'),
            format: groups => formatNumberedList(groups.map(({ id }) => getGroupName(id))),
        },
        itemIds: {
            label: t('order.field'),
            format: itemIds => formatNumberedList(editor.getItems(itemIds).map(({ title }) => title)),
        },
    };
    if (editor.conflict) return <ConflictScreen editor={editor} fields={fields} getItemName={getGroupName} />;

    return (
        <Screen
            title={t('order.title')}
            body="fixed"
            subheader={subheader}
            footer={<SaveFooter editor={editor} label={t('order.save')} disabled={!editor.hasUnsavedEdits} />}
        >
            {children}
        </Screen>
    );
}
