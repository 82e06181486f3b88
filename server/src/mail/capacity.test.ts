import { secondsInDay } from 'date-fns/constants';
import { describe, expect, it } from 'vitest';
import { countAvailableSlots, estimateBulkSeconds, MAIL_PRIORITIES } from './capacity.ts';
import { MICROSOFT_365_LIMITS } from './mailer.ts';

const IDLE_USAGE = { connectionCount: 0, minuteCount: 0, dayCount: 0, secondsSinceBulkMail: null };

function listAllowedPriorities(usage, limits = MICROSOFT_365_LIMITS) {
    return MAIL_PRIORITIES.filter(priority => countAvailableSlots(priority, limits, { ...IDLE_USAGE, ...usage }) > 0);
}

/** Returns the second at which each of `mailCount` bulk mails starts, on an SMTP server that takes no time. */
function simulateBulkMail(mailCount) {
    const times = [];
    let [minuteStartIndex, dayStartIndex] = [0, 0];
    for (let second = 0; times.length < mailCount; second++) {
        while (times[minuteStartIndex] <= second - 60) minuteStartIndex++;
        while (times[dayStartIndex] <= second - secondsInDay) dayStartIndex++;
        const slotCount = countAvailableSlots('bulk', MICROSOFT_365_LIMITS, {
            connectionCount: 0,
            minuteCount: times.length - minuteStartIndex,
            dayCount: times.length - dayStartIndex,
            secondsSinceBulkMail: times.length > 0 ? second - times.at(-1) : null,
        });
        if (slotCount > 0) times.push(second);
    }
    return times;
}

it.each([
    [{}, ['urgent', 'signIn', 'normal', 'bulk']],
    [{ connectionCount: 1 }, ['urgent', 'signIn', 'normal']],
    [{ connectionCount: 2 }, ['urgent', 'signIn']],
    [{ connectionCount: 3 }, []],
    [{ minuteCount: 10 }, ['urgent', 'signIn', 'normal']],
    [{ minuteCount: 18 }, ['urgent', 'signIn']],
    [{ minuteCount: 25 }, ['urgent']],
    [{ minuteCount: 29, connectionCount: 1 }, []],
    [{ dayCount: 7000 }, ['urgent', 'signIn', 'normal']],
    [{ dayCount: 8500 }, ['urgent', 'signIn']],
    [{ dayCount: 9000 }, ['urgent']],
    [{ dayCount: 20_000 }, ['urgent']],
])('with the usage %j allows %j', (usage, expectedPriorities) => {
    expect(listAllowedPriorities(usage)).toEqual(expectedPriorities);
});

it('allows every priority on an idle account with the smallest limits', () => {
    expect(listAllowedPriorities({}, { connections: 1, perMinute: 1, perDay: 1 })).toEqual(MAIL_PRIORITIES);
});

describe('10,000 bulk mails', () => {
    const times = simulateBulkMail(10_000);

    it("use at most half of any day's quota", () => {
        expect(times.filter((time, index) => times[index + 5000] < time + secondsInDay)).toEqual([]);
    });

    it('never pause for more than a minute', () => {
        expect(times.filter((time, index) => times[index + 1] > time + 60)).toEqual([]);
    });

    it.each([800, 10_000])('reach number %i within 5%% of the estimate', mailCount => {
        expect(estimateBulkSeconds(mailCount, MICROSOFT_365_LIMITS, IDLE_USAGE) / times[mailCount - 1]).toBeCloseTo(
            1,
            1
        );
    });
});
