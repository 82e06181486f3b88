export interface CrisisLine {
    /** Omitted for a line that is known only by its number. */
    name?: string;
    /** A string, because some numbers start with 0 or *. */
    phoneNumber: string;
    note?: 'dutch' | 'french' | 'finnish' | 'mobileOnly';
    /** Every other line answers day and night. */
    hasUnconfirmedHours?: true;
}

export interface TextLine {
    phoneNumber: string;
    /** The word that the first message must contain. */
    keyword?: string;
}

/** By ISO 3166-1 code. */
export const CRISIS_LINES: Record<string, CrisisLine[]> = {
    AR: [{ phoneNumber: '0800-999-0091' }],
    AT: [{ name: 'TelefonSeelsorge', phoneNumber: '142' }],
    AU: [{ name: 'Lifeline', phoneNumber: '13 11 14' }],
    BE: [
        { name: 'Zelfmoordlijn', phoneNumber: '1813', note: 'dutch' },
        { name: 'Prévention du Suicide', phoneNumber: '0800 32 123', note: 'french' },
    ],
    BR: [{ name: 'CVV', phoneNumber: '188' }],
    CA: [{ name: '9-8-8 Helpline', phoneNumber: '988' }],
    CH: [{ name: 'Dargebotene Hand', phoneNumber: '143' }],
    CL: [{ phoneNumber: '*4141', note: 'mobileOnly' }],
    CO: [{ name: 'Línea 106', phoneNumber: '106' }],
    DE: [{ name: 'TelefonSeelsorge', phoneNumber: '0800 111 0 111' }],
    ES: [{ name: 'Línea 024', phoneNumber: '024' }],
    FI: [{ name: 'MIELI', phoneNumber: '09 2525 0111', note: 'finnish' }],
    FR: [{ name: 'Prévention du suicide', phoneNumber: '3114' }],
    GB: [{ name: 'Samaritans', phoneNumber: '116 123' }],
    IE: [{ name: 'Samaritans', phoneNumber: '116 123' }],
    IN: [{ name: 'Tele MANAS', phoneNumber: '14416' }],
    IT: [{ name: 'Telefono Amico', phoneNumber: '02 2327 2327', hasUnconfirmedHours: true }],
    MX: [{ name: 'Línea de la Vida', phoneNumber: '800 911 2000' }],
    NL: [{ name: '113 Zelfmoordpreventie', phoneNumber: '113' }],
    NO: [{ name: 'Mental Helse', phoneNumber: '116 123' }],
    NZ: [{ name: 'Need to talk?', phoneNumber: '1737' }],
    PL: [{ name: 'Centrum Wsparcia', phoneNumber: '800 70 2222' }],
    PT: [{ name: 'Linha Nacional', phoneNumber: '1411' }],
    SE: [{ name: 'Självmordslinjen', phoneNumber: '90101' }],
    SG: [{ name: 'mindline', phoneNumber: '1771' }],
    US: [{ name: '988 Lifeline', phoneNumber: '988' }],
};

/** By ISO 3166-1 code. Each answers day and night. */
export const TEXT_LINES: Record<string, TextLine> = {
    AU: { phoneNumber: '0477 13 11 14' },
    CA: { phoneNumber: '988' },
    GB: { phoneNumber: '85258', keyword: 'SHOUT' },
    US: { phoneNumber: '988' },
};

/** For a country without an entry in `CRISIS_LINES`. */
export const CRISIS_DIRECTORY_URL = 'https://findahelpline.com';
