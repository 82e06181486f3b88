import { queryClient } from '@shared/api/queries';
import { assessmentStateQuery } from '@shared/hooks/assessment/use-assessment-state';
import { screen } from '@testing-library/react-native';
import {
    chooseOption,
    createAction,
    createAssessment,
    createAssessmentResponses,
    createEarlierAction,
    createRiskItem,
    GUIDE,
} from '../../test/assessment-fixtures';
import { createApiError, createPage, neverRespond } from '../../test/fake-api';
import { renderScreen } from '../../test/render-screen';
import { fillField, pressButton } from '../../test/user-actions';
import { MyWorkplaceScreen } from '../tabs/MyWorkplaceScreen';
import { AssessmentHistoryScreen } from './AssessmentHistoryScreen';
import { RiskAssessmentScreen } from './RiskAssessmentScreen';
import { RiskItemScreen } from './RiskItemScreen';

const RISK_ITEM = createRiskItem(1, { trainingIds: [GUIDE.id, 'deleted'] });

function renderResult(Screen, latest = createAssessment([RISK_ITEM]), responses = {}) {
    return renderScreen(Screen, {
        params: { riskItemId: RISK_ITEM.id },
        responses: { ...createAssessmentResponses({ latest }), ...responses },
    });
}

async function resolveRisk(note) {
    await pressButton('Mark as resolved: Risk 1');
    await fillField(/What did you change/, note);
    await pressButton('Save');
}

describe('RiskAssessmentScreen', () => {
    test('gives the ring a text equivalent', async () => {
        await renderResult(RiskAssessmentScreen);

        expect(screen.getByLabelText('1 red and 0 amber still open, 1 fine or resolved')).toBeOnTheScreen();
    });

    test('lists a risk that was already resolved after the open ones', async () => {
        const riskItems = [createRiskItem(1, { status: 'resolved' }), createRiskItem(2, { colour: 'amber' })];
        await renderScreen(RiskAssessmentScreen, {
            responses: createAssessmentResponses({ latest: createAssessment(riskItems) }),
            beforeRender: () => queryClient.prefetchQuery(assessmentStateQuery),
        });

        const titles = screen.getAllByRole('heading', { name: /^Risk \d$/ });
        expect(titles.map(title => title.props.children)).toEqual(['Risk 2', 'Risk 1']);
    });

    test('opens the linked training that still exists', async () => {
        const { navigatedRoutes } = await renderResult(RiskAssessmentScreen);

        await pressButton(/Guide · 3 min/);

        expect(navigatedRoutes).toEqual([{ name: 'TrainingItem', params: { trainingId: GUIDE.id } }]);
    });

    test('shows a risk as resolved before the server replies', async () => {
        await renderResult(RiskAssessmentScreen, undefined, { updateRiskItem: neverRespond });
        await resolveRisk('Fitted an alarm');

        expect(screen.getByText('Fitted an alarm')).toBeOnTheScreen();
        expect(screen.getByText('Everything is resolved')).toBeOnTheScreen();
    });

    test('keeps the overall level after a resolution', async () => {
        await renderResult(RiskAssessmentScreen, undefined, { updateRiskItem: neverRespond });
        await resolveRisk('Fitted an alarm');

        expect(screen.getByRole('button', { name: 'Undo: Risk 1' })).toBeOnTheScreen();
        expect(screen.getByText('High risk')).toBeOnTheScreen();
    });

    test('explains the overall level after a resolution', async () => {
        await renderResult(RiskAssessmentScreen, undefined, { updateRiskItem: neverRespond });
        await resolveRisk('Fitted an alarm');

        expect(screen.getByText(/before your fixes/)).toBeOnTheScreen();
    });

    test('keeps an overlong note, and sends nothing', async () => {
        const { api } = await renderResult(RiskAssessmentScreen);

        await resolveRisk('x'.repeat(1001));

        expect(screen.getByDisplayValue('x'.repeat(1001))).toBeOnTheScreen();
        expect(api.getRequests('updateRiskItem')).toEqual([]);
    });

    test('shows the risk as open again when the server rejects the resolution', async () => {
        await renderResult(RiskAssessmentScreen, undefined, {
            updateRiskItem: createApiError('assessment_superseded'),
        });

        await resolveRisk('');

        expect(screen.getByText(/That change wasn't saved/)).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Mark as resolved: Risk 1' })).toBeOnTheScreen();
    });

    test('asks before an undo deletes a note', async () => {
        const { api, services } = await renderResult(RiskAssessmentScreen);
        await resolveRisk('Fitted an alarm');

        await pressButton('Undo: Risk 1');

        expect(services.dialog.confirm).toHaveBeenCalledTimes(1);
        expect(api.getRequests('updateRiskItem').at(-1).body).toEqual({ status: 'open' });
    });

    test("shows the administrator's sign-off comment", async () => {
        const signOff = {
            administratorName: 'Owner',
            comment: 'Well done',
            signedAt: new Date().toISOString(),
            isSelfSigned: false,
        };
        await renderResult(RiskAssessmentScreen, createAssessment([], { signOff }));

        expect(screen.getByText('Well done')).toBeOnTheScreen();
    });

    test('shares the PDF', async () => {
        const { services } = await renderResult(RiskAssessmentScreen, undefined, {
            downloadAssessmentReport: new Uint8Array([37]).buffer,
        });

        await pressButton('Share as PDF');

        expect(services.files.shareFile).toHaveBeenCalledWith(expect.objectContaining({ mimeType: 'application/pdf' }));
    });

    test('makes the assessment due without a connection when the workspace has changed', async () => {
        await renderResult(RiskAssessmentScreen);
        await pressButton(/My workspace has changed/);

        expect(screen.getByText('Assessment due')).toBeOnTheScreen();
    });

    test('opens the assessment when the workspace has changed', async () => {
        const { navigatedRoutes } = await renderResult(RiskAssessmentScreen);
        await pressButton(/My workspace has changed/);

        expect(navigatedRoutes).toMatchObject([{ name: 'Assessment' }]);
    });
});

