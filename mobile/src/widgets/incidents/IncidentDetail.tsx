import { DetailList } from '@entities/incidents/DetailList';
import { FollowUpDetails } from '@entities/incidents/FollowUpDetails';
import { GuidanceList } from '@entities/incidents/GuidanceList';
import { IncidentCard } from '@entities/incidents/IncidentCard';
import { canMoveIncident } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { useIncident } from '@shared/hooks/incidents/use-incidents';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useMe } from '@shared/hooks/session';
import { Button, Card, Hint, QueryView, Screen, SectionHeading, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';

export function IncidentDetail({ incidentId }: { incidentId: string }) {
    const { t } = useTranslation('incidents');
    const navigation = useNavigation();
    const { formatDateTime } = useFormatters();
    const { user } = useMe();
    const query = useIncident(incidentId);
    const footer = query.data && (
        <Button
            label={t(query.data.followedUpAt ? 'followUp.edit' : 'followUp.add')}
            onPress={() => navigation.navigate('IncidentFollowUp', { incidentId })}
        />
    );

    return (
        <Screen title={t('recordTitle')} footer={footer} onRefresh={query.refetch}>
            <QueryView query={query}>
                {incident => (
                    <>
                        <Text variant="heading">{incident.personName}</Text>
                        <IncidentCard report={incident}>
                            <DetailList
                                details={[
                                    [
                                        t('fields.recorder'),
                                        `${incident.recorderName} · ${formatDateTime(incident.receivedAt)}`,
                                    ],
                                ]}
                            />
                        </IncidentCard>
                        {canMoveIncident(incident, user.id) && (
                            <Hint
                                icon="user-x"
                                text={t('move.entry')}
                                onPress={() => navigation.navigate('MoveIncident', { incidentId })}
                            />
                        )}
                        {incident.followedUpAt ? (
                            <>
                                <SectionHeading title={t('followUp.title')} />
                                <Card className="gap-3">
                                    <FollowUpDetails incident={incident} />
                                </Card>
                            </>
                        ) : null}
                        <GuidanceList incident={incident} />
                    </>
                )}
            </QueryView>
        </Screen>
    );
}
