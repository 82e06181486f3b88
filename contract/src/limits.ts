/** Maximum text lengths, in Unicode code points. */
export const TEXT_LIMITS = {
    email: 254,
    name: 100,
    title: 200,
    section: 60,
    questionText: 500,
    optionLabel: 200,
    advice: 1000,
    markdown: 20_000,
    url: 2000,
    checkInNote: 500,
    supportMessage: 1000,
    note: 1000,
    contact: 200,
    search: 100,
    pushToken: 4096,
} as const;

/** Maximum item counts, per organisation unless the name says otherwise. */
export const COUNT_LIMITS = {
    activeQuestions: 200,
    questions: 1000,
    optionsPerQuestion: 10,
    trainingItemsPerOption: 10,
    trainingItems: 500,
    infoPages: 100,
    supportContacts: 50,
    notesPerSupportRequest: 200,
    repliesPerSupportRequest: 200,
    readersPerSupportRequest: 1000,
    rowsPerInviteImport: 10_000,
    unusedInvites: 30_000,
    teams: 500,
} as const;

export const MAX_INVITE_IMPORT_BYTES = 5 * 1024 * 1024;
export const DEFAULT_PAGE_SIZE = 30;
export const MAX_PAGE_SIZE = 100;
export const MAX_ASSESSMENT_VALIDITY_DAYS = 3650;
export const MAX_TRAINING_DURATION_MIN = 600;

/** An average over fewer people than this is withheld. */
export const MIN_PEOPLE_PER_AVERAGE = 5;
