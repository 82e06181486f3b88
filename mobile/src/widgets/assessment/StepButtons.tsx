import { Button, IconButton } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface StepButtonsProps {
    nextLabel: string;
    isNextPrimary: boolean;
    isFirstPage: boolean;
    onBack: () => void;
    onNext: () => void;
}

export function StepButtons({ nextLabel, isNextPrimary, isFirstPage, onBack, onNext }: StepButtonsProps) {
    const { t } = useTranslation('assessment');
    return (
        <View className="flex-row items-center justify-between gap-3">
            <IconButton
                size="large"
                icon="arrow-left"
                label={t('flow.previous')}
                disabled={isFirstPage}
                onPress={onBack}
            />
            <Button
                className="shrink"
                variant={isNextPrimary ? 'primary' : 'secondary'}
                trailingIcon="arrow-right"
                label={nextLabel}
                onPress={onNext}
            />
        </View>
    );
}
