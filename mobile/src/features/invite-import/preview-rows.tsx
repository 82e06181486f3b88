import type { InviteImportResult } from '@nookwell/contract';
import type { ImportedPerson } from '@shared/hooks/invite-import/use-invite-import';
import { formatEmail } from '@shared/lib/format-email';
import { Icon, Row, SpringPressable } from '@shared/ui';
import { ROW_CLASS_NAME, RowContent } from '@shared/ui/row';
import { useTranslation } from 'react-i18next';

interface PersonRowProps {
    person: ImportedPerson & { previousTeam?: string | null };
    wasRemoved: boolean;
    isTicked: boolean;
    onToggle: () => void;
}

export function PreviewPersonRow({
    person: { email, team, previousTeam },
    wasRemoved,
    isTicked,
    onToggle,
}: PersonRowProps) {
    const { t } = useTranslation('inviteImport');
    const teamText = previousTeam ? t('teamChange', { previousTeam, team }) : team;
    const details = [wasRemoved && t('removed'), teamText].filter(Boolean);
    return (
        <SpringPressable
            role="checkbox"
            label={[email, ...details].join(', ')}
            aria-checked={isTicked}
            onPress={onToggle}
            className={ROW_CLASS_NAME}
        >
            <RowContent
                leading={
                    <Icon name={isTicked ? 'check-square' : 'square'} size={22} tone={isTicked ? 'default' : 'muted'} />
                }
                title={formatEmail(email)}
                subtitle={details.join(' · ')}
                accessory={wasRemoved && <Icon name="user-x" tone="warning" />}
            />
        </SpringPressable>
    );
}

export function SkippedRow({ row: { rowNumber, reason, value } }: { row: InviteImportResult['skipped'][number] }) {
    const { t } = useTranslation('inviteImport');
    const rowText = t('row', { count: rowNumber });
    const reasonText = t(`reason.${reason}`);
    if (value === '') return <Row title={rowText} subtitle={reasonText} />;
    return <Row title={formatEmail(value)} subtitle={`${rowText} · ${reasonText}`} />;
}
