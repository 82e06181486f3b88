import { Text } from '@shared/ui';
import { View } from 'react-native';

/** Labelled values, without the empty ones. */
export function DetailList({ details }: { details: [label: string, value: string | null | undefined][] }) {
    return details.map(([label, value]) =>
        value ? (
            <View key={label} className="gap-0.5">
                <Text variant="caption" tone="muted">
                    {label}
                </Text>
                <Text selectable>{value}</Text>
            </View>
        ) : null
    );
}
