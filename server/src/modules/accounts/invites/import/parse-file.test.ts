import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { createWorkbook } from '../../../../../test/create-workbook.ts';
import { parseFile } from './parse-file.ts';

const parse = (content, selection = {}) => parseFile({ bytes: Buffer.from(content), ...selection });
const getEntries = async (content, selection = {}) => (await parse(content, selection)).entries;
const getOutcomes = async (content, selection = {}) =>
    (await getEntries(content, selection)).map(({ email, reason }) => email ?? reason);

const CLEAN_CSV = 'email,team\none@example.com,Sales\ntwo@example.com,Qualité\n';
const CLEAN_ROWS = CLEAN_CSV.split('\n', 3).map(line => line.split(','));
const EMAILS = ['one@example.com', 'two@example.com'];

async function appendXmlRow(rowXml) {
    const parts = unzipSync(await createWorkbook({ Staff: CLEAN_ROWS }));
    const path = 'xl/worksheets/sheet1.xml';
    return zipSync({ ...parts, [path]: strToU8(strFromU8(parts[path]).replace('</sheetData>', `${rowXml}$&`)) });
}

describe('a staff list', async () => {
    it.each([
        ['a clean file', CLEAN_CSV],
        ['UTF-16 with tabs', Buffer.from(`\uFEFF${CLEAN_CSV.replaceAll(',', '\t')}`, 'utf16le')],
        ['carriage returns alone', CLEAN_CSV.replaceAll('\n', '\r')],
        ['a sep= line', `sep=;\n${CLEAN_CSV.replaceAll(',', ';')}`],
        ['no header', CLEAN_CSV.replace('email,team\n', '')],
        ['a title row', `Home workers,\n,\n${CLEAN_CSV}`],
        ['a title that mentions an address', `Exported by hr@example.com\n\n${CLEAN_CSV}`],
        ['an unknown address header', CLEAN_CSV.replace('email', 'Login')],
        [
            'semicolons, a byte order mark, commas in names and empty rows',
            '\uFEFFE-Mail;Team;Name\r\nOne@Example.com ; Sales;Groß, E.\r\n;;\r\ntwo@example.com;Qualité;Z, A.\r\n',
        ],
        ['a workbook', await createWorkbook({ Staff: CLEAN_ROWS })],
        ['a workbook with a title row', await createWorkbook({ Staff: [['Home workers'], [], ...CLEAN_ROWS] })],
        ['a workbook with a cover sheet', await createWorkbook({ Notes: [['January']], Staff: CLEAN_ROWS })],
        ['a workbook with a height for its last row', await appendXmlRow('<row r="1048576" ht="12.8"/>')],
        ['a workbook with a styled last row', await appendXmlRow('<row r="1048576"><c r="B1048576" s="0"/></row>')],
    ])('gives the same people and teams with %s', async (_description, content) => {
        expect(await getEntries(content, { teamColumn: 1 })).toMatchObject([
            { email: 'one@example.com', team: 'Sales' },
            { email: 'two@example.com', team: 'Qualité' },
        ]);
    });

    it('lists its filled columns with three distinct samples', async () => {
        const text = 'Mail,Notes,Team\na@example.com,,A\nb@example.com,,A\nc@example.com,,B\nd@example.com,,';

        expect((await parse(text)).columns).toEqual([
            {
                index: 0,
                name: 'Mail',
                samples: ['a@example.com', 'b@example.com', 'c@example.com'],
                hasAddresses: true,
            },
            { index: 2, name: 'Team', samples: ['A', 'B'], hasAddresses: false },
        ]);
    });

    it.each([
        ['a personal address', 'Personal email,Email\nhome@example.org,one@example.com'],
        ["one manager's address", 'Login,Manager\none@example.com,\ntwo@example.com,one@example.com'],
        ['quoted cells in angle brackets', '"Home","Work"\n"<home@example.org>","<one@example.com>"'],
        ['a quoted display name', 'Home\tWork\nhome@example.org\t"One, Person" <one@example.com>'],
        ['no header', 'home1@example.org,one@example.com\nhome2@example.org,two@example.com'],
        ['several aliases in a cell', 'Mail,Aliases\none@example.com,a@example.net;b@example.net;c@example.net'],
    ])('picks no column beside %s', async (_description, text) => {
        await expect(parse(text)).rejects.toMatchObject({ cause: { code: 'import_column_required' } });
    });

    it('lists the columns without choosing one when isLayoutOnly is set', async () => {
        const { columns } = await parse('Home,Work\nhome@example.org,one@example.com', { isLayoutOnly: true });

        expect(columns.map(({ name }) => name)).toEqual(['Home', 'Work']);
    });

    it('reads only the selected address column', async () => {
        const text = 'Personal,Work\nhome1@example.org,one@example.com\nhome2@example.org,';

        expect(await getOutcomes(text, { emailColumn: 1 })).toEqual(['one@example.com', 'missing_email']);
    });

    it('reads the selected sheet', async () => {
        const workbook = await createWorkbook({ Leavers: [['left@example.com']], Staff: CLEAN_ROWS });

        expect(await getOutcomes(workbook, { sheet: 1 })).toEqual(EMAILS);
    });

    it('reads a numeric team as text', async () => {
        const workbook = await createWorkbook({ Staff: [CLEAN_ROWS[0], ['one@example.com', 4100]] });

        expect(await getEntries(workbook, { teamColumn: 1 })).toMatchObject([{ team: '4100' }]);
    });

    it('gives the reason, value and spreadsheet row number of each unusable row', async () => {
        const rows = [
            'name,email,team',
            '"Two\nlines",unknown,Sales',
            '',
            'B,,Sales',
            'C,"a,b@example.com",',
            'D,one@example.com; two@example.com,',
            `E,three@example.com,${'x'.repeat(101)}`,
        ];

        expect(await getEntries(rows.join('\n'), { teamColumn: 2 })).toEqual([
            { rowNumber: 2, reason: 'invalid_email', value: 'unknown' },
            { rowNumber: 4, reason: 'missing_email', value: '' },
            { rowNumber: 5, reason: 'invalid_email', value: 'a,b@example.com' },
            { rowNumber: 6, reason: 'invalid_email', value: 'one@example.com; two@example.com' },
            { rowNumber: 7, reason: 'invalid_team', value: 'three@example.com' },
        ]);
    });

    it('reads the addresses of a Windows-1252 file', async () => {
        expect(await getOutcomes(Buffer.from(CLEAN_CSV, 'latin1'))).toEqual(EMAILS);
    });

    it('names the row of a team that is not UTF-8', async () => {
        await expect(parse(Buffer.from(CLEAN_CSV, 'latin1'), { teamColumn: 1 })).rejects.toMatchObject({
            cause: { code: 'import_encoding_invalid', rowNumber: 3 },
        });
    });

    it('rejects an unbalanced quote, which would hide the rows after it', async () => {
        await expect(parse('name,email\nA,one@example.com\n"B,two@example.com\nC,three@example.com')).rejects.toThrow(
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
        '"One, Person" <one@example.com>,\n"Two, Person" <two@example.com>',
        'One, Person <one@example.com>; Two, Person <two@example.com>',
        "'one@example.com'; mailto:two@example.com",
        'one@example.com (Person One)\n\n\u00A0two@example.com\u200B',
        'E-mail\none@example.com; two@example.com',
        '- one@example.com\n2. two@example.com',
        'Person One\tone@example.com\nPerson Two\ttwo@example.com',
        'one@example.com\ntwo@example.com, admin',
    ])('reads both addresses of %j', async text => {
        expect(await getOutcomes(text)).toEqual(EMAILS);
    });

    it('reads every address of several lines when emailColumn is all', async () => {
        const text = 'one@example.com, two@example.com\nthree@example.com';

        expect(await getOutcomes(text, { emailColumn: 'all' })).toEqual([...EMAILS, 'three@example.com']);
    });

    it.each([
        ['semicolons', email => `"One, Person" <${email}>; `],
        ['commas', email => `${email},`],
        ['spaces', email => `${email} `],
    ])('reads 10,000 addresses on one line, separated by %s', async (_description, formatAddress) => {
        const emails = Array.from({ length: 10_000 }, (_, index) => `p${index}@example.com`);

        expect(await getOutcomes(emails.map(formatAddress).join(''))).toEqual(emails);
    });

    it.each(['first last@example.com', 'first.example.com'])('reports the mistyped first address %j', async value => {
        expect((await getEntries(`${value}\none@example.com`))[0]).toEqual({
            rowNumber: 1,
            reason: 'invalid_email',
            value,
        });
    });
});

describe('a rejected file', async () => {
    const createEmails = (count: number) => Array.from({ length: count }, (_, index) => `p${index}@example.com`);
    const longRows = createEmails(200).map(email => [email, email.padEnd(30_000, 'x')]);

    it.each([
        ['no bytes', '', 'import_has_no_addresses'],
        ['no address', 'name,team\nA,Sales', 'import_has_no_addresses'],
        ['binary data', '\u00D0\u00CF\u0000', 'import_unreadable'],
        ['a million empty lines', '\n'.repeat(1_000_000), 'import_too_large'],
        ['501 columns', `one@example.com${',a'.repeat(500)}\n`.repeat(2), 'import_too_large'],
        ['10,001 rows', createEmails(10_001).join('\n'), 'import_too_large'],
        ['10,001 addresses on one line', createEmails(10_001).join(';'), 'import_too_large'],
        ['a small workbook that unpacks to 6 MB', await createWorkbook({ Staff: longRows }), 'import_too_large'],
    ])('has the code for %s', async (_description, content, code) => {
        await expect(parse(content)).rejects.toMatchObject({ cause: { code } });
    });

    it('does not include one of exactly 10,000 rows', async () => {
        expect(await getEntries(['email', ...createEmails(10_000)].join('\n'))).toHaveLength(10_000);
    });
});
