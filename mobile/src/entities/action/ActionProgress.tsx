import type { Action } from '@nookwell/contract';
import { mergeClassNames } from '@shared/lib/merge-class-names';
import { Badge, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useActionHeading } from './use-action-heading';
import { useActionStatusText } from './use-action-status-text';

const STATUSES = ['requested', 'assigned', 'completed'] as const;

/** An action with its note and its progress through `STATUSES`. */
export function ActionProgress({ action, isQueued = false }: { action: Action; isQueued?: boolean }) {
    const { t } = useTranslation('assessment');
    const statusText = useActionStatusText(action);
    const heading = useActionHeading(action);
    const { note, instruction, status, completedAt, completionNote } = action;
    const statusIndex = isQueued ? -1 : STATUSES.indexOf(status);

    return (
        <View accessible className="gap-2.5">
            <View>
                <Text variant="label" className="font-bold">
                    {heading}
                </Text>
                {note !== null && (
                    <Text variant="caption" tone="muted">
                        {note}
                    </Text>
                )}
                {instruction !== null && <Text>{instruction}</Text>}
            </View>
            <View className="flex-row gap-1">
                {STATUSES.map((stepStatus, index) => (
                    <View
                        key={stepStatus}
                        className={mergeClassNames(
                            'h-1.5 flex-1 rounded-full',
                            index <= statusIndex ? 'bg-foreground' : 'bg-muted'
                        )}
                    />
                ))}
            </View>
            {isQueued ? (
                <Badge tone="warning" icon="wifi-off" label={t('willSend')} />
            ) : (
                <Text variant="caption" tone="muted">
                    {statusText}
                </Text>
            )}
            {completedAt !== null && completionNote !== null && <Text variant="caption">{completionNote}</Text>}
        </View>
    );
}
