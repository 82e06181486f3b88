import { expect, it, onTestFinished, vi } from 'vitest';
import { FakeClock } from '../../../../../dev/server/fake-clock.ts';
import { createCodeMailer } from './code-mailer.ts';

it('waits in simulateSend for as long as the last send took', async () => {
    const clock = new FakeClock('2027-01-13T10:00:00.000Z');
    const codeMailer = createCodeMailer({ clock, mailer: { send: async () => clock.advance({ seconds: 2 }) } });
    await codeMailer.sendCode('employee@example.com', 'en', '012345');
    vi.useFakeTimers({ now: 0 });
    onTestFinished(() => void vi.useRealTimers());

    const endTime = codeMailer.simulateSend().then(() => Date.now());
    await vi.advanceTimersByTimeAsync(5000);

    expect(await endTime).toBe(2000);
});
