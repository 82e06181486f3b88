import { fireEvent, screen } from '@testing-library/react-native';
import { createPerson } from '../../test/administration-fixtures';
import { createPage } from '../../test/fake-api';
import { renderScreen } from '../../test/render-screen';
import { pressButton } from '../../test/user-actions';
import { PersonScreen } from './PersonScreen';

const administrator = { ...createPerson(1), role: 'admin' };

function renderAdministrator() {
    return renderScreen(PersonScreen, {
        role: 'owner',
        params: { userId: administrator.id },
        responses: { getPerson: administrator, listPersonAssessments: createPage([]) },
    });
}

test('says what a demotion changes before it is saved', async () => {
    await renderAdministrator();

    await pressButton(/Role/);
    await fireEvent.press(screen.getByRole('radio', { name: /^Employee/ }));

    expect(screen.getByText(/Support alerts stop.*actions become unassigned.*invites.*revoked/)).toBeOnTheScreen();
});
