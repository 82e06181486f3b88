import { Card, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';

/** What the author of a submitted assessment wrote under "Anything else?". */
export function AssessmentNoteCard({ note }: { note: string | null }) {
    const { t } = useTranslation('assessment');
    if (note === null) return null;
    return (
        <Card>
            <Text variant="title" role="heading">
                {t('note.title')}
            </Text>
            <Text selectable>{note}</Text>
        </Card>
    );
}
