import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { createPerson, createReviewedCheckIn, getMinutesAgo } from '../../test/administration-fixtures';
import { createApiError, createPage } from '../../test/fake-api';
import { createMembership, createTestId } from '../../test/fake-session';
import { renderScreen } from '../../test/render-screen';
import { fillField, pressButton } from '../../test/user-actions';
import { PersonCheckInsScreen } from './PersonCheckInsScreen';
import { PersonScreen } from './PersonScreen';
import { PersonTrainingScreen } from './PersonTrainingScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const person = createPerson(1);
const guide = {
    id: createTestId(50),
    orgId: person.orgId,
    type: 'guide',
    title: 'Set up your chair',
    videoUrl: null,
    durationMin: 3,
    completedAt: getMinutesAgo(5),
};

function renderPerson(responses = {}, { role = 'admin', component = PersonScreen } = {}) {
    return renderScreen(component, {
        role,
        params: { userId: person.id },
        responses: {
            getPerson: person,
            listPersonAssessments: createPage([]),
            listPersonTraining: createPage([guide]),
            ...responses,
        },
    });
}

test('labels and copies a long e-mail address without its line break characters', async () => {
    const email = 'first.middle.surname.finance@mail.department.example.com';
    await renderPerson({ getPerson: { ...person, email } });

    await pressButton(email);

    expect(setStringAsync).toHaveBeenCalledWith(email);
});

test('loads no record that creates an access event', async () => {
    const { api } = await renderPerson();

    expect(screen.getByText('No assessment yet')).toBeOnTheScreen();
    expect(['listPersonCheckIns', 'listPersonTraining', 'getAssessment'].flatMap(api.getRequests)).toEqual([]);
});

test('changes the role', async () => {
    const { api } = await renderPerson({ changeRole: createMembership({ role: 'admin' }).user });

    await pressButton(/Role/);
    await fireEvent.press(screen.getByRole('radio', { name: /^Administrator/ }));
    await pressButton('Save');

    expect(api.getRequests('changeRole')).toMatchObject([{ params: { id: person.id }, body: { role: 'admin' } }]);
});

test('shows the assessment as due after a reassessment request', async () => {
    const { api } = await renderPerson({
        requestReassessment: { reason: 'administrator_request', requestedAt: getMinutesAgo(0) },
    });
    api.setResponses({ getPerson: { ...person, isAssessmentDue: true } });

    await pressButton(/Request reassessment/);

    expect(screen.getByText('Assessment due')).toBeOnTheScreen();
});

test('keeps a person when the removal is cancelled', async () => {
    const { api, services } = await renderPerson();
    services.dialog.confirm.mockResolvedValue(false);

    await pressButton(/Remove from organisation/);

    expect(api.getRequests('removePerson')).toEqual([]);
    expect(services.dialog.confirm).toHaveBeenCalledTimes(1);
});

test('shows why a removal was rejected', async () => {
    await renderPerson({ removePerson: createApiError('owner_must_transfer') });

    await pressButton(/Remove from organisation/);

    expect(screen.getByText('An organisation always needs an owner. Transfer ownership first.')).toBeOnTheScreen();
});

test('offers neither removal nor a role change for the owner', async () => {
    await renderPerson({ getPerson: { ...person, role: 'owner' } });

    expect(screen.getByText(/until they transfer ownership/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Remove|Role/ })).toBeNull();
});

test("deletes a removed person's data only after the typed confirmation", async () => {
    const { api } = await renderPerson({
        getPerson: { ...person, removedAt: getMinutesAgo(5) },
        deletePersonData: undefined,
    });

    await pressButton(/Delete their data/);
    expect(screen.getByRole('button', { name: 'Delete for good' })).toBeDisabled();
    await fillField(/to confirm/, 'delete');
    await pressButton('Delete for good');

    expect(api.getRequests('deletePersonData')).toHaveLength(1);
});

test("offers the export of a removed person whose address is now the administrator's", async () => {
    const { email } = createMembership({ role: 'admin' }).user;
    await renderPerson({ getPerson: { ...person, email, removedAt: getMinutesAgo(5) } });

    expect(screen.getByRole('button', { name: /Export their data/ })).toBeOnTheScreen();
});

test('promises no check-ins from a removed person', async () => {
    await renderPerson(
        { getPerson: { ...person, removedAt: getMinutesAgo(5) }, listPersonCheckIns: createPage([]) },
        { component: PersonCheckInsScreen }
    );

    expect(screen.getByText(/This person was removed/)).toBeOnTheScreen();
});

test("lists a person's check-ins with their notes", async () => {
    await renderPerson(
        { listPersonCheckIns: createPage([createReviewedCheckIn(1, { note: 'Sore wrist.' })]) },
        { component: PersonCheckInsScreen }
    );

    expect(screen.getByText('Sore wrist.')).toBeOnTheScreen();
});

test("lists a person's completed training", async () => {
    await renderPerson({}, { component: PersonTrainingScreen });

    expect(screen.getByText('Set up your chair')).toBeOnTheScreen();
    expect(screen.getByText(/Completed/)).toBeOnTheScreen();
});
