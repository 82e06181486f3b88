import { createTranslator } from '../../../i18n/translator.ts';

export const messages = {
    en: {
        normalTitle: 'New support request',
        normalBody: 'Someone has asked for support. Open Nookwell to read and acknowledge the request.',
        urgentTitle: 'Urgent support request',
        urgentBody: 'Someone has asked for urgent support. Open Nookwell now to read and acknowledge the request.',
        reminderTitle: 'Reminder: an urgent support request is waiting',
        reminderBody: 'Nobody has acknowledged this urgent request yet. Open Nookwell now to read and acknowledge it.',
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
        action: 'Abrir la solicitud',
        footer: 'Recibes este correo porque administras tu organización en Nookwell. Los detalles son confidenciales y solo aparecen en la aplicación.',
    },
};

export const getMessages = createTranslator(messages);
