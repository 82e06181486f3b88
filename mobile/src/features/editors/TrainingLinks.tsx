import { getTrainingIcon } from '@entities/training/get-training-icon';
import { useTrainingLibrary } from '@shared/hooks/training/use-training';
import { Button, Icon, IconButton, Text } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TrainingLinkSheet } from './TrainingLinkSheet';

interface TrainingLinksProps {
    trainingIds: string[];
    onChange: (trainingIds: string[]) => void;
}

export function TrainingLinks({ trainingIds, onChange }: TrainingLinksProps) {
    const { t } = useTranslation('editors');
    const library = useTrainingLibrary();
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    function toggleLink(id: string) {
        onChange(trainingIds.includes(id) ? trainingIds.filter(linkedId => linkedId !== id) : [...trainingIds, id]);
    }

    return (
        <View className="gap-2">
            {trainingIds.map(id => {
                const item = library.data?.find(candidate => candidate.id === id);
                const title = item?.title ?? t(library.data ? 'links.deleted' : 'links.title');
                return (
                    <View key={id} className="min-h-14 flex-row items-center gap-3 rounded-input bg-card pl-4 pr-1.5">
                        <Icon name={getTrainingIcon(item ?? { type: 'guide' })} />
                        <Text variant="label" className="flex-1 py-2">
                            {title}
                        </Text>
                        <IconButton
                            variant="ghost"
                            icon="x"
                            label={t('links.remove', { title })}
                            onPress={() => toggleLink(id)}
                        />
                    </View>
                );
            })}
            <Button
                size="small"
                variant="secondary"
                icon="link"
                label={t('links.add')}
                onPress={() => setIsSheetOpen(true)}
            />
            {isSheetOpen && (
                <TrainingLinkSheet
                    trainingIds={trainingIds}
                    onToggle={toggleLink}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </View>
    );
}
