import type { ScreenProps } from '@shared/config/navigation';
import { SignalEntryView } from '@widgets/signals/SignalEntryView';

export function SignalEntryScreen({ route }: ScreenProps<'SignalEntry'>) {
    return <SignalEntryView userId={route.params.userId} />;
}
