import { i18n } from '@shared/config/i18n';
import { createFormatters } from '@shared/lib/create-formatters';
import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '../test/fake-services';
import { advanceTime, renderApp, SCHEDULE } from '../test/render-app';
import { pressButton } from '../test/user-actions';

jest.mock('expo-video', () => ({}));

const { DateTimeFormat } = Intl;

afterEach(() => Intl.DateTimeFormat.mockRestore?.());

describe('without the exact alarm permission', () => {
    const BANNER_TITLE = 'Your reminder may be late';

    function renderHome(options) {
        const services = createFakeServices();
        services.notifications.canScheduleExactly.mockResolvedValue(false);
        return renderApp({ services, organisation: { checkInSchedule: SCHEDULE }, ...options });
    }

    it('Home requests it', async () => {
        const { services } = await renderHome();

        await pressButton(new RegExp(`^${BANNER_TITLE}`));

        expect(services.notifications.requestExactScheduling).toHaveBeenCalledTimes(1);
    });

    it('the return from the settings schedules the prompts again', async () => {
        const { services } = await renderHome();
        await act(() => focusManager.setFocused(false));
        services.notifications.schedule.mockClear();

        await act(() => focusManager.setFocused(true));
        await advanceTime(1000);

        expect(services.notifications.schedule).toHaveBeenCalledTimes(60);
    });

    it.each([
        ['the reminder is muted', { user: { muteReminder: true } }],
        ['the schedule is off', { organisation: { checkInSchedule: { ...SCHEDULE, enabled: false } } }],
    ])('Home does not request it when %s', async (_description, options) => {
        await renderHome(options);

        expect(screen.queryByText(BANNER_TITLE)).toBeNull();
    });
});

it.each([
    ['America/Ciudad_Juarez', ["This phone doesn't know the time in Ciudad Juarez"]],
    ['Europe/Kyiv', []],
])('when the phone lacks the time zone %s, Settings shows the warnings %j', async (timezone, expectedTitles) => {
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
        if (options?.timeZone === timezone) throw new RangeError(`Invalid timeZone ${timezone}`);
        return new DateTimeFormat(locale, options);
    });
    await renderApp({ organisation: { checkInSchedule: { ...SCHEDULE, timezone } } });

    await pressButton('Settings');
    await advanceTime(1000);

    expect(screen.queryAllByText(/^This phone doesn't know/).map(title => title.props.children)).toEqual(
        expectedTitles
    );
});

it('formats a time of day unchanged when Intl and Date disagree on the local offset', () => {
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(
        (locale, options) => new DateTimeFormat(locale, { timeZone: 'Asia/Almaty', ...options })
    );

    expect(createFormatters('en-GB', i18n.getFixedT('en')).formatClockTime('09:00')).toBe('09:00');
});
