import { screen } from '@testing-library/react-native';
import { createAssessment, createAssessmentResponses, createEarlierAction } from '../../test/assessment-fixtures';
import { neverRespond } from '../../test/fake-api';
import { renderScreen } from '../../test/render-screen';
import { pressButton } from '../../test/user-actions';
import { MyWorkplaceScreen } from '../tabs/MyWorkplaceScreen';
import { RiskAssessmentScreen } from './RiskAssessmentScreen';

function renderResult(assessmentFields = {}) {
    const responses = {
        ...createAssessmentResponses({ latest: createAssessment(undefined, assessmentFields) }),
        updateRiskItem: neverRespond,
        downloadAssessmentReport: new Uint8Array([37]).buffer,
    };
    return renderScreen(RiskAssessmentScreen, { responses });
}

test('sends the time of the tap with a resolution', async () => {
    const { api } = await renderResult();
    const startTime = Date.now();

    await pressButton('Mark as resolved: Risk 1');
    await pressButton('Save');

    expect(Date.parse(api.getRequests('updateRiskItem')[0].body.createdAt)).toBeGreaterThanOrEqual(startTime);
});

test("sends a resolution that keeps another phone's note", async () => {
    const { api } = await renderResult();

    await pressButton('Mark as resolved: Risk 1');
    await pressButton('Save');

    expect(api.getRequests('updateRiskItem')[0].body.keepsStoredNote).toBe(true);
});

test.each([
    ['Zoë Müller', 'assessment-Zoë-Müller-2027-01-13-1a2b3c4d.pdf'],
    ['../a/b: c?', 'assessment-a-b-c-2027-01-13-1a2b3c4d.pdf'],
    ['😀', 'assessment-2027-01-13-1a2b3c4d.pdf'],
    ['山'.repeat(100), `assessment-${'山'.repeat(40)}-2027-01-13-1a2b3c4d.pdf`],
])('names the PDF of %s', async (displayName, expectedName) => {
    const { services } = await renderResult({
        id: '1a2b3c4d-0000-4000-8000-000000000000',
        submittedAt: '2027-01-13T10:00:00.000Z',
        person: { id: 'person', displayName },
    });

    await pressButton('Share as PDF');

    expect(services.files.shareFile).toHaveBeenCalledWith(expect.objectContaining({ name: expectedName }));
});

test('shows the completion of an action whose risk is no longer found', async () => {
    const completion = { status: 'completed', completedAt: '2027-01-13T10:00:00.000Z', completionNote: 'Desk sent' };
    const responses = createAssessmentResponses({ latest: createAssessment() });
    responses.getAssessmentState.earlierCompletedActions = [createEarlierAction(completion)];

    await renderScreen(MyWorkplaceScreen, { responses });

    expect(screen.getByRole('button', { name: /Earlier risk\s+Completed.*\s+Desk sent/ })).toBeOnTheScreen();
});
