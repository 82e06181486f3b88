import { randomUUID } from 'node:crypto';
import type { Option } from '@nookwell/contract';
import type { ServerDependencies } from '../../../dependencies.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { ApiError } from '../../../http/errors.ts';
import { recordAuditEvent } from '../../audit/audit-log/record-audit-event.ts';
import { getUser } from '../../accounts/members/queries.ts';
import { runContentEdit } from '../content-edit.ts';
import { appendQuestions } from '../questions/queries.ts';
import { insertTrainingItems } from '../training/queries.ts';
import { readTemplateGuides } from './template-guides.ts';
import type { TemplateQuestion } from './template-question.ts';
import { translateQuestions } from './translate-questions.ts';

function createOption(option: TemplateQuestion['options'][number], guides: { id: string; name: string }[]): Option {
    const id = randomUUID();
    if (option.riskColour === 'green') return { ...option, id, severity: 1, advice: null, trainingIds: [] };
    const { guideNames, ...fields } = option;
    return { ...fields, id, trainingIds: guideNames.map(name => guides.find(guide => guide.name === name)!.id) };
}

/** Adds the template, in the caller's language, after any questions that the organisation already has. */
export async function importStarterSet({ database, clock }: ServerDependencies, caller: MemberCaller) {
    const { language } = await getUser(database, caller, caller.userId);
    const guides = (await readTemplateGuides(language)).map(guide => ({ ...guide, id: randomUUID() }));
    const trainingItems = guides.map(({ id, title, markdown, durationMin }) => ({
        id,
        type: 'guide' as const,
        title,
        markdown,
        videoUrl: null,
        durationMin,
    }));
    const createdAt = clock.now().toISOString();
    const questions = (await translateQuestions(language)).map(({ section, text, isOptional, options }) => ({
        section,
        text,
        required: !isOptional,
        options: options.map(option => createOption(option, guides)),
        createdAt,
    }));

    await runContentEdit(database, caller, async transaction => {
        await transaction
            .updateTable('organisations')
            .set({ isStarterSetImported: true })
            .where('id', '=', caller.orgId)
            .where('isStarterSetImported', '=', false)
            .returning('id')
            .executeTakeFirstOrThrow(() => new ApiError('starter_set_imported', 'the starter set is already imported'));
        await insertTrainingItems(transaction, caller.orgId, trainingItems);
        await appendQuestions(transaction, caller.orgId, questions);
        await recordAuditEvent(transaction, { caller, type: 'starter_set_imported', createdAt });
    });
    return { questionCount: questions.length, trainingCount: trainingItems.length };
}
