import type { Urgency } from '@nookwell/contract';
import { defineQueue } from '../../../jobs/job-queue.ts';

/** `userId` is the author, so deleting their data deletes the alert. */
type AlertSubject =
    // One request.
    | { isReminder: false; isCombined?: false; isReply?: false; userId: string; requestId: string; urgency: Urgency }
    // An author's excess requests of one urgency.
    | { isReminder: false; isCombined: true; isReply?: false; userId: string; urgency: Urgency }
    // An author's requests of one urgency that await a reply.
    | { isReminder: false; isCombined?: false; isReply: true; userId: string; urgency: Urgency }
    // All of the recipient's open urgent requests.
    | { isReminder: true; isCombined?: false; isReply?: false; urgency: 'urgent' };

export type Alert = AlertSubject & { orgId: string; recipientId: string };

/** There is one push job per device, so that a retry for one device does not alert the others twice. */
export type PushAlertJob = Alert & { sessionId: string };

export const pushAlertQueue = defineQueue<PushAlertJob>('support-alert-push');
