import { IncidentCard } from '@entities/incidents/IncidentCard';
import { ReaderRow } from '@entities/incidents/ReaderRow';
import { CircumstancesStep, getOccurrenceTime, type Circumstances } from '@features/incidents/CircumstancesStep';
import { DescriptionStep, type DescriptionValues } from '@features/incidents/DescriptionStep';
import { ReportStepScreen } from '@features/incidents/ReportStepScreen';
import type { IncidentInput } from '@nookwell/contract';
import type { ReportIncidentParams } from '@shared/config/navigation';
import { useQueueItem } from '@shared/hooks/offline-queue';
import { useDeviceTimeZone } from '@shared/hooks/prompts/use-own-time-zone';
import { createLocalId } from '@shared/lib/local-id';
import { enqueueItem } from '@shared/lib/offline-queue/offline-queue';
import { Banner } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportConfirmation } from './ReportConfirmation';

type Step = 'circumstances' | 'description' | 'review' | 'sent';

export function ReportFlow({ person, description = '' }: ReportIncidentParams) {
    const { t } = useTranslation('incidents');
    const timezone = useDeviceTimeZone();
    // One id for the whole flow, so that a second tap on Send replaces the queued item.
    const [localId] = useState(createLocalId);
    const [step, setStep] = useState<Step>('circumstances');
    const [circumstances, setCircumstances] = useState<Circumstances>();
    const [texts, setTexts] = useState<DescriptionValues>({ description, injury: '', equipment: '' });
    const queueItem = useQueueItem('incident', localId);
    const title = person?.displayName ?? t('report.title');

    if (step === 'sent') return <ReportConfirmation title={title} item={queueItem} />;

    if (step === 'circumstances' || !circumstances) {
        return (
            <CircumstancesStep
                title={title}
                values={circumstances}
                hasOtherInput={circumstances !== undefined}
                onNext={values => {
                    setCircumstances(values);
                    setStep('description');
                }}
            />
        );
    }

    const { kind, location } = circumstances;
    if (step === 'description') {
        const leaveStep = (values: DescriptionValues, nextStep: Step) => {
            setTexts(values);
            setStep(nextStep);
        };
        return (
            <DescriptionStep
                title={title}
                kind={kind}
                values={texts}
                onBack={values => leaveStep(values, 'circumstances')}
                onNext={values => leaveStep(values, 'review')}
            />
        );
    }

    const occurredAt = getOccurrenceTime(circumstances).toISOString();
    const body: IncidentInput = { localId, userId: person?.id, kind, occurredAt, timezone, location, ...texts };
    return (
        <ReportStepScreen
            title={title}
            heading={t('report.review')}
            stepNumber={3}
            onBack={() => setStep('description')}
            onNext={() => {
                void enqueueItem('incident', { body });
                setStep('sent');
            }}
        >
            {person && <ReaderRow person={person} />}
            <Banner
                icon="archive"
                title={t('report.retentionTitle')}
                message={t(person ? 'report.retentionForPerson' : 'report.retention')}
            />
            <IncidentCard report={body} />
        </ReportStepScreen>
    );
}
