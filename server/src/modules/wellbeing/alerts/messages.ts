import { createTranslator } from '../../../i18n/translator.ts';

export const messages = {
    en: {
        normalTitle: 'New support request',
        normalBody: 'Someone has asked for support. Open Nookwell to read and acknowledge the request.',
        urgentTitle: 'Urgent support request',
        urgentBody: 'Someone has asked for urgent support. Open Nookwell now to read and acknowledge the request.',
        reminderTitle: 'Reminder: an urgent support request is waiting',
        reminderBody: 'Nobody has acknowledged this urgent request yet. Open Nookwell now to read and acknowledge it.',
        multipleReminderTitle: 'Reminder: urgent support requests are waiting',
        multipleReminderBody:
            'Nobody has acknowledged several urgent requests yet. Open Nookwell now to read and acknowledge them.',
        combinedNormalTitle: 'More support requests from one person',
        combinedUrgentTitle: 'More urgent support requests from one person',
        combinedBody:
            'One person has sent more than five requests within an hour, so their alerts are now combined. Open Nookwell to read them all.',
        replyNormalTitle: 'New message on a support request',
        replyUrgentTitle: 'New message on an urgent support request',
        replyBody: 'Someone who asked for support has written again. Open Nookwell to read their message.',
        updateTitle: 'There is an update in Nookwell',
        updateBody: 'Open the app to see it.',
        updateAction: 'Open Nookwell',
        action: 'Open the request',
        footer: 'You get this e-mail because you are an administrator in Nookwell. The details are confidential, so they appear only in the app.',
    },
    de: {
        normalTitle: 'Neue Bitte um Unterstützung',
        normalBody: 'Jemand hat um Unterstützung gebeten. Öffne Nookwell, um die Anfrage zu lesen und zu bestätigen.',
        urgentTitle: 'Dringende Bitte um Unterstützung',
        urgentBody:
            'Jemand braucht dringend Unterstützung. Öffne Nookwell jetzt, um die Anfrage zu lesen und zu bestätigen.',
        reminderTitle: 'Erinnerung: Eine dringende Anfrage wartet',
        reminderBody:
            'Noch hat niemand diese dringende Anfrage bestätigt. Öffne Nookwell jetzt, um sie zu lesen und zu bestätigen.',
        multipleReminderTitle: 'Erinnerung: Dringende Anfragen warten',
        multipleReminderBody:
            'Mehrere dringende Anfragen hat noch niemand bestätigt. Öffne Nookwell jetzt, um sie zu lesen und zu bestätigen.',
        combinedNormalTitle: 'Weitere Anfragen von einer Person',
        combinedUrgentTitle: 'Weitere dringende Anfragen von einer Person',
        combinedBody:
            'Eine Person hat innerhalb einer Stunde mehr als fünf Anfragen gesendet. Die Hinweise dazu werden deshalb zusammengefasst. Öffne Nookwell, um alle zu lesen.',
        replyNormalTitle: 'Neue Nachricht zu einer Anfrage',
        replyUrgentTitle: 'Neue Nachricht zu einer dringenden Anfrage',
        replyBody:
            'Jemand, der um Unterstützung gebeten hat, hat noch einmal geschrieben. Öffne Nookwell, um die Nachricht zu lesen.',
        updateTitle: 'Es gibt etwas Neues in Nookwell',
        updateBody: 'Öffne die App, um es zu sehen.',
        updateAction: 'Nookwell öffnen',
        action: 'Anfrage öffnen',
        footer: 'Du bekommst diese E-Mail, weil du in Nookwell Admin bist. Die Einzelheiten sind vertraulich und stehen deshalb nur in der App.',
    },
    es: {
        normalTitle: 'Nueva solicitud de apoyo',
        normalBody: 'Alguien ha pedido apoyo. Abre Nookwell para leer la solicitud y confirmar su recepción.',
        urgentTitle: 'Solicitud de apoyo urgente',
        urgentBody:
            'Alguien ha pedido apoyo urgente. Abre Nookwell ahora para leer la solicitud y confirmar su recepción.',
        reminderTitle: 'Recordatorio: hay una solicitud de apoyo urgente en espera',
        reminderBody:
            'Nadie ha confirmado aún la recepción de esta solicitud urgente. Abre Nookwell ahora para leerla y confirmarla.',
        multipleReminderTitle: 'Recordatorio: hay solicitudes de apoyo urgentes en espera',
        multipleReminderBody:
            'Nadie ha confirmado aún la recepción de varias solicitudes urgentes. Abre Nookwell ahora para leerlas y confirmarlas.',
        combinedNormalTitle: 'Más solicitudes de apoyo de una persona',
        combinedUrgentTitle: 'Más solicitudes de apoyo urgentes de una persona',
        combinedBody:
            'Una persona ha enviado más de cinco solicitudes en una hora, así que sus avisos se agrupan. Abre Nookwell para leerlas todas.',
        replyNormalTitle: 'Nuevo mensaje en una solicitud de apoyo',
        replyUrgentTitle: 'Nuevo mensaje en una solicitud de apoyo urgente',
        replyBody: 'Alguien que pidió apoyo ha vuelto a escribir. Abre Nookwell para leer su mensaje.',
        updateTitle: 'Hay una novedad en Nookwell',
        updateBody: 'Abre la aplicación para verla.',
        updateAction: 'Abrir Nookwell',
        action: 'Abrir la solicitud',
        footer: 'Recibes este correo porque administras tu organización en Nookwell. Los detalles son confidenciales y solo aparecen en la aplicación.',
    },
};

export const getMessages = createTranslator(messages);
