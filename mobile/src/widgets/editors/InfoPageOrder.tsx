import { OrderScreen } from '@features/editors/OrderScreen';
import { ReorderList } from '@features/editors/ReorderList';
import { infoPageOrderApi } from '@shared/hooks/editors/use-info-page-mutations';
import { useOrderEditor, type OrderRecord } from '@shared/hooks/editors/use-order-editor';
import { useTranslation } from 'react-i18next';

export function InfoPageOrder({ order }: { order: OrderRecord }) {
    const { t } = useTranslation('editors');
    const editor = useOrderEditor(order, infoPageOrderApi);
    const { id, itemIds } = editor.groups[0]!;
    return (
        <OrderScreen editor={editor} getGroupName={() => t('info.title')}>
            <ReorderList
                items={editor.getItems(itemIds)}
                onMove={(fromIndex, toIndex) => editor.moveItem(id, fromIndex, toIndex)}
            />
        </OrderScreen>
    );
}
