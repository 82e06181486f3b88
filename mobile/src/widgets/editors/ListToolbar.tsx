import { SpringPressable, Text } from '@shared/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** The line above a reorderable list. Without `onReorder` it has no button. */
export function ListToolbar({ children, onReorder }: { children: ReactNode; onReorder?: () => void }) {
    const { t } = useTranslation('editors');
    return (
        <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-2">
            {children}
            {onReorder && (
                <SpringPressable label={t('order.title')} onPress={onReorder} className="min-h-11 justify-center px-1">
                    <Text variant="label" tone="accent">
                        {t('order.title')}
                    </Text>
                </SpringPressable>
            )}
        </View>
    );
}
