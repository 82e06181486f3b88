import { fireEvent, screen } from '@testing-library/react-native';
import { createPerson } from '../../test/administration-fixtures';
import { createPage } from '../../test/fake-api';
import { renderScreen } from '../../test/render-screen';
import { pressButton } from '../../test/user-actions';
import { PersonScreen } from './PersonScreen';

function renderPerson(personFields, sessionOptions) {
    const person = createPerson(1, personFields);
    return renderScreen(PersonScreen, {
        ...sessionOptions,
        params: { userId: person.id },
        responses: { getPerson: person, listPersonAssessments: createPage([]) },
    });
}

test('says what a demotion changes before it is saved', async () => {
    await renderPerson({ role: 'admin' }, { role: 'owner' });

    await pressButton(/Role/);
    await fireEvent.press(screen.getByRole('radio', { name: /^Employee/ }));

    expect(screen.getByText(/Support alerts stop.*actions become unassigned.*invites.*revoked/)).toBeOnTheScreen();
});

test('says what narrowing a scope changes before it is saved', async () => {
    await renderPerson({ role: 'admin' }, { role: 'owner' });

    await pressButton(/Access/);
    await fireEvent.press(screen.getByRole('radio', { name: /^Workstations/ }));

    expect(screen.getByText(/stop getting support alerts.*unassigned.*revoked/)).toBeOnTheScreen();
});

test('shows a scope read-only to an administrator who is not the owner', async () => {
    await renderPerson({ role: 'admin', adminScope: 'wellbeing' }, { role: 'admin' });

    expect(screen.getByText('Access')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Access/ })).toBeNull();
});

test('describes the kept scope when another administrator promotes the person again', async () => {
    await renderPerson({ adminScope: 'wellbeing' }, { role: 'admin' });

    await pressButton(/Role/);

    expect(screen.getByText('Support requests, check-ins and confidential answers.')).toBeOnTheScreen();
});

test("offers no deletion of a removed person's data to a narrowed scope", async () => {
    await renderPerson({ removedAt: '2026-03-01T09:00:00.000Z' }, { role: 'admin', user: { adminScope: 'wellbeing' } });

    expect(screen.getByText('Employee 1')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Delete their data/ })).toBeNull();
});
