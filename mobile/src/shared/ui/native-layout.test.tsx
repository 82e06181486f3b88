import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { calculateSizes, registerNativeStyles } from '../../../test/native-layout';
import { Banner } from './banner';
import { Button, IconButton } from './button';
import { SegmentedControl } from './segmented-control';
import { ThemeScope } from './theme-scope';

async function renderWithNativeStyles(content) {
    registerNativeStyles();
    await render(
        <ThemeScope>
            <View className="flex-1 px-4">{content}</View>
        </ThemeScope>
    );
}

it('keeps the height of a centred button', async () => {
    await renderWithNativeStyles(
        <View className="items-center">
            <Button label="Next" onPress={jest.fn()} />
        </View>
    );

    expect(await calculateSizes(screen.getByRole('button'))).toMatchObject([{ height: 56 }]);
});

it("keeps the height of a banner's wrapped action", async () => {
    const action = { label: 'Allow notifications now', onPress: jest.fn() };
    await renderWithNativeStyles(<Banner icon="bell" title="Title" message={'Message '.repeat(20)} action={action} />);

    expect(await calculateSizes(screen.getByRole('button'))).toMatchObject([{ height: 44 }]);
});

it('fills an icon button with its surface', async () => {
    await renderWithNativeStyles(<IconButton icon="x" label="Close" onPress={jest.fn()} />);
    const [surface] = screen.getByRole('button').children[0].children;

    expect(await calculateSizes(surface)).toEqual([{ width: 44, height: 44 }]);
});

it('lays out two segments in one row', async () => {
    const options = ['Yes', 'No'].map(label => ({ value: label, label }));
    await renderWithNativeStyles(
        <SegmentedControl label="Answer" options={options} value="Yes" onChange={jest.fn()} />
    );

    expect(await calculateSizes(...screen.getAllByRole('radio'))).toEqual([
        { width: 175, height: 44 },
        { width: 175, height: 44 },
    ]);
});
