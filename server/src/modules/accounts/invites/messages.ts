import { createTranslator } from '../../../i18n/translator.ts';

export const messages = {
    en: {
        subject: 'Join {{organisation}} on Nookwell',
        reminderSubject: 'Reminder: join {{organisation}} on Nookwell',
        heading: "You're invited",
        employeeIntroduction:
            '{{organisation}} uses Nookwell to keep people safe and well while they work from home. Check your workspace, check in, and ask for support in confidence.',
        adminIntroduction:
            '{{organisation}} has invited you to be an administrator on Nookwell. Depending on your access, you will receive support requests, review home workspace assessments, or both.',
        instruction: 'Open Nookwell on your phone, sign in with this e-mail address, and use this invite code.',
        inviter: 'This invite is from {{inviterEmail}}. Join only if that address belongs to your employer.',
        action: 'Join in the app',
        footer: "The invite works only for this address, until {{expiry}}. If you weren't expecting it, you can ignore this e-mail.",
    },
    de: {
        subject: 'Tritt {{organisation}} bei Nookwell bei',
        reminderSubject: 'Erinnerung: Tritt {{organisation}} bei Nookwell bei',
        heading: 'Du bist eingeladen',
        employeeIntroduction:
            '{{organisation}} nutzt Nookwell, damit alle im Homeoffice sicher und gesund arbeiten. Prüfe deinen Arbeitsplatz, checke ein und bitte vertraulich um Unterstützung.',
        adminIntroduction:
            '{{organisation}} hat dich als Admin zu Nookwell eingeladen. Je nach Zugriff erhältst du Anfragen nach Unterstützung, prüfst Beurteilungen von Heimarbeitsplätzen oder beides.',
        instruction:
            'Öffne Nookwell auf deinem Handy, melde dich mit dieser E-Mail-Adresse an und verwende diesen Einladungscode.',
        inviter:
            'Diese Einladung kommt von {{inviterEmail}}. Tritt nur bei, wenn diese Adresse zu deinem Arbeitgeber gehört.',
        action: 'In der App beitreten',
        footer: 'Die Einladung gilt nur für diese Adresse und bis zum {{expiry}}. Wenn du sie nicht erwartet hast, kannst du diese E-Mail ignorieren.',
    },
    es: {
        subject: 'Únete a {{organisation}} en Nookwell',
        reminderSubject: 'Recordatorio: únete a {{organisation}} en Nookwell',
        heading: 'Tienes una invitación',
        employeeIntroduction:
            '{{organisation}} usa Nookwell para cuidar la seguridad y el bienestar de quienes trabajan desde casa. Revisa tu puesto, cuenta cómo estás y pide apoyo de forma confidencial.',
        adminIntroduction:
            '{{organisation}} te ha invitado a administrar su cuenta de Nookwell. Según tu acceso, recibirás solicitudes de apoyo, revisarás las evaluaciones de los puestos en casa o ambas cosas.',
        instruction: 'Abre Nookwell en tu teléfono, inicia sesión con este correo y usa este código de invitación.',
        inviter: 'Esta invitación es de {{inviterEmail}}. Únete solo si esa dirección pertenece a tu empresa.',
        action: 'Unirme en la app',
        footer: 'La invitación solo sirve para esta dirección, hasta el {{expiry}}. Si no la esperabas, puedes ignorar este correo.',
    },
};

export const getMessages = createTranslator(messages);
