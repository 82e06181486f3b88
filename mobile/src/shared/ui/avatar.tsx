import { View } from 'react-native';
import { Text } from './text';

/** A number of up to two digits is not abbreviated, so that "Employee 10" differs from "Employee 1". */
function abbreviateWord(word: string): string {
    return /^\d{1,2}$/.test(word) ? word : (Array.from(word)[0] ?? '');
}

function getInitials(name: string): string {
    const initials = name.trim().split(/\s+/).map(abbreviateWord);
    return (initials.length > 1 ? `${initials[0]}${initials.at(-1)}` : initials.join('')).toUpperCase();
}

/** Decorative: the name is always written beside it. */
export function Avatar({ name, size = 44 }: { name: string; size?: number }) {
    return (
        <View
            aria-hidden
            className="items-center justify-center rounded-full bg-muted"
            style={{ width: size, height: size }}
        >
            <Text allowFontScaling={false} className="font-bold" style={{ fontSize: size / 3, lineHeight: size / 2 }}>
                {getInitials(name)}
            </Text>
        </View>
    );
}
