import * as z from 'zod';

const environmentSchema = z.object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
    MAIL_FROM: z.string({ error: 'is required' }).includes('@', { error: 'must contain an e-mail address' }),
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
