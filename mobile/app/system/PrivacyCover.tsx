import { useSession } from '@shared/hooks/session';
import { LogoMark } from '@shared/ui/illustrations';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

const subscribeToFocus = (listener: () => void) => focusManager.subscribe(listener);
const getIsFocused = () => focusManager.isFocused();

/** Hides a member's screens from the app switcher's snapshot. */
export function PrivacyCover() {
    const isFocused = useSyncExternalStore(subscribeToFocus, getIsFocused);
    const { status } = useSession();
    if (isFocused || status !== 'member') return null;

    const cover = (
        <View testID="privacy-cover" className="absolute inset-0 items-center justify-center bg-background">
            <LogoMark size={72} />
        </View>
    );
    // On iOS a sheet is presented above the root view, and only a window overlay covers it.
    return Platform.OS === 'ios' ? <FullWindowOverlay>{cover}</FullWindowOverlay> : cover;
}
