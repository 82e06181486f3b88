import { formatEmail } from '@shared/lib/format-email';
import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { createInvite, createPerson, getMinutesAgo } from '../../test/administration-fixtures';
import { createPage } from '../../test/fake-api';
import { flushPendingUpdates, renderScreen } from '../../test/render-screen';
import { pressButton } from '../../test/user-actions';
import { PeopleScreen } from './PeopleScreen';

const countPeople = { all: 120, high_risk: 9, due: 11, administrators: 2, removed: 0, invited: 3 };

function renderPeople(responses = {}, params = undefined) {
    const listPeople = createPage([createPerson(1), createPerson(2)]);
    return renderScreen(PeopleScreen, { role: 'admin', params, responses: { countPeople, listPeople, ...responses } });
}

function renderInvite(invite, responses = {}) {
    return renderPeople({ listInvites: createPage([invite]), ...responses }, { filter: 'invited' });
}

test('shows the assessment date, risk level and last check-in of a person', async () => {
    await renderPeople({
        listPeople: createPage([createPerson(1, { overallLevel: 'red', lastCheckInAt: getMinutesAgo(0) })]),
    });

    expect(screen.getByRole('button', { name: /Employee 1/ })).toHaveTextContent(
        /Assessed .*Feb.*Checked in today.*High/s
    );
});

test('mounts only the visible rows of 10,000 people', async () => {
    const people = Array.from({ length: 10_000 }, (_value, index) => createPerson(index + 1));

    await renderPeople({ listPeople: createPage(people) });

    expect(screen.getAllByText(/^Employee \d+$/).length).toBeLessThan(50);
});

test('loads the next page at the end of the list', async () => {
    await renderPeople({
        listPeople: ({ query }) =>
            query.cursor ? createPage([createPerson(3)]) : createPage([createPerson(1), createPerson(2)], 'next'),
    });

    await fireEvent(screen.getByText('Employee 2'), 'endReached');
    await flushPendingUpdates();

    expect(screen.getByText('Employee 3')).toBeOnTheScreen();
});

test('sends one search for several keystrokes', async () => {
    jest.useFakeTimers();
    const { api } = await renderPeople({
        listPeople: ({ query }) => createPage(query.search ? [] : [createPerson(1)]),
    });

    for (const text of ['n', 'no', 'nobody '])
        await fireEvent.changeText(screen.getByLabelText('Search 120 people'), text);
    await screen.findByText('Nobody found');

    expect(api.getRequests('listPeople').map(({ query }) => query.search)).toEqual([undefined, 'nobody']);
    jest.useRealTimers();
});

test('requests the filter of the chosen chip', async () => {
    const { api } = await renderPeople();

    await fireEvent.press(screen.getByRole('radio', { name: 'High risk 9' }));
    await flushPendingUpdates();

    expect(api.getRequests('listPeople').at(-1).query.filter).toBe('high_risk');
});

test('shares the code and link of an invite', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await renderInvite(createInvite(1));

    await pressButton(new RegExp(formatEmail('invited1@example.com')));
    await pressButton('Share');

    expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('/open/en/join/ABCD2345') });
});

test('hides the code of an expired invite', async () => {
    await renderInvite(createInvite(1, { expiresAt: getMinutesAgo(1) }));

    await pressButton(new RegExp(formatEmail('invited1@example.com')));

    expect(screen.getByText(/This invite has expired/)).toBeOnTheScreen();
    expect(screen.queryByText('ABCD 2345')).toBeNull();
});

test('resends an invite', async () => {
    const invite = createInvite(1, { mailStatus: 'failed' });
    const { api } = await renderInvite(invite, { resendInvite: invite });

    await pressButton(new RegExp(formatEmail('invited1@example.com')));
    await pressButton('Resend invite');

    expect(api.getRequests('resendInvite')).toMatchObject([{ params: { id: invite.id } }]);
});

test('keeps an invite when the revocation is cancelled', async () => {
    const { api, services } = await renderInvite(createInvite(1));
    services.dialog.confirm.mockResolvedValue(false);

    await pressButton(new RegExp(formatEmail('invited1@example.com')));
    await pressButton('Revoke invite');

    expect(api.getRequests('revokeInvite')).toEqual([]);
    expect(services.dialog.confirm).toHaveBeenCalledTimes(1);
});

describe('for a workstation administrator', () => {
    function renderScopedPeople() {
        const listPeople = createPage([createPerson(1), createPerson(2, { role: 'admin', adminScope: 'wellbeing' })]);
        const user = { adminScope: 'workstation' };
        return renderScreen(PeopleScreen, { role: 'admin', user, responses: { countPeople, listPeople } });
    }

    test('offers no invites', async () => {
        await renderScopedPeople();

        expect(screen.queryByRole('button', { name: 'Invite a person' })).toBeNull();
        expect(screen.queryByRole('radio', { name: /Not joined/ })).toBeNull();
    });

    test('says nothing about check-ins', async () => {
        await renderScopedPeople();

        expect(screen.getByRole('button', { name: /Employee 1/ })).not.toHaveTextContent(/check/i);
    });

    test("names another administrator's scope", async () => {
        await renderScopedPeople();

        expect(screen.getByRole('button', { name: /Employee 2/ })).toHaveTextContent(/Administrator · Wellbeing/);
    });
});
