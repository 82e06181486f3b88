import type { LinkingOptions } from '@react-navigation/native';
import type { RootStackParamList } from '@shared/config/navigation';
import type { SessionState } from '@shared/lib/session/session-store';

const INVITE_PATH = 'join/:inviteCode?';

type Linking = LinkingOptions<RootStackParamList>;

function getConfig(status: SessionState['status'], isAdministrator: boolean): Linking['config'] {
    if (status === 'signedOut') return { initialRouteName: 'SignIn', screens: { InviteEntry: INVITE_PATH } };
    if (status === 'verified') return { initialRouteName: 'ChooseOrganisation', screens: { Join: INVITE_PATH } };
    if (isAdministrator) return { initialRouteName: 'AdminTabs', screens: { SupportRequest: 'support/:requestId' } };
    return undefined;
}

/** E-mails link to `nookwell://join/CODE` and `nookwell://support/ID`. Any other link only opens the app. */
export function getLinkingOptions(status: SessionState['status'], isAdministrator: boolean): Linking {
    const config = getConfig(status, isAdministrator);
    return { prefixes: ['nookwell://'], config, enabled: config !== undefined };
}
