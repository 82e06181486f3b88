import type { Person } from '@nookwell/contract';
import { Avatar, Text } from '@shared/ui';
import { View } from 'react-native';
import { CopyableEmail } from './CopyableEmail';

interface PersonIdentityProps {
    person: Pick<Person, 'displayName' | 'email'>;
    avatarSize: number;
}

export function PersonIdentity({ person, avatarSize }: PersonIdentityProps) {
    return (
        <View className="items-center gap-3 pt-1">
            <Avatar name={person.displayName} size={avatarSize} />
            <View className="self-stretch">
                <Text variant="subheading" className="text-center">
                    {person.displayName}
                </Text>
                <CopyableEmail email={person.email} />
            </View>
        </View>
    );
}
