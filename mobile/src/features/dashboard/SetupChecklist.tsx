import { StarterSetButton } from '@features/editors/StarterSetButton';
import type { Dashboard } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { useMe } from '@shared/hooks/session';
import { Button, Icon, ProgressBar, Row, Text } from '@shared/ui';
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

function StepMarker({ isDone }: { isDone: boolean }) {
    if (!isDone) return <View className="size-6 rounded-full border-[1.5px] border-muted-foreground" />;
    return (
        <View className="size-6 items-center justify-center rounded-full bg-foreground">
            <Icon name="check" size={14} tone="inverse" />
        </View>
    );
}

/** Renders nothing once every step is done. */
export function SetupChecklist({ setup }: { setup: Setup }) {
    const { t } = useTranslation('dashboard');
    const navigation = useNavigation();
    const { organisation } = useMe();
    const doneCount = STEPS.filter(step => setup[step]).length;
    if (doneCount === STEPS.length) return null;

    const handlersByStep: Record<keyof Setup, () => void> = {
        hasQuestions: () => navigation.navigate('Questions'),
        hasInvitedPeople: () => navigation.navigate('InvitePerson'),
        hasSecondAdministrator: () => navigation.navigate('InvitePerson', { role: 'admin' }),
        hasSchedule: () => navigation.navigate('ScheduleEditor'),
        hasSupportContact: () => navigation.navigate('OrganisationSettings'),
    };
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
            {STEPS.map(step => (
                <Row
                    key={step}
                    title={t(`setup.${step}.title`)}
                    subtitle={setup[step] ? t('setup.done') : t(`setup.${step}.subtitle`)}
                    leading={<StepMarker isDone={setup[step]} />}
                    onPress={setup[step] ? undefined : handlersByStep[step]}
                />
            ))}
        </View>
    );
}
