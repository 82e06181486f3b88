import { createTranslator } from '../../../i18n/translator.ts';

export const messages = {
    en: {
        subject: 'Your Nookwell sign-in code',
        heading: 'Your sign-in code',
        instruction: 'Enter this code in Nookwell. It works once, for {{minutes}} minutes.',
        footer: "If you didn't ask for a code, you can ignore this e-mail. Never pass a code on, not even to your employer.",
    },
    de: {
        subject: 'Dein Anmeldecode für Nookwell',
        heading: 'Dein Anmeldecode',
        instruction: 'Gib diesen Code in Nookwell ein. Er gilt einmal und für {{minutes}} Minuten.',
        footer: 'Wenn du keinen Code angefordert hast, kannst du diese E-Mail ignorieren. Gib einen Code nie weiter, auch nicht an deinen Arbeitgeber.',
    },
    es: {
        subject: 'Tu código de acceso a Nookwell',
        heading: 'Tu código de acceso',
        instruction: 'Introduce este código en Nookwell. Sirve una sola vez y caduca en {{minutes}} minutos.',
        footer: 'Si no has pedido un código, puedes ignorar este correo. No compartas nunca un código, ni siquiera con tu empresa.',
    },
};

export const getMessages = createTranslator(messages);
