export { startMailWorkers } from '../mail/jobs.ts';
export { startOrganisationWorkers } from './accounts/organisations/jobs.ts';
export { startPurgeWorkers } from './accounts/purge/jobs.ts';
export { startReassessmentWorkers } from './assessments/reassessment/jobs.ts';
export { startReminderWorkers } from './assessments/reminders/jobs.ts';
export { startFollowUpWorkers } from './assessments/risks/digest.ts';
export { startSignalWorkers } from './reports/signals/jobs.ts';
export { startAlertWorkers } from './wellbeing/alerts/jobs.ts';
