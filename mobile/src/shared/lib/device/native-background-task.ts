import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask } from './types';

const TASK_NAME = 'flush-offline-queue';
/** The shortest interval that Android allows. iOS treats it as a lower bound. */
const MINIMUM_INTERVAL_MINUTES = 15;

export const nativeBackgroundTask: BackgroundTask = {
    define(runTask) {
        defineTask(TASK_NAME, () =>
            runTask().then(
                () => BackgroundTaskResult.Success,
                () => BackgroundTaskResult.Failed
            )
        );
    },
    register: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
    unregister: () => unregisterTaskAsync(TASK_NAME),
};
