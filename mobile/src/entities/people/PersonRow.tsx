import { RiskLevelBadge } from '@entities/risk/RiskBadges';
import type { Person } from '@nookwell/contract';
import { useHasScope } from '@shared/hooks/session';
import { Badge, Row } from '@shared/ui';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowAvatar } from './RowAvatar';
import { useActivityLabels } from './use-activity-labels';
import { useRoleLabel } from './use-role-label';

export const PersonRow = memo(function PersonRow({
    person,
    onPress,
}: {
    person: Person;
    onPress: (userId: string) => void;
}) {
    const { t } = useTranslation('people');
    const { assessmentLabel, checkInLabel, removalLabel } = useActivityLabels(person);
    const roleLabel = useRoleLabel(person);
    const canSeeCheckIns = useHasScope('wellbeing');
    const lines = [
        person.role !== 'employee' && !person.removedAt && roleLabel,
        assessmentLabel,
        removalLabel ?? (canSeeCheckIns && checkInLabel),
    ];
    return (
        <Row
            title={person.displayName}
            subtitle={lines.filter(Boolean).join('\n')}
            leading={<RowAvatar name={person.displayName} />}
            trailing={
                !person.removedAt && (
                    <View className="items-end gap-1">
                        {person.overallLevel && <RiskLevelBadge level={person.overallLevel} isShort />}
                        {person.isAssessmentDue && <Badge icon="clock" label={t('row.due')} />}
                    </View>
                )
            }
            hasChevron={false}
            onPress={() => onPress(person.id)}
        />
    );
});
