import { Card, SectionHeading, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** The five steps of the US National Institute of Mental Health, for a first contact with someone in distress. */
const STEPS = ['ask', 'listen', 'safety', 'connect', 'followUp'] as const;

export function FirstContactSteps() {
    const { t } = useTranslation('supportQueue');
    return (
        <>
            <SectionHeading title={t('firstContact.title')} />
            <Card>
                <View role="list" className="gap-3.5">
                    {STEPS.map((step, index) => (
                        <View key={step} accessible role="listitem" className="flex-row items-start gap-3">
                            <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-muted px-2">
                                <Text variant="label">{index + 1}</Text>
                            </View>
                            <View className="flex-1">
                                <Text variant="strong">{t(`firstContact.${step}.title`)}</Text>
                                <Text variant="caption" tone="muted">
                                    {t(`firstContact.${step}.text`)}
                                </Text>
                            </View>
                        </View>
                    ))}
                </View>
            </Card>
        </>
    );
}
