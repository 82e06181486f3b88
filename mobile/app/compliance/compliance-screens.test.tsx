import { queryClient } from '@shared/api/queries';
import { fireEvent, screen } from '@testing-library/react-native';
import {
    chooseOption,
    createAction,
    createAssessment,
    createAssessmentResponses,
} from '../../test/assessment-fixtures';
import { createApiError, createPage } from '../../test/fake-api';
import { createMembership, createTestId } from '../../test/fake-session';
import { flushPendingUpdates, renderScreen } from '../../test/render-screen';
import { fillField, pressButton } from '../../test/user-actions';
import { AssessmentDetailScreen } from '../assessment/AssessmentDetailScreen';
import { ActionsScreen } from './ActionsScreen';
import { ReviewQueueScreen } from './ReviewQueueScreen';

const ADMINISTRATOR = { id: createMembership().user.id, displayName: 'Administrator' };
const OTHER_USER = { id: createTestId(2), displayName: 'Employee 2' };
const ASSESSMENT = createAssessment(undefined, { userId: OTHER_USER.id, person: OTHER_USER });
const ACTION = createAction({
    person: OTHER_USER,
    assessmentId: ASSESSMENT.id,
    riskTitle: 'Risk 1',
    colour: 'red',
    isOverdue: false,
    isPersonRemoved: false,
    scope: 'workstation',
});

function renderCompliance(Screen, responses = {}, role = 'admin') {
    return renderScreen(Screen, {
        role,
        params: { assessmentId: ASSESSMENT.id },
        responses: {
            ...createAssessmentResponses(),
            getAssessment: ASSESSMENT,
            listReviews: createPage([ASSESSMENT]),
            listActions: createPage([ACTION]),
            listAdministrators: createPage([ADMINISTRATOR]),
            ...responses,
        },
    });
}

async function submitSignOff(comment) {
    await pressButton('Sign off');
    await fillField(/Comment/, comment);
    await fireEvent.press(screen.getAllByRole('button', { name: 'Sign off' })[0]);
    await flushPendingUpdates();
}

test('opens an assessment from the review queue', async () => {
    const { navigatedRoutes } = await renderCompliance(ReviewQueueScreen);

    await pressButton(/Employee 2/);

    expect(navigatedRoutes).toEqual([
        { name: 'AssessmentDetail', params: { assessmentId: ASSESSMENT.id, isInQueue: true } },
    ]);
});

test.each([ReviewQueueScreen, AssessmentDetailScreen, ActionsScreen])(
    "%p persists none of another person's data",
    async Screen => {
        await renderCompliance(Screen);

        const queries = queryClient
            .getQueryCache()
            .findAll({ predicate: query => JSON.stringify(query.state.data ?? null).includes(OTHER_USER.displayName) });
        expect(queries.map(query => Boolean(query.meta?.isPersisted))).toEqual([false]);
    }
);

test('lists the answers of an assessment', async () => {
    await renderCompliance(AssessmentDetailScreen);

    await chooseOption('Answers');

    expect(screen.getByText('Yes 9')).toBeOnTheScreen();
});

test('signs off with a comment', async () => {
    const { api } = await renderCompliance(AssessmentDetailScreen, { signOffAssessment: ASSESSMENT });

    await submitSignOff(' Thank you ');

    expect(api.getRequests('signOffAssessment')).toMatchObject([{ body: { comment: 'Thank you' } }]);
});

test('keeps the comment when a sign-off fails', async () => {
    await renderCompliance(AssessmentDetailScreen, { signOffAssessment: createApiError('already_signed_off') });

    await submitSignOff('Thank you');

    expect(screen.getByText('This assessment has already been signed off.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Thank you')).toBeOnTheScreen();
});

test('lets a sole administrator sign off their own assessment', async () => {
    const assessment = createAssessment();
    const { api } = await renderCompliance(AssessmentDetailScreen, {
        getAssessment: assessment,
        signOffAssessment: assessment,
    });
    await submitSignOff('Reviewed');

    expect(api.getRequests('signOffAssessment')).toMatchObject([
        { params: { id: assessment.id }, body: { comment: 'Reviewed' } },
    ]);
});

test('warns a sole administrator that a sign-off of their own assessment is marked', async () => {
    await renderCompliance(AssessmentDetailScreen, { getAssessment: createAssessment() });
    await pressButton('Sign off');

    expect(screen.getByText(/The record will say so/)).toBeOnTheScreen();
});

test('offers no sign-off of their own assessment to one of two administrators', async () => {
    await renderCompliance(AssessmentDetailScreen, {
        getAssessment: createAssessment(),
        listAdministrators: createPage([ADMINISTRATOR, OTHER_USER]),
    });

    expect(screen.queryByRole('button', { name: 'Sign off' })).toBeNull();
    expect(screen.getByText('Another administrator signs off your own assessment')).toBeOnTheScreen();
});

test('offers no sign-off to an employee', async () => {
    await renderCompliance(AssessmentDetailScreen, { getAssessment: createAssessment() }, 'employee');

    expect(screen.getByText('1 risk found')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Sign off' })).toBeNull();
});

test('requests the actions of the chosen filter', async () => {
    const { api } = await renderCompliance(ActionsScreen);

    await chooseOption('Overdue');

    expect(api.getRequests('listActions').at(-1).query.status).toBe('overdue');
});

test('saves the assignee, due date and completion of an action', async () => {
    const { api } = await renderCompliance(ActionsScreen, { getAction: ACTION, updateAction: ACTION });

    await pressButton(/Risk 1/);
    await chooseOption('Administrator');
    await fireEvent.press(screen.getByRole('switch', { name: 'Set a due date' }));
    await fillField('Due date', '2030-02-01');
    await fireEvent.press(screen.getByRole('switch', { name: 'Completed' }));
    await fillField(/What was done/, 'Posted');
    await pressButton('Save');

    const expectedBody = {
        assigneeId: ADMINISTRATOR.id,
        dueDate: '2030-02-01',
        isCompleted: true,
        completionNote: 'Posted',
    };
    expect(api.getRequests('updateAction')).toMatchObject([{ body: expectedBody }]);
});