describe('RiskItemScreen', () => {
    test('queues a request for help without a connection', async () => {
        await renderResult(RiskItemScreen);

        await pressButton(/I need help with this/);
        await chooseOption('An eye test');
        await pressButton('Ask for help');

        expect(screen.getByText('Eye test request')).toBeOnTheScreen();
        expect(screen.getByText('Will send when online')).toBeOnTheScreen();
    });

    test('requires the kind of help', async () => {
        await renderResult(RiskItemScreen);

        await pressButton(/I need help with this/);
        await pressButton('Ask for help');

        expect(screen.getByText('Choose what would help.')).toBeOnTheScreen();
    });

    test('shows the assignee and due date of an action', async () => {
        const action = createAction({
            status: 'assigned',
            assignee: { id: 'owner', displayName: 'Owner' },
            dueDate: '2020-03-02',
        });
        await renderResult(RiskItemScreen, createAssessment([{ ...RISK_ITEM, action }]));

        expect(screen.getByText('Assigned · Owner · Due 2 March 2020')).toBeOnTheScreen();
    });

    test('names who completed an action, not its assignee', async () => {
        const action = createAction({
            status: 'completed',
            assignee: { id: 'owner', displayName: 'Owner' },
            completedAt: '2020-03-02T12:00:00.000Z',
            completedByName: 'Administrator',
        });
        await renderResult(RiskItemScreen, createAssessment([{ ...RISK_ITEM, action }]));

        expect(screen.getByText('Completed · Administrator · 2 March 2020')).toBeOnTheScreen();
    });

    test('explains a risk that a newer assessment has replaced', async () => {
        await renderResult(RiskItemScreen, createAssessment([]));

        expect(screen.getByText('This risk is no longer current')).toBeOnTheScreen();
    });
});

describe('MyWorkplaceScreen', () => {
    test.each(['open', 'resolved'])(
        'shows its links once beside a green answer and a risk that is %s',
        async status => {
            await renderResult(MyWorkplaceScreen, createAssessment([createRiskItem(1, { status })]));

            expect(screen.getAllByRole('button', { name: /Past assessments/ })).toHaveLength(1);
        }
    );

    const assessment = createAssessment([
        createRiskItem(1, { colour: 'amber', severity: 5 }),
        createRiskItem(4, { severity: 2 }),
        createRiskItem(3, { severity: 2 }),
        createRiskItem(5, { severity: 4 }),
    ]);
    const getTitles = () => screen.getAllByText(/^(Risk|Fine) \d$/).map(title => title.props.children);

    test('sorts by colour, then severity, then title', async () => {
        await renderResult(MyWorkplaceScreen, assessment);

        expect(getTitles()).toEqual(['Risk 5', 'Risk 3', 'Risk 4', 'Risk 1', 'Fine 9']);
    });

    test('filters by colour', async () => {
        await renderResult(MyWorkplaceScreen, assessment);

        await chooseOption('Amber 1');

        expect(getTitles()).toEqual(['Risk 1']);
    });

    test('offers the assessment before the first submission', async () => {
        await renderResult(MyWorkplaceScreen, null);

        expect(screen.getByRole('button', { name: 'Start assessment' })).toBeOnTheScreen();
    });
});

test('AssessmentHistoryScreen opens a past assessment', async () => {
    const assessment = createAssessment();
    const { navigatedRoutes } = await renderResult(AssessmentHistoryScreen, assessment, {
        listAssessments: createPage([assessment]),
    });

    await pressButton(/1 red/);

    expect(navigatedRoutes).toEqual([{ name: 'AssessmentDetail', params: { assessmentId: assessment.id } }]);
});

test.each([
    ['My Workplace', MyWorkplaceScreen],
    ['the risk assessment', RiskAssessmentScreen],
])('%s links an open action of a superseded assessment to that assessment', async (_name, Screen) => {
    const action = createEarlierAction();
    const { navigatedRoutes } = await renderScreen(Screen, {
        responses: createAssessmentResponses({ latest: createAssessment(), earlierOpenActions: [action] }),
    });

    await pressButton(/Earlier risk\s+Requested/);

    expect(navigatedRoutes).toEqual([{ name: 'AssessmentDetail', params: { assessmentId: action.assessmentId } }]);
});
