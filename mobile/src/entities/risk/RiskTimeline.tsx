import type { RiskEvent } from '@nookwell/contract';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { Card, Icon, Text, type IconName, type TextTone } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const EVENT_ICONS: Record<RiskEvent['type'], { name: IconName; tone?: TextTone }> = {
    found: { name: 'flag' },
    help_requested: { name: 'help-circle' },
    assigned: { name: 'user' },
    action_completed: { name: 'tool' },
    action_reopened: { name: 'rotate-ccw' },
    resolved: { name: 'check', tone: 'success' },
    resolution_undone: { name: 'rotate-ccw' },
    reopened: { name: 'rotate-ccw', tone: 'warning' },
    confirmed: { name: 'shield', tone: 'success' },
};

function TimelineEntry({ event, isLast }: { event: RiskEvent; isLast: boolean }) {
    const { t } = useTranslation(['compliance', 'assessment']);
    const { formatDate, formatDateTime } = useFormatters();
    const { type, actorName, assigneeName, dueDate, note, createdAt } = event;
    return (
        <View accessible className="flex-row gap-3">
            <View className="items-center">
                <View className="size-9 items-center justify-center rounded-full bg-background">
                    <Icon size={16} {...EVENT_ICONS[type]} />
                </View>
                {!isLast && <View className="w-0.5 grow bg-muted" />}
            </View>
            <View className={isLast ? 'flex-1' : 'flex-1 pb-4'}>
                <Text variant="strong">
                    {assigneeName ? t('actions.assignedTo', { name: assigneeName }) : t(`timeline.${type}`)}
                </Text>
                <Text variant="caption" tone="muted">
                    {[actorName, formatDateTime(createdAt)].filter(Boolean).join(' · ')}
                </Text>
                {note !== null && <Text className="pt-1">{note}</Text>}
                {dueDate !== null && (
                    <Text variant="caption" tone="muted">
                        {t('assessment:action.due', { date: formatDate(dueDate) })}
                    </Text>
                )}
            </View>
        </View>
    );
}

export function RiskTimeline({ events }: { events: RiskEvent[] }) {
    return (
        <Card>
            {events.map((event, index) => (
                <TimelineEntry key={index} event={event} isLast={index === events.length - 1} />
            ))}
        </Card>
    );
}
