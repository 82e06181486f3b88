import { ChooseOrganisationScreen } from '../auth/ChooseOrganisationScreen';
import { CodeEntryScreen } from '../auth/CodeEntryScreen';
import { CreateOrganisationScreen } from '../auth/CreateOrganisationScreen';
import { InviteEntryScreen } from '../auth/InviteEntryScreen';
import { JoinScreen } from '../auth/JoinScreen';
import { SignInScreen } from '../auth/SignInScreen';
import { Stack } from './stack';

export const signedOutScreens = (
    <Stack.Group>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
        <Stack.Screen name="InviteEntry" component={InviteEntryScreen} />
    </Stack.Group>
);

export const verifiedScreens = (
    <Stack.Group>
        <Stack.Screen name="ChooseOrganisation" component={ChooseOrganisationScreen} />
        <Stack.Screen name="Join" component={JoinScreen} />
        <Stack.Screen name="CreateOrganisation" component={CreateOrganisationScreen} />
    </Stack.Group>
);
