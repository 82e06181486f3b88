import { RowAvatar } from '@entities/people/RowAvatar';
import { useNavigation } from '@react-navigation/native';
import { useDisplayName, useMe } from '@shared/hooks/session';
import { formatEmail } from '@shared/lib/format-email';
import { Row, RowGroup } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DisplayNameSheet } from './DisplayNameSheet';

export function ProfileRow() {
    const { t } = useTranslation(['settings', 'common']);
    const navigation = useNavigation();
    const { user, organisation } = useMe();
    const displayName = useDisplayName();
    const [isEditing, setIsEditing] = useState(false);
    return (
        <>
            <RowGroup>
                <Row
                    leading={<RowAvatar name={displayName} />}
                    title={displayName}
                    subtitle={`${formatEmail(user.email)}\n${t(`common:roles.${user.role}`)} · ${organisation.name}`}
                />
                <Row icon="edit-2" title={t('name.title')} onPress={() => setIsEditing(true)} />
                <Row icon="mail" title={t('email.title')} onPress={() => navigation.navigate('ChangeEmail')} />
            </RowGroup>
            {isEditing && <DisplayNameSheet onClose={() => setIsEditing(false)} />}
        </>
    );
}
