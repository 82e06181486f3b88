import { randomUUID } from 'node:crypto';
import { apiRoutes, type SupportRequestInput } from '@nookwell/contract';
import type { Member } from './api-client.ts';
import type { OffsetClock } from './offset-clock.ts';

const REPLY_INTERVAL_MINUTES = 25;

type SeededSupportRequest = Omit<SupportRequestInput, 'localId'> & {
    ageMinutes: number;
    /** The reader writes the first, and then the author and the reader alternate. */
    replies?: string[];
    update?: { status: 'acknowledged' | 'closed'; adminNote: string };
};

const SUPPORT_REQUESTS: SeededSupportRequest[] = [
    {
        ageMinutes: 1500,
        category: 'workload',
        urgency: 'normal',
        message: 'Two projects have the same deadline. Could we talk soon?',
        replies: [
            'Of course, and thank you for saying so early. Would Monday at 10:00 suit you?',
            'Monday is good, thank you.',
            'Booked. Bring your list, and we will decide what can wait.',
        ],
        update: { status: 'acknowledged', adminNote: 'Call booked. Ask whether the second deadline can move.' },
    },
    { ageMinutes: 4, category: 'mental_health', urgency: 'urgent', message: 'I am not coping and need to talk today.' },
    { ageMinutes: 130, category: 'workload', urgency: 'normal', message: 'I have worked late every day this month.' },
    {
        ageMinutes: 9000,
        category: 'physical_safety',
        urgency: 'urgent',
        message: 'My charger sparked.',
        replies: ['Please switch it off at the wall and leave it unplugged. A new one arrives tomorrow.'],
        update: { status: 'closed', adminNote: 'Charger replaced, and the old one collected.' },
    },
];

async function seedSupportRequest(author: Member, reader: Member, request: SeededSupportRequest, clock: OffsetClock) {
    const { ageMinutes, replies = [], update, ...content } = request;
    const runAtStep = <Result>(stepIndex: number, task: () => Promise<Result>) =>
        clock.runInPast({ minutes: ageMinutes - stepIndex * REPLY_INTERVAL_MINUTES }, task);

    const { id } = await runAtStep(0, () =>
        author.callApi(apiRoutes.createSupportRequest, { body: { localId: randomUUID(), ...content } })
    );
    for (const [index, text] of replies.entries()) {
        const sender = index % 2 === 0 ? reader : author;
        await runAtStep(index + 1, () =>
            sender.callApi(apiRoutes.createSupportReply, { params: { id }, body: { localId: randomUUID(), text } })
        );
    }
    if (update) {
        await runAtStep(replies.length, () =>
            reader.callApi(apiRoutes.updateSupportRequest, { params: { id }, body: update })
        );
    }
}

export async function seedSupportRequests(administrator: Member, employees: Member[], clock: OffsetClock) {
    for (const [index, request] of SUPPORT_REQUESTS.entries()) {
        await seedSupportRequest(employees[index]!, administrator, request, clock);
    }
}
