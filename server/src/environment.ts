import { emailSchema } from '@nookwell/contract';
import * as z from 'zod';
import { MICROSOFT_365_LIMITS } from './mail/mailer.ts';

const mailLimitSchema = z.coerce.number({ error: 'must be a positive whole number' }).int().positive();

const httpsUrlSchema = z.url({ protocol: /^https$/, normalize: true, error: 'must be an https:// URL' });

/** A domain is normalised as that of an address, so that the two compare equal. */
const emailDomainSchema = z
    .string()
    .transform(domain => `user@${domain.replace(/^@/, '')}`)
    .pipe(emailSchema)
    .transform(email => email.slice('user@'.length));

const organisationCreatorSchema = z
    .union([z.literal('*'), emailSchema, emailDomainSchema])
    .catch('')
    .refine(creator => creator !== '', 'must be a comma-separated list of e-mail addresses or domains, or *');

const environmentSchema = z.object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
    SMTP_MAX_CONNECTIONS: mailLimitSchema.default(MICROSOFT_365_LIMITS.connections),
    SMTP_MAX_PER_MINUTE: mailLimitSchema.default(MICROSOFT_365_LIMITS.perMinute),
    SMTP_MAX_PER_DAY: mailLimitSchema.default(MICROSOFT_365_LIMITS.perDay),
    MAIL_FROM: z.string({ error: 'is required' }).includes('@', { error: 'must contain an e-mail address' }),
    PUBLIC_URL: httpsUrlSchema
        .regex(/^[^?#]*$/, 'must have no query or fragment')
        .transform(url => url.replace(/\/+$/, '')),
    APP_STORE_URL: httpsUrlSchema.optional(),
    PLAY_STORE_URL: httpsUrlSchema.optional(),
    ORGANISATION_CREATORS: z
        .string()
        .transform(value => value.split(/[\s,;]+/).filter(Boolean))
        .pipe(z.array(organisationCreatorSchema))
        .default([]),
    PORT: z.coerce.number({ error: 'must be a port number' }).int().min(0).max(65_535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    TRUST_PROXY: z
        .string()
        .transform(value => value.split(',').map(address => address.trim()))
        .pipe(
            z.array(
                z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
                    error: 'must be a comma-separated list of proxy IP addresses or CIDR ranges',
                })
            )
        )
        .optional(),
});

/** Throws an error that names each invalid variable. Values are omitted, since the URLs hold passwords. */
export function parseEnvironment(variables: NodeJS.ProcessEnv): z.output<typeof environmentSchema> {
    const nonEmptyVariables = Object.entries(variables).filter(([, value]) => value !== '');
    const result = environmentSchema.safeParse(Object.fromEntries(nonEmptyVariables));
    if (!result.success) {
        const causes = result.error.issues.map(issue => `${String(issue.path[0])} ${issue.message}`);
        throw new Error(`Invalid environment: ${causes.join('; ')}`);
    }
    return result.data;
}
