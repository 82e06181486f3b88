import { randomUUID } from 'node:crypto';
import { apiRoutes } from '@nookwell/contract';

export const INCIDENT_INPUT = { kind: 'injury', occurredAt: '2026-12-01T09:30:00.000Z', description: 'Tripped' };

export function createIncident(member, fields = {}) {
    return member.callApi(apiRoutes.createIncident, { body: { localId: randomUUID(), ...INCIDENT_INPUT, ...fields } });
}
