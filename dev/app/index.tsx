import { App } from '@app/App';
import { initialiseApp } from '@app/initialise-app';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

/* eslint-disable @typescript-eslint/no-require-imports -- Each module loads on its own platform only: one imports
   native modules, and the other needs a DOM. */
const { apiUrl, services, Overlay } =
    Platform.OS === 'web'
        ? (require('./preview-environment') as typeof import('./preview-environment')).createPreviewEnvironment()
        : (require('./phone-environment') as typeof import('./phone-environment')).createPhoneEnvironment();

initialiseApp(apiUrl, services);

registerRootComponent(() => (
    <>
        <App services={services} />
        {Overlay && <Overlay />}
    </>
));
