import { Conversation } from '@features/support/Conversation';
import type { SupportRequest } from '@nookwell/contract';
import { SectionHeading } from '@shared/ui';
import { useTranslation } from 'react-i18next';

export function ReaderConversation({ request, dataUpdatedAt }: { request: SupportRequest; dataUpdatedAt: number }) {
    const { t } = useTranslation(['supportQueue', 'privacy']);
    const name = request.person?.displayName;
    const canReply = request.status !== 'closed' && !request.person?.removedAt;
    const audience = t(request.status === 'open' ? 'replies.audienceAndAcknowledgement' : 'replies.audience', { name });

    return (
        <>
            {Boolean(request.replies?.length) && <SectionHeading title={t('replies.title', { name })} />}
            <Conversation
                request={request}
                dataUpdatedAt={dataUpdatedAt}
                canReply={canReply}
                labels={{
                    title: t('replies.write', { name }),
                    audience,
                    exportHint: t('privacy:replyExportHint'),
                    submit: t('replies.send'),
                }}
            />
        </>
    );
}
