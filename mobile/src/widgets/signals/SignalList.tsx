import { SignalRow } from '@entities/signals/SignalRow';
import { useNavigation } from '@react-navigation/native';
import { useSignals } from '@shared/hooks/signals/use-signals';
import { EmptyState, QueryList, Screen, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';

export function SignalList() {
    const { t } = useTranslation('signals');
    const navigation = useNavigation();
    const query = useSignals();
    const footer = Boolean(query.data?.length) && (
        <Text variant="caption" tone="muted" className="px-4.5">
            {t('list.rule')}
        </Text>
    );

    return (
        <Screen title={t('title')} body="fixed">
            <QueryList
                query={query}
                footer={footer}
                keyExtractor={summary => summary.person.id}
                renderItem={summary => (
                    <SignalRow
                        summary={summary}
                        onPress={() => navigation.navigate('SignalEntry', { userId: summary.person.id })}
                    />
                )}
                empty={<EmptyState illustration="support" title={t('list.emptyTitle')} message={t('list.rule')} />}
            />
        </Screen>
    );
}
