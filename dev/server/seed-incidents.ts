import { randomUUID } from 'node:crypto';
import { apiRoutes, type IncidentInput } from '@nookwell/contract';
import type { Member } from './api-client.ts';
import type { OffsetClock } from './offset-clock.ts';

type SeededIncident = Omit<IncidentInput, 'localId' | 'occurredAt'> & {
    employeeIndex: number;
    ageDays: number;
    followUp?: { cause: string; actionTaken: string };
};

const INCIDENTS: SeededIncident[] = [
    {
        employeeIndex: 11,
        ageDays: 19,
        kind: 'injury',
        location: 'Spare room',
        description: 'I tripped over the laptop cable when I got up to answer the door.',
        injury: 'Bruised knee',
        equipment: 'Laptop charger',
        followUp: { cause: 'The cable ran across the floor.', actionTaken: 'Sent cable clips and a longer lead.' },
    },
    {
        employeeIndex: 20,
        ageDays: 1,
        kind: 'near_miss',
        location: 'Kitchen table',
        description: 'My screen slid off a stack of books and just missed my hand.',
        equipment: 'Screen',
    },
];

export async function seedIncidents(administrator: Member, employees: Member[], clock: OffsetClock) {
    for (const { employeeIndex, ageDays, followUp, ...report } of INCIDENTS) {
        await clock.runInPast({ days: ageDays }, async () => {
            const { id, version } = await employees[employeeIndex]!.callApi(apiRoutes.createIncident, {
                body: { localId: randomUUID(), occurredAt: clock.now().toISOString(), ...report },
            });
            if (!followUp) return;
            await administrator.callApi(apiRoutes.updateIncident, { params: { id }, body: { ...followUp, version } });
        });
    }
}
