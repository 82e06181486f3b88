export const TRAINING_ICONS = { guide: 'book-open', video: 'play-circle' } as const;
