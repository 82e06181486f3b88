import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../../test/render-screen';
import { Button, IconButton } from './button';
import { Row } from './row';
import { SwitchRow } from './switch';

const POSITION = { pageX: 200, pageY: 700 };

const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));
const pressAt = (name, position) => fireEvent.press(screen.getByLabelText(name), { nativeEvent: position });

/** Renders each kind of control with one `onPress`, and taps another button at `POSITION`. */
async function renderAfterTap() {
    const onPress = jest.fn();
    await renderScreen(() => (
        <>
            <Button label="First" onPress={() => {}} />
            <Button label="Button" onPress={onPress} />
            <Row title="Row" label="Row" onPress={onPress} />
            <SwitchRow title="Switch" value={false} onValueChange={onPress} />
            <IconButton icon="arrow-left" label="Stepper" isRepeatable onPress={onPress} />
        </>
    ));
    await pressAt('First', POSITION);
    return onPress;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => advanceTime(1000));

it.each(['Button', 'Row', 'Switch'])('a %s ignores a tap near the previous one after 200 ms', async name => {
    const onPress = await renderAfterTap();

    await advanceTime(200);
    await pressAt(name, { pageX: 210, pageY: 690 });

    expect(onPress).not.toHaveBeenCalled();
});

it('accepts a tap at the same position after 400 ms, although one was ignored in between', async () => {
    const onPress = await renderAfterTap();
    await advanceTime(200);
    await pressAt('Button', POSITION);

    await advanceTime(200);
    await pressAt('Button', POSITION);

    expect(onPress).toHaveBeenCalledTimes(1);
});

it('accepts an immediate tap at another position', async () => {
    const onPress = await renderAfterTap();

    await pressAt('Button', { pageX: 200, pageY: 640 });

    expect(onPress).toHaveBeenCalledTimes(1);
});

it('accepts consecutive presses that have no position', async () => {
    const onPress = await renderAfterTap();

    await pressAt('Button', { pageX: undefined, pageY: undefined });
    await pressAt('Button', { pageX: undefined, pageY: undefined });

    expect(onPress).toHaveBeenCalledTimes(2);
});

it('a repeatable control accepts each of two quick taps', async () => {
    const onPress = await renderAfterTap();

    await pressAt('Stepper', { pageX: 40, pageY: 100 });
    await pressAt('Stepper', { pageX: 40, pageY: 100 });

    expect(onPress).toHaveBeenCalledTimes(2);
});
