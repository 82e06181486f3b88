import { apiRoutes } from '@nookwell/contract';
import { addMember, createOrganisation, type Member } from './api-client.ts';
import type { DevServer } from './dev-server.ts';
import type { OffsetClock } from './offset-clock.ts';
import { CHECK_IN_SCHEDULE } from './seed-check-ins.ts';
import { HISTORY_DAY_COUNT, seedHistory } from './seed-history.ts';

export const EMPLOYEE_COUNT = 30;

/** The sizes add up to `EMPLOYEE_COUNT`. */
const TEAM_SIZES = { 'Customer care': 10, Engineering: 8, Finance: 5, Design: 7 };

const INFO_PAGES = [
    {
        title: 'Working from home',
        markdown:
            'Set up a place where you can sit well, and keep to your usual hours.\n\n## What we ask of you\n\n- Complete the self-assessment once a year, and when your workspace changes.\n- Check in on working days.\n- Tell us early when something hurts or worries you.',
    },
    {
        title: 'Equipment and eye tests',
        markdown:
            'We provide a chair, screen, keyboard and mouse where you need them, and we pay for eye tests.\n\nOpen the risk on **My Workplace** and choose **I need help with this**.',
    },
    {
        title: 'Reporting an accident',
        markdown:
            '1. Make yourself safe, and call emergency services if you need them.\n2. Tell your manager the same day.\n3. Write to [safety@example.com](mailto:safety@example.com) with what happened and when.',
    },
];

async function seedContent(owner: Member): Promise<void> {
    const { name, assessmentValidityDays, checkInSchedule, version } = (await owner.callApi(apiRoutes.getMe))
        .organisation!;
    await owner.callApi(apiRoutes.importStarterSet);
    const organisation = await owner.callApi(apiRoutes.updateSchedule, {
        body: { ...CHECK_IN_SCHEDULE, timezone: checkInSchedule.timezone, version },
    });
    await owner.callApi(apiRoutes.updateOrganisation, {
        body: {
            name,
            assessmentValidityDays,
            supportContacts: [
                { id: 'people-team', name: 'People team', phone: '020 7946 0000' },
                { id: 'counselling', name: 'Counselling service', phone: '0808 157 0000', countryCode: 'GB' },
            ],
            supportResponseHours: 'Weekdays, 09:00 to 17:00',
            version: organisation.version,
        },
    });
    for (const body of INFO_PAGES) await owner.callApi(apiRoutes.createInfoPage, { body });
}

async function seedTeams(owner: Member, employees: Member[]): Promise<void> {
    const unassignedEmployees = [...employees];
    for (const [name, size] of Object.entries(TEAM_SIZES)) {
        const { id: teamId } = await owner.callApi(apiRoutes.createTeam, { body: { name } });
        await Promise.all(
            unassignedEmployees.splice(0, size).map(({ user }) =>
                owner.callApi(apiRoutes.setPersonTeam, {
                    params: { id: user.id },
                    body: { teamId, previousTeamId: null },
                })
            )
        );
    }
}

async function seedMembers(server: DevServer, emailDomain: string) {
    const owner = await createOrganisation(server, `owner@${emailDomain}`, 'Owner');
    const administrator = await addMember(server, owner, {
        email: `admin@${emailDomain}`,
        role: 'admin',
        displayName: 'Administrator',
    });
    const employees = await Promise.all(
        Array.from({ length: EMPLOYEE_COUNT }, (_value, index) =>
            addMember(server, owner, {
                email: `employee${index + 1}@${emailDomain}`,
                role: 'employee',
                displayName: `Employee ${index + 1}`,
            })
        )
    );
    await seedTeams(owner, employees);
    await seedContent(owner);
    return { owner, administrator, employees };
}

/** Writes through the API's routes, so the data passes every validation. `clock` must be the clock of `server`. */
export async function seedOrganisation(server: DevServer, clock: OffsetClock, emailDomain: string) {
    const organisation = await clock.runInPast({ days: HISTORY_DAY_COUNT + 1 }, () => seedMembers(server, emailDomain));
    await seedHistory(organisation.administrator, organisation.employees, clock);
    for (const name of ['invited1', 'invited2', 'invited3']) {
        await organisation.owner.callApi(apiRoutes.createInvite, {
            body: { email: `${name}@${emailDomain}`, role: 'employee' },
        });
    }
    return organisation;
}
