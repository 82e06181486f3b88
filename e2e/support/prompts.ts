/** The options of `openApp` for a phone in `timezoneId` whose clock starts at `time`. */
export function createDeviceOptions(timezoneId, time) {
    return { timezoneId, beforeLoad: page => page.clock.install({ time }) };
}

export function listPromptTimes(page) {
    return page.evaluate(() =>
        window.nookwellPreview
            .getScheduledNotifications()
            .map(({ dueAt }) => new Date(dueAt).toISOString())
            .sort()
    );
}
