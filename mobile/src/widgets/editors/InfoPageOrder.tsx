import { OrderScreen } from '@features/editors/OrderScreen';
import { ReorderList } from '@features/editors/ReorderList';
import type { InfoPage } from '@nookwell/contract';
import { useReorderInfoPages } from '@shared/hooks/editors/use-info-page-mutations';
import { usePendingOrder } from '@shared/hooks/editors/use-pending-order';
import { reorderItems } from 'react-native-reorderable-list';

export function InfoPageOrder({ pages }: { pages: InfoPage[] }) {
    const reorderMutation = useReorderInfoPages();
    const { items, isDirty, setItems } = usePendingOrder(pages);
    return (
        <OrderScreen ids={items.map(page => page.id)} isDirty={isDirty} reorderMutation={reorderMutation}>
            <ReorderList
                items={items}
                onMove={(fromIndex, toIndex) => setItems(reorderItems(items, fromIndex, toIndex))}
            />
        </OrderScreen>
    );
}
