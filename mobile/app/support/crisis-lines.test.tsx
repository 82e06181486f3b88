import { EmergencyBanner } from '@features/support/EmergencyBanner';
import { updatePreferences } from '@shared/config/preference-store';
import { createTelephoneUrl } from '@shared/hooks/support/use-phone-call';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useCalendars, useLocales } from 'expo-localization';
import { Linking, Platform } from 'react-native';

import { createFakeServices } from '../../test/fake-services';
import { renderScreen } from '../../test/render-screen';
import { pressButton } from '../../test/user-actions';
import { AppProviders } from '../AppProviders';
import { ErrorBoundary } from '../system/ErrorBoundary';
import { CrisisLinesScreen } from './CrisisLinesScreen';

function setPhoneSettings(timeZone: string, regionCode: string | null = 'GB') {
    useCalendars.mockReturnValue([{ timeZone }]);
    useLocales.mockReturnValue([{ languageTag: 'en-GB', languageCode: 'en', regionCode }]);
}

async function chooseCountry(name: string) {
    await pressButton(/Change country|Choose your country/);
    await fireEvent.changeText(screen.getByLabelText('Search countries'), name);
    await fireEvent.press(screen.getByRole('radio', { name }));
}

beforeEach(() => {
    jest.useFakeTimers();
    jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    setPhoneSettings('Europe/London');
    updatePreferences({ countryChoice: null });
});

describe('the country', () => {
    it.each([
        ['Europe/Vienna', 'DE', 'Austria'],
        ['Asia/Calcutta', 'US', 'India'],
        ['UTC', 'ES', 'Spain'],
        ['UTC', '419', 'Choose your country'],
        ['UTC', null, 'Choose your country'],
    ])('for time zone %s and region %s is shown as %s', async (timeZone, regionCode, expectedText) => {
        setPhoneSettings(timeZone, regionCode);
        await renderScreen(CrisisLinesScreen);

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    it('can be changed while signed out and offline', async () => {
        await renderScreen(CrisisLinesScreen, { role: 'signedOut', isOnline: false });

        await chooseCountry('Portugal');

        expect(screen.getByText('1411 · day and night')).toBeOnTheScreen();
    });

    it('follows the time zone again after the time zone has changed', async () => {
        updatePreferences({ countryChoice: { countryCode: 'PT', timeZone: 'Europe/London' } });
        setPhoneSettings('America/Chicago');
        await renderScreen(CrisisLinesScreen);

        expect(screen.getByText('United States')).toBeOnTheScreen();
    });
});

describe('the screen after a rendering error', () => {
    function FailingScreen() {
        throw new Error('Rendering failed');
    }

    beforeEach(async () => {
        jest.spyOn(console, 'error').mockImplementation(() => undefined);
        await render(
            <AppProviders services={createFakeServices()}>
                <ErrorBoundary>
                    <FailingScreen />
                </ErrorBoundary>
            </AppProviders>
        );
    });

    it('lists the crisis lines', () => {
        expect(screen.getByRole('button', { name: /^Call Emergency services/ })).toBeOnTheScreen();
    });

    it('lists those of another country once it is chosen', async () => {
        await chooseCountry('Portugal');

        expect(screen.getByText('Linha Nacional')).toBeOnTheScreen();
    });
});

describe('the numbers', () => {
    it.each([
        ['Australia/Sydney', /^Call Emergency services/, 'tel:000'],
        ['Australia/Sydney', /^Text instead/, 'sms:0477131114'],
        ['America/Santiago', /^Call Crisis line/, 'tel:*4141'],
        ['America/Argentina/Salta', /^Call Crisis line/, 'tel:08009990091'],
        ['Asia/Tokyo', /^Call Ambulance \/ Fire service/, 'tel:119'],
        ['Asia/Tokyo', /^Find a crisis line/, 'https://findahelpline.com'],
        ['Europe/London', /^Text instead/, Platform.OS === 'ios' ? 'sms:85258&body=SHOUT' : 'sms:85258?body=SHOUT'],
    ])('in %s, %s opens %s while signed out and offline', async (timeZone, buttonName, expectedUrl) => {
        setPhoneSettings(timeZone);
        await renderScreen(CrisisLinesScreen, { role: 'signedOut', isOnline: false });

        await pressButton(buttonName);

        expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
    });

    it('does not say "day and night" for a line with unconfirmed hours', async () => {
        setPhoneSettings('Europe/Rome');
        await renderScreen(CrisisLinesScreen);

        expect(screen.getByText('02 2327 2327 · may not answer at all hours')).toBeOnTheScreen();
    });

    it('gives general advice when the country is unknown', async () => {
        setPhoneSettings('UTC', null);
        await renderScreen(CrisisLinesScreen);

        expect(screen.getByText('Call your local emergency number')).toBeOnTheScreen();
    });

    it('offers each service in the banner of a country without a general number', async () => {
        setPhoneSettings('Europe/Oslo');
        await renderScreen(EmergencyBanner);

        await pressButton('Ambulance 113');

        expect(Linking.openURL).toHaveBeenLastCalledWith('tel:113');
    });

    it.each([
        [/^Call Samaritans/, 'Dial 116 123 from any phone.'],
        [/^Text instead/, 'Text SHOUT to 85258 from any phone.'],
    ])('shows the number of %s on a device without telephony', async (buttonName, message) => {
        Linking.openURL.mockRejectedValue(new Error('No app handles the URL'));
        const { services } = await renderScreen(CrisisLinesScreen);

        await pressButton(buttonName);

        expect(services.dialog.alert).toHaveBeenCalledWith(expect.objectContaining({ message }));
    });

    it('omits the trunk prefix from an international number', () => {
        expect(createTelephoneUrl('+44 (0)20 7946-0000')).toBe('tel:+442079460000');
    });
});
