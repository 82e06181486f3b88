import {
    getAssessmentExpiry,
    groupQuestionsBySection,
    RISK_COLOURS,
    type Language,
    type Action,
    type RatingChange,
    type RiskColour,
    type RiskItem,
} from '@nookwell/contract';
import type { MemberCaller } from '../../../http/caller.ts';
import { formatLongDate } from '../../../i18n/format-date.ts';
import { getMessages, translateSection, type MessageKey, type Translate } from './messages.ts';
import type { Badge, Block, Field, ReportContent } from './pdf/report-content.ts';
import type { ReportData } from './report-data.ts';

type ReportContext = ReportData & {
    t: Translate;
    language: Language;
    assessmentValidityDays: number;
    now: Date;
    formatDate: (instant: Date | string) => string;
};

function createBadge(t: Translate, colour: RiskColour): Badge {
    return { text: t(`colour.${colour}`), colour };
}

/** Omits the fields that have no value. */
function createFields(t: Translate, values: Partial<Record<MessageKey, string | false | null>>): Field[] {
    return Object.entries(values).flatMap(([key, value]) => (value ? [{ label: t(key as MessageKey), value }] : []));
}

function composeSummary(context: ReportContext): Block[] {
    const { t, formatDate, assessment, riskCount, now } = context;
    const colour = assessment.overallLevel ?? 'green';
    const submittedAt = assessment.submittedAt ?? assessment.startedAt;
    const expiry = getAssessmentExpiry(submittedAt, context.assessmentValidityDays, context.reviewDueAt);
    const isSuperseded = assessment.status === 'superseded';
    const resolvedShare = t('report.fraction', { part: context.resolvedRiskCount, whole: riskCount });
    const tiles = [
        { label: t('field.level'), value: t(`level.${colour}`), colour },
        { label: t('field.score'), value: String(assessment.score) },
        { label: t('field.resolvedRisks'), value: riskCount > 0 ? resolvedShare : t('report.none') },
    ];
    const fields = createFields(t, {
        'field.organisation': context.organisationName,
        'field.submitted': formatDate(submittedAt),
        'field.status': isSuperseded && t('report.superseded'),
        [expiry < now ? 'field.expired' : 'field.validUntil']: !isSuperseded && formatDate(expiry),
        'report.copy': t(context.isOwnCopy ? 'report.ownCopy' : 'report.employerCopy', { date: formatDate(now) }),
    });
    return [
        { type: 'tiles', tiles },
        { type: 'fields', fields },
        ...(context.isWorkstationCopy ? [{ type: 'paragraph', text: t('report.workstationOnly') } as const] : []),
    ];
}

function composeSignOff({ t, formatDate, assessment: { signOff } }: ReportContext): Block[] {
    const heading: Block = { type: 'heading', text: t('report.signOff') };
    if (!signOff) return [heading, { type: 'paragraph', text: t('report.notSigned') }];
    const { administratorName: name, comment, isSelfSigned, isBulk } = signOff;
    const date = formatDate(signOff.signedAt);
    const title = name ? t('report.signedBy', { name }) : t('report.signedByDeletedUser');
    const dateText = isSelfSigned ? t('report.selfSigned', { date }) : date;
    const caption = isBulk ? `${dateText} · ${t('report.bulkSigned')}` : dateText;
    return [heading, { type: 'card', title, caption, fields: createFields(t, { 'field.comment': comment }) }];
}

function createActionFields({ t, formatDate, language }: ReportContext, action: Action) {
    const kind = t(action.isRequested ? `kind.${action.kind}` : 'kind.assigned');
    const details = createFields(t, {
        'field.actionNote': action.note,
        'field.instruction': action.instruction,
        'field.assignee': action.assignee?.displayName,
        // A calendar date parses as midnight UTC.
        'field.dueDate': action.dueDate && formatLongDate(action.dueDate, language, 'UTC'),
        'field.actionCompleted': action.completedAt && formatDate(action.completedAt),
        'field.completedBy': action.completedByName,
        'field.completionNote': action.completionNote,
    });
    const label = t(action.isRequested ? 'field.action' : 'report.action');
    return [{ label, value: `${kind}, ${formatDate(action.createdAt)}`, isGroupStart: true }, ...details];
}

function composeRiskCard(context: ReportContext, riskItem: RiskItem): Block {
    const { t, formatDate, training } = context;
    const { title, section, colour, severity, status, resolvedAt, action, previousActions } = riskItem;
    const linkedTraining = training.filter(item => riskItem.trainingIds.includes(item.id));
    const actions = action ? [...previousActions, action] : [];
    return {
        type: 'card',
        title,
        caption: [translateSection(t, section), t('report.severity', { severity }), t(`status.${status}`)].join(' · '),
        badge: createBadge(t, colour),
        fields: [
            ...createFields(t, {
                'field.advice': riskItem.advice,
                'field.training': linkedTraining.map(item => item.title).join('\n'),
            }),
            ...actions.flatMap(riskAction => createActionFields(context, riskAction)),
            ...createFields(t, {
                'field.resolved': resolvedAt && formatDate(resolvedAt),
                'field.resolvedNote': riskItem.resolvedNote,
                'field.confirmed': riskItem.confirmedAt && formatDate(riskItem.confirmedAt),
            }),
        ],
    };
}

