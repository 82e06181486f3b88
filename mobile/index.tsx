import { App } from '@app/App';
import { initialiseApp } from '@app/initialise-app';
import { parseApiUrl } from '@shared/config/api-url';
import { createNativeServices } from '@shared/lib/device/native-services';
import { registerRootComponent } from 'expo';

const services = createNativeServices();

initialiseApp(parseApiUrl(process.env.EXPO_PUBLIC_API_URL), services);

registerRootComponent(() => <App services={services} />);
