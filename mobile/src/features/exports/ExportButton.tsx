import { IconButton } from '@shared/ui';
import { useTranslation } from 'react-i18next';

interface ExportButtonProps {
    name: string;
    isLoading: boolean;
    disabled?: boolean;
    onPress: () => void;
}

export function ExportButton({ name, ...buttonProps }: ExportButtonProps) {
    const { t } = useTranslation('exports');
    return <IconButton icon="share" variant="primary" label={t('exportLabel', { name })} {...buttonProps} />;
}
