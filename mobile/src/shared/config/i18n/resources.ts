import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';

export const resources = { en, de, es };

export type Language = keyof typeof resources;

declare module 'i18next' {
    interface CustomTypeOptions {
        defaultNS: 'common';
        resources: typeof en;
    }
}
