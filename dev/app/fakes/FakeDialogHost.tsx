import { Button, Text } from '@shared/ui';
import { DoubleTapGuard } from '@shared/ui/double-tap-guard';
import { ThemeScope } from '@shared/ui/theme-scope';
import { Modal, ScrollView, View } from 'react-native';

import { useFakeDialogStore } from './fake-dialog';

export function FakeDialogHost() {
    const dialog = useFakeDialogStore(state => state.dialogs[0]);
    if (!dialog) return null;
    const { title, message, confirmLabel, cancelLabel, isDestructive, close } = dialog;

    return (
        <Modal transparent aria-label={title} onRequestClose={() => close(false)}>
            <ThemeScope>
                <View className="flex-1 items-center justify-center bg-scrim p-6">
                    <View
                        role="alertdialog"
                        aria-label={title}
                        className="w-full max-w-[360px] shrink gap-5 rounded-card bg-background p-5"
                    >
                        <ScrollView tabIndex={0} contentContainerClassName="gap-2">
                            <Text variant="header" role="heading" className="text-center">
                                {title}
                            </Text>
                            {message ? (
                                <Text tone="muted" className="text-center">
                                    {message}
                                </Text>
                            ) : null}
                        </ScrollView>
                        <View className="gap-2">
                            <Button
                                label={confirmLabel}
                                variant={isDestructive ? 'danger' : 'primary'}
                                onPress={() => close(true)}
                            />
                            {cancelLabel ? (
                                <Button label={cancelLabel} variant="secondary" onPress={() => close(false)} />
                            ) : null}
                        </View>
                    </View>
                </View>
                <DoubleTapGuard />
            </ThemeScope>
        </Modal>
    );
}
