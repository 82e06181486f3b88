import type { InviteImportResult } from '@nookwell/contract';
import { useImportInvites, useInvitePreview } from '@shared/hooks/people/use-invites';
import { formatEmail } from '@shared/lib/format-email';
import {
    Banner,
    Button,
    EmptyState,
    ErrorNotice,
    QueryList,
    Row,
    RowGroup,
    Screen,
    SegmentedControl,
} from '@shared/ui';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PreviewedInviteList } from './InviteListInput';

type PreviewRow = InviteImportResult['invited' | 'skipped'][number];

interface InviteListPreviewProps {
    list: PreviewedInviteList;
    onBack: () => void;
    onImported: (invitedCount: number) => void;
}

function PreviewRowView({ row }: { row: PreviewRow }) {
    const { t } = useTranslation(['people', 'common']);
    if ('email' in row)
        return (
            <Row
                icon={row.role === 'admin' ? 'shield' : 'user'}
                title={formatEmail(row.email)}
                subtitle={t(`common:roles.${row.role}`)}
            />
        );
    return (
        <Row icon="slash" title={t('bulk.row', { count: row.rowNumber })} subtitle={t(`bulk.reason.${row.reason}`)} />
    );
}

export function InviteListPreview({ list, onBack, onImported }: InviteListPreviewProps) {
    const { t } = useTranslation('people');
    const query = useInvitePreview(list.bytes, list.preview);
    const { invited, skipped } = query.data;
    const [tab, setTab] = useState<keyof InviteImportResult>(invited.length > 0 ? 'invited' : 'skipped');
    const importMutation = useImportInvites();
    // Administrators come first, so that they can be checked in a long list.
    const sortedInvitedRows = useMemo(
        () => [...invited].sort((first, second) => Number(second.role === 'admin') - Number(first.role === 'admin')),
        [invited]
    );
    const administratorCount = invited.filter(({ role }) => role === 'admin').length;
    const rows: PreviewRow[] = tab === 'invited' ? sortedInvitedRows : skipped;
    const sendInvites = () =>
        importMutation.mutate(list.bytes, { onSuccess: result => onImported(result.invited.length) });

    return (
        <Screen
            title={t('bulk.preview')}
            body="fixed"
            onLeadingPress={onBack}
            subheader={
                <SegmentedControl
                    label={t('bulk.preview')}
                    value={tab}
                    onChange={setTab}
                    options={[
                        { value: 'invited', label: t('bulk.toInvite', { count: invited.length }) },
                        { value: 'skipped', label: t('bulk.skipped', { count: skipped.length }) },
                    ]}
                />
            }
            footer={
                <>
                    <ErrorNotice error={importMutation.error} />
                    {invited.length > 0 ? (
                        <Button
                            label={t('bulk.send', { count: invited.length })}
                            isLoading={importMutation.isPending}
                            onPress={sendInvites}
                        />
                    ) : (
                        <Button label={t('bulk.changeList')} onPress={onBack} />
                    )}
                </>
            }
        >
            <QueryList
                key={tab}
                query={query}
                items={rows}
                keyExtractor={(_row, index) => String(index)}
                renderItem={row => <PreviewRowView row={row} />}
                header={
                    <>
                        <RowGroup>
                            <Row
                                icon="file-text"
                                title={list.name}
                                value={t('bulk.rowCount', { count: invited.length + skipped.length })}
                            />
                        </RowGroup>
                        {tab === 'invited' && administratorCount > 0 && (
                            <Banner
                                tone="warning"
                                icon="shield"
                                title={t('bulk.administratorNotice', { count: administratorCount })}
                            />
                        )}
                    </>
                }
                empty={
                    tab === 'invited' ? (
                        <EmptyState
                            illustration="people"
                            title={t('bulk.nobodyTitle')}
                            message={t('bulk.nobodyMessage')}
                        />
                    ) : (
                        <EmptyState
                            illustration="allClear"
                            title={t('bulk.noneSkippedTitle')}
                            message={t('bulk.noneSkippedMessage')}
                        />
                    )
                }
            />
        </Screen>
    );
}
