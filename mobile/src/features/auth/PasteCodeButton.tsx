import { Button, showToast } from '@shared/ui';
import { getStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { findSignInCode } from './parse-code-input';

export function PasteCodeButton({ onPaste }: { onPaste: (code: string) => void }) {
    const { t } = useTranslation('auth');

    async function pasteCode() {
        const pastedCode = findSignInCode(await getStringAsync());
        if (pastedCode) onPaste(pastedCode);
        else showToast(t('code.nothingToPaste'), 'danger');
    }

    return (
        <Button
            variant="secondary"
            size="small"
            icon="clipboard"
            className="mt-1 self-center"
            label={t('code.paste')}
            onPress={pasteCode}
        />
    );
}
