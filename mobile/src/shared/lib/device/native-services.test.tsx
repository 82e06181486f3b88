import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Alert, Platform } from 'react-native';

import { nativeDialog } from './native-dialog';
import { createNativeFileExchange } from './native-files';
import { nativeSecureStorage } from './native-secure-storage';
import { NativeDateTimeInput } from './NativeDateTimeInput';
import { FileTooLargeError } from './types';

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: jest.fn(() => null),
    DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, setItemAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

describe('dialog', () => {
    const options = { title: 'Title', confirmLabel: 'Yes', cancelLabel: 'No' };

    it.each([
        ['Yes', true],
        ['No', false],
    ])('resolves the button %s to %s', async (label, expectedAnswer) => {
        jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, buttons) =>
            buttons.find(({ text }) => text === label).onPress()
        );

        expect(await nativeDialog.confirm(options)).toBe(expectedAnswer);
    });

    it('resolves a dismissal to false', async () => {
        jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, _buttons, { onDismiss }) => onDismiss());

        expect(await nativeDialog.confirm(options)).toBe(false);
    });
});

it('stores secure values readable on a locked phone, and out of backups', async () => {
    await nativeSecureStorage.setItem('key', 'value');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
        keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
});

describe('date and time input', () => {
    async function openPicker(props) {
        await render(<NativeDateTimeInput label="When" {...props} />);
        if (Platform.OS === 'ios') return DateTimePicker.mock.lastCall[0];
        await fireEvent.press(screen.getByRole('button', { name: /^When/ }));
        return DateTimePickerAndroid.open.mock.lastCall[0];
    }

    it('opens on a time of day in UTC', async () => {
        const picker = await openPicker({ mode: 'time', value: '02:30', onChange: jest.fn() });

        expect([picker.timeZoneName, picker.value.getUTCHours(), picker.value.getUTCMinutes()]).toEqual(['UTC', 2, 30]);
    });

    it.each([
        ['time', '09:00', '23:05', new Date('2020-01-15T23:05:00Z')],
        ['date', '2027-01-01', '2027-03-28', new Date(2027, 2, 28, 23, 5)],
    ])('reports the chosen %s as text', async (mode, value, expectedValue, pickedDate) => {
        const onChange = jest.fn();
        const picker = await openPicker({ mode, value, onChange });

        picker.onValueChange({}, pickedDate);

        expect(onChange).toHaveBeenCalledWith(expectedValue);
    });
});

describe('files', () => {
    const REPORT = { name: 'report.pdf', mimeType: 'application/pdf', bytes: Uint8Array.of(1, 2) };
    const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

    beforeEach(() => jest.useFakeTimers());

    it('shares the bytes', async () => {
        let sharedBytes;
        shareAsync.mockImplementationOnce(async uri => (sharedBytes = await new File(uri).bytes()));

        await createNativeFileExchange().shareFile(REPORT);

        expect([...sharedBytes]).toEqual([1, 2]);
    });

    it('deletes the file after sharing', async () => {
        await createNativeFileExchange().shareFile(REPORT);
        jest.runOnlyPendingTimers();

        expect(getSharedFile().exists).toBe(false);
    });

    it('deletes the file when sharing fails', async () => {
        shareAsync.mockRejectedValueOnce(new Error('No target'));

        await expect(createNativeFileExchange().shareFile(REPORT)).rejects.toThrow('No target');
        jest.runOnlyPendingTimers();

        expect(getSharedFile().exists).toBe(false);
    });

    async function pickFile(name) {
        const file = { name, size: 2, bytes: async () => REPORT.bytes, delete: jest.fn() };
        jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: false, result: file });
        return { file, result: await createNativeFileExchange().pickFile({ mimeTypes: [], maxByteCount: 10 }) };
    }

    it("deletes the copy that iOS makes of a picked file, and never the user's document on Android", async () => {
        const { file } = await pickFile('people.csv');

        expect(file.delete).toHaveBeenCalledTimes(Platform.select({ ios: 1, android: 0 }));
    });

    it.each(
        Platform.select({
            ios: [['people.csv', 'people.csv']],
            android: [
                ['primary:Download/people.csv', 'people.csv'],
                ['msf:31', null],
            ],
        })
    )('names the picked file %s as %s', async (name, expectedName) => {
        const { result } = await pickFile(name);

        expect(result.name).toBe(expectedName);
    });

    it('rejects an oversized file before reading it', async () => {
        const bytes = jest.fn();
        jest.spyOn(File, 'pickFileAsync').mockResolvedValue({
            canceled: false,
            result: { size: 11, bytes, delete: jest.fn() },
        });

        await expect(createNativeFileExchange().pickFile({ mimeTypes: [], maxByteCount: 10 })).rejects.toBeInstanceOf(
            FileTooLargeError
        );
        expect(bytes).not.toHaveBeenCalled();
    });
});
