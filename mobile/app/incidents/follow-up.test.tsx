import { fireEvent, screen } from '@testing-library/react-native';
import { createApiError } from '../../test/fake-api';
import { createTestId } from '../../test/fake-session';
import { renderScreen } from '../../test/render-screen';
import { fillField, pressButton } from '../../test/user-actions';
import { IncidentFollowUpScreen } from './IncidentFollowUpScreen';
import { IncidentScreen } from './IncidentScreen';

// 05:15 on 2 December in Tokyo.
const INCIDENT = {
    id: createTestId(1),
    orgId: createTestId(2),
    userId: createTestId(3),
    personName: 'Injured Person',
    recorderName: 'Injured Person',
    isSelfReported: true,
    localId: 'report',
    kind: 'injury',
    occurredAt: '2025-12-01T20:15:00.000Z',
    timezone: 'Asia/Tokyo',
    calendarDate: '2025-12-02',
    location: null,
    description: 'Tripped',
    injury: null,
    equipment: null,
    receivedAt: '2025-12-03T09:00:00.000Z',
    firstDayOff: null,
    lastDayOff: null,
    cause: null,
    actionTaken: null,
    reportStatus: 'undecided',
    reportedOn: null,
    reportMethod: null,
    reportReference: null,
    followedUpAt: null,
    version: 1,
};
const CORRECTED_INCIDENT = {
    ...INCIDENT,
    calendarDate: '2025-12-01',
    occurredAt: '2025-11-30T20:15:00.000Z',
    version: 2,
};

function renderIncident(Screen, responses = {}) {
    const params = { incidentId: INCIDENT.id };
    return renderScreen(Screen, { role: 'admin', params, responses: { getIncident: INCIDENT, ...responses } });
}

afterEach(() => jest.useRealTimers());

const getSavedBodies = api => api.getRequests('updateIncident').map(request => request.body);

test("sends a correction with the date and time of the incident's time zone", async () => {
    const { api } = await renderIncident(IncidentFollowUpScreen, { updateIncident: INCIDENT });

    await pressButton(/Correct type or time/);
    await fireEvent.press(screen.getByRole('radio', { name: 'Near miss' }));
    await pressButton('Save');

    expect(getSavedBodies(api)).toMatchObject([{ kind: 'near_miss', calendarDate: '2025-12-02', time: '05:15' }]);
});

test('rejects a date after the report was received', async () => {
    const { api } = await renderIncident(IncidentFollowUpScreen);

    await pressButton(/Correct type or time/);
    await fillField('Happened on', '2025-12-04');
    await pressButton('Save');

    expect(screen.getByText("It can't have happened after it was recorded.")).toBeOnTheScreen();
    expect(getSavedBodies(api)).toEqual([]);
});

test("ends the absence of someone who is back on the day before, in the incident's time zone", async () => {
    jest.useFakeTimers({ now: new Date('2025-12-05T20:00:00Z') });
    await renderIncident(IncidentFollowUpScreen, { getIncident: { ...INCIDENT, firstDayOff: '2025-12-03' } });

    await fireEvent.press(screen.getByRole('switch', { name: 'Back at normal work' }));

    expect(screen.getByLabelText('Last day off')).toHaveDisplayValue('2025-12-05');
});

test('recognises its own correction after a lost response', async () => {
    const { api, isScreenOpen } = await renderIncident(IncidentFollowUpScreen);
    await pressButton(/Correct type or time/);
    await fillField('Happened on', '2025-12-01');
    await pressButton('Save');
    api.setResponses({ getIncident: CORRECTED_INCIDENT, updateIncident: createApiError('edit_conflict') });

    await pressButton('Save');

    expect(isScreenOpen()).toBe(false);
});

test("keeps another administrator's correction", async () => {
    const { api } = await renderIncident(IncidentFollowUpScreen);
    await fillField('Cause', 'A cable');
    api.setResponses({
        getIncident: CORRECTED_INCIDENT,
        updateIncident: ({ body }) => (body.version === 1 ? createApiError('edit_conflict') : CORRECTED_INCIDENT),
    });

    await pressButton('Save');

    expect(getSavedBodies(api).at(-1)).toMatchObject({ version: 2, calendarDate: '2025-12-01', cause: 'A cable' });
});

test("shows the reported values of a corrected record in the incident's time zone", async () => {
    const getIncident = { ...CORRECTED_INCIDENT, originalKind: 'near_miss', originalOccurredAt: INCIDENT.occurredAt };

    await renderIncident(IncidentScreen, { getIncident });

    expect(screen.getByText('Near miss · 2 December 2025, 05:15 (Asia/Tokyo)')).toBeOnTheScreen();
});

test('saves the follow-up of a person whose account is deleted', async () => {
    const incident = { ...INCIDENT, userId: null };
    const responses = { getIncident: incident, updateIncident: { ...incident, cause: 'A cable', version: 2 } };
    const { isScreenOpen } = await renderIncident(IncidentFollowUpScreen, responses);

    await fillField('Cause', 'A cable');
    await pressButton('Save');

    expect(isScreenOpen()).toBe(false);
});
