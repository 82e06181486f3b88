import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { Banner, Button } from '@shared/ui';
import { useTranslation } from 'react-i18next';

interface CompletionControlProps {
    completedAt: string | null;
    variant?: 'primary' | 'secondary';
    onChange: (isCompleted: boolean) => void;
}

export function CompletionControl({ completedAt, variant, onChange }: CompletionControlProps) {
    const { t } = useTranslation('training');
    const { formatShortDate } = useFormatters();
    if (completedAt === null) {
        return <Button variant={variant} icon="check" label={t('markCompleted')} onPress={() => onChange(true)} />;
    }
    return (
        <Banner
            tone="success"
            icon="check-circle"
            title={t('completedOn', { date: formatShortDate(completedAt) })}
            action={{ label: t('undo'), variant: 'surface', onPress: () => onChange(false) }}
        />
    );
}
