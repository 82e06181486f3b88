import { Row } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReminderSettingsSheet } from './ReminderSettingsSheet';

export function ReminderSettingsRow() {
    const { t } = useTranslation('reminders');
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <Row icon="mail" title={t('settings.title')} onPress={() => setIsOpen(true)} />
            {isOpen && <ReminderSettingsSheet onClose={() => setIsOpen(false)} />}
        </>
    );
}
