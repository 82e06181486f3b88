import type { ExportMutation, ExportRequest } from '@shared/hooks/exports/use-export';
import { IconButton } from '@shared/ui';
import { useTranslation } from 'react-i18next';

interface ExportButtonProps {
    title: string;
    mutation: ExportMutation;
    request: ExportRequest;
}

export function ExportButton({ title, mutation, request }: ExportButtonProps) {
    const { t } = useTranslation('exports');
    const isLoading = mutation.isPending && mutation.variables.name === request.name;
    return (
        <IconButton
            icon="share"
            variant="primary"
            label={t('exportLabel', { name: title })}
            isLoading={isLoading}
            disabled={mutation.isPending && !isLoading}
            onPress={() => mutation.mutate(request)}
        />
    );
}
