import { expect, it } from 'vitest';
import { parseEnvironment } from './environment.ts';

const REQUIRED_VARIABLES = {
    DATABASE_URL: 'postgres://nookwell:secret@localhost/nookwell',
    SMTP_URL: 'smtp://localhost:2525',
    MAIL_FROM: 'Nookwell <nookwell@example.com>',
    PUBLIC_URL: 'https://nookwell.example.com',
};

it('listens on loopback and lists no organisation creator by default', () => {
    expect(parseEnvironment({ ...REQUIRED_VARIABLES, PORT: '' })).toEqual({
        ...REQUIRED_VARIABLES,
        HOST: '127.0.0.1',
        PORT: 3000,
        SMTP_MAX_CONNECTIONS: 3,
        SMTP_MAX_PER_MINUTE: 30,
        SMTP_MAX_PER_DAY: 10_000,
        ORGANISATION_CREATORS: [],
    });
});

it('names every missing variable', () => {
    expect(() => parseEnvironment({})).toThrow(/DATABASE_URL .*SMTP_URL .*MAIL_FROM .*PUBLIC_URL /);
});

it('does not quote an invalid value, which may hold a password', () => {
    expect(() => parseEnvironment({ ...REQUIRED_VARIABLES, DATABASE_URL: 'mysql://a:secret@localhost' })).toThrow(
        new Error('Invalid environment: DATABASE_URL must be a postgres:// URL')
    );
});

it('reads TRUST_PROXY as a list of addresses and ranges', () => {
    const environment = parseEnvironment({ ...REQUIRED_VARIABLES, TRUST_PROXY: '127.0.0.1, 10.0.0.0/8' });

    expect(environment.TRUST_PROXY).toEqual(['127.0.0.1', '10.0.0.0/8']);
});

it('rejects TRUST_PROXY=true, which would let any client choose its address', () => {
    expect(() => parseEnvironment({ ...REQUIRED_VARIABLES, TRUST_PROXY: 'true' })).toThrow('TRUST_PROXY must be');
});

it('removes the trailing slash of PUBLIC_URL', () => {
    const environment = parseEnvironment({ ...REQUIRED_VARIABLES, PUBLIC_URL: 'https://example.com/nookwell/' });

    expect(environment.PUBLIC_URL).toBe('https://example.com/nookwell');
});

it.each(['http://example.com', 'example.com', 'https://example.com/?a=1'])('rejects PUBLIC_URL=%s', PUBLIC_URL => {
    expect(() => parseEnvironment({ ...REQUIRED_VARIABLES, PUBLIC_URL })).toThrow('PUBLIC_URL must');
});

it('reads ORGANISATION_CREATORS as normalised addresses and domains', () => {
    const ORGANISATION_CREATORS = 'Owner@Example.com, Example.org,@example.net, *,';

    const environment = parseEnvironment({ ...REQUIRED_VARIABLES, ORGANISATION_CREATORS });

    expect(environment.ORGANISATION_CREATORS).toEqual(['owner@example.com', 'example.org', 'example.net', '*']);
});

it.each(['true', '*.example.com'])('rejects ORGANISATION_CREATORS=%s', ORGANISATION_CREATORS => {
    expect(() => parseEnvironment({ ...REQUIRED_VARIABLES, ORGANISATION_CREATORS })).toThrow('CREATORS must be');
});
