import { useNavigation } from '@react-navigation/native';
import { useMe } from '@shared/hooks/session';
import { useAdministrators } from '@shared/hooks/support/use-administrators';
import {
    Avatar,
    Button,
    ErrorNotice,
    Introduction,
    Row,
    RowGroup,
    Screen,
    SectionHeading,
    SkeletonRows,
} from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { RetentionRows } from './RetentionRows';

const TOPIC_GROUPS = [
    {
        name: 'visible',
        topics: [
            ['assessment', 'clipboard'],
            ['checkIns', 'smile'],
            ['signals', 'heart'],
            ['support', 'life-buoy'],
            ['incidents', 'alert-triangle'],
            ['training', 'play-circle'],
            ['daysOff', 'calendar'],
        ],
    },
    {
        name: 'hidden',
        topics: [
            ['colleagues', 'users'],
            ['drafts', 'edit-3'],
            ['tracking', 'eye-off'],
        ],
    },
    {
        name: 'elsewhere',
        topics: [
            ['exports', 'share'],
            ['accessRequest', 'file-text'],
            ['server', 'server'],
        ],
    },
] as const;

function AdministratorRows() {
    const { t } = useTranslation('privacy');
    const { user } = useMe();
    const query = useAdministrators();
    if (!query.data)
        return query.error ? (
            <ErrorNotice error={query.error} onRetry={query.refetch} />
        ) : (
            <SkeletonRows rowCount={2} />
        );
    const hasNarrowedScope = query.data.items.some(({ adminScope }) => adminScope !== 'all');
    return (
        <RowGroup footer={t('whoSeesWhat.administratorsFooter')}>
            {query.data.items.map(({ id, displayName, adminScope }) => (
                <Row
                    key={id}
                    leading={<Avatar name={displayName} size={36} />}
                    title={displayName}
                    subtitle={hasNarrowedScope ? t(`whoSeesWhat.scope.${adminScope}`) : undefined}
                    value={id === user.id ? t('whoSeesWhat.you') : undefined}
                />
            ))}
        </RowGroup>
    );
}

/** `isIntroduction` is true when the screen opens automatically after joining an organisation. */
export function WhoSeesWhat({ isIntroduction = false }: { isIntroduction?: boolean }) {
    const { t } = useTranslation(['privacy', 'signals']);
    const navigation = useNavigation();
    const { organisation } = useMe();
    return (
        <Screen
            title={t('whoSeesWhat.title')}
            leading={isIntroduction ? 'none' : 'back'}
            footer={
                isIntroduction && <Button label={t('whoSeesWhat.acknowledge')} onPress={() => navigation.goBack()} />
            }
        >
            <Introduction
                illustration="privacy"
                title={t('whoSeesWhat.heading')}
                message={t('whoSeesWhat.message', { name: organisation.name })}
            />
            <SectionHeading title={t('whoSeesWhat.administrators')} />
            <AdministratorRows />
            {TOPIC_GROUPS.map(group => (
                <RowGroup key={group.name} title={t(`groups.${group.name}`)}>
                    {group.topics.map(([topic, icon]) => (
                        <Row
                            key={topic}
                            icon={icon}
                            title={t(topic === 'signals' ? 'signals:title' : `topics.${topic}.title`)}
                            subtitle={t(topic === 'signals' ? 'signals:rule' : `topics.${topic}.text`)}
                        />
                    ))}
                </RowGroup>
            ))}
            <SectionHeading title={t('retention.memberHeading')} />
            <RetentionRows />
            <RowGroup title={t('whoSeesWhat.control')} footer={t('whoSeesWhat.controlFooter')}>
                <Row
                    icon="clock"
                    title={t('access.title')}
                    subtitle={t('access.hint')}
                    onPress={() => navigation.navigate('AccessHistory')}
                />
            </RowGroup>
        </Screen>
    );
}
