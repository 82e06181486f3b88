import { FUNNEL_STAGES, type Language, type RiskColour } from '@nookwell/contract';
import { formatLongDate } from '../../../../i18n/format-date.ts';
import { getMessages, translateSection, type MessageKey, type Translate } from '../messages.ts';
import type { Block, ReportContent, Tile } from '../pdf/report-content.ts';
import type { SummaryFigures, SummaryFilter } from './figures.ts';

type SummaryData = SummaryFigures &
    SummaryFilter & {
        organisationName: string;
        teamName: string | undefined;
        authorName: string;
        language: Language;
        /** A calendar date. */
        today: string;
    };

type SummaryContext = SummaryData & { t: Translate };
type RiskCounts = SummaryFigures['risks'];

const RISK_COUNT_KEYS = ['foundCount', 'closedCount', 'openCount'] as const;

function sumRisks(risks: RiskCounts, key: (typeof RISK_COUNT_KEYS)[number]): number {
    return risks.reduce((sum, counts) => sum + counts[key], 0);
}

function createTile({ t, language }: SummaryContext, key: MessageKey, value: number | null, colour?: RiskColour): Tile {
    return { label: t(key), value: value?.toLocaleString(language, { maximumFractionDigits: 1 }) ?? '–', colour };
}

function composeFunnel({ t, language, funnel }: SummaryContext): Block[] {
    const bars = FUNNEL_STAGES.map((stage): Block => {
        const share = funnel.invited > 0 ? funnel[stage] / funnel.invited : 0;
        // Rounding down keeps 100% for a complete stage.
        const percentage = share.toLocaleString(language, { style: 'percent', roundingMode: 'floor' });
        return {
            type: 'bar',
            text: t(`summary.${stage}`),
            share,
            values: [funnel[stage].toLocaleString(language), percentage],
        };
    });
    return [{ type: 'heading', text: t('summary.funnel') }, ...bars];
}

function composeRiskTable({ t, language }: SummaryContext, title: string, groups: [string, RiskCounts][]): Block[] {
    const rows = groups.map(([text, risks]): Block => ({
        type: 'tableRow',
        text,
        values: RISK_COUNT_KEYS.map(key => sumRisks(risks, key).toLocaleString(language)),
    }));
    const values = [t('summary.found'), t('summary.closed'), t('summary.openToday')];
    return [{ type: 'tableHeader', text: title, values }, ...rows];
}

function composeRisks(context: SummaryContext): Block[] {
    const { t, language, medianDaysToClose } = context;
    const risks = context.risks.filter(counts => RISK_COUNT_KEYS.some(key => counts[key] > 0));
    const tiles = [
        createTile(context, 'summary.risksFound', sumRisks(risks, 'foundCount')),
        createTile(context, 'summary.risksClosed', sumRisks(risks, 'closedCount')),
        createTile(context, 'summary.medianDays', medianDaysToClose),
    ];
    const blocks: Block[] = [
        { type: 'heading', text: t('sheet.risks') },
        { type: 'tiles', tiles },
    ];
    if (risks.length === 0) return blocks;

    const colourGroups = (['red', 'amber'] as const).map((colour): [string, RiskCounts] => [
        t(`colour.${colour}`),
        risks.filter(counts => counts.colour === colour),
    ]);
    const sectionGroups = [...Map.groupBy(risks, ({ section }) => translateSection(t, section))].sort(
        ([first], [second]) => first.localeCompare(second, language)
    );
    return [
        ...blocks,
        ...composeRiskTable(context, t('field.colour'), colourGroups),
        ...composeRiskTable(context, t('field.section'), sectionGroups),
    ];
}

function composeTileSections(context: SummaryContext): Block[] {
    const { t, actions, training, incidents } = context;
    const overdueColour = actions.overdueCount > 0 ? 'red' : undefined;
    const sections: [MessageKey, Tile[]][] = [
        [
            'summary.actions',
            [
                createTile(context, 'summary.actionsCompleted', actions.completedCount),
                createTile(context, 'summary.actionsOpen', actions.openCount),
                createTile(context, 'summary.actionsOverdue', actions.overdueCount, overdueColour),
            ],
        ],
        [
            'sheet.training',
            [
                createTile(context, 'summary.completions', training.completionCount),
                createTile(context, 'summary.trainedPeople', training.personCount),
                createTile(context, 'summary.trainingItems', training.itemCount),
            ],
        ],
        [
            'sheet.incidents',
            [
                createTile(context, 'summary.injuries', incidents.injuryCount),
                createTile(context, 'summary.nearMisses', incidents.nearMissCount),
                createTile(context, 'field.daysOff', incidents.daysOffCount),
                createTile(context, 'incident.reported', incidents.reportedCount),
            ],
        ],
    ];
    return sections.flatMap(([key, tiles]): Block[] => [
        { type: 'heading', text: t(key) },
        { type: 'tiles', tiles },
    ]);
}

export function composeSummary(data: SummaryData): ReportContent {
    const { language } = data;
    const t = getMessages(language);
    const context = { ...data, t };
    // A calendar date parses as midnight UTC.
    const formatDate = (date: string) => formatLongDate(date, language, 'UTC');
    const period = `${formatDate(data.from)} – ${formatDate(data.to)}`;
    const fields = [
        { label: t('field.team'), value: data.teamName ?? t('summary.allTeams') },
        { label: t('summary.period'), value: period },
        {
            label: t('summary.created'),
            value: t('summary.byline', { date: formatDate(data.today), name: data.authorName }),
        },
    ];
    return {
        language,
        title: t('summary.title'),
        subtitle: data.organisationName,
        footer: `${t('summary.title')} · ${period}`,
        blocks: [
            { type: 'fields', fields },
            ...composeFunnel(context),
            ...composeRisks(context),
            ...composeTileSections(context),
            { type: 'heading', text: t('summary.method') },
            { type: 'paragraph', text: t('summary.methodPeriod') },
            { type: 'paragraph', text: t('summary.methodRisks') },
            { type: 'paragraph', text: t('summary.methodIncidents') },
            { type: 'paragraph', text: t('summary.methodConfidential') },
        ],
    };
}
