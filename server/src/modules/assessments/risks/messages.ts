import { createTranslator } from '../../../i18n/translator.ts';

export const messages = {
    en: {
        action: 'Open Nookwell',
        workplaceSubject: 'There is news about your workplace',
        workplaceIntroduction: 'An administrator has followed up on your assessment. Open Nookwell to see what is new.',
        workplaceFooter: 'The details appear only in the app.',
        digestSubject: 'Risks that need your attention',
        newRequestCount: 'New requests for help: {{total}}',
        overdueActionCount: 'Overdue actions: {{total}}',
        uncheckedRiskCount: 'Fixes to check: {{total}}',
        digestInstruction: 'Each figure on your Dashboard opens its list.',
        digestFooter:
            'You get this e-mail at most once a day, and only while something in your area of Nookwell is waiting.',
    },
    de: {
        action: 'Nookwell öffnen',
        workplaceSubject: 'Neues zu deinem Arbeitsplatz',
        workplaceIntroduction:
            'Ein Admin hat auf deine Beurteilung reagiert. Öffne Nookwell, um zu sehen, was neu ist.',
        workplaceFooter: 'Die Details stehen nur in der App.',
        digestSubject: 'Risiken, die auf dich warten',
        newRequestCount: 'Neue Anfragen nach Abhilfe: {{total}}',
        overdueActionCount: 'Überfällige Maßnahmen: {{total}}',
        uncheckedRiskCount: 'Behoben, zu prüfen: {{total}}',
        digestInstruction: 'Jede Zahl in deiner Übersicht öffnet ihre Liste.',
        digestFooter:
            'Du erhältst diese E-Mail höchstens einmal am Tag und nur, solange in deinem Bereich von Nookwell etwas offen ist.',
    },
    es: {
        action: 'Abrir Nookwell',
        workplaceSubject: 'Hay novedades sobre tu puesto',
        workplaceIntroduction:
            'Un administrador ha dado seguimiento a tu evaluación. Abre Nookwell para ver las novedades.',
        workplaceFooter: 'Los detalles solo aparecen en la app.',
        digestSubject: 'Riesgos que requieren tu atención',
        newRequestCount: 'Nuevas peticiones de ayuda: {{total}}',
        overdueActionCount: 'Acciones vencidas: {{total}}',
        uncheckedRiskCount: 'Soluciones por comprobar: {{total}}',
        digestInstruction: 'Cada cifra de tu panel abre su lista.',
        digestFooter:
            'Recibes este correo como mucho una vez al día, y solo mientras haya algo pendiente en tu ámbito de Nookwell.',
    },
};

export const getMessages = createTranslator(messages);
