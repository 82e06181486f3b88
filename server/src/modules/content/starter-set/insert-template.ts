import { randomUUID } from 'node:crypto';
import type { Option } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import { insertTrainingItems } from '../training/queries.ts';
import type { TemplateGuide } from './template-guides.ts';
import type { TemplateQuestion } from './template-question.ts';
import type { SectionQuestion } from './template-questions.ts';

/** The id of the organisation's copy of each guide, by the guide's name. A guide without a copy is absent. */
export type GuideIds = Map<string, string>;

type TemplateOption = TemplateQuestion['options'][number];

export function getTrainingIds(option: TemplateOption, guideIds: GuideIds): string[] {
    return option.riskColour === 'green' ? [] : option.guideNames.flatMap(name => guideIds.get(name) ?? []);
}

function createOption(option: TemplateOption, guideIds: GuideIds): Option {
    const { label, riskColour, riskTitle } = option;
    const { severity, advice } = option.riskColour === 'green' ? { severity: 1, advice: null } : option;
    const trainingIds = getTrainingIds(option, guideIds);
    return { id: randomUUID(), label, riskColour, severity, riskTitle, advice, trainingIds };
}

export function createQuestionRow(question: SectionQuestion, guideIds: GuideIds, createdAt: string) {
    const { section, text, drawing, isOptional, options } = question;
    return {
        section,
        text,
        drawing,
        required: !isOptional,
        options: options.map(option => createOption(option, guideIds)),
        createdAt,
    };
}

export async function insertGuides(transaction: Database, orgId: string, guides: TemplateGuide[]): Promise<GuideIds> {
    const guideIds: GuideIds = new Map(guides.map(({ name }) => [name, randomUUID()]));
    const rows = guides.map(({ name, title, markdown, durationMin, cover, activity }) => ({
        id: guideIds.get(name),
        type: 'guide' as const,
        title,
        markdown,
        durationMin,
        cover,
        activity,
    }));
    await insertTrainingItems(transaction, orgId, rows);
    return guideIds;
}
