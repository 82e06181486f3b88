import type { ActionSummary } from '@nookwell/contract';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { RiskColourBadge } from '@entities/risk/RiskBadges';
import { Badge, Card, Icon, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function ActionCard({ action, onPress }: { action: ActionSummary; onPress: () => void }) {
    const { t } = useTranslation(['compliance', 'assessment', 'dashboard']);
    const { formatShortDate } = useFormatters();
    const { person, kind, riskTitle, colour, assignee, dueDate, completedAt, isOverdue } = action;

    function getScheduleBadge() {
        if (completedAt) {
            const label = t('actions.completedOn', { date: formatShortDate(completedAt) });
            return { tone: 'success', icon: 'check', label } as const;
        }
        if (!dueDate) return null;
        const date = formatShortDate(dueDate);
        return isOverdue
            ? ({ tone: 'danger', icon: 'clock', label: t('actions.overdueSince', { date }) } as const)
            : ({ tone: 'neutral', icon: 'calendar', label: t('assessment:action.due', { date }) } as const);
    }

    const scheduleBadge = getScheduleBadge();
    const name = action.isPersonRemoved
        ? t('dashboard:removedPerson', { name: person.displayName })
        : person.displayName;
    const requestText = action.isRequested ? `${name} · ${t(`assessment:action.kind.${kind}`)}` : name;
    const assignmentText = assignee ? t('actions.assignedTo', { name: assignee.displayName }) : t('actions.unassigned');
    const labelParts = [t(`assessment:colour.${colour}`), scheduleBadge?.label, riskTitle, requestText, assignmentText];

    return (
        <Card label={labelParts.filter(Boolean).join(', ')} onPress={onPress} className="flex-row items-center gap-3">
            <View className="flex-1 gap-2.5">
                <View className="flex-row flex-wrap gap-1.5">
                    <RiskColourBadge colour={colour} />
                    {scheduleBadge && <Badge {...scheduleBadge} />}
                </View>
                <View>
                    <Text variant="title">{riskTitle}</Text>
                    <Text variant="caption" tone="muted">
                        {`${requestText}\n${assignmentText}`}
                    </Text>
                </View>
            </View>
            <Icon name="chevron-right" tone="muted" />
        </Card>
    );
}
