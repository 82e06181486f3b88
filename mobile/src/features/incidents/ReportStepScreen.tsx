import { EmergencyBanner } from '@features/support/EmergencyBanner';
import { useFocusEffect } from '@react-navigation/native';
import { useDiscardGuard } from '@shared/hooks/forms/use-discard-guard';
import { Button, IconButton, ProgressBar, Screen, Text } from '@shared/ui';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, View } from 'react-native';

const STEP_COUNT = 3;

interface ReportStepScreenProps {
    title: string;
    heading: string;
    /** From 1. The last step sends the report. */
    stepNumber: number;
    isDirty?: boolean;
    onBack?: () => void;
    onNext: () => void;
    children: ReactNode;
}

export function ReportStepScreen({
    title,
    heading,
    stepNumber,
    isDirty = true,
    onBack,
    onNext,
    children,
}: ReportStepScreenProps) {
    const { t } = useTranslation(['incidents', 'common']);
    const isLastStep = stepNumber === STEP_COUNT;
    useDiscardGuard(isDirty);
    useFocusEffect(
        useCallback(() => {
            if (Platform.OS !== 'android' || !onBack) return undefined;
            const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
                onBack();
                return true;
            });
            return () => subscription.remove();
        }, [onBack])
    );

    return (
        <Screen
            title={title}
            leading="close"
            subheader={
                <ProgressBar
                    progress={stepNumber / STEP_COUNT}
                    label={t('report.progress', { stepNumber, stepCount: STEP_COUNT })}
                />
            }
            footer={
                <View className="flex-row items-center justify-between gap-3">
                    <IconButton
                        size="large"
                        icon="arrow-left"
                        label={t('report.previous')}
                        disabled={!onBack}
                        onPress={() => onBack?.()}
                    />
                    <Button
                        className={isLastStep ? 'flex-1' : 'shrink'}
                        trailingIcon={isLastStep ? undefined : 'arrow-right'}
                        label={t(isLastStep ? 'report.send' : 'common:actions.next')}
                        onPress={onNext}
                    />
                </View>
            }
        >
            <EmergencyBanner />
            <Text variant="heading" className="pt-1">
                {heading}
            </Text>
            {children}
        </Screen>
    );
}
