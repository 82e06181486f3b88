import { StarterSetButton } from '@features/editors/StarterSetButton';
import type { Dashboard } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { useMe } from '@shared/hooks/session';
import { Button, ProgressBar, Row, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

type Setup = Dashboard['setup'];

const STEPS: (keyof Setup)[] = [
    'hasQuestions',
    'hasInvitedPeople',
    'hasSecondAdministrator',
    'hasSchedule',
    'hasSupportContact',
];

/** Lists the remaining steps, and renders nothing without one. */
export function SetupChecklist({ setup }: { setup: Setup }) {
    const { t } = useTranslation('dashboard');
    const navigation = useNavigation();
    const { organisation } = useMe();
    const remainingSteps = STEPS.filter(step => !setup[step]);
    if (remainingSteps.length === 0) return null;

    const handlersByStep: Record<keyof Setup, () => void> = {
        hasQuestions: () => navigation.navigate('Questions'),
        hasInvitedPeople: () => navigation.navigate('InvitePerson'),
        hasSecondAdministrator: () => navigation.navigate('InvitePerson', { role: 'admin' }),
        hasSchedule: () => navigation.navigate('ScheduleEditor'),
        hasSupportContact: () => navigation.navigate('OrganisationSettings'),
    };
    const doneCount = STEPS.length - remainingSteps.length;
    const progressText = t('setup.progress', { count: doneCount, totalCount: STEPS.length });

    return (
        <View className="rounded-card bg-card pb-1.5">
            <View className="gap-2 p-4.5 pb-2">
                <Text variant="title" role="heading">
                    {t('setup.title', { name: organisation.name })}
                </Text>
                <ProgressBar progress={doneCount / STEPS.length} label={progressText} />
                <Text variant="footnote" tone="muted">
                    {progressText}
                </Text>
                {!setup.hasQuestions && !organisation.isStarterSetImported ? (
                    <StarterSetButton variant="primary" />
                ) : (
                    !setup.hasInvitedPeople && (
                        <Button icon="user-plus" label={t('setup.invite')} onPress={handlersByStep.hasInvitedPeople} />
                    )
                )}
            </View>
            {remainingSteps.map(step => (
                <Row
                    key={step}
                    title={t(`setup.${step}.title`)}
                    subtitle={t(`setup.${step}.subtitle`)}
                    leading={<View className="size-6 rounded-full border-[1.5px] border-muted-foreground" />}
                    onPress={handlersByStep[step]}
                />
            ))}
        </View>
    );
}
