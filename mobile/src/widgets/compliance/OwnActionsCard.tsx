import { CompleteActionButton } from '@features/risk/CompleteActionButton';
import { getCalendarDate, type Action, type RiskItem } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { useLatestAssessment } from '@shared/hooks/assessment/use-assessment-state';
import { usePendingItems } from '@shared/hooks/offline-queue';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useMe } from '@shared/hooks/session';
import { applyPendingCompletion } from '@shared/lib/assessment/apply-pending-changes';
import { Badge, Banner, Card, SectionHeading, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface OwnAction {
    action: Action;
    riskTitle: string;
    isConfidential: boolean;
    riskItem?: RiskItem;
}

function OwnActionCard({ action, riskTitle, isConfidential, riskItem }: OwnAction) {
    const { timezone } = useMe().organisation.checkInSchedule;
    const { t } = useTranslation(['compliance', 'assessment']);
    const { formatShortDate } = useFormatters();
    const { instruction, dueDate } = action;
    const title = isConfidential ? t('own.confidential') : riskTitle;
    return (
        <Card className="gap-3">
            {dueDate !== null && (
                <View className="flex-row">
                    <Badge
                        tone={dueDate < getCalendarDate(new Date(), timezone) ? 'danger' : 'neutral'}
                        icon="calendar"
                        label={t('assessment:action.due', { date: formatShortDate(dueDate) })}
                    />
                </View>
            )}
            <View>
                <Text variant="title">{title}</Text>
                {instruction !== null && !isConfidential && <Text tone="muted">{instruction}</Text>}
            </View>
            <CompleteActionButton
                action={action}
                riskTitle={title}
                isConfidential={isConfidential}
                riskItem={riskItem}
            />
        </Card>
    );
}

/**
 * What administrators have asked of the user: open actions that are assigned to them, and reopened risks. A bystander
 * can read Home, so a confidential risk shows its texts only after a tap.
 */
export function OwnActionsCard() {
    const { t } = useTranslation('compliance');
    const navigation = useNavigation();
    const { user } = useMe();
    const { query, assessment } = useLatestAssessment();
    const completions = usePendingItems('actionCompletion', query.dataUpdatedAt);
    const riskItems = assessment?.riskItems ?? [];
    const isConfidential = ({ questionId }: RiskItem) =>
        assessment?.answers.some(answer => answer.questionId === questionId && answer.isConfidential) ?? false;

    const ownActions: OwnAction[] = [
        ...riskItems.flatMap(riskItem =>
            riskItem.action
                ? {
                      action: riskItem.action,
                      riskTitle: riskItem.title,
                      isConfidential: isConfidential(riskItem),
                      riskItem,
                  }
                : []
        ),
        ...(query.data?.earlierOpenActions ?? []).map(action => ({
            action: applyPendingCompletion(action, completions),
            riskTitle: action.riskTitle,
            isConfidential: action.isConfidential,
        })),
    ].filter(({ action }) => action.assignee?.id === user.id && !action.completedAt);
    const reopenedItems = riskItems.filter(({ status, reopenComment }) => status === 'open' && reopenComment);
    if (ownActions.length === 0 && reopenedItems.length === 0) return null;

    return (
        <>
            <SectionHeading title={t('own.title')} />
            {reopenedItems.map(riskItem => (
                <Banner
                    key={riskItem.id}
                    tone="warning"
                    icon="rotate-ccw"
                    title={`${t('timeline.reopened')}: ${isConfidential(riskItem) ? t('own.confidential') : riskItem.title}`}
                    message={isConfidential(riskItem) ? undefined : (riskItem.reopenComment ?? undefined)}
                    onPress={() => navigation.navigate('RiskItem', { riskItemId: riskItem.id })}
                />
            ))}
            {ownActions.map(ownAction => (
                <OwnActionCard key={ownAction.action.id} {...ownAction} />
            ))}
        </>
    );
}
