import { useNavigation } from '@react-navigation/native';
import { useDiscardGuard } from '@shared/hooks/forms/use-discard-guard';
import { showToast } from '@shared/ui';

/** Guards unsaved edits, and returns the function that leaves the screen with a toast after a successful write. */
export function useCloseEditor(isDirty: boolean): (toastMessage: string) => void {
    const navigation = useNavigation();
    const { disableGuard } = useDiscardGuard(isDirty);
    return toastMessage => {
        disableGuard();
        navigation.goBack();
        showToast(toastMessage);
    };
}
