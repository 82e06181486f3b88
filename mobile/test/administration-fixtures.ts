import { addCalendarDays, TREND_WEEK_COUNT } from '@nookwell/contract';
import { createTestId } from './fake-session';

const ORG_ID = createTestId(9000);

export const getMinutesAgo = (minuteCount: number) => new Date(Date.now() - minuteCount * 60_000).toISOString();

const createPersonReference = (index: number) => ({ id: createTestId(index), displayName: `Employee ${index}` });

export function createPerson(index: number, fields = {}) {
    return {
        ...createPersonReference(index),
        orgId: ORG_ID,
        email: `employee${index}@example.com`,
        role: 'employee',
        adminScope: 'all',
        createdAt: '2026-01-05T09:00:00.000Z',
        removedAt: null,
        lastAssessmentAt: '2026-02-10T12:00:00.000Z',
        overallLevel: 'green',
        isAssessmentDue: false,
        lastCheckInAt: null,
        ...fields,
    };
}

export function createInvite(index: number, fields = {}) {
    return {
        id: createTestId(100 + index),
        code: 'ABCD2345',
        orgId: ORG_ID,
        role: 'employee',
        adminScope: 'all',
        email: `invited${index}@example.com`,
        createdAt: getMinutesAgo(5),
        expiresAt: getMinutesAgo(-10_000),
        usedBy: null,
        mailStatus: 'sent',
        ...fields,
    };
}

/** A request of "Employee `index`", as an administrator receives it. */
export function createReceivedRequest(index: number, fields = {}) {
    const createdAt = getMinutesAgo(4);
    return {
        id: createTestId(200 + index),
        orgId: ORG_ID,
        userId: createTestId(index),
        localId: `request-${index}`,
        category: 'workload',
        urgency: 'normal',
        message: null,
        status: 'open',
        createdAt,
        receivedAt: createdAt,
        acknowledgedBy: null,
        acknowledgedAt: null,
        closedAt: null,
        person: { ...createPersonReference(index), email: `employee${index}@example.com` },
        hasUndeliveredAlert: false,
        adminNotes: [],
        ...fields,
    };
}

export function createReviewedCheckIn(index: number, fields = {}) {
    return {
        id: createTestId(300 + index),
        orgId: ORG_ID,
        userId: createTestId(index),
        localId: `check-in-${index}`,
        mood: 4,
        workingSafely: true,
        note: null,
        source: 'manual',
        createdAt: getMinutesAgo(0),
        receivedAt: getMinutesAgo(0),
        person: createPersonReference(index),
        ...fields,
    };
}

export function createSetup(isDone: boolean) {
    return {
        hasQuestions: isDone,
        hasInvitedPeople: isDone,
        hasSecondAdministrator: isDone,
        hasSchedule: isDone,
        hasSupportContact: isDone,
    };
}

export function createDashboard(fields = {}) {
    return {
        employeeCount: 120,
        checkedInTodayCount: 94,
        currentAssessmentCount: 109,
        openRedCount: 6,
        openRisksBySection: [{ section: 'screen', redCount: 6, amberCount: 22 }],
        openRequestCount: 0,
        openUrgentRequestCount: 0,
        pendingReviewCount: 7,
        overdueActionCount: 2,
        setup: createSetup(true),
        ...fields,
    };
}

export function createTrendWeeks(firstWeekStart: string, fields = {}) {
    return Array.from({ length: TREND_WEEK_COUNT }, (_value, index) => ({
        weekStart: addCalendarDays(firstWeekStart, index * 7),
        openRiskCount: 0,
        checkInRate: 0,
        averageMood: null,
        ...fields,
    }));
}
