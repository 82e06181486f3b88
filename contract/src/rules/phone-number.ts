import { isSupportedCountry, parseIncompletePhoneNumber, parsePhoneNumberFromString } from 'libphonenumber-js/min';

// Short codes and internal numbers belong to no numbering plan, so the library does not parse all of them.
const PLAIN_NUMBER_PATTERN = /^\+?[ ()./-]*\d[\d ()./-]*$/;

/** The library parses a national number only with a country. Only the extension of that result is used. */
const PARSE_OPTIONS = { defaultCountry: 'GB', extract: false } as const;

/**
 * What a phone dials for `text`, or undefined if `text` is not one phone number. A national number keeps its digits,
 * because its country is unknown. An extension follows a comma, which both platforms dial as a pause.
 */
export function getDialString(text: string): string | undefined {
    const numberText = text.replace(/^\((\+\d+)\)/, '$1').replace(/^(00[\d ]+)\(0\)/, '$1');
    const phoneNumber = parsePhoneNumberFromString(numberText, PARSE_OPTIONS);
    const typedDigits = parseIncompletePhoneNumber(numberText);
    if (!phoneNumber) return PLAIN_NUMBER_PATTERN.test(numberText) ? typedDigits : undefined;

    const { number, ext: extension = '' } = phoneNumber;
    const mainNumber = numberText.startsWith('+')
        ? number
        : typedDigits.slice(0, typedDigits.length - extension.length);
    return extension ? `${mainNumber},${extension}` : mainNumber;
}

/** Whether `code` is the upper-case ISO 3166-1 code of a country or territory that has a numbering plan. */
export function isCountryCode(code: string): boolean {
    return isSupportedCountry(code);
}
