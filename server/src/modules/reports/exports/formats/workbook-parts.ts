import escapeHtml from 'escape-html';

// The parts of an ECMA-376 package that do not depend on the rows.

const SCHEMAS_URL = 'http://schemas.openxmlformats.org';
const RELATIONSHIPS_URL = `${SCHEMAS_URL}/officeDocument/2006/relationships`;
const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';
export const SPREADSHEET_NAMESPACE = `${SCHEMAS_URL}/spreadsheetml/2006/main`;
export const WORKSHEET_PATH = 'xl/worksheets/sheet1.xml';

/** Indexes into `cellXfs`. */
export const STYLE_INDEXES = { header: 1, number: 2, text: 3, date: 4, dateTime: 5 };

// Formats 14 and 22 are the short date and time of the reader's locale. Format 49 keeps an edited cell as text.
const STYLES = `<styleSheet xmlns="${SPREADSHEET_NAMESPACE}">
    <fonts count="2">
        <font><sz val="11"/><name val="Calibri"/></font>
        <font><b/><sz val="11"/><name val="Calibri"/></font>
    </fonts>
    <fills count="3">
        <fill><patternFill patternType="none"/></fill>
        <fill><patternFill patternType="gray125"/></fill>
        <fill><patternFill patternType="solid"><fgColor rgb="FFF4F3F0"/></patternFill></fill>
    </fills>
    <borders count="1"><border/></borders>
    <cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
    <cellXfs count="6">
        <xf numFmtId="0" xfId="0"/>
        <xf numFmtId="49" xfId="0" fontId="1" fillId="2" applyNumberFormat="1" applyFont="1" applyFill="1"/>
        <xf numFmtId="0" xfId="0" applyAlignment="1"><alignment horizontal="left" vertical="top"/></xf>
        <xf numFmtId="49" xfId="0" applyNumberFormat="1" applyAlignment="1"><alignment vertical="top" wrapText="1"/></xf>
        <xf numFmtId="14" xfId="0" applyNumberFormat="1" applyAlignment="1"><alignment horizontal="left" vertical="top"/></xf>
        <xf numFmtId="22" xfId="0" applyNumberFormat="1" applyAlignment="1"><alignment horizontal="left" vertical="top"/></xf>
    </cellXfs>
    <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

const CONTENT_TYPES = `<Types xmlns="${SCHEMAS_URL}/package/2006/content-types">
    <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
    <Default Extension="xml" ContentType="application/xml"/>
    <Override PartName="/xl/workbook.xml" ContentType="${CONTENT_TYPE_PREFIX}.sheet.main+xml"/>
    <Override PartName="/xl/styles.xml" ContentType="${CONTENT_TYPE_PREFIX}.styles+xml"/>
    <Override PartName="/${WORKSHEET_PATH}" ContentType="${CONTENT_TYPE_PREFIX}.worksheet+xml"/>
</Types>`;

/** Each relationship's id is its type. */
function createRelationships(targetsByType: Record<string, string>): string {
    const elements = Object.entries(targetsByType).map(
        ([type, target]) => `<Relationship Id="${type}" Type="${RELATIONSHIPS_URL}/${type}" Target="${target}"/>`
    );
    return `<Relationships xmlns="${SCHEMAS_URL}/package/2006/relationships">${elements.join('')}</Relationships>`;
}

/** Returns the texts of each part by its path. `sheetName` has at most 31 characters. */
export function createFixedParts(sheetName: string): Record<string, string[]> {
    const workbook = `<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONSHIPS_URL}">
        <bookViews><workbookView/></bookViews>
        <sheets><sheet name="${escapeHtml(sheetName)}" sheetId="1" r:id="worksheet"/></sheets>
    </workbook>`;
    const workbookRelationships = createRelationships({ worksheet: 'worksheets/sheet1.xml', styles: 'styles.xml' });
    return {
        '[Content_Types].xml': [XML_DECLARATION, CONTENT_TYPES],
        '_rels/.rels': [XML_DECLARATION, createRelationships({ officeDocument: 'xl/workbook.xml' })],
        'xl/workbook.xml': [XML_DECLARATION, workbook],
        'xl/_rels/workbook.xml.rels': [XML_DECLARATION, workbookRelationships],
        'xl/styles.xml': [XML_DECLARATION, STYLES],
    };
}
