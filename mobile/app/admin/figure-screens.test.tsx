import { createTrendWeeks } from '../../test/administration-fixtures';
import { createPage } from '../../test/fake-api';
import { renderScreen } from '../../test/render-screen';
import { pressButton } from '../../test/user-actions';
import { InsightsScreen } from './InsightsScreen';
import { OpenRisksScreen } from './OpenRisksScreen';

const RISK = { title: 'Glare', section: 'lighting', colour: 'amber' };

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
