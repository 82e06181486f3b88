import { EMPLOYEE_COUNT } from './seed.ts';

export const TEST_EMAIL_DOMAIN = 'example.com';

export const TEST_LOGINS = [
    { role: 'Owner', email: `owner@${TEST_EMAIL_DOMAIN}` },
    { role: 'Administrator', email: `admin@${TEST_EMAIL_DOMAIN}` },
    { role: 'Employee', email: `employee1@${TEST_EMAIL_DOMAIN}` },
    { role: 'New employee', email: `employee${EMPLOYEE_COUNT}@${TEST_EMAIL_DOMAIN}` },
];
