import type { Language } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { ApiError } from '../../../http/errors.ts';
import { recordAuditEvent } from '../../audit/audit-log/record-audit-event.ts';
import { getUser } from '../../accounts/members/queries.ts';
import { getOrganisation } from '../../accounts/organisations/queries.ts';
import { runContentEdit } from '../content-edit.ts';
import { appendQuestions } from '../questions/queries.ts';
import { insertAdditions } from './additions.ts';
import { createQuestionRow, insertGuides } from './insert-template.ts';
import { readTemplateGuides } from './template-guides.ts';
import { translateQuestions } from './translate-questions.ts';

async function insertWholeSet(transaction: Database, orgId: string, language: Language, createdAt: string) {
    const guideIds = await insertGuides(transaction, orgId, await readTemplateGuides(language));
    const questions = await translateQuestions(language);
    const rows = questions.map(question => createQuestionRow(question, guideIds, createdAt));
    await appendQuestions(transaction, orgId, rows);
    return { questionCount: rows.length, trainingCount: guideIds.size };
}

/**
 * Adds the template, in the caller's language, after any questions that the organisation already has. An organisation
 * that imported an earlier template gets the additions.
 */
export async function importStarterSet({ database, clock }: ServerDependencies, caller: MemberCaller) {
    const { language } = await getUser(database, caller, caller.userId);
    const createdAt = clock.now().toISOString();

    return runContentEdit(database, caller, async transaction => {
        const { isStarterSetImported, hasStarterSetAdditions } = await getOrganisation(transaction, caller.orgId);
        if (isStarterSetImported && !hasStarterSetAdditions) {
            throw new ApiError('starter_set_imported', 'the starter set is already imported');
        }
        await transaction
            .updateTable('organisations')
            .set({ isStarterSetImported: true, hasStarterSetAdditions: false })
            .where('id', '=', caller.orgId)
            .execute();
        const insertContent = isStarterSetImported ? insertAdditions : insertWholeSet;
        const counts = await insertContent(transaction, caller.orgId, language, createdAt);
        await recordAuditEvent(transaction, { caller, type: 'starter_set_imported', createdAt });
        return counts;
    });
}
