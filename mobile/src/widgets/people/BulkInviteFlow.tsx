import { InviteDeliveryProgress } from '@features/people/InviteDeliveryProgress';
import { InviteListInput, type PreviewedInviteList } from '@features/people/InviteListInput';
import { InviteListPreview } from '@features/people/InviteListPreview';
import { useDiscardGuard } from '@shared/hooks/forms/use-discard-guard';
import { useState } from 'react';

export function BulkInviteFlow() {
    const [pastedText, setPastedText] = useState('');
    const [list, setList] = useState<PreviewedInviteList | null>(null);
    const [invitedCount, setInvitedCount] = useState<number | null>(null);
    useDiscardGuard(invitedCount === null && (list !== null || pastedText.trim() !== ''));

    if (invitedCount !== null) return <InviteDeliveryProgress invitedCount={invitedCount} />;
    if (list) return <InviteListPreview list={list} onBack={() => setList(null)} onImported={setInvitedCount} />;
    return <InviteListInput pastedText={pastedText} onPastedTextChange={setPastedText} onPreview={setList} />;
}
