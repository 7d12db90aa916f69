import { LEVELS, type Level } from '../../content/traits';
import { PLAN_LIMITS } from '../../plans/plan-input';
import { quoted, wordsOf } from '../sheet';
import { plainNumbers } from './amounts';
import { oneLine, shortened, textOf, type Report } from './cell-text';
import type { SheetPlan } from './sheet-plan';

export type FrontMatter = Partial<Omit<SheetPlan, 'days'>>;

const LABELS: Record<keyof FrontMatter, RegExp> = {
  title: /^(nazov( planu)?|plan|program|(plan )?title|plan name)$/,
  description: /^(popis( planu)?|description)$/,
  level: /^(uroven|narocnost|level)$/,
  weeks: /^(pocet tyzdnov|dlzka( planu)?|number of weeks)$/,
};

export const LEVEL_NAMES: Record<Level, string> = {
  beginner: 'začiatočník',
  intermediate: 'mierne pokročilý',
  advanced: 'pokročilý',
};

/** Which of the plan's details a row such as `Počet týždňov; 8` gives. */
export function detailIn(cells: string[]): keyof FrontMatter | undefined {
  const filled = cells.filter(Boolean);
  if (filled.length > 2) return undefined;
  return (Object.keys(LABELS) as (keyof FrontMatter)[]).find((key) =>
    LABELS[key].test(wordsOf(filled[0] ?? '')),
  );
}

export function planTitle(text: string, report: Report): string {
  return shortened(oneLine(text), PLAN_LIMITS.titleLength, report);
}

export function readDetail(key: keyof FrontMatter, cell: string, report: Report): FrontMatter {
  const text = textOf(cell);
  if (key === 'title') return { title: planTitle(text, report) };
  if (key === 'description') return { description: shortened(text, PLAN_LIMITS.descriptionLength, report) };
  const level = LEVELS.find((id) => [id, wordsOf(LEVEL_NAMES[id])].includes(wordsOf(text)));
  if (key === 'level' && level) return { level };
  const weeks = /^(\d+)( t[ýy][žz]d\S+| weeks?)?$/.exec(plainNumbers(text))?.[1];
  if (key === 'weeks' && weeks) return { weeks: Number(weeks) };
  report(`Údaju ${quoted(text)} nerozumieme. Nastavte ho v úprave plánu.`);
  return {};
}
