import { Conversation } from '@features/support/Conversation';
import type { SupportRequest } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { useMarkUpdatesSeen, type TrackedRequest } from '@shared/hooks/support/use-own-support-requests';
import { useReaderNames } from '@shared/hooks/support/use-reader-names';
import { Button } from '@shared/ui';
import { useTranslation } from 'react-i18next';

import { TrackingCard } from './TrackingCard';

function AuthorConversation({ record, dataUpdatedAt }: { record: SupportRequest; dataUpdatedAt: number }) {
    const { t } = useTranslation(['support', 'privacy']);
    const navigation = useNavigation();
    const formatNames = useReaderNames();
    useMarkUpdatesSeen(record);
    const { readers, status } = record;
    const audience = readers?.length ? t('readers.named', { names: formatNames(readers) }) : t('readers.unknown');

    return (
        <>
            <Conversation
                request={record}
                dataUpdatedAt={dataUpdatedAt}
                canReply={status !== 'closed' && readers?.length !== 0}
                labels={{
                    title: t('replies.write'),
                    audience: `${audience}. ${t('replies.delay')}`,
                    exportHint: t('privacy:messageExportHint'),
                    submit: t('replies.send'),
                }}
            />
            {status === 'closed' && (
                <Button
                    variant="secondary"
                    icon="corner-down-right"
                    label={t('tracking.followUp')}
                    onPress={() => navigation.navigate('SupportForm', { previousRequestId: record.id })}
                />
            )}
        </>
    );
}

interface OwnRequestProps {
    request: TrackedRequest;
    dataUpdatedAt: number;
    canClose: boolean;
}

/** One request as its author sees it: its progress, its replies and the next step. */
export function OwnRequest({ request, dataUpdatedAt, canClose }: OwnRequestProps) {
    return (
        <>
            <TrackingCard request={request} canClose={canClose} />
            {request.record && <AuthorConversation record={request.record} dataUpdatedAt={dataUpdatedAt} />}
        </>
    );
}
