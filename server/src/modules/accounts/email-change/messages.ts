import { createTranslator } from '../../../i18n/translator.ts';

export const messages = {
    en: {
        codeSubject: 'Confirm your new address for Nookwell',
        codeHeading: 'Confirm your new address',
        codeInstruction:
            'Enter this code in Nookwell to make this the address that you sign in with. It works once, for {{minutes}} minutes.',
        codeFooter:
            "If you didn't ask for this, you can ignore this e-mail. Never pass a code on, not even to your employer.",
        noticeSubject: 'Your Nookwell address has changed',
        noticeText:
            'Your Nookwell account at {{organisation}} now uses another e-mail address. Your records have moved with it, and this address no longer opens them.',
        noticeWarning:
            "If this wasn't you, tell an administrator at {{organisation}} straight away. They can end the account's access.",
        noticeFooter: 'You get this e-mail because you used this address for Nookwell until now.',
    },
    de: {
        codeSubject: 'Bestätige deine neue Adresse für Nookwell',
        codeHeading: 'Bestätige deine neue Adresse',
        codeInstruction:
            'Gib diesen Code in Nookwell ein, um dich künftig mit dieser Adresse anzumelden. Er gilt einmal und für {{minutes}} Minuten.',
        codeFooter:
            'Wenn du das nicht angefordert hast, kannst du diese E-Mail ignorieren. Gib einen Code nie weiter, auch nicht an deinen Arbeitgeber.',
        noticeSubject: 'Deine Adresse bei Nookwell wurde geändert',
        noticeText:
            'Dein Nookwell-Konto bei {{organisation}} nutzt jetzt eine andere E-Mail-Adresse. Deine Daten sind mit umgezogen und lassen sich mit dieser Adresse nicht mehr öffnen.',
        noticeWarning:
            'Wenn du das nicht warst, sag sofort einem Admin bei {{organisation}} Bescheid. Admins können den Zugang des Kontos beenden.',
        noticeFooter: 'Du bekommst diese E-Mail, weil du diese Adresse bisher für Nookwell genutzt hast.',
    },
    es: {
        codeSubject: 'Confirma tu nueva dirección para Nookwell',
        codeHeading: 'Confirma tu nueva dirección',
        codeInstruction:
            'Introduce este código en Nookwell para iniciar sesión con esta dirección a partir de ahora. Sirve una sola vez y caduca en {{minutes}} minutos.',
        codeFooter:
            'Si no lo has pedido, puedes ignorar este correo. No compartas nunca un código, ni siquiera con tu empresa.',
        noticeSubject: 'Tu dirección de Nookwell ha cambiado',
        noticeText:
            'Tu cuenta de Nookwell en {{organisation}} usa ahora otra dirección de correo. Tus registros se han trasladado con ella y esta dirección ya no los abre.',
        noticeWarning:
            'Si no has sido tú, avisa cuanto antes a un administrador de {{organisation}}. Puede retirar el acceso de la cuenta.',
        noticeFooter: 'Recibes este correo porque hasta ahora usabas esta dirección en Nookwell.',
    },
};

export const getMessages = createTranslator(messages);
