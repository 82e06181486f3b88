import { hasRole } from '@nookwell/contract';
import { NavigationContainer } from '@react-navigation/native';
import { useSessionStore } from '@shared/lib/session/session-store';
import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { MemberInviteScreen } from '../auth/MemberInviteScreen';
import { CrisisLinesScreen } from '../support/CrisisLinesScreen';
import { MemberEffects } from '../system/MemberEffects';
import { SessionUnavailableScreen } from '../system/SessionUnavailableScreen';
import { InformationScreen } from '../tabs/InformationScreen';
import { MyWorkplaceScreen } from '../tabs/MyWorkplaceScreen';
import { TrainingScreen } from '../tabs/TrainingScreen';
import { adminScreens } from './admin-screens';
import { assessmentScreens } from './assessment-screens';
import { signedOutScreens, verifiedScreens } from './auth-screens';
import { getLinkingOptions } from './linking';
import { manageScreens } from './manage-screens';
import { settingsScreens } from './settings-screens';
import { Stack } from './stack';
import { AdminTabs, EmployeeTabs } from './tab-navigators';
import { useNavigationTheme } from './use-navigation-theme';
import { wellbeingScreens } from './wellbeing-screens';

const DOCUMENT_TITLE = { formatter: () => 'Nookwell' };

/** Registers only the screens of the session's state and role, so a change of either removes the others. */
export function RootNavigator() {
    const status = useSessionStore(state => state.status);
    const isAdministrator = useSessionStore(({ me }) => me !== null && hasRole(me.user.role, 'admin'));
    const adminScope = useSessionStore(({ me }) => me?.user.adminScope);
    const theme = useNavigationTheme();
    const isMotionReduced = useReducedMotion();
    const [isReady, setIsReady] = useState(false);
    const isMember = status === 'member';

    return (
        <NavigationContainer
            theme={theme}
            linking={getLinkingOptions(status, isAdministrator)}
            documentTitle={DOCUMENT_TITLE}
            onReady={() => setIsReady(true)}
        >
            <Stack.Navigator screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}>
                {status === 'unavailable' && (
                    <Stack.Screen name="SessionUnavailable" component={SessionUnavailableScreen} />
                )}
                {status === 'signedOut' && signedOutScreens}
                {status === 'verified' && verifiedScreens}
                {isMember && !isAdministrator && <Stack.Screen name="EmployeeTabs" component={EmployeeTabs} />}
                {isMember && isAdministrator && (
                    <>
                        <Stack.Screen name="AdminTabs" component={AdminTabs} />
                        {/* A change of scope closes these screens, and leaves the person's own forms open. */}
                        <Stack.Group navigationKey={adminScope}>
                            {adminScreens}
                            {manageScreens}
                        </Stack.Group>
                    </>
                )}
                {isMember && (
                    // A change of role removes the tabs underneath, so the key closes these screens with them.
                    <Stack.Group navigationKey={isAdministrator ? 'administrator' : 'employee'}>
                        <Stack.Screen name="MyWorkplace" component={MyWorkplaceScreen} />
                        <Stack.Screen name="Training" component={TrainingScreen} />
                        <Stack.Screen name="Information" component={InformationScreen} />
                        <Stack.Screen name="MemberInvite" component={MemberInviteScreen} />
                        {wellbeingScreens}
                        {assessmentScreens}
                        {settingsScreens}
                    </Stack.Group>
                )}
                <Stack.Screen
                    name="CrisisLines"
                    navigationKey={`${status}-${isAdministrator}`}
                    component={CrisisLinesScreen}
                />
            </Stack.Navigator>
            {isReady && isMember && <MemberEffects />}
        </NavigationContainer>
    );
}
