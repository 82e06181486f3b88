export const EMAIL_INPUT_PROPS = {
    inputMode: 'email',
    autoComplete: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
} as const;

export const NAME_INPUT_PROPS = { autoComplete: 'name', autoCapitalize: 'words', autoCorrect: false } as const;

export const INVITE_CODE_INPUT_PROPS = {
    autoComplete: 'off',
    autoCapitalize: 'characters',
    autoCorrect: false,
} as const;
