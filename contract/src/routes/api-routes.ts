import { accountRoutes } from './account-routes.ts';
import { assessmentRoutes } from './assessment-routes.ts';
import { contentRoutes } from './content-routes.ts';
import { exportRoutes } from './export-routes.ts';
import { funnelRoutes } from './funnel-routes.ts';
import { incidentRoutes } from './incident-routes.ts';
import { inviteRoutes } from './invite-routes.ts';
import { organisationRoutes } from './organisation-routes.ts';
import { peopleRoutes } from './people-routes.ts';
import { personalRoutes } from './personal-routes.ts';
import { privacyRoutes } from './privacy-routes.ts';
import { reminderRoutes } from './reminder-routes.ts';
import { reportRoutes } from './report-routes.ts';
import { reviewRoutes } from './review-routes.ts';
import { teamRoutes } from './team-routes.ts';
import { signalRoutes } from './signal-routes.ts';
import { wellbeingRoutes } from './wellbeing-routes.ts';

/** The server registers these routes and the app calls them, so both sides share one set of types. */
export const apiRoutes = {
    ...accountRoutes,
    ...personalRoutes,
    ...privacyRoutes,
    ...organisationRoutes,
    ...inviteRoutes,
    ...peopleRoutes,
    ...funnelRoutes,
    ...reminderRoutes,
    ...teamRoutes,
    ...contentRoutes,
    ...assessmentRoutes,
    ...reviewRoutes,
    ...wellbeingRoutes,
    ...reportRoutes,
    ...exportRoutes,
    ...signalRoutes,
    ...incidentRoutes,
};

export type RouteName = keyof typeof apiRoutes;
