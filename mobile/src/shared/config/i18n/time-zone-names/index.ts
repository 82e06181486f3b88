import type { Language } from '../resources';
import de from './de.json';
import es from './es.json';

/** The names of time zone cities that differ from the English ones, by English name. Model-written. */
export const CITY_NAMES: Record<Language, Record<string, string>> = { en: {}, de, es };
