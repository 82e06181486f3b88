import { RiskLevelBadge } from '@entities/risk/RiskBadges';
import type { Person } from '@nookwell/contract';
import { Badge, Row } from '@shared/ui';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowAvatar } from './RowAvatar';
import { useActivityLabels } from './use-activity-labels';

export const PersonRow = memo(function PersonRow({
    person,
    onPress,
}: {
    person: Person;
    onPress: (userId: string) => void;
}) {
    const { t } = useTranslation(['people', 'common']);
    const { assessmentLabel, checkInLabel, removalLabel } = useActivityLabels(person);
    const roleLabel = person.role !== 'employee' && !person.removedAt && t(`common:roles.${person.role}`);
    return (
        <Row
            title={person.displayName}
            subtitle={[roleLabel, assessmentLabel, removalLabel ?? checkInLabel].filter(Boolean).join('\n')}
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
