import { formatEmail } from '@shared/lib/format-email';
import { Icon, showToast, SpringPressable, Text } from '@shared/ui';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

/** A press copies `email`. Selectable text would also copy the zero-width spaces at which it wraps. */
export function CopyableEmail({ email }: { email: string }) {
    const { t } = useTranslation('people');

    async function copyEmail() {
        const isCopied = await setStringAsync(email).catch(() => false);
        showToast(t(isCopied ? 'person.emailCopied' : 'person.emailNotCopied'), isCopied ? 'success' : 'danger');
    }

    return (
        <SpringPressable
            label={email}
            accessibilityHint={t('person.copyEmailHint')}
            onPress={copyEmail}
            containerClassName="-my-2.5"
            className="min-h-11 flex-row items-center justify-center gap-2 py-3"
        >
            <Text variant="caption" tone="muted" className="shrink text-center">
                {formatEmail(email)}
            </Text>
            <Icon name="copy" size={14} tone="muted" />
        </SpringPressable>
    );
}
