import { SUPPORT_CATEGORIES, type SupportCategory } from '@nookwell/contract';
import { useIsLargeText } from '@shared/hooks/theme/use-is-large-text';
import { mergeClassNames } from '@shared/lib/merge-class-names';
import { Icon, SpringPressable, Text, type IconName } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const CATEGORY_ICONS: Record<SupportCategory, IconName> = {
    mental_health: 'heart',
    physical_safety: 'shield',
    workload: 'layers',
    other: 'message-circle',
};

interface CategoryPickerProps {
    value: SupportCategory | undefined;
    onChange: (category: SupportCategory) => void;
}

export function CategoryPicker({ value, onChange }: CategoryPickerProps) {
    const { t } = useTranslation('support');
    const isLargeText = useIsLargeText();

    return (
        <View role="radiogroup" aria-label={t('form.categoryQuestion')} className="flex-row flex-wrap gap-3">
            {SUPPORT_CATEGORIES.map(category => {
                const isSelected = category === value;
                const tone = isSelected ? 'inverse' : 'default';
                return (
                    <SpringPressable
                        key={category}
                        role="radio"
                        label={t(`category.${category}`)}
                        aria-checked={isSelected}
                        onPress={() => onChange(category)}
                        fillsContainer
                        containerClassName={mergeClassNames(
                            'min-w-[8rem] grow',
                            isLargeText ? 'basis-full' : 'basis-2/5'
                        )}
                        className={mergeClassNames(
                            'gap-2.5 rounded-card p-4',
                            isLargeText ? 'flex-row items-center' : 'flex-col justify-between',
                            isSelected ? 'bg-foreground' : 'bg-card'
                        )}
                    >
                        <Icon name={CATEGORY_ICONS[category]} size={24} tone={tone} />
                        <Text tone={tone} className="shrink font-bold">
                            {t(`category.${category}`)}
                        </Text>
                    </SpringPressable>
                );
            })}
        </View>
    );
}
