import { findSignInCode, parseCodeInput } from './parse-code-input';

it.each([
    '012345',
    ' 012 345\n',
    '012-345',
    '０１２３４５',
    '\u200B012345',
    'Valid for 10 minutes: 012345.',
    '0 1 2 3 4 5',
])('reads the pasted text %j as 012345', text => {
    expect(parseCodeInput(text, '')).toBe('012345');
});

it('replaces typed digits with a pasted code', () => {
    expect(parseCodeInput('98012345', '98')).toBe('012345');
});

it('appends a typed digit', () => {
    expect(parseCodeInput('012', '01')).toBe('012');
});

it('ignores a seventh digit', () => {
    expect(parseCodeInput('0123456', '012345')).toBe('012345');
});

it('finds no code in a longer number', () => {
    expect(findSignInCode('01234567')).toBeUndefined();
});
