import type { ActivityName } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { useSetCompletion } from '@shared/hooks/training/use-set-completion';
import { Button, Screen, SuccessState } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityPlayer } from './ActivityPlayer';

/** Plays an activity, and completes its training item at the end. The server keeps the first completion of a repeat. */
export function ActivityFlow({ trainingId, activityName }: { trainingId: string; activityName: ActivityName }) {
    const { t } = useTranslation(['activities', 'common']);
    const navigation = useNavigation();
    const setCompletion = useSetCompletion(trainingId);
    const [isFinished, setIsFinished] = useState(false);

    function finishActivity() {
        setCompletion(true);
        setIsFinished(true);
    }

    if (!isFinished) return <ActivityPlayer activityName={activityName} onFinish={finishActivity} />;
    return (
        <Screen
            leading="close"
            footer={<Button label={t('common:actions.done')} onPress={() => navigation.goBack()} />}
        >
            <SuccessState title={t(`finished.${activityName}.title`)} message={t(`finished.${activityName}.message`)} />
        </Screen>
    );
}
