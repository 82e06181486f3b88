import { ERROR_STATUSES } from '@nookwell/contract';
import { ApiError } from '@shared/api/errors';
import { resources } from '@shared/config/i18n/resources';
import { renderHook } from '@testing-library/react-native';
import { useErrorMessage } from './use-error-message';

it('has a message for exactly the error codes of the contract', () => {
    expect(Object.keys(resources.en.errors.codes).sort()).toEqual(Object.keys(ERROR_STATUSES).sort());
});

it.each([
    [20, 'Too many attempts. Try again in a minute.'],
    [841, 'Too many attempts. Try again in 15 minutes.'],
    [80_000, 'Too many attempts. Try again in 23 hours.'],
])('formats a Retry-After of %i seconds', async (retryAfterSeconds, expectedMessage) => {
    const { result } = await renderHook(useErrorMessage);
    expect(result.current(new ApiError(429, 'rate_limited', 'rate_limited', retryAfterSeconds))).toBe(expectedMessage);
});

it('says why an action cannot be reopened', async () => {
    const { result } = await renderHook(useErrorMessage);
    const error = new ApiError(409, 'risk_changed', 'risk_changed', null, 'open_action_exists');
    expect(result.current(error)).toMatch(/^This risk already has an open action/);
});

it('hides the message of an unexpected error', async () => {
    const { result } = await renderHook(useErrorMessage);
    expect(result.current(new TypeError('undefined is not a function'))).toBe(
        'Something went wrong. Please try again.'
    );
});
