import { formatEmail } from './format-email';

test.each([
    ['first.last@example.com', ['first.last', '@example.com']],
    ['first.middle.surname.finance@example.com', ['first', '.middle', '.surname', '.finance', '@example.com']],
    ['owner@mail.department.example.com', ['owner', '@mail', '.department', '.example', '.com']],
])('lets %s wrap between %j', (email, expectedSegments) => {
    expect(formatEmail(email).split('\u200B')).toEqual(expectedSegments);
});
