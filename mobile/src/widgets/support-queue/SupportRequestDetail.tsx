import { RowAvatar } from '@entities/people/RowAvatar';
import { FirstContactSteps } from '@entities/support-queue/FirstContactSteps';
import { RequestSummary } from '@entities/support-queue/RequestSummary';
import { ExcessRequestsCard } from '@features/support-queue/ExcessRequestsCard';
import { PrivateNotes } from '@features/support-queue/PrivateNotes';
import { ReaderConversation } from '@features/support-queue/ReaderConversation';
import { RequestActions } from '@features/support-queue/RequestActions';
import { CountryNumbers } from '@features/support/CountryNumbers';
import { PhoneRow } from '@features/support/phone-rows';
import type { SupportRequest } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { useSupportRequest } from '@shared/hooks/support-queue/use-support-queue';
import { useReaderNames } from '@shared/hooks/support/use-reader-names';
import { formatEmail } from '@shared/lib/format-email';
import { Banner, Button, EmptyState, Hint, QueryView, Row, RowGroup, Screen, showToast } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

interface AuthorRowsProps {
    person: NonNullable<SupportRequest['person']>;
    request: SupportRequest;
}

function AuthorRows({ person, request: { callbackPhone, isMailEnabled } }: AuthorRowsProps) {
    const { t } = useTranslation('supportQueue');
    const navigation = useNavigation();

    function openMailApp() {
        const url = `mailto:${person.email.split('@').map(encodeURIComponent).join('@')}`;
        Linking.openURL(url).catch(() => showToast(t('request.emailFailed'), 'danger'));
    }

    return (
        <RowGroup>
            <Row
                title={person.displayName}
                subtitle={formatEmail(person.email)}
                leading={<RowAvatar name={person.displayName} />}
                onPress={() => navigation.navigate('Person', { userId: person.id })}
            />
            {callbackPhone ? <PhoneRow name={t('request.callbackPhone')} phoneNumber={callbackPhone} /> : null}
            <Row
                icon="mail"
                title={t('request.email')}
                subtitle={isMailEnabled === false ? t('request.mailDeclined') : undefined}
                hasChevron={false}
                onPress={openMailApp}
            />
        </RowGroup>
    );
}

function RequestBody({ request, dataUpdatedAt }: { request: SupportRequest; dataUpdatedAt: number }) {
    const { t } = useTranslation('supportQueue');
    const formatNames = useReaderNames();
    const navigation = useNavigation();

    // The API sends `person` to every administrator but the request's author.
    if (!request.person) {
        return (
            <EmptyState illustration="support" title={t('request.ownTitle')} message={t('request.ownMessage')}>
                <Button label={t('request.ownAction')} onPress={() => navigation.navigate('SupportTracking')} />
            </EmptyState>
        );
    }
    const { displayName, removedAt } = request.person;
    return (
        <>
            {removedAt && (
                <Banner
                    tone="warning"
                    icon="user-x"
                    title={t('removed.title', { name: displayName })}
                    message={t(request.isErasurePending ? 'removed.erasureMessage' : 'removed.message')}
                />
            )}
            {request.hasUndeliveredAlert && (
                <Banner tone="warning" icon="mail" title={t('undelivered.title')} message={t('undelivered.message')} />
            )}
            <AuthorRows person={request.person} request={request} />
            <RequestSummary request={request} />
            {request.readerIds && request.readers && (
                <Banner
                    icon="lock"
                    title={t('restricted.title', { names: formatNames(request.readers) })}
                    message={t('restricted.message', { name: displayName })}
                />
            )}
            {request.excessRequests && (
                <ExcessRequestsCard authorName={displayName} excessRequests={request.excessRequests} />
            )}
            <ReaderConversation request={request} dataUpdatedAt={dataUpdatedAt} />
            <PrivateNotes request={request} />
            {request.status !== 'closed' && (
                <>
                    <FirstContactSteps />
                    <CountryNumbers countryCode={request.countryCode ?? null} title={t('firstContact.numbers')} />
                </>
            )}
            {!removedAt && <Hint icon="eye" text={t('request.accessHint')} />}
        </>
    );
}

export function SupportRequestDetail({ requestId }: { requestId: string }) {
    const { t } = useTranslation('supportQueue');
    const query = useSupportRequest(requestId);
    const request = query.data;
    return (
        <Screen
            title={t('request.title')}
            onRefresh={query.refetch}
            footer={request?.person && request.status !== 'closed' && <RequestActions request={request} />}
        >
            <QueryView query={query}>
                {data => <RequestBody request={data} dataUpdatedAt={query.dataUpdatedAt} />}
            </QueryView>
        </Screen>
    );
}
