import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { layOutBlock, type BlockLayout } from './block-layout.ts';
import { createSpacer, drawBoxes, sumHeights, type Box } from './box.ts';
import { splitIntoPages } from './page-layout.ts';
import type { ReportContent } from './report-content.ts';
import { layOutText } from './text-layout.ts';
import { COLOURS, CONTENT_WIDTH, PAGE, TEXT_STYLES } from './theme.ts';

const PRODUCT_NAME = 'Nookwell';
const LOGO_PATH =
    'M2 12a10 10 0 0 1 20 0v10.5a1.5 1.5 0 0 1-1.5 1.5h-17A1.5 1.5 0 0 1 2 22.5z' +
    'M12 8.2a3.8 3.8 0 1 0 0 7.6 3.8 3.8 0 0 0 0-7.6z';
const FOOTER_TOP = PAGE.height - 42;

function layOutLogo(document: PDFKit.PDFDocument): Box {
    const wordmark = layOutText(document, PRODUCT_NAME, TEXT_STYLES.subheading, CONTENT_WIDTH);
    return {
        height: 46,
        draw(x, y) {
            document.save().translate(x - 1.5, y - 1.5);
            document.scale(0.75).path(LOGO_PATH).fill(COLOURS.foreground, 'even-odd').restore();
            drawBoxes(wordmark, x + 22, y);
        },
    };
}

/** A generator, so that only the blocks of about one page are in memory at a time. */
function* layOutReport(document: PDFKit.PDFDocument, content: ReportContent): Generator<BlockLayout> {
    const header = [
        layOutLogo(document),
        ...layOutText(document, content.title, TEXT_STYLES.title, CONTENT_WIDTH),
        ...layOutText(document, content.subtitle, TEXT_STYLES.subtitle, CONTENT_WIDTH),
        createSpacer(10),
    ];
    yield { boxes: header, marginTop: 0 };
    for (const block of content.blocks) yield layOutBlock(document, block);
}

function drawFooter(document: PDFKit.PDFDocument, footer: string, pageLabel: string): void {
    drawBoxes(layOutText(document, footer, TEXT_STYLES.caption, Infinity), PAGE.margin, FOOTER_TOP);
    for (const line of layOutText(document, pageLabel, TEXT_STYLES.caption, Infinity)) {
        line.draw(PAGE.margin + CONTENT_WIDTH - line.measureWidth(), FOOTER_TOP);
    }
}

/** The task of the worker thread that `renderReport` starts. */
export default function writeReport(content: ReportContent): Promise<Uint8Array> {
    const document = new PDFDocument({
        size: [PAGE.width, PAGE.height],
        margin: 0,
        autoFirstPage: false,
        // This cache keeps the glyphs of every distinct word, so its memory grows with the report.
        fontLayoutCache: false,
        pdfVersion: '1.7',
        lang: content.language,
        displayTitle: true,
        info: { Title: `${content.title}: ${content.subtitle}`, Creator: PRODUCT_NAME },
    });
    // A first pass counts the pages, so that each page can be written out as soon as it is drawn.
    const pageCount = Array.from(splitIntoPages(layOutReport(document, content)), sumHeights).length;
    let pageNumber = 0;
    for (const boxes of splitIntoPages(layOutReport(document, content))) {
        document.addPage();
        drawBoxes(boxes, PAGE.margin, PAGE.margin);
        drawFooter(document, content.footer, `${++pageNumber} / ${pageCount}`);
    }
    document.end();
    return buffer(document);
}
