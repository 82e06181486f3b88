import { createTranslator } from '../../../i18n/translator.ts';

export const messages = {
    en: {
        subject: 'Someone may need support',
        introduction: 'There is something new under “May need support” on your Dashboard.',
        instruction: 'Open Nookwell to see who and why. When you have been in touch, tap “Mark as contacted”.',
        action: 'Open Nookwell',
        footer: 'You get this e-mail, at most once a day, because you handle wellbeing in Nookwell. The details are confidential, so they appear only in the app.',
    },
    de: {
        subject: 'Jemand braucht vielleicht Unterstützung',
        introduction: 'Unter „Braucht vielleicht Hilfe“ in deiner Übersicht gibt es etwas Neues.',
        instruction:
            'Öffne Nookwell, um zu sehen, wer es ist und warum. Wenn du Kontakt aufgenommen hast, tippe auf „Als kontaktiert markieren“.',
        action: 'Nookwell öffnen',
        footer: 'Du erhältst diese E-Mail höchstens einmal am Tag, weil du in Nookwell für das Wohlbefinden zuständig bist. Die Details sind vertraulich und stehen nur in der App.',
    },
    es: {
        subject: 'Alguien puede necesitar apoyo',
        introduction: 'Hay novedades en «Quizá necesiten apoyo», en tu panel.',
        instruction: 'Abre Nookwell para ver quién es y por qué. Cuando hayáis hablado, toca «Marcar como contactado».',
        action: 'Abrir Nookwell',
        footer: 'Recibes este correo, como mucho una vez al día, porque te ocupas del bienestar en Nookwell. Los detalles son confidenciales y solo aparecen en la app.',
    },
};

export const getMessages = createTranslator(messages);
