import { Settings } from '@widgets/settings/Settings';

export function SettingsScreen() {
    return <Settings />;
}
