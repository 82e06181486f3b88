// What later releases changed on purpose. Each entry derives today's body of a path from the released one.

const CHANGES_SINCE_1_1_0 = {
    // The invite whose mail was pending is valid for 7 days from when that is sent.
    '/invites': body => ({
        ...body,
        items: body.items.map(invite =>
            invite.email === 'pending@example.com' ? { ...invite, expiresAt: '2025-06-18T10:00:00.000Z' } : invite
        ),
    }),
    // The starter set no longer says that an assessment notifies nobody.
    '/questions': body =>
        JSON.parse(
            JSON.stringify(body).replace(
                /Diese Beurteilung benachrichtigt niemanden\..*?Admins benachrichtigt\./,
                'Es kann dauern, bis ein Admin diese Antwort sieht. Mit „Ich brauche Hilfe“ auf der Startseite benachrichtigst du sofort jemanden.'
            )
        ),
    // A day counts a person who was removed later.
    '/checkin-days/2025-05-12': () => ({ employeeCount: 7, checkedInCount: 1, flaggedCount: 1 }),
    '/checkin-days/2025-05-12/checkins': () => ({ items: [{ note: 'Written before the removal.' }] }),
    // Each of the five unused invites adds a row.
    '/exports/people.csv': rows => [...rows, ...Array(5).fill({ Assessment: 'Not joined' })],
    // A confidential risk that fewer than five people have is withheld.
    '/insights': body => ({
        ...body,
        commonRisks: body.commonRisks.filter(({ section }) => !['wellbeing', 'Mental health'].includes(section)),
    }),
    // An organisation's own section is confidential, and an open action of a superseded assessment is listed.
    '/exports/risks.csv': rows => [
        ...rows.map(row =>
            row.Section === 'Mental health'
                ? { ...row, Risk: 'Details withheld', Severity: '', 'Help requested': '', 'Request note': '' }
                : row
        ),
        {
            'E-mail': 'employee@example.com',
            Section: 'Chair',
            Colour: 'Amber',
            Submitted: '2025-04-02',
            Status: 'Replaced by a newer assessment',
            'Help requested': 'Advice',
        },
    ],
};

// 1.2.0 overwrote the completed request for a desk with the next action. They are two actions now.
const DESK_RISK_PATH = '/risk-items/df6c72e2-a58e-40ad-93a1-a97400d4f763';
const RESTORED_ACTION = { kind: 'equipment', note: 'I need a desk.', completionNote: 'Desk delivered.' };
const NEXT_ACTION = { kind: 'advice', note: null, isRequested: false, createdAt: '2026-05-05T09:02:00.000Z' };

function separateNextAction(body) {
    return JSON.parse(JSON.stringify(body), (_key, value) =>
        value?.kind === 'equipment' ? { ...value, ...NEXT_ACTION } : value
    );
}

const CHANGES_SINCE_1_2_0 = {
    '/assessments/current': separateNextAction,
    '/risk-items': separateNextAction,
    [DESK_RISK_PATH]: separateNextAction,
    '/actions': separateNextAction,
    '/actions?status=completed': body => ({ ...body, items: [RESTORED_ACTION] }),
    '/me/data': body => ({
        ...body,
        actions: body.actions.flatMap(action =>
            action.kind === 'equipment' ? [RESTORED_ACTION, separateNextAction(action)] : action
        ),
    }),
    '/exports/risks.csv': rows =>
        rows.flatMap(row =>
            row['Request note'] === RESTORED_ACTION.note
                ? [
                      { ...row, 'Help requested': 'Set by an administrator', 'Request note': '' },
                      { 'Help requested': row['Help requested'], 'Request note': RESTORED_ACTION.note, Count: '0' },
                  ]
                : row
        ),
    // A reopened risk counts as resolved in the weeks before its reopening.
    '/insights': body => ({
        ...body,
        weeks: body.weeks.map(week =>
            week.weekStart >= '2026-04-13' && week.weekStart < '2026-05-04' ? { ...week, openRiskCount: 2 } : week
        ),
    }),
};

/** The organisation's one support contact is now the only item of `supportContacts`. */
function convertSupportContact(body) {
    if (!body.organisation) return body;
    const { supportContactName: name, supportContactPhone: phone, ...organisation } = body.organisation;
    const contact = { id: organisation.id, name, phone, hours: organisation.supportResponseHours, countryCode: null };
    return { ...body, organisation: { ...organisation, supportContacts: name || phone ? [contact] : [] } };
}

/** The download of a person who was invited back now also holds the records from before they joined again. */
function omitEarlierRecords(path: string, body) {
    if (path !== '/me/data' || !body.earlierMemberships?.length) return body;
    const isCurrent = record => (record.createdAt ?? record.startedAt ?? record.completedAt) >= body.user.createdAt;
    return Object.fromEntries(
        Object.entries(body).map(([key, value]) => [key, Array.isArray(value) ? value.filter(isCurrent) : value])
    );
}

/** `getExpectedBody` takes the released body, and `getComparedBody` today's. */
export const BODY_CONVERSIONS = {
    '1.1.0': {
        getExpectedBody: (path: string, body) => convertSupportContact(CHANGES_SINCE_1_1_0[path]?.(body) ?? body),
        getComparedBody: omitEarlierRecords,
    },
    '1.2.0': {
        getExpectedBody: (path: string, body) => CHANGES_SINCE_1_2_0[path]?.(body) ?? body,
        getComparedBody: (_path: string, body) => body,
    },
};
