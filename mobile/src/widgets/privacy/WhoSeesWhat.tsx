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
    type IconName,
} from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RetentionRows } from './RetentionRows';

type DetailedTopic = 'assessment' | 'checkIns' | 'signals' | 'support' | 'incidents' | 'exports' | 'accessRequest';
type BriefTopic = 'training' | 'daysOff' | 'colleagues' | 'drafts' | 'tracking' | 'server';

/** Shows the summary of `topic`, and its full text once expanded. */
function DetailedTopicRow({ topic, icon }: { topic: DetailedTopic; icon: IconName }) {
    const { t } = useTranslation(['privacy', 'signals']);
    const [isExpanded, setIsExpanded] = useState(false);
    const text = t(topic === 'signals' ? 'signals:rule' : `topics.${topic}.text`);
    return (
        <Row
            icon={icon}
            title={t(topic === 'signals' ? 'signals:title' : `topics.${topic}.title`)}
            subtitle={isExpanded ? text : t(`topics.${topic}.summary`)}
            isExpanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
        />
    );
}

function BriefTopicRow({ topic, icon }: { topic: BriefTopic; icon: IconName }) {
    const { t } = useTranslation('privacy');
    return <Row icon={icon} title={t(`topics.${topic}.title`)} subtitle={t(`topics.${topic}.text`)} />;
}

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
    const { t } = useTranslation('privacy');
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
            <RowGroup title={t('groups.visible')}>
                <DetailedTopicRow topic="assessment" icon="clipboard" />
                <DetailedTopicRow topic="checkIns" icon="smile" />
                <DetailedTopicRow topic="signals" icon="heart" />
                <DetailedTopicRow topic="support" icon="life-buoy" />
                <DetailedTopicRow topic="incidents" icon="alert-triangle" />
                <BriefTopicRow topic="training" icon="play-circle" />
                <BriefTopicRow topic="daysOff" icon="calendar" />
            </RowGroup>
            <RowGroup title={t('groups.hidden')}>
                <BriefTopicRow topic="colleagues" icon="users" />
                <BriefTopicRow topic="drafts" icon="edit-3" />
                <BriefTopicRow topic="tracking" icon="eye-off" />
            </RowGroup>
            <RowGroup title={t('groups.elsewhere')}>
                <DetailedTopicRow topic="exports" icon="share" />
                <DetailedTopicRow topic="accessRequest" icon="file-text" />
                <BriefTopicRow topic="server" icon="server" />
            </RowGroup>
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
