import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { Banner, Button } from '@shared/ui';
import { useTranslation } from 'react-i18next';

interface CompletionControlProps {
    completedAt: string | null;
    onChange: (isCompleted: boolean) => void;
}

export function CompletionControl({ completedAt, onChange }: CompletionControlProps) {
    const { t } = useTranslation('training');
    const { formatShortDate } = useFormatters();
    if (completedAt === null) return <Button icon="check" label={t('markCompleted')} onPress={() => onChange(true)} />;
    return (
        <Banner
            tone="success"
            icon="check-circle"
            title={t('completedOn', { date: formatShortDate(completedAt) })}
            action={{ label: t('undo'), variant: 'surface', onPress: () => onChange(false) }}
        />
    );
}
