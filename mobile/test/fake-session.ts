import type { Membership, Organisation, Role, User } from '@nookwell/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { eraseSession, restoreSession, startSession } from '@shared/lib/session/session';
import { useSessionStore } from '@shared/lib/session/session-store';
import { onlineManager } from '@tanstack/react-query';
import { cleanup } from '@testing-library/react-native';

import { installFakeApi, type FakeResponses } from './fake-api';
import { createFakeServices } from './fake-services';

const CREATED_AT = '2026-01-05T09:00:00.000Z';

afterEach(async () => {
    await cleanup();
    if (useSessionStore.getState().status !== 'loading') await eraseSession();
    await AsyncStorage.clear();
});

/** A valid id: `createTestId(7)` ends in `0007`. */
export const createTestId = (index: number) => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;

export function createMembership(user: Partial<User> = {}, organisation: Partial<Organisation> = {}): Membership {
    const orgId = createTestId(9000);
    return {
        user: {
            id: createTestId(9001),
            orgId,
            email: 'employee1@example.com',
            displayName: 'Employee 1',
            role: 'employee',
            language: 'en',
            adminScope: 'all',
            muteReminder: false,
            createdAt: CREATED_AT,
            removedAt: null,
            dataDeletedAt: null,
            ...user,
        },
        organisation: {
            id: orgId,
            name: 'Example Ltd',
            createdAt: CREATED_AT,
            checkInSchedule: {
                enabled: false,
                time: '09:00',
                weekdays: [1, 2, 3, 4, 5],
                timezone: 'Europe/London',
                isLocalTime: false,
            },
            assessmentValidityDays: 365,
            supportContacts: [],
            supportResponseHours: null,
            isStarterSetImported: false,
            dataDeletionCount: 0,
            ...organisation,
        },
    };
}

export interface SessionOptions {
    role?: Role | 'verified' | 'signedOut';
    user?: Partial<User>;
    organisation?: Partial<Organisation>;
    responses?: FakeResponses;
    services?: ReturnType<typeof createFakeServices>;
    /** Sets what `useIsOnline` reports. Requests fail or succeed according to `responses`. */
    isOnline?: boolean;
}

/** Starts a real session, with its storage and queue, on a fake API and fake device services. */
export async function startFakeSession(options: SessionOptions = {}) {
    const { role = 'employee', services = createFakeServices(), isOnline = true } = options;
    const isMember = role !== 'verified' && role !== 'signedOut';
    const me = createMembership({ ...(isMember && { role }), ...options.user }, options.organisation);
    const api = installFakeApi({ getMe: isMember ? me : { user: null, organisation: null }, ...options.responses });

    onlineManager.setOnline(isOnline);
    await restoreSession(services.secureStorage);
    if (role !== 'signedOut') await startSession(`token-of-${me.user.id}`);
    return { api, services, me };
}
