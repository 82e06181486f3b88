import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { nativeBackgroundTask } from './native-background-task';

jest.mock('expo-background-task', () => ({
    BackgroundTaskResult: { Success: 1, Failed: 2 },
    registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

it('registers the task that it defined, with an interval of 15 minutes', async () => {
    nativeBackgroundTask.define(async () => undefined);

    await nativeBackgroundTask.register();

    expect(registerTaskAsync).toHaveBeenCalledWith(defineTask.mock.lastCall[0], { minimumInterval: 15 });
});

it.each([
    ['Success', () => Promise.resolve()],
    ['Failed', () => Promise.reject(new Error('Storage is unavailable'))],
])('reports %s to the system', async (expectedResult, runTask) => {
    nativeBackgroundTask.define(runTask);

    expect(await defineTask.mock.lastCall[1]()).toBe(BackgroundTaskResult[expectedResult]);
});
