import { announceMessage } from '@shared/lib/accessibility';
import { Screen, SegmentedControl } from '@shared/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import type { ConflictProps } from './ConflictChoices';
import { ConflictScreen } from './ConflictScreen';
import { SaveFooter } from './SaveFooter';

interface EditorScreenProps extends ConflictProps {
    title: string;
    /** Adds the Edit and Preview switch. */
    preview?: ReactNode;
    children: ReactNode;
}

/** A form screen with a Save button above the keyboard. */
export function EditorScreen({ title, editor, preview, children, ...conflictProps }: EditorScreenProps) {
    const { t } = useTranslation('editors');
    const [isPreviewVisible, setIsPreviewVisible] = useState(false);
    if (editor.conflict) return <ConflictScreen editor={editor} {...conflictProps} />;

    function showInvalidFields() {
        setIsPreviewVisible(false);
        announceMessage(t('checkFields'));
    }

    function changeMode(isPreview: boolean) {
        Keyboard.dismiss();
        setIsPreviewVisible(isPreview);
    }

    return (
        <Screen title={title} footer={<SaveFooter editor={editor} onInvalid={showInvalidFields} />}>
            {preview && (
                <SegmentedControl
                    label={t('mode.label')}
                    options={[
                        { value: false, label: t('mode.edit') },
                        { value: true, label: t('mode.preview') },
                    ]}
                    value={isPreviewVisible}
                    onChange={changeMode}
                />
            )}
            {/* The fields stay mounted under the preview, so that they keep their local state. */}
            <View className="gap-3" style={{ display: isPreviewVisible ? 'none' : 'flex' }}>
                {children}
            </View>
            {isPreviewVisible && preview}
        </Screen>
    );
}
