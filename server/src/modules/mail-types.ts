export { emailChangeMail } from './accounts/email-change/mail.ts';
export { inviteMail } from './accounts/invites/mail.ts';
export { incidentMail } from './assessments/incidents/mail.ts';
export { assessmentMail } from './assessments/reassessment/mail.ts';
export { signalDigestMail } from './reports/signals/mail.ts';
export { alertMail } from './wellbeing/alerts/delivery.ts';
export { updateMail } from './wellbeing/alerts/notify-authors.ts';
