import type { BackgroundTask } from '@shared/lib/device/types';

let runTask: (() => Promise<void>) | undefined;
let isRegistered = false;

/** Runs only when `runBackgroundTask` is called, as a phone may never run it. */
export const fakeBackgroundTask: BackgroundTask = {
    define: task => void (runTask = task),
    register: async () => void (isRegistered = true),
    unregister: async () => void (isRegistered = false),
};

export const backgroundTaskControls = {
    isBackgroundTaskRegistered: () => isRegistered,
    async runBackgroundTask() {
        if (isRegistered) await runTask?.();
    },
};
