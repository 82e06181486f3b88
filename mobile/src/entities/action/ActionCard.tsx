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

    function getAssignmentText(): string {
        if (action.completedByName) return t('actions.completedBy', { name: action.completedByName });
        return assignee ? t('actions.assignedTo', { name: assignee.displayName }) : t('actions.unassigned');
    }

    const scheduleBadge = getScheduleBadge();
    const name = action.isPersonRemoved
        ? t('dashboard:removedPerson', { name: person.displayName })
        : person.displayName;
    const requestText = action.isRequested ? `${name} · ${t(`assessment:action.kind.${kind}`)}` : name;
    // Two actions of one risk item differ in these texts.
    const detailText = completedAt
        ? (action.completionNote ?? action.instruction)
        : (action.instruction ?? action.note);
    const caption = `${requestText}\n${getAssignmentText()}`;
    const labelParts = [t(`assessment:colour.${colour}`), scheduleBadge?.label, riskTitle, detailText, caption];

    return (
        <Card label={labelParts.filter(Boolean).join(', ')} onPress={onPress} className="flex-row items-center gap-3">
            <View className="flex-1 gap-2.5">
                <View className="flex-row flex-wrap gap-1.5">
                    <RiskColourBadge colour={colour} />
                    {scheduleBadge && <Badge {...scheduleBadge} />}
                </View>
                <View className="gap-1">
                    <Text variant="title">{riskTitle}</Text>
                    {detailText && <Text numberOfLines={2}>{detailText}</Text>}
                    <Text variant="caption" tone="muted">
                        {caption}
                    </Text>
                </View>
            </View>
            <Icon name="chevron-right" tone="muted" />
        </Card>
    );
}
