import { announceMessage } from '@shared/lib/accessibility';
import { Button, ErrorNotice, Screen, SegmentedControl } from '@shared/ui';
import { useState, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

interface EditorScreenProps<Input extends FieldValues, Output> {
    title: string;
    form: UseFormReturn<Input, unknown, Output>;
    saveMutation: {
        mutate: (values: NoInfer<Output>, callbacks: { onSuccess: () => void }) => void;
        error: unknown;
        isPending: boolean;
        isSuccess: boolean;
    };
    onSaved: () => void;
    /** Adds the Edit and Preview switch. */
    preview?: ReactNode;
    children: ReactNode;
}

/** A form screen with a Save button above the keyboard. */
export function EditorScreen<Input extends FieldValues, Output>({
    title,
    form,
    saveMutation,
    onSaved,
    preview,
    children,
}: EditorScreenProps<Input, Output>) {
    const { t } = useTranslation(['editors', 'common']);
    const [isPreviewVisible, setIsPreviewVisible] = useState(false);

    const submitForm = form.handleSubmit(
        values => saveMutation.mutate(values, { onSuccess: onSaved }),
        () => {
            setIsPreviewVisible(false);
            announceMessage(t('checkFields'));
        }
    );

    function changeMode(isPreview: boolean) {
        Keyboard.dismiss();
        setIsPreviewVisible(isPreview);
    }

    return (
        <Screen
            title={title}
            footer={
                <>
                    <ErrorNotice error={saveMutation.error} />
                    <Button
                        label={t('common:actions.save')}
                        isLoading={saveMutation.isPending || saveMutation.isSuccess}
                        onPress={() => void submitForm()}
                    />
                </>
            }
        >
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
