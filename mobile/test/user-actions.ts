import { fireEvent, screen } from '@testing-library/react-native';
import { flushPendingUpdates } from './render-screen';

export async function pressButton(name: string | RegExp) {
    await fireEvent.press(screen.getByRole('button', { name }));
    await flushPendingUpdates();
}

export async function pressChoice(role: 'radio' | 'checkbox' | 'switch', name: string | RegExp) {
    await fireEvent.press(screen.getByRole(role, { name }));
    await flushPendingUpdates();
}

export async function fillField(label: string | RegExp, text: string) {
    await fireEvent.changeText(screen.getByLabelText(label), text);
    await flushPendingUpdates();
}
