import { readFile } from 'node:fs/promises';

/** Each key is the name of a Markdown file in `guides/`. */
const GUIDE_METADATA = {
    'desk-setup': { title: 'Set up your desk, keyboard and mouse', durationMin: 3 },
    'chair-setup': { title: 'Adjust your chair in five steps', durationMin: 3 },
    'aches-and-adjustments': { title: 'Aches, pains and asking for adjustments', durationMin: 3 },
    'screen-setup': { title: 'Get your screen right', durationMin: 3 },
    'breaks-and-switching-off': { title: 'Take breaks and switch off', durationMin: 3 },
    'light-and-eyes': { title: 'Good light and comfortable eyes', durationMin: 4 },
    'room-comfort': { title: 'A clear, warm and airy room', durationMin: 2 },
    'electrical-checks': { title: 'The five-minute electrical check', durationMin: 5 },
    'fire-and-first-aid': { title: 'Be ready for a fire or an accident', durationMin: 4 },
    'work-pressure': { title: 'When work gets too much', durationMin: 3 },
    'staying-connected': { title: 'Stay connected from home', durationMin: 2 },
    'getting-support': { title: 'Where to find support', durationMin: 3 },
};

export type GuideName = keyof typeof GUIDE_METADATA;

export function readTemplateGuides() {
    return Promise.all(
        Object.entries(GUIDE_METADATA).map(async ([name, metadata]) => {
            const markdown = await readFile(new URL(`guides/${name}.md`, import.meta.url), 'utf8');
            return { name, ...metadata, markdown: markdown.trim() };
        })
    );
}
