import { readFile } from 'node:fs/promises';
import type { ActivityName, DrawingName, Language } from '@nookwell/contract';

interface GuideMetadata {
    titles: Record<Language, string>;
    durationMin: number;
    cover: DrawingName;
    activity?: ActivityName;
    /** Release 1.1.0 did not have it. */
    isAddition?: true;
}

/** Each key is the name of a Markdown file in `guides/<language>/`. */
const GUIDE_METADATA = {
    'desk-setup': {
        titles: {
            en: 'Set up your desk, keyboard and mouse',
            de: 'Schreibtisch, Tastatur und Maus einrichten',
            es: 'Prepara la mesa, el teclado y el ratón',
        },
        durationMin: 3,
        cover: 'desk',
    },
    'chair-setup': {
        titles: {
            en: 'Adjust your chair in five steps',
            de: 'Den Stuhl in fünf Schritten einstellen',
            es: 'Ajusta tu silla en cinco pasos',
        },
        durationMin: 3,
        cover: 'chair',
    },
    'aches-and-adjustments': {
        titles: {
            en: 'Aches, pains and asking for adjustments',
            de: 'Beschwerden, Schmerzen und Anpassungen',
            es: 'Molestias, dolores y cómo pedir adaptaciones',
        },
        durationMin: 3,
        cover: 'aches',
    },
    'screen-setup': {
        titles: { en: 'Get your screen right', de: 'Den Bildschirm richtig einstellen', es: 'Coloca bien tu pantalla' },
        durationMin: 3,
        cover: 'screen',
    },
    'breaks-and-switching-off': {
        titles: { en: 'Take breaks and switch off', de: 'Pausen machen und abschalten', es: 'Haz pausas y desconecta' },
        durationMin: 3,
        cover: 'breaks',
    },
    'light-and-eyes': {
        titles: {
            en: 'Good light and comfortable eyes',
            de: 'Gutes Licht und entspannte Augen',
            es: 'Buena luz y vista descansada',
        },
        durationMin: 4,
        cover: 'lighting',
    },
    'room-comfort': {
        titles: {
            en: 'A clear, warm and airy room',
            de: 'Ein aufgeräumter, warmer und gut gelüfteter Raum',
            es: 'Una habitación despejada, cálida y ventilada',
        },
        durationMin: 2,
        cover: 'air',
    },
    'electrical-checks': {
        titles: {
            en: 'The five-minute electrical check',
            de: 'Elektrik in fünf Minuten prüfen',
            es: 'La revisión eléctrica de cinco minutos',
        },
        durationMin: 5,
        cover: 'electrical',
    },
    'fire-and-first-aid': {
        titles: {
            en: 'Be ready for a fire or an accident',
            de: 'Auf Brand und Unfall vorbereitet sein',
            es: 'Prepárate para un incendio o un accidente',
        },
        durationMin: 4,
        cover: 'fire',
    },
    'work-pressure': {
        titles: {
            en: 'When work gets too much',
            de: 'Wenn die Arbeit zu viel wird',
            es: 'Cuando el trabajo te supera',
        },
        durationMin: 3,
        cover: 'workload',
    },
    'staying-connected': {
        titles: {
            en: 'Stay connected from home',
            de: 'Im Homeoffice in Kontakt bleiben',
            es: 'Mantén el contacto desde casa',
        },
        durationMin: 2,
        cover: 'videoCall',
    },
    'getting-support': {
        titles: { en: 'Where to find support', de: 'Wo du Hilfe findest', es: 'Dónde encontrar apoyo' },
        durationMin: 3,
        cover: 'support',
    },
    'hands-and-wrists': {
        titles: {
            en: 'Look after your hands and wrists',
            de: 'Hände und Handgelenke schonen',
            es: 'Cuida tus manos y muñecas',
        },
        durationMin: 3,
        cover: 'mouse',
        isAddition: true,
    },
    'quieter-workspace': {
        titles: {
            en: 'A quieter place to work',
            de: 'Ein ruhigerer Arbeitsplatz',
            es: 'Un lugar de trabajo más silencioso',
        },
        durationMin: 2,
        cover: 'noise',
        isAddition: true,
    },
    'desk-setup-activity': {
        titles: { en: 'Set up your desk', de: 'Richte deinen Schreibtisch ein', es: 'Prepara tu puesto' },
        durationMin: 4,
        cover: 'workstation',
        activity: 'deskSetup',
        isAddition: true,
    },
    'movement-break': {
        titles: {
            en: 'Two-minute movement break',
            de: 'Zwei Minuten Bewegung',
            es: 'Pausa activa de dos minutos',
        },
        durationMin: 2,
        cover: 'stretch',
        activity: 'movementBreak',
        isAddition: true,
    },
} satisfies Record<string, GuideMetadata>;

export type GuideName = keyof typeof GUIDE_METADATA;

export type TemplateGuide = Omit<GuideMetadata, 'titles'> & { name: string; title: string; markdown: string };

export function readTemplateGuides(language: Language): Promise<TemplateGuide[]> {
    return Promise.all(
        Object.entries<GuideMetadata>(GUIDE_METADATA).map(async ([name, { titles, ...metadata }]) => {
            const markdown = await readFile(new URL(`guides/${language}/${name}.md`, import.meta.url), 'utf8');
            return { ...metadata, name, title: titles[language], markdown: markdown.trim() };
        })
    );
}
