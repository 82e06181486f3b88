import { getCalendarDate } from '@nookwell/contract';
import { setTeamFilter } from '@shared/hooks/teams/use-teams';
import { getPresetPeriod } from '@shared/lib/exports/periods';
import { fireEvent, screen } from '@testing-library/react-native';
import { createApiError, createPage, neverRespond, RawResponse } from '../../test/fake-api';
import { createTestId } from '../../test/fake-session';
import { flushPendingUpdates, renderScreen } from '../../test/render-screen';
import { fillField, pressButton } from '../../test/user-actions';
import { ExportsScreen } from './ExportsScreen';

const BYTES = new TextEncoder().encode('Name,Risk\n');
const TEAM = { id: createTestId(7), name: 'R&D / Süd', version: 1 };

const getToday = () => getCalendarDate(new Date(), 'Europe/London');
const selectOption = name => fireEvent.press(screen.getByRole('radio', { name }));

function renderExports(responses = {}) {
    return renderScreen(ExportsScreen, { role: 'admin', responses: { listTeams: createPage([TEAM]), ...responses } });
}

beforeEach(() => setTeamFilter(undefined));
afterEach(() => jest.useRealTimers());

test('shares a workbook by default', async () => {
    const { services } = await renderExports({ exportRisksWorkbook: BYTES });

    await pressButton('Export Risks');

    const [[file]] = services.files.shareFile.mock.calls;
    expect({ ...file, bytes: [...file.bytes] }).toEqual({
        name: `nookwell-risks-${getToday()}.xlsx`,
        mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
        bytes: [...BYTES],
    });
});

test('shares a CSV file on request', async () => {
    const { services } = await renderExports({ exportIncidents: BYTES });

    await selectOption('CSV');
    await pressButton('Export Accidents');

    expect(services.files.shareFile.mock.calls).toMatchObject([
        [{ name: `nookwell-accidents-${getToday()}.csv`, mimeType: 'text/csv' }],
    ]);
});

test('requests the filtered team and the leavers', async () => {
    setTeamFilter(TEAM.id);
    const { api } = await renderExports({ exportPeopleWorkbook: BYTES });

    await fireEvent.press(screen.getByRole('switch', { name: /^Include leavers/ }));
    await pressButton('Export People');

    expect(api.getRequests('exportPeopleWorkbook')).toMatchObject([
        { query: { teamId: TEAM.id, includeLeavers: 'true' } },
    ]);
});

test("puts the team's name in the file name, without symbols", async () => {
    setTeamFilter(TEAM.id);
    const { services } = await renderExports({ exportPeopleWorkbook: BYTES });

    await pressButton('Export People');

    expect(services.files.shareFile.mock.calls).toMatchObject([
        [{ name: `nookwell-people-r-d-süd-${getToday()}.xlsx` }],
    ]);
});

test('shares the file once when a lost response is retried', async () => {
    const { api, services } = await renderExports();
    await pressButton('Export People');
    api.setResponses({ exportPeopleWorkbook: BYTES });

    await pressButton('Try again');

    expect(services.files.shareFile).toHaveBeenCalledTimes(1);
});

test('shares nothing when a proxy responds with its error page', async () => {
    const { services } = await renderExports({ exportPeopleWorkbook: new RawResponse(502, BYTES) });

    await pressButton('Export People');

    expect(services.files.shareFile).not.toHaveBeenCalled();
});

test('shares nothing when the download ends after the screen has closed', async () => {
    const download = Promise.withResolvers();
    const { services } = await renderExports({ exportPeopleWorkbook: () => download.promise });
    await pressButton('Export People');
    await pressButton('Back');

    download.resolve(BYTES);
    await flushPendingUpdates();

    expect(services.files.shareFile).not.toHaveBeenCalled();
});

test('starts no second export during a download', async () => {
    await renderExports({ exportPeopleWorkbook: neverRespond });

    await pressButton('Export People');

    expect(screen.getByRole('button', { name: 'Export Compliance summary' })).toBeDisabled();
});

test('drops the filter of a team that another administrator has deleted', async () => {
    setTeamFilter(TEAM.id);
    const { api } = await renderExports({ exportPeopleWorkbook: createApiError('not_found') });
    api.setResponses({ listTeams: createPage([]) });

    await pressButton('Export People');

    expect(screen.getByText('This is no longer available.')).toBeOnTheScreen();
    expect(screen.queryByText(TEAM.name)).toBeNull();
});

test("ends the summary's period on the current date of the organisation", async () => {
    jest.useFakeTimers({ now: new Date('2027-06-30T23:30:00Z') });
    const { api } = await renderExports({ exportComplianceSummary: BYTES });

    await pressButton('Export Compliance summary');

    expect(api.getRequests('exportComplianceSummary')).toMatchObject([{ query: { to: '2027-07-01' } }]);
});

test("moves the summary's start when an earlier end is picked", async () => {
    const { api } = await renderExports({ exportComplianceSummary: BYTES });

    await selectOption('Other dates');
    await fillField('To', '2020-03-01');
    await pressButton('Export Compliance summary');

    expect(api.getRequests('exportComplianceSummary')).toMatchObject([
        { query: { from: '2020-03-01', to: '2020-03-01' } },
    ]);
});

test.each([
    ['last12Months', '2027-01-13', '2026-01-14', '2027-01-13'],
    ['last12Months', '2028-02-29', '2027-03-01', '2028-02-29'],
    ['thisYear', '2027-01-13', '2027-01-01', '2027-01-13'],
    ['lastYear', '2027-01-13', '2026-01-01', '2026-12-31'],
])('the period %s on %s is %s to %s', (preset, today, from, to) => {
    expect(getPresetPeriod(preset, today)).toEqual({ from, to });
});
