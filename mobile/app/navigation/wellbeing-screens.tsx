import { CheckInHistoryScreen } from '../check-in/CheckInHistoryScreen';
import { CheckInScreen } from '../check-in/CheckInScreen';
import { SupportFormScreen } from '../support/SupportFormScreen';
import { SupportTrackingScreen } from '../support/SupportTrackingScreen';
import { OutboxScreen } from '../system/OutboxScreen';
import { Stack } from './stack';

export const wellbeingScreens = (
    <Stack.Group>
        {/* A back swipe from anywhere on the screen would conflict with the mood slider. */}
        <Stack.Screen name="CheckIn" component={CheckInScreen} options={{ fullScreenGestureEnabled: false }} />
        <Stack.Screen name="CheckInHistory" component={CheckInHistoryScreen} />
        <Stack.Screen name="SupportForm" component={SupportFormScreen} />
        <Stack.Screen name="SupportTracking" component={SupportTrackingScreen} />
        <Stack.Screen name="Outbox" component={OutboxScreen} />
    </Stack.Group>
);
