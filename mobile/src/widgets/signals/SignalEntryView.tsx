import { PersonIdentity } from '@entities/people/PersonIdentity';
import { ReviewedCheckInRow } from '@entities/reports/ReviewedCheckInRow';
import { ReasonRow } from '@entities/signals/ReasonRow';
import { RecentMoods } from '@entities/signals/RecentMoods';
import { ContactSheet } from '@features/signals/ContactSheet';
import type { CheckIn, SignalEntry } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { useCheckInDates } from '@shared/hooks/check-in/use-check-in-dates';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useSignalEntry } from '@shared/hooks/signals/use-signals';
import { Banner, Button, Hint, QueryView, Row, RowGroup, Screen, SectionHeading, Text } from '@shared/ui';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

function Contacts({ contacts }: { contacts: SignalEntry['contacts'] }) {
    const { t } = useTranslation(['signals', 'privacy']);
    const { formatDateTime } = useFormatters();
    if (contacts.length === 0) return null;
    return (
        <RowGroup title={t('entry.contacts')}>
            {contacts.map(({ id, note, authorName, createdAt }) => (
                <View key={id} className="gap-1 px-4.5 py-3.5">
                    <Text selectable>{note}</Text>
                    <Text variant="caption" tone="muted">
                        {`${authorName ?? t('privacy:access.formerAdministrator')} · ${formatDateTime(createdAt)}`}
                    </Text>
                </View>
            ))}
        </RowGroup>
    );
}

function DatedCheckInRow({ checkIn }: { checkIn: CheckIn }) {
    const { formatDay } = useCheckInDates(checkIn.timezone);
    return <ReviewedCheckInRow checkIn={checkIn} title={formatDay(checkIn.createdAt)} />;
}

function EntryBody({ entry: { person, reasons, moods, checkIns, contacts } }: { entry: SignalEntry }) {
    const { t } = useTranslation('signals');
    const navigation = useNavigation();
    return (
        <>
            <PersonIdentity person={person} avatarSize={64} />
            {reasons.length > 0 ? (
                <RowGroup title={t('entry.reasons')} footer={t('entry.advice')}>
                    {reasons.map((reason, index) => (
                        <ReasonRow key={index} reason={reason} />
                    ))}
                </RowGroup>
            ) : (
                <Banner tone="success" icon="check" title={t('entry.contacted')} message={t('entry.contactedHint')} />
            )}
            <Contacts contacts={contacts} />
            <SectionHeading title={t('entry.moods')} />
            <RecentMoods moods={moods} />
            <RowGroup>
                {checkIns.map(checkIn => (
                    <DatedCheckInRow key={checkIn.id} checkIn={checkIn} />
                ))}
                <Row
                    title={t('entry.allCheckIns')}
                    onPress={() => navigation.navigate('PersonCheckIns', { userId: person.id })}
                />
            </RowGroup>
            <Hint icon="eye" text={t('entry.accessHint', { name: person.displayName })} />
        </>
    );
}

export function SignalEntryView({ userId }: { userId: string }) {
    const { t } = useTranslation('signals');
    const query = useSignalEntry(userId);
    // A copy, so that a refetch behind the sheet does not add an unread signal to the contact.
    const [sheetProps, setSheetProps] = useState<Omit<ComponentProps<typeof ContactSheet>, 'onClose'> | null>(null);
    const { person, lastSignalId } = query.data ?? {};

    const footer =
        person && lastSignalId ? (
            <Button icon="check" label={t('contact.action')} onPress={() => setSheetProps({ person, lastSignalId })} />
        ) : null;
    return (
        <Screen title={t('title')} footer={footer} onRefresh={query.refetch}>
            <QueryView query={query}>{entry => <EntryBody entry={entry} />}</QueryView>
            {sheetProps && <ContactSheet {...sheetProps} onClose={() => setSheetProps(null)} />}
        </Screen>
    );
}
