import { expect, it } from 'vitest';
import { supportContactInputSchema } from '../schemas/support-contact.ts';
import { getDialString } from './phone-number.ts';

const phoneSchema = supportContactInputSchema.shape.phone;

it.each([
    ['(+49) 30 123456', '+4930123456'],
    ['020 7946 0000 ext. 212', '02079460000,212'],
    ['+44 20 7946 0000 x212', '+442079460000,212'],
    ['020 7946 0000,212', '02079460000,212'],
    ['+44 (0)20 7946-0000', '+442079460000'],
    ['0049 (0)30 123456', '004930123456'],
    ['+39 06 6982 0000', '+390669820000'],
    ['(555) 010-0199', '5550100199'],
    ['030/1234-212', '0301234212'],
    ['٠٢٠ ٧٩٤٦ ٠٠٠٠', '02079460000'],
    ['\u202A+34 912\u2011345\u00A0678\u202C', '+34912345678'],
])('accepts "%s" and dials %s', (text, expectedDialString) => {
    expect(getDialString(phoneSchema.parse(text))).toBe(expectedDialString);
});

it.each(['5', '000', '112', '116123', '+999123'])('dials %s, which is in no numbering plan, as typed', text => {
    expect(getDialString(phoneSchema.parse(text))).toBe(text);
});

it.each(['Ask reception', '020 7946 0000 or 020 7946 0001', '+', 'ext. 212'])('rejects "%s"', text => {
    expect(phoneSchema.safeParse(text).success).toBe(false);
});