function composeRisks(context: ReportContext): Block[] {
    const { t, assessment } = context;
    const heading: Block = { type: 'heading', text: t('report.risks') };
    if (assessment.riskItems.length === 0) return [heading, { type: 'paragraph', text: t('report.noRisks') }];
    return [heading, ...assessment.riskItems.map(riskItem => composeRiskCard(context, riskItem))];
}

function composeWithheldCounts({ t, withheldAnswers }: ReportContext): Block[] {
    return groupQuestionsBySection(withheldAnswers).flatMap(({ section, questions: answers }): Block[] => {
        const tiles = RISK_COLOURS.map(colour => ({
            label: t(`colour.${colour}`),
            value: String(answers.filter(answer => answer.colour === colour).length),
            colour,
        }));
        return [
            { type: 'heading', text: translateSection(t, section) },
            { type: 'tiles', tiles },
            { type: 'paragraph', text: t('report.answersWithheld') },
        ];
    });
}

function composeChangeRow(t: Translate, change: RatingChange, direction: 'improved' | 'worsened'): Block {
    const { title, colour, severity, previousColour, previousSeverity } = change;
    const row = { type: 'row', text: title, badge: createBadge(t, colour) } as const;
    if (previousColour === null) return { ...row, value: t('report.newRisk') };
    if (previousColour === colour && previousSeverity && severity) {
        return { ...row, value: t(`report.${direction}Severity`, { previousSeverity, severity }) };
    }
    return { ...row, value: t(`report.${direction}`, { colour: t(`colour.${previousColour}`) }) };
}

function composeComparison({ t, formatDate, assessment: { comparison, score } }: ReportContext): Block[] {
    if (!comparison) return [];
    const { previousScore, previousSubmittedAt, improvements, regressions } = comparison;
    const scoreChange = t('report.scoreChange', { previousScore, score, date: formatDate(previousSubmittedAt) });
    return [
        { type: 'heading', text: t('report.comparison') },
        { type: 'paragraph', text: scoreChange },
        ...regressions.map(change => composeChangeRow(t, change, 'worsened')),
        ...improvements.map(change => composeChangeRow(t, change, 'improved')),
    ];
}

function composeTraining({ t, formatDate, training }: ReportContext): Block[] {
    if (training.length === 0) return [];
    const rows = training.map(({ title, completedAt }): Block => ({
        type: 'row',
        text: title,
        value: completedAt
            ? t('report.trainingCompleted', { date: formatDate(completedAt) })
            : t('report.trainingOpen'),
    }));
    return [{ type: 'heading', text: t('field.training') }, ...rows];
}

function composeAnswers({ t, assessment }: ReportContext): Block[] {
    const blocks = groupQuestionsBySection(assessment.answers).flatMap(({ section, questions }): Block[] => [
        { type: 'subheading', text: translateSection(t, section) },
        ...questions.map(({ questionText, optionLabel, colour }) => ({
            type: 'row' as const,
            text: questionText,
            value: optionLabel,
            badge: createBadge(t, colour),
        })),
    ]);
    return blocks.length > 0 ? [{ type: 'heading', text: t('report.answers') }, ...blocks] : [];
}

function composeNote({ t, assessment: { note } }: ReportContext): Block[] {
    if (!note) return [];
    return [
        { type: 'heading', text: t('report.note') },
        { type: 'paragraph', text: note },
    ];
}

/** Labels and dates are in `language`; what the organisation and the person wrote is as they wrote it. */
export function composeReport(data: ReportData, caller: MemberCaller, language: Language, now: Date): ReportContent {
    const t = getMessages(language);
    const context: ReportContext = {
        ...data,
        t,
        language,
        now,
        assessmentValidityDays: caller.assessmentValidityDays,
        formatDate: instant => formatLongDate(instant, language, caller.timezone),
    };
    return {
        language,
        title: t('report.title'),
        subtitle: data.assessment.person.displayName,
        footer: t('report.footer', { id: data.assessment.id }),
        blocks: [
            ...composeSummary(context),
            ...composeSignOff(context),
            ...composeRisks(context),
            ...composeNote(context),
            ...composeWithheldCounts(context),
            ...composeComparison(context),
            ...composeTraining(context),
            ...composeAnswers(context),
            { type: 'paragraph', text: t('report.method') },
        ],
    };
}
