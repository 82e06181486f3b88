import { useFormatters } from '@shared/hooks/locale/use-formatters';
import type { TrackedRequest } from '@shared/hooks/support/use-own-support-requests';
import { mergeClassNames } from '@shared/lib/merge-class-names';
import { Icon, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

function getSteps({ status, record, queueItem }: TrackedRequest) {
    const steps = [
        {
            name: status === 'sending' ? 'sending' : 'sent',
            completedAt: record?.receivedAt ?? (queueItem?.sentAt ? new Date(queueItem.sentAt) : null),
            actorName: null,
        },
        { name: 'acknowledged', completedAt: record?.acknowledgedAt, actorName: record?.acknowledgedByName },
        { name: 'closed', completedAt: record?.closedAt, actorName: record?.closedByName },
    ] as const;
    // A request can be closed without an acknowledgement, and that step will then never happen.
    return steps.filter(step => status !== 'closed' || step.completedAt);
}

export function TrackingTimeline({ request }: { request: TrackedRequest }) {
    const { t } = useTranslation('support');
    const { formatDateTime } = useFormatters();
    const steps = getSteps(request);

    return (
        <View role="list">
            {steps.map(({ name, completedAt, actorName }, index) => {
                const nextStep = steps[index + 1];
                return (
                    <View key={name} accessible role="listitem" className="flex-row gap-3">
                        <View className="items-center">
                            <View
                                className={mergeClassNames(
                                    'size-7 items-center justify-center rounded-full',
                                    completedAt ? 'bg-foreground' : 'bg-muted'
                                )}
                            >
                                {completedAt ? <Icon name="check" size={16} tone="inverse" /> : null}
                            </View>
                            {nextStep && (
                                <View
                                    className={mergeClassNames(
                                        'w-0.5 flex-1',
                                        nextStep.completedAt ? 'bg-foreground' : 'bg-muted'
                                    )}
                                />
                            )}
                        </View>
                        <View className={mergeClassNames('flex-1', nextStep && 'pb-4')}>
                            <Text variant={completedAt ? 'strong' : 'body'} tone={completedAt ? 'default' : 'muted'}>
                                {t(`status.${name}`)}
                            </Text>
                            {name !== 'sending' && (
                                <Text variant="caption" tone="muted">
                                    {completedAt
                                        ? [actorName, formatDateTime(completedAt)].filter(Boolean).join(' · ')
                                        : t('tracking.notYet')}
                                </Text>
                            )}
                        </View>
                    </View>
                );
            })}
        </View>
    );
}
