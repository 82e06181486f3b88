import { screen } from '@testing-library/react-native';

import { createApiError } from '../../test/fake-api';
import { renderScreen } from '../../test/render-screen';
import { HomeScreen } from './HomeScreen';

describe('Home', () => {
    it.each([
        ['listCheckIns', 'Your week'],
        ['getAssessmentState', 'Your workplace'],
    ])('after %s failed, says that "%s" did not load', async (routeName, title) => {
        await renderScreen(HomeScreen, { responses: { [routeName]: createApiError('internal_error') } });

        expect(screen.getByRole('button', { name: `${title} That didn't load` })).toBeOnTheScreen();
    });
});
