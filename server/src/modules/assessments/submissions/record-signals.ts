import { getCalendarDate, isSignalAnswer, type RecordedAnswer } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import type { MemberCaller } from '../../../http/caller.ts';

/** Inserts one signal for each red confidential answer. Requires `lockUser`. */
export async function recordAnswerSignals(
    transaction: Database,
    { orgId, userId, timezone }: MemberCaller,
    answers: RecordedAnswer[],
    submittedAt: string
): Promise<void> {
    const rows = answers.filter(isSignalAnswer).map(({ questionText, optionLabel }) => ({
        orgId,
        userId,
        kind: 'confidential_answer' as const,
        calendarDate: getCalendarDate(submittedAt, timezone),
        questionText,
        optionLabel,
        receivedAt: submittedAt,
    }));
    if (rows.length > 0) await transaction.insertInto('signals').values(rows).execute();
}
