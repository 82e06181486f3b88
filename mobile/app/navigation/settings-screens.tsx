import { AccessHistoryScreen } from '../settings/AccessHistoryScreen';
import { ChangeEmailScreen } from '../settings/ChangeEmailScreen';
import { ConfirmEmailScreen } from '../settings/ConfirmEmailScreen';
import { DeleteAccountScreen } from '../settings/DeleteAccountScreen';
import { DeleteDataScreen } from '../settings/DeleteDataScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { WhoSeesWhatScreen } from '../settings/WhoSeesWhatScreen';
import { Stack } from './stack';

export const settingsScreens = (
    <Stack.Group>
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
        <Stack.Screen name="ConfirmEmail" component={ConfirmEmailScreen} />
        <Stack.Screen name="WhoSeesWhat" component={WhoSeesWhatScreen} />
        <Stack.Screen name="AccessHistory" component={AccessHistoryScreen} />
        <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Group>
);
