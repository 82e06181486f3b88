import { createTranslator } from '../../../i18n/translator.ts';

export const messages = {
    en: {
        inviteHeading: "You're invited",
        inviteText: 'Open Nookwell on your phone and sign in with the address that the invite was sent to.',
        inviteCode: 'Your invite code',
        supportHeading: 'Open the request',
        supportText: 'Support requests are confidential, so they appear only in the Nookwell app on your phone.',
        appHeading: 'Continue in the app',
        appText: 'Nookwell is an app for your phone.',
        open: 'Open Nookwell',
        helpHeading: "The app didn't open?",
        storeHelp: 'Install Nookwell on your phone, then come back to this page there.',
        employerHelp: "Open this page on your phone. If Nookwell isn't installed, ask your employer where to get it.",
    },
    de: {
        inviteHeading: 'Du bist eingeladen',
        inviteText: 'Öffne Nookwell auf deinem Handy und melde dich mit der Adresse an, an die die Einladung ging.',
        inviteCode: 'Dein Einladungscode',
        supportHeading: 'Anfrage öffnen',
        supportText: 'Anfragen sind vertraulich und erscheinen deshalb nur in der Nookwell-App auf deinem Handy.',
        appHeading: 'Weiter in der App',
        appText: 'Nookwell ist eine App für dein Handy.',
        open: 'Nookwell öffnen',
        helpHeading: 'Die App öffnet sich nicht?',
        storeHelp: 'Installiere Nookwell auf deinem Handy und öffne diese Seite dort erneut.',
        employerHelp:
            'Öffne diese Seite auf deinem Handy. Wenn Nookwell nicht installiert ist, frag deinen Arbeitgeber, wo du die App bekommst.',
    },
    es: {
        inviteHeading: 'Tienes una invitación',
        inviteText: 'Abre Nookwell en tu teléfono e inicia sesión con el correo en el que recibiste la invitación.',
        inviteCode: 'Tu código de invitación',
        supportHeading: 'Abre la solicitud',
        supportText: 'Las solicitudes de apoyo son confidenciales y solo aparecen en la app Nookwell de tu teléfono.',
        appHeading: 'Continúa en la app',
        appText: 'Nookwell es una app para tu teléfono.',
        open: 'Abrir Nookwell',
        helpHeading: '¿No se ha abierto la app?',
        storeHelp: 'Instala Nookwell en tu teléfono y vuelve a abrir esta página en él.',
        employerHelp:
            'Abre esta página en tu teléfono. Si no tienes Nookwell, pregunta a tu empresa dónde conseguirla.',
    },
};

export const getMessages = createTranslator(messages);
