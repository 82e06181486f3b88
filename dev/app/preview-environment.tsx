import type { Language } from '@nookwell/contract';
import { updatePreferences } from '@shared/config/preference-store';
import { startSession } from '@shared/lib/session/session';

import { DEV_API_PORT } from '../api-port';
import type { DevEnvironment } from './dev-environment';
import { FakeDateTimeInput } from './fakes/FakeDateTimeInput';
import { FakeDialogHost } from './fakes/FakeDialogHost';
import { FakeNotificationHost } from './fakes/FakeNotificationHost';
import { backgroundTaskControls, fakeBackgroundTask } from './fakes/fake-background-task';
import { fakeDialog } from './fakes/fake-dialog';
import { fakeFileExchange } from './fakes/fake-file-exchange';
import { setFontScale } from './fakes/fake-font-scale';
import { fakeNotificationScheduler, notificationControls } from './fakes/fake-notification-scheduler';
import { createFakePushGateway } from './fakes/fake-push-gateway';
import { fakeSecureStorage } from './fakes/fake-secure-storage';

declare global {
    interface Window {
        /** A browser test sets `apiUrl` before the page loads, then calls the fakes' control functions here. */
        nookwellPreview?: { apiUrl?: string };
    }
}

function Overlay() {
    return (
        <>
            <FakeNotificationHost />
            <FakeDialogHost />
        </>
    );
}

export function createPreviewEnvironment(): DevEnvironment {
    const apiUrl = window.nookwellPreview?.apiUrl ?? `http://${window.location.hostname}:${DEV_API_PORT}`;

    // On a phone, a multiline TextInput grows with its text.
    document.head.insertAdjacentHTML('beforeend', '<style>textarea { field-sizing: content }</style>');

    window.nookwellPreview = Object.assign(window.nookwellPreview ?? {}, {
        ...notificationControls,
        ...backgroundTaskControls,
        startSession,
        setFontScale,
        setLanguage: (language: Language) => updatePreferences({ language }),
    });

    return {
        apiUrl,
        Overlay,
        services: {
            secureStorage: fakeSecureStorage,
            notifications: fakeNotificationScheduler,
            pushGateway: createFakePushGateway(apiUrl, fakeNotificationScheduler),
            backgroundTask: fakeBackgroundTask,
            dialog: fakeDialog,
            DateTimeInput: FakeDateTimeInput,
            files: fakeFileExchange,
            // A browser cannot detect a screen reader, and react-native-web always reports one.
            isScreenReaderEnabled: () => Promise.resolve(false),
        },
    };
}
