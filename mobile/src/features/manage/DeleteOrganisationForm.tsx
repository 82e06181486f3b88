import { useNavigation } from '@react-navigation/native';
import { useDeleteOrganisation } from '@shared/hooks/manage/use-organisation-mutations';
import { useMe } from '@shared/hooks/session';
import { Card, Icon, Row, RowGroup, Screen, Text, TypedConfirmation } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const CONSEQUENCES = [
    { key: 'people', icon: 'users' },
    { key: 'records', icon: 'clipboard' },
    { key: 'content', icon: 'book-open' },
] as const;

export function DeleteOrganisationForm() {
    const { t } = useTranslation('manage');
    const navigation = useNavigation();
    const { name } = useMe().organisation;
    const mutation = useDeleteOrganisation();

    return (
        <Screen title={t('deletion.title')}>
            <Card tone="danger" className="gap-3">
                <Text variant="title" tone="danger" role="heading">
                    {t('deletion.warning')}
                </Text>
                {CONSEQUENCES.map(({ key, icon }) => (
                    <View key={key} className="flex-row gap-3">
                        <Icon name={icon} tone="danger" />
                        <Text variant="caption" tone="danger" className="flex-1">
                            {t(`deletion.${key}`)}
                        </Text>
                    </View>
                ))}
            </Card>
            <RowGroup>
                <Row
                    icon="download"
                    title={t('deletion.export')}
                    subtitle={t('deletion.exportHint')}
                    onPress={() => navigation.navigate('Exports')}
                />
            </RowGroup>
            <TypedConfirmation
                phrase={name}
                submitLabel={t('deletion.submit')}
                isPending={mutation.isPending}
                error={mutation.error}
                onConfirm={() => mutation.mutate(name)}
            />
        </Screen>
    );
}
