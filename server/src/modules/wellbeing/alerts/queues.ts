import type { SupportAlert } from '@nookwell/contract';
import { defineQueue } from '../../../jobs/job-queue.ts';

/** `userId` is the request's author, so deleting their data deletes the job. */
export type AlertJob = SupportAlert & { orgId: string; userId: string; recipientId: string };

/** There is one push job per device, so that a retry for one device does not alert the others twice. */
export type PushAlertJob = AlertJob & { sessionId: string };

export const mailAlertQueue = defineQueue<AlertJob>('support-alert-mail');
export const pushAlertQueue = defineQueue<PushAlertJob>('support-alert-push');
