import { Screen } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { ConflictChoices, ConflictFooter, type ConflictProps } from './ConflictChoices';

/** Replaces an editor's screen while it has a conflict. */
export function ConflictScreen(props: ConflictProps) {
    const { t } = useTranslation('editors');
    return (
        <Screen title={t('conflict.title')} footer={<ConflictFooter editor={props.editor} />}>
            <ConflictChoices {...props} />
        </Screen>
    );
}
