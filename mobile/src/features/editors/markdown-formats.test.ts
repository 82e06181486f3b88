import { applyMarkdownFormat } from './markdown-formats';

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
