import { RowAvatar } from '@entities/people/RowAvatar';
import type { SignalSummary } from '@nookwell/contract';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { Row } from '@shared/ui';
import { useTranslation } from 'react-i18next';

export function SignalRow({ summary, onPress }: { summary: SignalSummary; onPress: () => void }) {
    const { t } = useTranslation('signals');
    const { formatShortDate } = useFormatters();
    const { person, kinds, listedAt } = summary;
    const lines = [...kinds.map(kind => t(`kind.${kind}`)), t('list.since', { date: formatShortDate(listedAt) })];
    return (
        <Row
            title={person.displayName}
            subtitle={lines.join('\n')}
            leading={<RowAvatar name={person.displayName} />}
            onPress={onPress}
        />
    );
}
