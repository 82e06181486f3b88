import { APP_URL_PREFIX } from '@nookwell/contract';
import { getActionFromState, StackActions, type LinkingOptions } from '@react-navigation/native';
import pTimeout from 'p-timeout';
import { Linking } from 'react-native';
import type { RootStackParamList } from '@shared/config/navigation';
import type { SessionState } from '@shared/lib/session/session-store';

const INVITE_PATH = 'join/:inviteCode?';
// React Navigation discards the launch URL after 150 ms, which a cold start on a slow phone can exceed.
const INITIAL_URL_TIMEOUT_MS = 2000;

type RootLinkingOptions = LinkingOptions<RootStackParamList>;

function getLinkingConfig(status: SessionState['status'], isAdministrator: boolean): RootLinkingOptions['config'] {
    if (status === 'signedOut') return { initialRouteName: 'SignIn', screens: { InviteEntry: INVITE_PATH } };
    if (status === 'verified') return { initialRouteName: 'ChooseOrganisation', screens: { Join: INVITE_PATH } };
    if (status !== 'member') return undefined;
    const memberScreens = { MemberInvite: 'join/:inviteCode' };
    return isAdministrator
        ? { initialRouteName: 'AdminTabs', screens: { ...memberScreens, SupportRequest: 'support/:requestId' } }
        : { initialRouteName: 'EmployeeTabs', screens: memberScreens };
}

/** The default action would replace a request that is already open, together with its unsaved note. */
function getLinkAction(...[state, config]: Parameters<typeof getActionFromState>) {
    const route = state.routes.at(-1);
    return route?.name === 'SupportRequest'
        ? StackActions.push(route.name, route.params)
        : getActionFromState(state, config);
}

/** The server's link page opens `nookwell://join/CODE` and `nookwell://support/ID`. Any other link only opens the app. */
export function getLinkingOptions(status: SessionState['status'], isAdministrator: boolean): RootLinkingOptions {
    const config = getLinkingConfig(status, isAdministrator);
    return {
        prefixes: [APP_URL_PREFIX],
        config,
        enabled: config !== undefined,
        // @ts-expect-error The container dispatches any action, but types the option with the default's return type.
        getActionFromState: getLinkAction,
        getInitialURL: () =>
            pTimeout(Linking.getInitialURL(), { milliseconds: INITIAL_URL_TIMEOUT_MS, fallback: () => null }),
    };
}
