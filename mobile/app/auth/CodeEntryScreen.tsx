import type { ScreenProps } from '@shared/config/navigation';
import { CodeEntry } from '@widgets/auth/CodeEntry';

export function CodeEntryScreen({ route }: ScreenProps<'CodeEntry'>) {
    return <CodeEntry {...route.params} />;
}
