import { getPromptTimes, type PromptSchedule } from '@nookwell/contract';
import pLimit from 'p-limit';

import type { NotificationScheduler } from './device/types';

const PROMPT_ID_PREFIX = 'check-in-prompt-';

interface PromptPlan {
    schedule: PromptSchedule;
    answeredDate: string | null;
    title: string;
    body: string;
}

const runSerially = pLimit(1);

async function replacePrompts(notifications: NotificationScheduler, plan: PromptPlan | null): Promise<void> {
    const prompts = plan ? getPromptTimes(plan.schedule, new Date(), plan.answeredDate) : [];
    const expectedIds = new Set(prompts.map(({ date }) => PROMPT_ID_PREFIX + date));

    // Obsolete prompts are cancelled first, because iOS keeps at most 64 pending notifications.
    for (const id of await notifications.getScheduledIds()) {
        if (id.startsWith(PROMPT_ID_PREFIX) && !expectedIds.has(id)) await notifications.cancel(id);
    }
    if (!plan) return;

    const { answeredDate, title, body } = plan;
    // A check-in also removes a prompt that is already in the notification centre.
    if (answeredDate) await notifications.cancel(PROMPT_ID_PREFIX + answeredDate);
    for (const { date, promptAt } of prompts) {
        await notifications.schedule({
            id: PROMPT_ID_PREFIX + date,
            title,
            body,
            payload: { type: 'checkInPrompt' },
            date: promptAt,
        });
    }
}

/** Makes the pending prompts match `plan`, or cancels them all for `null`. Calls run one at a time. */
export function schedulePromptNotifications(
    notifications: NotificationScheduler,
    plan: PromptPlan | null
): Promise<void> {
    return runSerially(() => replacePrompts(notifications, plan));
}
