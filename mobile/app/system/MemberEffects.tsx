import { StackActions, useNavigation } from '@react-navigation/native';
import { useDeviceServices } from '@shared/context/device-services';
import { useAssessmentHistoryPrefetch } from '@shared/hooks/assessment/use-assessment-detail';
import { useAssessmentSummary } from '@shared/hooks/assessment/use-assessment-summary';
import { useInfoPages } from '@shared/hooks/info/use-info-pages';
import { useAccessEvents } from '@shared/hooks/privacy/use-access-events';
import { usePromptScheduling } from '@shared/hooks/prompts/use-prompt-scheduling';
import { usePushAlerts } from '@shared/hooks/push/use-push-alerts';
import { useIsAdministrator } from '@shared/hooks/session';
import { useAdministrators } from '@shared/hooks/support/use-administrators';
import { useGuidePrefetch } from '@shared/hooks/training/use-training';
import { useSessionStore } from '@shared/lib/session/session-store';
import { useEffect } from 'react';

function useNotificationNavigation(): void {
    const navigation = useNavigation();
    const { notifications } = useDeviceServices();
    const isAdministrator = useIsAdministrator();

    useEffect(
        () =>
            notifications.onTap(payload => {
                if (payload.type === 'checkInPrompt') {
                    navigation.navigate('CheckIn', { source: 'scheduled', promptTappedAt: Date.now() });
                } else if (payload.type === 'unsentItems') {
                    navigation.navigate('Outbox');
                } else if (isAdministrator) {
                    // `navigate` would replace a request that is already open, together with its unsaved note.
                    navigation.dispatch(StackActions.push('SupportRequest', { requestId: payload.requestId }));
                }
            }),
        [navigation, notifications, isAdministrator]
    );
}

function usePrivacyIntroduction(): void {
    const navigation = useNavigation();
    const hasJustJoined = useSessionStore(state => state.hasJustJoined);

    useEffect(() => {
        if (!hasJustJoined) return;
        useSessionStore.setState({ hasJustJoined: false });
        navigation.navigate('WhoSeesWhat', { isIntroduction: true });
    }, [navigation, hasJustJoined]);
}

/** Prefetches the queries that screens need offline before their first mount. */
function useOfflineContent(): void {
    useAccessEvents();
    useAdministrators();
    useAssessmentHistoryPrefetch();
    useAssessmentSummary();
    useGuidePrefetch();
    useInfoPages();
}

/** Runs the effects of a member's session, independently of the focused screen. */
export function MemberEffects() {
    usePromptScheduling();
    usePushAlerts();
    useNotificationNavigation();
    usePrivacyIntroduction();
    useOfflineContent();
    return null;
}
