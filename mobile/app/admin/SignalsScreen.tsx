import { SignalList } from '@widgets/signals/SignalList';

export function SignalsScreen() {
    return <SignalList />;
}
