import { createTranslator } from '../../../i18n/translator.ts';

export const messages = {
    en: {
        expiringSubject: 'Your workspace assessment is due soon',
        expiringIntroduction: 'Your home workspace assessment for {{organisation}} is valid until {{expiryDate}}.',
        overdueSubject: 'Your workspace assessment is due',
        overdueIntroduction: 'Your home workspace assessment for {{organisation}} expired on {{expiryDate}}.',
        requestedSubject: 'Please assess your workspace',
        requestedIntroduction: '{{organisation}} has asked you for a new assessment of your home workspace.',
        reminderSubject: 'Reminder: please assess your workspace',
        reminderIntroduction:
            'Your home workspace assessment for {{organisation}} is still to do. It shows what would make your workspace safer and more comfortable.',
        instruction:
            'Open Nookwell on your phone and start the assessment from Home. Your answers are saved as you go, so you can stop and come back.',
        action: 'Open Nookwell',
        footer: 'You get this e-mail because {{organisation}} uses Nookwell to keep home workers safe.',
    },
    de: {
        expiringSubject: 'Deine Arbeitsplatzbeurteilung ist bald fällig',
        expiringIntroduction:
            'Die Beurteilung deines Heimarbeitsplatzes für {{organisation}} gilt bis zum {{expiryDate}}.',
        overdueSubject: 'Deine Arbeitsplatzbeurteilung ist fällig',
        overdueIntroduction:
            'Die Beurteilung deines Heimarbeitsplatzes für {{organisation}} ist am {{expiryDate}} abgelaufen.',
        requestedSubject: 'Bitte beurteile deinen Arbeitsplatz',
        requestedIntroduction: '{{organisation}} bittet dich um eine neue Beurteilung deines Heimarbeitsplatzes.',
        reminderSubject: 'Erinnerung: Bitte beurteile deinen Arbeitsplatz',
        reminderIntroduction:
            'Die Beurteilung deines Heimarbeitsplatzes für {{organisation}} steht noch aus. Sie zeigt, was deinen Arbeitsplatz sicherer und bequemer macht.',
        instruction:
            'Öffne Nookwell auf deinem Handy und beginne die Beurteilung auf der Startseite. Deine Antworten werden laufend gespeichert, du kannst also jederzeit unterbrechen.',
        action: 'Nookwell öffnen',
        footer: 'Du erhältst diese E-Mail, weil {{organisation}} Nookwell für sicheres Arbeiten im Homeoffice nutzt.',
    },
    es: {
        expiringSubject: 'La evaluación de tu puesto caduca pronto',
        expiringIntroduction:
            'La evaluación de tu puesto en casa para {{organisation}} es válida hasta el {{expiryDate}}.',
        overdueSubject: 'Toca repetir la evaluación de tu puesto',
        overdueIntroduction: 'La evaluación de tu puesto en casa para {{organisation}} caducó el {{expiryDate}}.',
        requestedSubject: 'Evalúa tu puesto de trabajo',
        requestedIntroduction: '{{organisation}} te pide una nueva evaluación de tu puesto en casa.',
        reminderSubject: 'Recordatorio: evalúa tu puesto de trabajo',
        reminderIntroduction:
            'Tienes pendiente la evaluación de tu puesto en casa para {{organisation}}. Te mostrará cómo hacerlo más seguro y cómodo.',
        instruction:
            'Abre Nookwell en tu teléfono y empieza la evaluación desde Inicio. Tus respuestas se guardan sobre la marcha, así que puedes parar y seguir después.',
        action: 'Abrir Nookwell',
        footer: 'Recibes este correo porque {{organisation}} usa Nookwell para cuidar la seguridad en el teletrabajo.',
    },
};

export const getMessages = createTranslator(messages);
