import { NavigationContainer } from '@react-navigation/native';
import { Button } from '@shared/ui';
import { Component, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { RecoveryView } from './RecoveryView';

function ErrorFallback({ onRetry }: { onRetry: () => void }) {
    const { t } = useTranslation(['home', 'common']);
    return (
        // The country sheet reads the navigation context, and the app's own container was unmounted by the error.
        <NavigationContainer documentTitle={{ enabled: false }}>
            <RecoveryView title={t('recovery.crashTitle')} message={t('recovery.crashMessage')}>
                <Button icon="refresh-cw" label={t('common:actions.retry')} onPress={onRetry} />
            </RecoveryView>
        </NavigationContainer>
    );
}

/** The offline queue runs outside React, so it keeps sending while the fallback is shown. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
    state = { hasError: false };

    static getDerivedStateFromError() {
        return { hasError: true };
    }

    render() {
        if (!this.state.hasError) return this.props.children;
        return <ErrorFallback onRetry={() => this.setState({ hasError: false })} />;
    }
}
