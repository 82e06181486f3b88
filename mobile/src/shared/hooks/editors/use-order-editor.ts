import type { Order } from '@nookwell/contract';
import { alignOrderValues, type OrderGroup, type OrderValues } from '@shared/lib/editors/order-values';
import type { RecordApi } from '@shared/lib/editors/record-writer';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { reorderItems } from 'react-native-reorderable-list';
import * as z from 'zod';
import { useScreenEditor } from './use-screen-editor';

export interface OrderRecord extends OrderValues {
    /** By item id. */
    titles: Record<string, string>;
    version: number;
}

export type OrderApi = RecordApi<OrderRecord, Pick<Order, 'ids'>>;

const orderFormSchema = z
    .custom<OrderValues>()
    .transform(({ groups }) => ({ ids: groups.flatMap(group => group.itemIds) }));

/** `record` after `order` has been saved. */
export function applySavedOrder(record: OrderRecord, { ids, version }: Order): OrderRecord {
    const compareIds = (firstId = '', secondId = '') => ids.indexOf(firstId) - ids.indexOf(secondId);
    const groups = record.groups
        .map(group => ({ ...group, itemIds: [...group.itemIds].sort(compareIds) }))
        .sort((first, second) => compareIds(first.itemIds[0], second.itemIds[0]));
    return { ...record, groups, version };
}

export function useOrderEditor(record: OrderRecord, api: OrderApi) {
    const { t } = useTranslation('editors');
    const editor = useScreenEditor({
        record,
        api,
        schema: orderFormSchema,
        getValues: ({ groups }) => ({ groups }),
        alignValues: alignOrderValues,
        savedMessage: t('order.saved'),
    });
    const groups = useWatch({ control: editor.form.control, name: 'groups' });
    const setGroups = (value: OrderGroup[]) => editor.form.setValue('groups', value, { shouldDirty: true });
    const titles = { ...editor.record?.titles, ...editor.conflict?.latestRecord.titles };

    return {
        ...editor,
        groups,
        getItems: (itemIds: string[]) => itemIds.map(id => ({ id, title: titles[id] ?? '' })),
        moveGroup: (fromIndex: number, toIndex: number) => setGroups(reorderItems(groups, fromIndex, toIndex)),
        moveItem(groupId: string, fromIndex: number, toIndex: number) {
            setGroups(
                groups.map(group =>
                    group.id === groupId
                        ? { ...group, itemIds: reorderItems(group.itemIds, fromIndex, toIndex) }
                        : group
                )
            );
        },
    };
}
