import { useNavigation } from '@react-navigation/native';
import { useInfoPages } from '@shared/hooks/info/use-info-pages';
import { Button, EmptyState, QueryList, Row, Screen, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { ListToolbar } from './ListToolbar';

export function EditableInfoPageList() {
    const { t } = useTranslation('editors');
    const navigation = useNavigation();
    const query = useInfoPages();
    const pageCount = query.data?.length ?? 0;
    const openPageEditor = () => navigation.navigate('InfoPageEditor');

    return (
        <Screen
            title={t('info.title')}
            body="fixed"
            action={pageCount > 0 ? { icon: 'plus', label: t('info.add'), onPress: openPageEditor } : undefined}
        >
            <QueryList
                query={query}
                items={query.data}
                renderItem={page => (
                    <Row
                        icon="file-text"
                        title={page.title}
                        onPress={() => navigation.navigate('InfoPageEditor', { pageId: page.id })}
                    />
                )}
                header={
                    pageCount > 1 && (
                        <ListToolbar onReorder={() => navigation.navigate('InfoPageOrder')}>
                            <Text variant="title">{t('info.count', { count: pageCount })}</Text>
                        </ListToolbar>
                    )
                }
                empty={
                    <EmptyState
                        illustration="information"
                        title={t('info.emptyTitle')}
                        message={t('info.emptyMessage')}
                    >
                        <Button icon="plus" label={t('info.add')} onPress={openPageEditor} />
                    </EmptyState>
                }
            />
        </Screen>
    );
}
