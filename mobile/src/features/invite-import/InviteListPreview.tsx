import type { InviteImportResult } from '@nookwell/contract';
import { useImportPeople, useImportPreview, type ImportStep } from '@shared/hooks/invite-import/use-invite-import';
import { useConfirmation } from '@shared/hooks/use-confirmation';
import { Button, Chips, EmptyState, ErrorNotice, QueryList, Row, RowGroup, Screen, Text } from '@shared/ui';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PreviewPersonRow, SkippedRow } from './preview-rows';
import { useColumnName } from './use-column-name';

const TABS = ['invited', 'teamChanges', 'skipped'] as const;

type PreviewRow = InviteImportResult[(typeof TABS)[number]][number];

interface InviteListPreviewProps {
    step: ImportStep & { name: 'preview' };
    onBack: () => void;
    onRestart: () => void;
    /** `invitedCount` includes those whom a request with a lost response, or a colleague, invited since the preview. */
    onImported: (invitedCount: number) => void;
}

/** People who were removed earlier come first, so that they are seen in a long list. */
function groupRows({ invited, teamChanges, skipped, removedEmails }: InviteImportResult) {
    const removed = new Set(removedEmails);
    const changedRowNumbers = new Set(teamChanges.map(change => change.rowNumber));
    return {
        removed,
        invited: [...invited.filter(row => removed.has(row.email)), ...invited.filter(row => !removed.has(row.email))],
        teamChanges,
        skipped: skipped.filter(row => !changedRowNumbers.has(row.rowNumber)),
    };
}

function SourceSummary({ step: { answers, layout }, rowCount }: { step: ImportStep; rowCount: number }) {
    const { t } = useTranslation('inviteImport');
    const getColumnName = useColumnName();
    const addressColumn = layout.columns.find(
        ({ index, hasAddresses }) => hasAddresses && index === (answers.emailColumn ?? index)
    );
    const teamColumn = layout.columns.find(({ index }) => index === answers.teamColumn);
    const lines = [
        addressColumn && t('addressSource', { name: getColumnName(addressColumn) }),
        teamColumn && t('teamSource', { name: getColumnName(teamColumn) }),
    ];
    return (
        <RowGroup>
            <Row
                icon="file-text"
                title={answers.list.name}
                value={t('rowCount', { count: rowCount })}
                subtitle={lines.filter(Boolean).join('\n')}
            />
        </RowGroup>
    );
}

export function InviteListPreview({ step, onBack, onRestart, onImported }: InviteListPreviewProps) {
    const { t } = useTranslation('inviteImport');
    const query = useImportPreview(step.answers, step.preview);
    const rows = useMemo(() => groupRows(query.data), [query.data]);
    const [tab, setTab] = useState(TABS.find(name => rows[name].length > 0) ?? 'invited');
    const [ticksByEmail, setTicksByEmail] = useState(new Map<string, boolean>());
    const importMutation = useImportPeople();
    const requestConfirmation = useConfirmation();

    const isTicked = ({ email }: { email: string }) => ticksByEmail.get(email) ?? !rows.removed.has(email);
    const invites = rows.invited.filter(isTicked);
    const teamChanges = rows.teamChanges.filter(isTicked);
    const isNothingOffered = rows.invited.length + rows.teamChanges.length === 0;

    async function toggleRow({ email }: { email: string }) {
        const shouldTick = !isTicked({ email });
        if (shouldTick && rows.removed.has(email)) {
            const isConfirmed = await requestConfirmation({
                title: t('removedQuestion'),
                message: t('removedHint'),
                confirmLabel: t('removedConfirm'),
            });
            if (!isConfirmed) return;
        }
        setTicksByEmail(ticks => new Map(ticks).set(email, shouldTick));
    }

    function importTickedRows() {
        importMutation.mutate({ invites, teamChanges }, { onSuccess: () => onImported(invites.length) });
    }

    function renderRow(row: PreviewRow) {
        if ('reason' in row) return <SkippedRow row={row} />;
        return (
            <PreviewPersonRow
                person={row}
                wasRemoved={rows.removed.has(row.email)}
                isTicked={isTicked(row)}
                onToggle={() => toggleRow(row)}
            />
        );
    }

    return (
        <Screen
            title={t('preview')}
            body="fixed"
            onLeadingPress={importMutation.isPending ? () => undefined : onBack}
            subheader={
                <Chips
                    label={t('preview')}
                    value={tab}
                    onChange={setTab}
                    options={TABS.filter(name => name !== 'teamChanges' || rows[name].length > 0).map(name => ({
                        value: name,
                        label: t(`tabs.${name}`),
                        count: rows[name].length,
                    }))}
                />
            }
            footer={
                <>
                    <ErrorNotice error={importMutation.error} />
                    {invites.length > 0 && teamChanges.length > 0 && (
                        <Text variant="caption" tone="muted" className="text-center">
                            {t('alsoUpdate', { count: teamChanges.length })}
                        </Text>
                    )}
                    {isNothingOffered ? (
                        <Button label={t('changeList')} onPress={onRestart} />
                    ) : (
                        <Button
                            label={
                                invites.length === 0 && teamChanges.length > 0
                                    ? t('update', { count: teamChanges.length })
                                    : t('send', { count: invites.length })
                            }
                            isLoading={importMutation.isPending}
                            disabled={invites.length + teamChanges.length === 0}
                            onPress={importTickedRows}
                        />
                    )}
                </>
            }
        >
            <QueryList
                key={tab}
                query={query}
                items={rows[tab] as PreviewRow[]}
                keyExtractor={(_row, index) => String(index)}
                renderItem={renderRow}
                header={<SourceSummary step={step} rowCount={query.data.invited.length + query.data.skipped.length} />}
                empty={
                    tab === 'skipped' ? (
                        <EmptyState
                            illustration="allClear"
                            title={t('noneSkippedTitle')}
                            message={t('noneSkippedMessage')}
                        />
                    ) : (
                        <EmptyState illustration="people" title={t('nobodyTitle')} message={t('nobodyMessage')} />
                    )
                }
            />
        </Screen>
    );
}
