import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import { create } from 'zustand';
import { persist, type PersistStorage } from 'zustand/middleware';

const preferencesSchema = z.object({
    theme: z.enum(['system', 'light', 'dark']).catch('system'),
    language: z.enum(['system', 'en', 'de', 'es']).catch('system'),
    /** The country whose crisis numbers the person chose, and the phone's time zone at that moment. */
    countryChoice: z.object({ countryCode: z.string(), timeZone: z.string().nullable() }).nullable().catch(null),
});

export type Preferences = z.infer<typeof preferencesSchema>;

const storage: PersistStorage<Preferences> = {
    // zustand never finishes hydration after a failed read, and the splash screen waits for hydration.
    getItem: name =>
        AsyncStorage.getItem(name)
            .then(text => JSON.parse(text ?? 'null'))
            .catch(() => null),
    setItem: (name, value) => AsyncStorage.setItem(name, JSON.stringify(value)),
    removeItem: name => AsyncStorage.removeItem(name),
};

/** Preferences of the device. They identify nobody, and persist after a sign-out. */
export const usePreferenceStore = create<Preferences>()(
    persist((): Preferences => ({ theme: 'system', language: 'system', countryChoice: null }), {
        name: 'nookwell.preferences',
        version: 1,
        storage,
        merge: (storedState, currentState) => preferencesSchema.catch(currentState).parse(storedState),
    })
);

export function updatePreferences(changes: Partial<Preferences>): void {
    usePreferenceStore.setState(changes);
}
