import { RiskLevelBadge } from '@entities/risk/RiskBadges';
import type { Person } from '@nookwell/contract';
import { Badge } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PersonIdentity } from './PersonIdentity';
import { useActivityLabels } from './use-activity-labels';
import { useRoleLabel } from './use-role-label';

export function PersonProfile({ person }: { person: Person }) {
    const { t } = useTranslation('people');
    const { removalLabel } = useActivityLabels(person);
    const roleLabel = useRoleLabel(person);
    return (
        <View className="gap-3 pb-2">
            <PersonIdentity person={person} avatarSize={80} />
            <View className="flex-row flex-wrap justify-center gap-1.5">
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
