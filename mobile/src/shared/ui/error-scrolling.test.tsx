import { act, renderHook } from '@testing-library/react-native';
import { useErrorScrolling } from './error-scrolling';

const VIEWPORT_HEIGHT = 620;
const ERROR_HEIGHT = 20;

/** Reports one error at each of `errorOffsets`, and returns the offsets that the view scrolls to. */
async function showErrors(errorOffsets, { scrollOffset = 0, keyboardHeight = 0 } = {}) {
    const { result } = await renderHook(() => useErrorScrolling(() => keyboardHeight));
    const { scrollViewRef, contentRef, handleLayout, handleScroll, scrollToError } = result.current;
    const scrollTo = jest.fn();
    scrollViewRef.current = { scrollTo };
    contentRef.current = {};
    handleLayout({ nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
    handleScroll({ nativeEvent: { contentOffset: { y: scrollOffset } } });

    for (const y of errorOffsets) {
        scrollToError({ current: { measureLayout: (_ancestor, onSuccess) => onSuccess(0, y, 300, ERROR_HEIGHT) } });
    }
    await act(() => jest.advanceTimersByTimeAsync(100));
    return scrollTo.mock.calls.map(([{ y }]) => y);
}

beforeEach(() => jest.useFakeTimers());

it('centres the topmost of the errors that appear together', async () => {
    expect(await showErrors([2000, 1000, 1500])).toEqual([700]);
});

it('scrolls up to an error above the viewport', async () => {
    expect(await showErrors([100], { scrollOffset: 900 })).toEqual([0]);
});

it('does not scroll to a visible error', async () => {
    expect(await showErrors([500])).toEqual([]);
});

it('scrolls an error out from under the keyboard', async () => {
    expect(await showErrors([500], { keyboardHeight: 300 })).toEqual([350]);
});
