import { screen } from '@testing-library/react-native';
import { createAssessment, createAssessmentResponses } from '../../test/assessment-fixtures';
import { renderScreen } from '../../test/render-screen';
import { pressButton } from '../../test/user-actions';
import { RiskAssessmentScreen } from './RiskAssessmentScreen';

describe('the comparison with the previous assessment', () => {
    const change = { previousColour: 'red', previousSeverity: 4, colour: 'red', severity: 2 };
    const comparison = {
        previousSubmittedAt: '2026-06-01T09:00:00.000Z',
        previousScore: 4,
        improvements: [{ ...change, questionId: 'exit', title: 'Blocked exit' }],
        regressions: [{ ...change, questionId: 'cable', title: 'Damaged cable', previousColour: 'green' }],
    };
    const renderResult = () =>
        renderScreen(RiskAssessmentScreen, {
            responses: createAssessmentResponses({ latest: createAssessment([], { comparison }) }),
        });

    test('counts what got worse before what improved', async () => {
        await renderResult();

        expect(screen.getByRole('button', { name: /^1 thing has got worse 1 thing has improved/ })).toBeOnTheScreen();
    });

    test('gives the severities of a change within one colour', async () => {
        await renderResult();

        await pressButton(/has improved/);

        expect(screen.getByText('Red, severity 4 to 2')).toBeOnTheScreen();
    });
});
