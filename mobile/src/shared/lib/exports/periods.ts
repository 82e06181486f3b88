import { addCalendarDays } from '@nookwell/contract';

/** Inclusive calendar dates. */
export type Period = { from: string; to: string };

export const PERIOD_PRESETS = ['last12Months', 'thisYear', 'lastYear'] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

export function getPresetPeriod(preset: PeriodPreset, today: string): Period {
    const year = Number(today.slice(0, 4));
    if (preset === 'thisYear') return { from: `${year}-01-01`, to: today };
    if (preset === 'lastYear') return { from: `${year - 1}-01-01`, to: `${year - 1}-12-31` };
    const monthAndDay = today.slice(5).replace('02-29', '02-28');
    return { from: addCalendarDays(`${year - 1}-${monthAndDay}`, 1), to: today };
}
