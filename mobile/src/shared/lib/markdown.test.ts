import { findUnopenableAddresses } from './markdown';

test.each([
    ['See www.example.com today', ['www.example.com']],
    ['See http://example.com/a', ['http://example.com/a']],
    ['[Portal](www.example.com)', ['www.example.com']],
    ['[Portal](http://müller.example/größe)', ['http://müller.example/größe']],
    ['![A desk](http://example.com/desk.png)', ['http://example.com/desk.png']],
    ['| A |\n| - |\n| [Text us](sms:123) |', ['sms:123']],
    ['[One](http://example.com) and [two](http://example.com)', ['http://example.com']],
    ['[Portal](https://example.com), people@example.com and [call](tel:112)', []],
    ['Open notes.md', []],
    ['`http://example.com`', []],
])('in %j, finds the unopenable addresses %j', (markdown, expectedAddresses) => {
    expect(findUnopenableAddresses(markdown)).toEqual(expectedAddresses);
});
