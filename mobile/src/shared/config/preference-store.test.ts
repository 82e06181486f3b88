import AsyncStorage from '@react-native-async-storage/async-storage';
import { usePreferenceStore } from './preference-store';

async function loadPreferences(storedText) {
    await AsyncStorage.setItem('nookwell.preferences', storedText);
    await usePreferenceStore.persist.rehydrate();
    return usePreferenceStore.getState();
}

it('loads preferences stored in format version 1', async () => {
    expect(await loadPreferences('{"state":{"theme":"dark","language":"es"},"version":1}')).toEqual({
        theme: 'dark',
        language: 'es',
        countryChoice: null,
    });
});

it('resets only the invalid preference', async () => {
    expect(await loadPreferences('{"state":{"theme":"sepia","language":"de"},"version":1}')).toEqual({
        theme: 'system',
        language: 'de',
        countryChoice: null,
    });
});

it('finishes loading when the stored text is not JSON', async () => {
    await loadPreferences('{"state":');
    expect(usePreferenceStore.persist.hasHydrated()).toBe(true);
});
