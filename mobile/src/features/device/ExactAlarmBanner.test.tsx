import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fake-services';
import { renderScreen } from '../../../test/render-screen';
import { pressButton } from '../../../test/user-actions';
import { ExactAlarmBanner } from './ExactAlarmBanner';

const BANNER_NAME = /^Your reminder may be late/;

async function renderWithoutPermission() {
    const services = createFakeServices();
    services.notifications.canScheduleExactly.mockResolvedValue(false);
    await renderScreen(ExactAlarmBanner, { services });
    return services.notifications;
}

it('is absent when exact alarms are allowed', async () => {
    await renderScreen(ExactAlarmBanner);

    expect(screen.queryByRole('button', { name: BANNER_NAME })).toBeNull();
});

it('disappears when the user allows exact alarms', async () => {
    const notifications = await renderWithoutPermission();
    notifications.requestExactScheduling.mockImplementation(async () =>
        notifications.canScheduleExactly.mockResolvedValue(true)
    );

    await pressButton(BANNER_NAME);

    expect(screen.queryByRole('button', { name: BANNER_NAME })).toBeNull();
});

it('stays when the user returns without allowing them', async () => {
    await renderWithoutPermission();

    await pressButton(BANNER_NAME);

    expect(screen.getByRole('button', { name: BANNER_NAME })).toBeOnTheScreen();
});
