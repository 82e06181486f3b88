import { STANDARD_SECTIONS, type StandardSection } from '@nookwell/contract';
import { CHAIR_QUESTIONS } from './sections/chair.ts';
import { DESK_QUESTIONS } from './sections/desk.ts';
import { ELECTRICAL_QUESTIONS } from './sections/electrical.ts';
import { FIRE_QUESTIONS } from './sections/fire.ts';
import { LIGHTING_QUESTIONS } from './sections/lighting.ts';
import { SCREEN_QUESTIONS } from './sections/screen.ts';
import { WELLBEING_QUESTIONS } from './sections/wellbeing.ts';
import type { TemplateQuestion } from './template-question.ts';

const QUESTIONS_BY_SECTION: Record<StandardSection, TemplateQuestion[]> = {
    desk: DESK_QUESTIONS,
    chair: CHAIR_QUESTIONS,
    screen: SCREEN_QUESTIONS,
    lighting: LIGHTING_QUESTIONS,
    electrical: ELECTRICAL_QUESTIONS,
    fire: FIRE_QUESTIONS,
    wellbeing: WELLBEING_QUESTIONS,
};

export type SectionQuestion = TemplateQuestion & { section: string };

export const TEMPLATE_QUESTIONS: SectionQuestion[] = STANDARD_SECTIONS.flatMap(section =>
    QUESTIONS_BY_SECTION[section].map(question => ({ section, ...question }))
);
