import { createFakeServices } from '../../../test/fake-services';
import { schedulePromptNotifications } from './prompt-scheduler';

function createPlan(scheduleChanges = {}, answeredDate = null) {
    const schedule = { enabled: true, time: '09:00', weekdays: [1, 2, 3, 4, 5], timezone: 'Europe/London' };
    return { schedule: { ...schedule, ...scheduleChanges }, answeredDate, title: 'Title', body: 'Body' };
}

let notifications;

const getPendingTimes = () => [...notifications.scheduled.values()].map(({ date }) => date.toISOString()).sort();

beforeEach(() => {
    jest.useFakeTimers({ now: new Date('2027-03-25T12:00:00Z') });
    ({ notifications } = createFakeServices());
});

it('keeps 09:00 in Europe/London across the change to summer time', async () => {
    await schedulePromptNotifications(notifications, createPlan());

    expect(getPendingTimes().slice(0, 2)).toEqual(['2027-03-26T09:00:00.000Z', '2027-03-29T08:00:00.000Z']);
});

it('schedules weekday 7 on Sundays', async () => {
    await schedulePromptNotifications(notifications, createPlan({ weekdays: [7] }));

    expect(new Set(getPendingTimes().map(time => new Date(time).getUTCDay()))).toEqual(new Set([0]));
});

it('leaves one prompt per day, of the last plan, after six overlapping calls', async () => {
    const plans = [1, 2, 3, 4, 5, 6].map(weekday =>
        createPlan({ time: `1${weekday}:00`, weekdays: [weekday, 7], timezone: 'UTC' })
    );

    await Promise.all(plans.map(plan => schedulePromptNotifications(notifications, plan)));

    const pendingTimes = getPendingTimes();
    expect(pendingTimes).toHaveLength(60);
    expect(new Set(pendingTimes.map(time => time.slice(0, 10))).size).toBe(60);
    expect(new Set(pendingTimes.map(time => time.slice(11, 16)))).toEqual(new Set(['16:00']));
});

it("removes today's presented prompt after a check-in", async () => {
    await schedulePromptNotifications(notifications, createPlan({}, '2027-03-25'));

    expect(notifications.cancel).toHaveBeenCalledWith('check-in-prompt-2027-03-25');
});

it('cancels every prompt for a null plan', async () => {
    await schedulePromptNotifications(notifications, createPlan());

    await schedulePromptNotifications(notifications, null);

    expect(getPendingTimes()).toEqual([]);
});
