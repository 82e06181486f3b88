import { describe, expect, it } from 'vitest';
import { parseInviteFile } from './parse-invite-file.ts';

const parseText = (text: string) => parseInviteFile(Buffer.from(text));
const omitRowNumbers = entries => entries.map(({ email, role, reason }) => (reason ? { reason } : { email, role }));

const CLEAN_CSV = 'email,role\none@example.com,employee\ntwo@example.com,admin\nthree@example.com,employee\n';

describe('a spreadsheet', async () => {
    it.each([
        ['a clean file', Buffer.from(CLEAN_CSV)],
        ['UTF-16 with tabs', Buffer.from(`\uFEFF${CLEAN_CSV.replaceAll(',', '\t')}`, 'utf16le')],
        ['carriage returns alone', Buffer.from(CLEAN_CSV.replaceAll('\n', '\r'))],
        ['a sep= line', Buffer.from(`sep=;\n${CLEAN_CSV.replaceAll(',', ';')}`)],
        ['no header', Buffer.from(CLEAN_CSV.replace('email,role\n', ''))],
        ['a title that mentions e-mail', Buffer.from(`E-mail list,January\n${CLEAN_CSV}`)],
        ['a title that holds an address', Buffer.from(`Exported by hr@example.com\n\n${CLEAN_CSV}`)],
        ['an unknown address header', Buffer.from(CLEAN_CSV.replace('email', 'Login'))],
        [
            'semicolons, a byte order mark and empty rows',
            Buffer.from(
                '\uFEFFNachname;E-Mail-Adresse;Rolle\r\nGroß, E.;One@Example.com ;Mitarbeiterin\r\n;;\r\nZ;two@example.com;Administrator\r\nD;three@example.com;\r\n'
            ),
        ],
        [
            'Windows-1252 with a title row',
            Buffer.from(
                'Équipe à domicile,,\r\n,,\r\nTeam,Work e-mail,Role\r\nAdmin,one@example.com,employee\r\nIT,two@example.com,ADMIN.\r\nIT,three@example.com,staff\r\n',
                'latin1'
            ),
        ],
        [
            'several address columns',
            Buffer.from(
                'Manager email,Personal email,Work email,Role\nm@example.com,a@example.org,one@example.com,\nm@example.com,b@example.org,two@example.com,admin\nm@example.com,,three@example.com,\n'
            ),
        ],
    ])('gives the same invites with %s', async (_description, bytes) => {
        expect(omitRowNumbers(await parseInviteFile(bytes))).toEqual([
            { email: 'one@example.com', role: 'employee' },
            { email: 'two@example.com', role: 'admin' },
            { email: 'three@example.com', role: 'employee' },
        ]);
    });

    it('does not read a department as the role', async () => {
        expect(await parseText('Email,Department\none@example.com,Admin')).toEqual([
            { rowNumber: 2, email: 'one@example.com', role: 'employee' },
        ]);
    });

    it('gives the reason and spreadsheet row number of each unusable row', async () => {
        const text =
            'name,email,role\n"Two\nlines",one@example.com,owner\n\nB,,admin\nC,two@example,\nD,"a,b@example.com",';

        expect(await parseText(text)).toEqual([
            { rowNumber: 2, reason: 'invalid_role' },
            { rowNumber: 4, reason: 'missing_email' },
            { rowNumber: 5, reason: 'invalid_email' },
            { rowNumber: 6, reason: 'invalid_email' },
        ]);
    });

    it.each(['utf8', 'utf16le'])('reads every row of a large %s file whose quoted cells span lines', async encoding => {
        const emails = Array.from({ length: 5000 }, (_, index) => `p${index}@example.com`);
        const rows = emails.map((email, index) => `"${'é,""\r\n'.repeat(index % 17)}","${email}"`);

        const entries = await parseInviteFile(Buffer.from(['\uFEFFnote,email', ...rows].join('\r\n'), encoding));

        expect(entries).toEqual(emails.map((email, index) => ({ rowNumber: index + 2, email, role: 'employee' })));
    });

    it('rejects an unbalanced quote, which would hide the rows after it', async () => {
        await expect(
            parseText('name,email\nA,one@example.com\n"B,two@example.com\nC,three@example.com')
        ).rejects.toThrow('row 3 has an unbalanced quote');
    });
});

describe('a pasted list', async () => {
    it.each([
        'one@example.com\ntwo@example.com',
        'one@example.com, two@example.com,',
        'one@example.com two@example.com',
        'Person One <one@example.com>; two@example.com',
        '"One, Person" <one@example.com>, "Two, Person" <two@example.com>',
        'One, Person <one@example.com>; Two, Person <two@example.com>',
        "'one@example.com'; mailto:two@example.com",
        'one@example.com (Person One)\n\n\u00A0two@example.com\u200B',
        'E-mail\none@example.com; two@example.com',
        '- one@example.com\n2. two@example.com',
        'Person One\tone@example.com\nPerson Two\ttwo@example.com',
    ])('reads both addresses of %j', async text => {
        expect(omitRowNumbers(await parseText(text))).toEqual([
            { email: 'one@example.com', role: 'employee' },
            { email: 'two@example.com', role: 'employee' },
        ]);
    });

    it.each([
        ['semicolons', email => `"One, Person" <${email}>; `],
        ['spaces', email => `${email} `],
    ])('reads 10,000 addresses on one line, separated by %s', async (_description, formatAddress) => {
        const emails = Array.from({ length: 10_000 }, (_, index) => `p${index}@example.com`);

        const entries = await parseText(emails.map(formatAddress).join(''));

        expect(entries).toEqual(emails.map(email => ({ rowNumber: 1, email, role: 'employee' })));
    });

    it.each(['first last@example.com', 'first.example.com'])('reports the mistyped address %j', async address => {
        expect((await parseText(`one@example.com; ${address}`))[1]).toEqual({ rowNumber: 1, reason: 'invalid_email' });
    });
});

describe('a rejected file', async () => {
    const createRows = (count: number) => Array.from({ length: count }, (_, index) => `p${index}@example.com`);

    it.each([
        ['no bytes', '', 'import_has_no_addresses'],
        ['no address', 'name,team\nA,Sales', 'import_has_no_addresses'],
        ['a workbook', 'PK\u0003\u0004\u0014\u0000', 'import_unreadable'],
        ['100,001 empty lines', '\n'.repeat(100_001), 'import_too_large'],
        ['an overlong field', 'a'.repeat(50_000), 'import_unreadable'],
        ['an overlong row', `name,email\nA,one@example.com\n${'a,'.repeat(50_000)}`, 'import_unreadable'],
        ['10,001 rows', createRows(10_001).join('\n'), 'import_too_large'],
        ['10,001 addresses on one line', createRows(10_001).join(';'), 'import_too_large'],
    ])('has the code for %s', async (_description, text, code) => {
        await expect(parseText(text)).rejects.toMatchObject({ code });
    });

    it('does not include one of exactly 10,000 rows', async () => {
        expect(await parseText(['email', ...createRows(10_000)].join('\n'))).toHaveLength(10_000);
    });
});

it('lets the event loop run while it parses', async () => {
    let hasEventLoopRun = false;
    setImmediate(() => (hasEventLoopRun = true));

    await parseText(CLEAN_CSV);

    expect(hasEventLoopRun).toBe(true);
});
