import { expect, it } from 'vitest';
import { parseEnvironment } from './environment.ts';

const REQUIRED_VARIABLES = {
    DATABASE_URL: 'postgres://nookwell:secret@localhost/nookwell',
    SMTP_URL: 'smtp://localhost:2525',
    MAIL_FROM: 'Nookwell <nookwell@example.com>',
};

it('listens on loopback and trusts no proxy by default', () => {
    expect(parseEnvironment({ ...REQUIRED_VARIABLES, PORT: '' })).toEqual({
        ...REQUIRED_VARIABLES,
        HOST: '127.0.0.1',
        PORT: 3000,
    });
});

it('names every missing variable', () => {
    expect(() => parseEnvironment({})).toThrow(/DATABASE_URL .*SMTP_URL .*MAIL_FROM /);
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
