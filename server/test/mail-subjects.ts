export const getSubjects = (server, { email }) => server.mailer.getMailsTo(email).map(mail => mail.subject);
