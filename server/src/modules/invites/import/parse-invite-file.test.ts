import { describe, expect, it } from 'vitest';
import { parseInviteFile } from './parse-invite-file.ts';

const parseText = (text: string) => parseInviteFile(Buffer.from(text));
const omitRowNumbers = entries => entries.map(({ email, role, reason }) => (reason ? { reason } : { email, role }));

const CLEAN_CSV = 'email,role\none@example.com,employee\ntwo@example.com,admin\nthree@example.com,employee\n';

describe('a spreadsheet', () => {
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
    ])('gives the same invites with %s', (_description, bytes) => {
        expect(omitRowNumbers(parseInviteFile(bytes))).toEqual([
            { email: 'one@example.com', role: 'employee' },
            { email: 'two@example.com', role: 'admin' },
            { email: 'three@example.com', role: 'employee' },
        ]);
    });

    it('does not read a department as the role', () => {
        expect(parseText('Email,Department\none@example.com,Admin')).toEqual([
            { rowNumber: 2, email: 'one@example.com', role: 'employee' },
        ]);
    });

    it('gives the reason and spreadsheet row number of each unusable row', () => {
        const text =
            'name,email,role\n"Two\nlines",one@example.com,owner\n\nB,,admin\nC,two@example,\nD,"a,b@example.com",';

        expect(parseText(text)).toEqual([
            { rowNumber: 2, reason: 'invalid_role' },
            { rowNumber: 4, reason: 'missing_email' },
            { rowNumber: 5, reason: 'invalid_email' },
            { rowNumber: 6, reason: 'invalid_email' },
        ]);
    });

    it('refuses an unbalanced quote, which would hide the rows after it', () => {
        expect(() => parseText('name,email\nA,one@example.com\n"B,two@example.com\nC,three@example.com')).toThrow(
            'row 3 has an unbalanced quote'
        );
    });
});

describe('a pasted list', () => {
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
    ])('reads both addresses of %j', text => {
        expect(omitRowNumbers(parseText(text))).toEqual([
            { email: 'one@example.com', role: 'employee' },
            { email: 'two@example.com', role: 'employee' },
        ]);
    });

    it.each(['first last@example.com', 'first.example.com'])('reports the mistyped address %j', address => {
        expect(parseText(`one@example.com; ${address}`)[1]).toEqual({ rowNumber: 1, reason: 'invalid_email' });
    });
});

describe('a refused file', () => {
    const createRows = (count: number) => Array.from({ length: count }, (_, index) => `p${index}@example.com`);

    it.each([
        ['no bytes', '', 'import_has_no_addresses'],
        ['no address', 'name,team\nA,Sales', 'import_has_no_addresses'],
        ['a workbook', 'PK\u0003\u0004\u0014\u0000', 'import_unreadable'],
        ['an overlong line', ','.repeat(1_000_001), 'import_too_large'],
        ['10,001 rows', createRows(10_001).join('\n'), 'import_too_large'],
        ['10,001 addresses on one line', createRows(10_001).join(';'), 'import_too_large'],
    ])('has the code for %s', (_description, text, code) => {
        expect(() => parseText(text)).toThrow(expect.objectContaining({ code }));
    });

    it('does not include one of exactly 10,000 rows', () => {
        expect(parseText(['email', ...createRows(10_000)].join('\n'))).toHaveLength(10_000);
    });
});
