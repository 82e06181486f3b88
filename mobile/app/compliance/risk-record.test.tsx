import { screen } from '@testing-library/react-native';
import { createAction, createRiskItem } from '../../test/assessment-fixtures';
import { createPage } from '../../test/fake-api';
import { createTestId } from '../../test/fake-session';
import { renderScreen } from '../../test/render-screen';
import { pressButton } from '../../test/user-actions';
import { RiskRecordScreen } from './RiskRecordScreen';

const PERSON = { id: createTestId(2), displayName: 'Employee 2' };
const RESOLUTION = { status: 'resolved', resolvedAt: '2027-01-13T10:00:00.000Z' };
const REMOVAL = { isPersonRemoved: true, canManage: false, canCheck: false };

function renderRecord(fields) {
    const record = createRiskItem(1, {
        userId: PERSON.id,
        person: PERSON,
        questionText: 'Question 1?',
        optionLabel: 'No',
        scope: 'workstation',
        isSuperseded: false,
        isPersonRemoved: false,
        canManage: true,
        canCheck: true,
        timeline: [],
        ...fields,
    });
    return renderScreen(RiskRecordScreen, {
        role: 'admin',
        params: { riskItemId: record.id },
        responses: { getRiskRecord: record, listAdministrators: createPage([]) },
    });
}

test.each([
    ['no action', {}, 'Add an action'],
    ['a completed action', { action: createAction({ completedAt: RESOLUTION.resolvedAt }) }, 'Add an action'],
    ['an open action', { action: createAction() }, 'Manage action'],
    ['an open action and a resolution', { action: createAction(), ...RESOLUTION }, 'Manage action'],
    ['an open action and a newer assessment', { action: createAction(), canManage: false }, 'Manage action'],
])('offers one button for the action of a risk with %s', async (_description, fields, expectedName) => {
    await renderRecord(fields);

    expect(screen.getByRole('button', { name: /action$/ })).toHaveAccessibleName(expectedName);
});

test("does not say that a removed person's fix awaits a check", async () => {
    await renderRecord({ ...RESOLUTION, ...REMOVAL });

    expect(screen.getByText('Resolved')).toBeOnTheScreen();
    expect(screen.queryByText('Awaiting a check')).toBeNull();
});

test('says that a person was removed, in place of the button for their open action', async () => {
    await renderRecord({ action: createAction(), ...REMOVAL });

    expect(screen.getByText('Employee 2 (removed)')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Manage action' })).toBeNull();
});

test.each([
    ['workstation', 'Employee 2 sees this, and it is included in exports'],
    ['wellbeing', 'Employee 2 sees this. Exported only in a request for their data'],
])('says whether the instruction for a %s risk is exported', async (scope, expectedText) => {
    await renderRecord({ scope });

    await pressButton('Add an action');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
