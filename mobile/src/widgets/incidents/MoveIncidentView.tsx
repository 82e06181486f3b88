import { ReaderRow } from '@entities/incidents/ReaderRow';
import type { Incident } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { hasErrorCode } from '@shared/api/errors';
import type { IncidentPerson } from '@shared/config/navigation';
import { useIncident, useMoveIncident } from '@shared/hooks/incidents/use-incidents';
import { Banner, FormSheet, showToast, Text } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IncidentPersonList } from './IncidentPersonList';

interface MoveSheetProps {
    incident: Incident;
    person: IncidentPerson;
    onClose: () => void;
}

function MoveSheet({ incident, person, onClose }: MoveSheetProps) {
    const { t } = useTranslation('incidents');
    const navigation = useNavigation();
    const { mutate, error, isPending } = useMoveIncident(incident.id);
    const isConflict = hasErrorCode(error, 'edit_conflict');

    function handleSuccess() {
        showToast(t('move.done'));
        onClose();
        navigation.goBack();
    }

    return (
        <FormSheet
            title={t('move.title')}
            submitLabel={t('move.submit')}
            isDirty={false}
            isPending={isPending}
            error={isConflict ? null : error}
            onSubmit={() => mutate({ userId: person.id, version: incident.version }, { onSuccess: handleSuccess })}
            onClose={onClose}
        >
            <ReaderRow person={person} />
            {isConflict && <Banner isAlert tone="warning" icon="users" title={t('move.conflict')} />}
            <Text tone="muted" className="px-1">
                {incident.userId === person.id ? t('move.unchanged') : t('move.message', { name: incident.personName })}
            </Text>
        </FormSheet>
    );
}

/** Moves an incident that an administrator recorded for the wrong person. */
export function MoveIncidentView({ incidentId }: { incidentId: string }) {
    const { data: incident } = useIncident(incidentId);
    const [person, setPerson] = useState<IncidentPerson>();
    return (
        <>
            <IncidentPersonList onSelect={setPerson} />
            {incident && person && (
                <MoveSheet incident={incident} person={person} onClose={() => setPerson(undefined)} />
            )}
        </>
    );
}
