import { RiskLevelBadge } from '@entities/risk/RiskBadges';
import type { Person } from '@nookwell/contract';
import { Avatar, Badge, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CopyableEmail } from './CopyableEmail';
import { useActivityLabels } from './use-activity-labels';
import { useRoleLabel } from './use-role-label';

export function PersonProfile({ person }: { person: Person }) {
    const { t } = useTranslation('people');
    const { removalLabel } = useActivityLabels(person);
    const roleLabel = useRoleLabel(person);
    return (
        <View className="items-center gap-3 pb-2 pt-1">
            <Avatar name={person.displayName} size={80} />
            <View className="self-stretch">
                <Text variant="subheading" className="text-center">
                    {person.displayName}
                </Text>
                <CopyableEmail email={person.email} />
            </View>
            <View className="flex-row flex-wrap justify-center gap-1.5 self-stretch">
                {removalLabel ? (
                    <Badge icon="user-x" label={removalLabel} />
                ) : (
                    <Badge icon={person.role === 'employee' ? 'user' : 'shield'} label={roleLabel} />
                )}
                {person.overallLevel && <RiskLevelBadge level={person.overallLevel} />}
                {person.isAssessmentDue && !person.removedAt && (
                    <Badge icon="clock" label={t('person.assessmentDue')} />
                )}
            </View>
        </View>
    );
}
