import { useNavigation } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';

import { flushPendingUpdates, renderScreen } from '../../../test/render-screen';
import { Sheet } from './sheet';
import { Text } from './text';

async function renderSheet() {
    const onClose = jest.fn();
    const onNavigation = jest.fn();
    function SheetScreen() {
        onNavigation(useNavigation());
        return (
            <Sheet isOpen title="Title" onClose={onClose}>
                <Text>Content</Text>
            </Sheet>
        );
    }
    await renderScreen(SheetScreen);
    return { onClose, navigation: onNavigation.mock.lastCall[0] };
}

it.each([
    ['a long drag', { translationY: 150, velocityY: 0 }, 1],
    ['a fast drag', { translationY: 30, velocityY: 1500 }, 1],
    ['a short, slow drag', { translationY: 30, velocityY: 100 }, 0],
])('after %s (%j), calls onClose %i times', async (_description, event, expectedCallCount) => {
    const { onClose } = await renderSheet();
    const gesture = createGestureController('sheet-drag');

    await act(() => {
        gesture.begin();
        gesture.activate();
        gesture.update(event);
        gesture.end(event);
    });
    await flushPendingUpdates();

    expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
});

it('is hidden while another screen is on top, and returns afterwards', async () => {
    const { navigation } = await renderSheet();
    const querySheetContent = () => screen.queryByText('Content', { includeHiddenElements: true });

    await act(() => navigation.push('Previous'));
    expect(querySheetContent()).toBeNull();

    await act(() => navigation.popTo('Subject'));
    expect(querySheetContent()).not.toBeNull();
});

it('scrolls to the focused input when the keyboard opens', async () => {
    await renderSheet();
    const [, handleKeyboardShown] = KeyboardEvents.addListener.mock.calls.findLast(
        ([eventName]) => eventName === 'keyboardDidShow'
    );
    jest.spyOn(KeyboardController, 'isVisible').mockReturnValueOnce(true);
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({
        measureLayout: (_ancestor, onSuccess) => onSuccess(0, 400, 300, 48),
    });

    handleKeyboardShown();

    expect(ScrollView.prototype.scrollTo.mock.lastCall[0].y).toBeGreaterThanOrEqual(400 + 48);
});
