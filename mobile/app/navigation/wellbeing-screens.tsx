import { CheckInHistoryScreen } from '../check-in/CheckInHistoryScreen';
import { CheckInScreen } from '../check-in/CheckInScreen';
import { OwnIncidentsScreen } from '../incidents/OwnIncidentsScreen';
import { ReportIncidentScreen } from '../incidents/ReportIncidentScreen';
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
        <Stack.Screen name="OwnIncidents" component={OwnIncidentsScreen} />
        <Stack.Screen name="ReportIncident" component={ReportIncidentScreen} />
    </Stack.Group>
);
