import { fireEvent, screen } from '@testing-library/react-native';
import { createDashboard, createPerson, createTrendWeeks } from '../../test/administration-fixtures';
import { createPage } from '../../test/fake-api';
import { flushPendingUpdates, renderScreen } from '../../test/render-screen';
import { pressButton } from '../../test/user-actions';
import { AssessmentStatusScreen } from './AssessmentStatusScreen';
import { InsightsScreen } from './InsightsScreen';
import { OpenRisksScreen } from './OpenRisksScreen';

const RISK = { title: 'Glare', section: 'lighting', colour: 'amber' };

describe('the assessment share', () => {
    function renderAssessments(dashboardFields = {}) {
        const responses = { getDashboard: createDashboard(dashboardFields), listPeople: createPage([]) };
        return renderScreen(AssessmentStatusScreen, { role: 'admin', responses });
    }

    test('lists the employees who are due', async () => {
        const { api } = await renderAssessments();

        expect(screen.getByRole('radio', { name: 'Due 11' })).toBeChecked();
        expect(api.getRequests('listPeople')).toMatchObject([{ query: { role: 'employee', isAssessmentDue: 'true' } }]);
    });

    test('lists the employees who are current', async () => {
        const { api } = await renderAssessments();
        api.setResponses({ listPeople: createPage([createPerson(1)]) });

        await fireEvent.press(screen.getByRole('radio', { name: 'Current 109' }));
        await flushPendingUpdates();

        expect(api.getRequests('listPeople').at(-1).query).toMatchObject({ isAssessmentDue: 'false' });
        expect(screen.getByText('Employee 1')).toBeOnTheScreen();
    });

    test('does not call everyone up to date without employees', async () => {
        await renderAssessments({ employeeCount: 0, currentAssessmentCount: 0 });

        expect(screen.getByText('No employees yet')).toBeOnTheScreen();
    });
});

describe('Insights', () => {
    test.each([
        [/^Glare/, RISK],
        ['See all risks', undefined],
    ])('opens the list of %s', async (buttonName, expectedParams) => {
        const getInsights = {
            commonRisks: [{ ...RISK, personCount: 9 }],
            weeks: createTrendWeeks('2026-10-19'),
            previousWeeks: createTrendWeeks('2026-07-27'),
        };
        const { navigatedRoutes } = await renderScreen(InsightsScreen, { role: 'admin', responses: { getInsights } });

        await pressButton(buttonName);

        expect(navigatedRoutes).toEqual([{ name: 'OpenRisks', params: expectedParams }]);
    });

    test("requests a common risk's people by its title", async () => {
        const responses = { listOpenRisks: createPage([]) };

        const { api } = await renderScreen(OpenRisksScreen, { role: 'admin', params: RISK, responses });

        expect(api.getRequests('listOpenRisks')).toMatchObject([{ query: RISK }]);
    });
});
