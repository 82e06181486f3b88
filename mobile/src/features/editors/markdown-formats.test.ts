import { applyMarkdownFormat, insertDiagram } from './markdown-formats';

test.each([
    ['prefixes the line of the caret', 'one\ntwo', 5, 5, 'heading', 'one\n## two'],
    ['prefixes an empty first line', '\ntwo', 0, 0, 'heading', '## \ntwo'],
    ['prefixes every selected line', 'one\ntwo\nthree', 1, 5, 'list', '- one\n- two\nthree'],
    ['removes a prefix that every selected line has', '- one\n- two', 0, 11, 'list', 'one\ntwo'],
    ['keeps selected outer spaces outside the markers', 'a word here', 1, 7, 'bold', 'a **word** here'],
    ['inserts the placeholder at the caret', 'see ', 4, 4, 'link', 'see [text](https://)'],
])('%s', (_title, text, start, end, format, expectedText) => {
    expect(applyMarkdownFormat(text, { start, end }, format, 'text')).toBe(expectedText);
});

test.each([
    ['', 0, '![](drawing:wrists)'],
    ['1. One\n2. Two', 4, '1. One\n\n![](drawing:wrists)\n\n2. Two'],
    ['One\n\n\n\nTwo', 5, 'One\n\n![](drawing:wrists)\n\nTwo'],
])('inserts a diagram into %j at offset %i as a paragraph', (text, offset, expectedText) => {
    expect(insertDiagram(text, { start: offset, end: offset }, 'wrists')).toBe(expectedText);
});
