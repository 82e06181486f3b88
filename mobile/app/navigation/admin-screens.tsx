import { AuditLogScreen } from '../admin/AuditLogScreen';
import { BulkInviteScreen } from '../admin/BulkInviteScreen';
import { CheckInReviewScreen } from '../admin/CheckInReviewScreen';
import { ExportsScreen } from '../admin/ExportsScreen';
import { FunnelScreen } from '../admin/FunnelScreen';
import { InsightsScreen } from '../admin/InsightsScreen';
import { InvitePersonScreen } from '../admin/InvitePersonScreen';
import { OpenRisksScreen } from '../admin/OpenRisksScreen';
import { PersonScreen } from '../admin/PersonScreen';
import { PersonCheckInsScreen } from '../admin/PersonCheckInsScreen';
import { PersonTrainingScreen } from '../admin/PersonTrainingScreen';
import { SignalEntryScreen } from '../admin/SignalEntryScreen';
import { SignalsScreen } from '../admin/SignalsScreen';
import { SupportRequestScreen } from '../admin/SupportRequestScreen';
import { TeamRankingScreen } from '../admin/TeamRankingScreen';
import { TeamsScreen } from '../admin/TeamsScreen';
import { ActionsScreen } from '../compliance/ActionsScreen';
import { UncheckedRisksScreen } from '../compliance/UncheckedRisksScreen';
import { ReviewQueueScreen } from '../compliance/ReviewQueueScreen';
import { IncidentFollowUpScreen } from '../incidents/IncidentFollowUpScreen';
import { IncidentPersonScreen } from '../incidents/IncidentPersonScreen';
import { IncidentScreen } from '../incidents/IncidentScreen';
import { IncidentsScreen } from '../incidents/IncidentsScreen';
import { MoveIncidentScreen } from '../incidents/MoveIncidentScreen';
import { Stack } from './stack';

export const adminScreens = (
    <Stack.Group>
        <Stack.Screen name="SupportRequest" component={SupportRequestScreen} />
        <Stack.Screen name="Person" component={PersonScreen} />
        <Stack.Screen name="PersonCheckIns" component={PersonCheckInsScreen} />
        <Stack.Screen name="PersonTraining" component={PersonTrainingScreen} />
        <Stack.Screen name="InvitePerson" component={InvitePersonScreen} />
        <Stack.Screen name="BulkInvite" component={BulkInviteScreen} />
        <Stack.Screen name="Teams" component={TeamsScreen} />
        <Stack.Screen name="ReviewQueue" component={ReviewQueueScreen} />
        <Stack.Screen name="Actions" component={ActionsScreen} />
        <Stack.Screen name="UncheckedRisks" component={UncheckedRisksScreen} />
        <Stack.Screen name="CheckInReview" component={CheckInReviewScreen} />
        <Stack.Screen name="Signals" component={SignalsScreen} />
        <Stack.Screen name="SignalEntry" component={SignalEntryScreen} />
        <Stack.Screen name="IncidentFollowUp" component={IncidentFollowUpScreen} />
        <Stack.Screen name="IncidentPerson" component={IncidentPersonScreen} />
        <Stack.Screen name="Incident" component={IncidentScreen} />
        <Stack.Screen name="Incidents" component={IncidentsScreen} />
        <Stack.Screen name="MoveIncident" component={MoveIncidentScreen} />
        <Stack.Screen name="Funnel" component={FunnelScreen} />
        <Stack.Screen name="TeamRanking" component={TeamRankingScreen} />
        <Stack.Screen name="OpenRisks" component={OpenRisksScreen} />
        <Stack.Screen name="Insights" component={InsightsScreen} />
        <Stack.Screen name="Exports" component={ExportsScreen} />
        <Stack.Screen name="AuditLog" component={AuditLogScreen} />
    </Stack.Group>
);
