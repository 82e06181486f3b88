import { createTranslator } from '../../../i18n/translator.ts';

export const messages = {
    en: {
        subject: 'An accident or near miss was reported',
        instruction: 'Open “Accidents” under Manage to read it. Some accidents must be reported without delay.',
        action: 'Open Nookwell',
        footer: 'You get this e-mail because you handle workstations in Nookwell. The details appear only in the app.',
    },
    de: {
        subject: 'Ein Unfall oder Beinaheunfall wurde gemeldet',
        instruction:
            'Öffne unter „Verwalten“ den Bereich „Unfälle“, um die Meldung zu lesen. Manche Unfälle sind unverzüglich anzuzeigen.',
        action: 'Nookwell öffnen',
        footer: 'Du erhältst diese E-Mail, weil du in Nookwell für Arbeitsplätze zuständig bist. Die Details stehen nur in der App.',
    },
    es: {
        subject: 'Se ha comunicado un accidente o incidente',
        instruction: 'Abre «Accidentes» en Gestión para leerlo. Algunos accidentes deben notificarse sin demora.',
        action: 'Abrir Nookwell',
        footer: 'Recibes este correo porque te ocupas de los puestos de trabajo en Nookwell. Los detalles solo aparecen en la app.',
    },
};

export const getMessages = createTranslator(messages);
