import { Button } from '@shared/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** The line above a reorderable list. Without `onReorder` it has no button. */
export function ListToolbar({ children, onReorder }: { children: ReactNode; onReorder?: () => void }) {
    const { t } = useTranslation('editors');
    return (
        <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
            {children}
            {onReorder && (
                <Button size="small" variant="secondary" icon="move" label={t('order.title')} onPress={onReorder} />
            )}
        </View>
    );
}
