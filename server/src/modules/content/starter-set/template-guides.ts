import { readFile } from 'node:fs/promises';
import type { Language } from '@nookwell/contract';

/** Each key is the name of a Markdown file in `guides/<language>/`. */
const GUIDE_METADATA = {
    'desk-setup': {
        titles: {
            en: 'Set up your desk, keyboard and mouse',
            de: 'Schreibtisch, Tastatur und Maus einrichten',
            es: 'Prepara la mesa, el teclado y el ratón',
        },
        durationMin: 3,
    },
    'chair-setup': {
        titles: {
            en: 'Adjust your chair in five steps',
            de: 'Den Stuhl in fünf Schritten einstellen',
            es: 'Ajusta tu silla en cinco pasos',
        },
        durationMin: 3,
    },
    'aches-and-adjustments': {
        titles: {
            en: 'Aches, pains and asking for adjustments',
            de: 'Beschwerden, Schmerzen und Anpassungen',
            es: 'Molestias, dolores y cómo pedir adaptaciones',
        },
        durationMin: 3,
    },
    'screen-setup': {
        titles: { en: 'Get your screen right', de: 'Den Bildschirm richtig einstellen', es: 'Coloca bien tu pantalla' },
        durationMin: 3,
    },
    'breaks-and-switching-off': {
        titles: { en: 'Take breaks and switch off', de: 'Pausen machen und abschalten', es: 'Haz pausas y desconecta' },
        durationMin: 3,
    },
    'light-and-eyes': {
        titles: {
            en: 'Good light and comfortable eyes',
            de: 'Gutes Licht und entspannte Augen',
            es: 'Buena luz y vista descansada',
        },
        durationMin: 4,
    },
    'room-comfort': {
        titles: {
            en: 'A clear, warm and airy room',
            de: 'Ein aufgeräumter, warmer und gut gelüfteter Raum',
            es: 'Una habitación despejada, cálida y ventilada',
        },
        durationMin: 2,
    },
    'electrical-checks': {
        titles: {
            en: 'The five-minute electrical check',
            de: 'Elektrik in fünf Minuten prüfen',
            es: 'La revisión eléctrica de cinco minutos',
        },
        durationMin: 5,
    },
    'fire-and-first-aid': {
        titles: {
            en: 'Be ready for a fire or an accident',
            de: 'Auf Brand und Unfall vorbereitet sein',
            es: 'Prepárate para un incendio o un accidente',
        },
        durationMin: 4,
    },
    'work-pressure': {
        titles: {
            en: 'When work gets too much',
            de: 'Wenn die Arbeit zu viel wird',
            es: 'Cuando el trabajo te supera',
        },
        durationMin: 3,
    },
    'staying-connected': {
        titles: {
            en: 'Stay connected from home',
            de: 'Im Homeoffice in Kontakt bleiben',
            es: 'Mantén el contacto desde casa',
        },
        durationMin: 2,
    },
    'getting-support': {
        titles: { en: 'Where to find support', de: 'Wo du Hilfe findest', es: 'Dónde encontrar apoyo' },
        durationMin: 3,
    },
} satisfies Record<string, { titles: Record<Language, string>; durationMin: number }>;

export type GuideName = keyof typeof GUIDE_METADATA;

export function readTemplateGuides(language: Language) {
    return Promise.all(
        Object.entries(GUIDE_METADATA).map(async ([name, { titles, durationMin }]) => {
            const markdown = await readFile(new URL(`guides/${language}/${name}.md`, import.meta.url), 'utf8');
            return { name, title: titles[language], durationMin, markdown: markdown.trim() };
        })
    );
}
