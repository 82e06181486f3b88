import type { DraftSaveStatus } from '@shared/hooks/assessment/use-assessment-draft';
import { Icon, ProgressBar, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface FlowProgressProps {
    progress: number;
    positionText: string;
    saveStatus: DraftSaveStatus | null;
}

export function FlowProgress({ progress, positionText, saveStatus }: FlowProgressProps) {
    const { t } = useTranslation('assessment');
    const statusTone = saveStatus === 'failed' ? 'danger' : 'muted';
    return (
        <>
            <ProgressBar progress={progress} label={t('flow.progress')} />
            <View className="flex-row flex-wrap justify-between gap-x-3">
                <Text variant="caption" tone="muted">
                    {positionText}
                </Text>
                {saveStatus && (
                    <View className="shrink flex-row items-center gap-1.5">
                        <Icon name={saveStatus === 'failed' ? 'alert-circle' : 'check'} size={15} tone={statusTone} />
                        <Text variant="caption" tone={statusTone} className="shrink">
                            {t(`flow.saveStatus.${saveStatus}`)}
                        </Text>
                    </View>
                )}
            </View>
        </>
    );
}
